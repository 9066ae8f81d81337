import type { Services } from '../../services/Services';
import { InvalidBackupError } from './backupErrors';
import {
  BACKUP_FORMAT_VERSION,
  type BackupHeader,
  ENTRY_NAMES,
  MAX_HEADER_BYTE_COUNT,
  MAX_ITERATION_COUNT,
} from './backupFormat';
import { decodeJsonEntry } from './jsonEntries';
import { formatVersionSchema, headerSchema } from './schemas/metadataSchemas';
import { runWithTarReader } from './TarReader';

const TAR_BLOCK_BYTE_COUNT = 512;

/** A tar file starts with the name of its first entry. */
const FILE_SIGNATURE = `${ENTRY_NAMES.header}\0`;

async function hasFileSignature({ fileSystem, codecs }: Services, uri: string): Promise<boolean> {
  const file = await fileSystem.openReader(uri);
  try {
    const firstBytes = await file.readChunk(FILE_SIGNATURE.length);
    return codecs.convertToText(firstBytes, 'utf8') === FILE_SIGNATURE;
  } finally {
    await file.close();
  }
}

/** Makes every check that needs neither the passphrase nor a pass over the whole file. */
export async function readBackupHeader(services: Services, uri: string): Promise<BackupHeader> {
  const { fileSystem, codecs } = services;
  if (!(await hasFileSignature(services, uri))) {
    throw new InvalidBackupError('notBackup', `${uri} does not start with ${ENTRY_NAMES.header}`);
  }
  const byteCount = (await fileSystem.getFileSize(uri)) ?? 0;
  if (byteCount % TAR_BLOCK_BYTE_COUNT !== 0) {
    throw new InvalidBackupError('truncated', `byteCount ${byteCount} ends inside a tar block`);
  }
  const bytes = await runWithTarReader(fileSystem, uri, (tarReader) =>
    tarReader.readEntry(ENTRY_NAMES.header, MAX_HEADER_BYTE_COUNT),
  );

  // The version is read first, because a later version may have other fields.
  const { formatVersion } = decodeJsonEntry(codecs, bytes, formatVersionSchema, 'altered');
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    throw new InvalidBackupError('newerFormat', `formatVersion ${formatVersion} is not supported`);
  }
  const header = decodeJsonEntry(codecs, bytes, headerSchema, 'altered');
  const { iterationCount } = header.kdf;
  if (iterationCount > MAX_ITERATION_COUNT) {
    const message = `iterationCount ${iterationCount} exceeds ${MAX_ITERATION_COUNT}`;
    throw new InvalidBackupError('excessiveIterationCount', message);
  }
  return header;
}
