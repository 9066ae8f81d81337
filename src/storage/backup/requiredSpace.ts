import { UserFacingError } from '../../domain/errors';
import { formatByteCount } from '../../domain/text/byteCountText';
import type { FileSystem } from '../../services/fileSystem';
import { assertFreeSpace } from '../freeSpace';
import { StorageFullError } from '../storageErrors';

/** `assertFreeSpace`, with an on-screen text that names `byteCount` and ends with `advice`. */
export async function assertRequiredSpace(
  fileSystem: FileSystem,
  byteCount: number,
  recoveryMessage: string,
): Promise<void> {
  try {
    await assertFreeSpace(fileSystem, byteCount);
  } catch (error) {
    if (!(error instanceof StorageFullError)) throw error;
    throw new UserFacingError(error.message, {
      cause: error,
      userMessage: `Not enough storage on this phone for ${formatByteCount(byteCount)} more. ${recoveryMessage}`,
    });
  }
}
