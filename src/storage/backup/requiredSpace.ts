import { RequiredSpaceError } from '../../domain/backup/backupErrors';
import type { FileSystem } from '../../services/fileSystem';
import { assertFreeSpace } from '../freeSpace';
import { StorageFullError } from '../storageErrors';

/** `assertFreeSpace`, with an error that names `byteCount` to the user. */
export async function assertRequiredSpace(
  fileSystem: FileSystem,
  byteCount: number,
): Promise<void> {
  try {
    await assertFreeSpace(fileSystem, byteCount);
  } catch (error) {
    throw error instanceof StorageFullError ? new RequiredSpaceError(byteCount, error) : error;
  }
}
