import { unzipSync } from 'fflate';
import Papa from 'papaparse';

import { exportEvidence } from '../../src/features/evidence/evidenceThunks';
import type { JobScenario } from './JobScenario';

/** Exports the evidence ZIP of `job` and opens it. */
export async function exportArchive({ services, store, id }: JobScenario) {
  const zip = await store.dispatch(exportEvidence(id));
  const files = unzipSync(await services.fileSystem.readFile(zip.uri));

  function readBytes(path: string): Buffer {
    const bytes = files[path];
    if (!bytes) throw new Error(`The archive has no entry ${path}`);
    return Buffer.from(bytes);
  }
  const readText = (path: string) => readBytes(path).toString();
  const readTable = (path: string) =>
    Papa.parse(readText(path), { header: true, skipEmptyLines: true }).data;
  return { zip, paths: Object.keys(files), readBytes, readText, readTable };
}
