import { retry } from 'es-toolkit';

import { decryptBytes, encryptToParts } from '../crypto/encryption';
import type { Bytes } from '../domain/bytes';
import { logError } from './errorLog';
import { writeCompleteFile } from './freeSpace';
import { getDocumentUri } from './paths';
import type { StorageContext } from './StorageContext';

/** One transient I/O error must not make a record or a photo count as damaged. */
const READ_RETRY_COUNT = 1;

export interface PlaintextFile {
  /** Relative to the document directory. It is also the ciphertext's logical name. */
  path: string;
  bytes: Bytes;
}

/** Encrypts `file` and writes it to `outputPath`, which differs from its path only when staging. */
export async function writeEncryptedFile(
  { services, encryptionKey }: StorageContext,
  file: PlaintextFile,
  outputPath = file.path,
): Promise<void> {
  const { fileSystem } = services;
  const parts = await encryptToParts(services, encryptionKey, file.path, file.bytes);
  await writeCompleteFile(fileSystem, getDocumentUri(fileSystem, outputPath), ...parts);
}

/** Rejects when the file is absent, unreadable or altered. It logs the cause, so callers need not. */
export async function readEncryptedFile(
  { services, encryptionKey }: StorageContext,
  path: string,
): Promise<Bytes> {
  const { fileSystem } = services;
  const uri = getDocumentUri(fileSystem, path);
  try {
    const ciphertext = await retry(() => fileSystem.readFile(uri), READ_RETRY_COUNT);
    return await decryptBytes(services, encryptionKey, path, ciphertext);
  } catch (error) {
    await logError(services, 'read', error);
    throw error;
  }
}
