import type { Services } from '../services/Services';
import { LEDGER_DIRECTORY } from './backup/ledgerPaths';
import {
  FILES_DIRECTORY,
  getDocumentUri,
  INDEX_DIRECTORY,
  RECORDS_DIRECTORY,
  STAGING_DIRECTORY,
} from './paths';
import { deleteAllSharedFiles } from './sharedFiles';
import { deleteStoredKeys } from './storedKeys';
import { deleteTemporaryFiles } from './temporaryFiles';

/** Whether any job record, photo or PDF is stored, readable or not. */
export async function hasJobData({ fileSystem }: Services): Promise<boolean> {
  for (const directory of [RECORDS_DIRECTORY, FILES_DIRECTORY]) {
    const names = await fileSystem.listDirectory(getDocumentUri(fileSystem, directory));
    if (names.length > 0) return true;
  }
  return false;
}

/** Deletes whatever the phone's encryption key protects. */
export async function deleteEncryptedData({ fileSystem, keyValueStore }: Services): Promise<void> {
  for (const directory of [
    RECORDS_DIRECTORY,
    FILES_DIRECTORY,
    STAGING_DIRECTORY,
    INDEX_DIRECTORY,
    LEDGER_DIRECTORY,
  ]) {
    await fileSystem.deleteDirectory(getDocumentUri(fileSystem, directory));
  }
  await keyValueStore.clear();
}

/** Deletes everything. The secure-store value goes last, so that an interruption is detected. */
export async function deleteStoredData(services: Services): Promise<void> {
  await deleteEncryptedData(services);
  await deleteTemporaryFiles(services);
  await deleteAllSharedFiles(services);
  await deleteStoredKeys(services);
}
