import type { CryptoServices } from '../../crypto/CryptoServices';
import { decryptBytes } from '../../crypto/encryption';
import type { PassphraseKey } from '../../crypto/passphraseKey';
import type { Bytes } from '../../domain/bytes';
import type { JobRecord } from '../../domain/job/jobRecord';
import type { Services } from '../../services/Services';
import { reportProgress, type TaskMonitor } from '../../services/TaskMonitor';
import type { JobDrafts } from '../drafts';
import type { PlaintextFile } from '../encryptedFiles';
import { getJobFilesPath } from '../paths';
import { getDraftsEntryName, parseFileEntryName, parseRecordEntryName } from './backupFormat';
import { decodeJsonEntry } from './jsonEntries';
import { decodeRecordEntry } from './recordEntries';
import { jobDraftsSchema } from './schemas/metadataSchemas';
import { runWithTarReader, type TarReader, type TarSource } from './TarReader';
import type { TarEntry } from './writeTarFile';

/** What one part holds of one job. Its `files` can be read only until the next job is requested. */
export interface PartJob {
  record: JobRecord;
  drafts: JobDrafts;
  files: AsyncIterable<PlaintextFile>;
}

/** Resolves null for a damaged entry, and for an empty one, which stands for an unreadable file. */
export async function decryptEntry(
  services: CryptoServices,
  { encryptionKey }: PassphraseKey,
  { name, bytes }: TarEntry,
): Promise<Bytes | null> {
  const plaintext = await decryptBytes(services, encryptionKey, name, bytes).catch(() => null);
  return plaintext?.length ? plaintext : null;
}

/** Makes one pass over the encrypted entries of a part, skipping those that are damaged. */
export class PartReader {
  constructor(
    private readonly services: Services,
    private readonly key: PassphraseKey,
    private readonly tarReader: TarReader,
    private readonly onEntryRead: () => Promise<void>,
  ) {}

  /** Yields each selected job whose record is intact. */
  async *readJobs(isSelected: (jobId: string) => boolean): AsyncGenerator<PartJob> {
    for await (const entry of this.readEntries('')) {
      const jobId = parseRecordEntryName(entry.name);
      if (jobId === undefined || !isSelected(jobId)) continue;
      const bytes = await decryptEntry(this.services, this.key, entry);
      const record = bytes && (await decodeRecordEntry(this.services.codecs, bytes, jobId));
      if (!record) continue;
      const drafts = await this.readDrafts(jobId);
      yield { record, drafts, files: this.decryptEntries(getJobFilesPath(jobId)) };
    }
  }

  /** Yields the files of each job, whether or not its record is intact. */
  async *readFileGroups(): AsyncGenerator<{ jobId: string; files: PartJob['files'] }> {
    const entries = this.readEntries('');
    while (!(await entries.next()).done) {
      const jobId = parseFileEntryName((await this.tarReader.peekEntry())?.name ?? '');
      if (jobId !== undefined) yield { jobId, files: this.decryptEntries(getJobFilesPath(jobId)) };
    }
  }

  /** Replaces reading the `files` of the job that was yielded last. It decrypts nothing. */
  async measureFiles(jobId: string): Promise<Record<string, number>> {
    const fileSizes: Record<string, number> = {};
    for await (const { name, bytes } of this.readEntries(getJobFilesPath(jobId))) {
      fileSizes[name] = bytes.length;
    }
    return fileSizes;
  }

  async listIntactEntryNames(): Promise<string[]> {
    const names: string[] = [];
    for await (const { path } of this.decryptEntries('')) names.push(path);
    return names;
  }

  private async readDrafts(jobId: string): Promise<JobDrafts> {
    for await (const { bytes } of this.decryptEntries(getDraftsEntryName(jobId))) {
      return decodeJsonEntry<JobDrafts>(this.services.codecs, bytes, jobDraftsSchema) ?? {};
    }
    return {};
  }

  private async *decryptEntries(namePrefix: string): AsyncGenerator<PlaintextFile> {
    for await (const entry of this.readEntries(namePrefix)) {
      const bytes = await decryptEntry(this.services, this.key, entry);
      if (bytes) yield { path: entry.name, bytes };
    }
  }

  private async *readEntries(namePrefix: string): AsyncGenerator<TarEntry> {
    for await (const entry of this.tarReader.readEntries((name) => name.startsWith(namePrefix))) {
      await this.onEntryRead();
      yield entry;
    }
  }
}

/** Runs `task` as one pass over `source`, and reports each entry to `monitor`. */
export function runWithPartReader<Result>(
  services: Services,
  { source, key }: { source: TarSource; key: PassphraseKey },
  monitor: TaskMonitor,
  task: (reader: PartReader) => Promise<Result>,
): Promise<Result> {
  return runWithTarReader(source, (tarReader) => {
    const onEntryRead = (): Promise<void> =>
      reportProgress(monitor, tarReader.readByteCount / source.byteCount);
    return task(new PartReader(services, key, tarReader, onEntryRead));
  });
}
