import { compact } from 'es-toolkit';
import { InvalidBackupError } from '../../domain/backup/backupErrors';
import type { Bytes } from '../../domain/bytes';
import type { Codecs } from '../../services/codecs';
import type { FilePicker, PickedFile } from '../../services/pickers';
import type { Services } from '../../services/Services';
import {
  BACKUP_FORMAT_VERSION,
  ENTRY_NAMES,
  MAX_ITERATION_COUNT,
  type PartHeader,
} from './backupFormat';
import { decodeJsonEntry } from './jsonEntries';
import { formatVersionSchema, headerSchema } from './schemas/metadataSchemas';
import { runWithTarReader, type TarReader, type TarSource } from './TarReader';

const HEADER_NAMES = new Set<string>([ENTRY_NAMES.header, ENTRY_NAMES.headerCopy]);

/** Returns a source for `file`. One that is not downloaded fails to open. */
export function createPickedSource(
  filePicker: FilePicker,
  { uri, byteCount }: PickedFile,
): TarSource {
  return {
    byteCount: byteCount ?? 0,
    openReader: () =>
      byteCount === null
        ? Promise.reject(new Error(`File ${uri} is not downloaded`))
        : filePicker.openReader(uri),
  };
}

/**
 * Consumes the header and its copy, and resolves those that are well-formed: at least one.
 * Neither is authenticated, so only the key that it derives shows which one is intact.
 */
export async function readPartHeaders(codecs: Codecs, tarReader: TarReader): Promise<PartHeader[]> {
  const contents: Bytes[] = [];
  for await (const { bytes } of tarReader.readEntries((name) => HEADER_NAMES.has(name))) {
    if (contents.length < HEADER_NAMES.size) contents.push(bytes);
  }
  const headers = compact(contents.map((bytes) => decodeJsonEntry(codecs, bytes, headerSchema)));
  const usableHeaders = headers.filter(({ kdf }) => kdf.iterationCount <= MAX_ITERATION_COUNT);
  if (usableHeaders.length > 0) return usableHeaders;

  if (headers.length > 0) {
    throw new InvalidBackupError(
      'excessiveIterationCount',
      `iterationCount exceeds ${MAX_ITERATION_COUNT}`,
    );
  }
  const { formatVersion = 0 } = decodeJsonEntry(codecs, contents[0], formatVersionSchema) ?? {};
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    throw new InvalidBackupError('newerFormat', `formatVersion ${formatVersion} is not supported`);
  }
  const isBackup =
    contents.length > 0 || (await tarReader.peekEntry())?.name === ENTRY_NAMES.manifest;
  throw new InvalidBackupError(
    isBackup ? 'altered' : 'notBackup',
    `Entry ${ENTRY_NAMES.header} is absent or malformed`,
  );
}

/** Reads only the headers of `file`, which needs no passphrase. */
export function readPickedHeaders(
  { codecs, filePicker }: Services,
  file: PickedFile,
): Promise<PartHeader[]> {
  return runWithTarReader(createPickedSource(filePicker, file), (tarReader) =>
    readPartHeaders(codecs, tarReader),
  );
}
