import type { Services } from '../services/Services';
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

/** Deletes everything. The secure-store value goes last, so that an interruption is detected. */
export async function deleteStoredData(services: Services): Promise<void> {
  const { fileSystem, keyValueStore, images } = services;
  for (const directory of [
    RECORDS_DIRECTORY,
    FILES_DIRECTORY,
    STAGING_DIRECTORY,
    INDEX_DIRECTORY,
  ]) {
    await fileSystem.deleteDirectory(getDocumentUri(fileSystem, directory));
  }
  await keyValueStore.clear();
  await deleteTemporaryFiles(services);
  await deleteAllSharedFiles(services);
  await images.clearCaches();
  await deleteStoredKeys(services);
}
