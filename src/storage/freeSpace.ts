import { sumBy } from 'es-toolkit';

import type { Bytes } from '../domain/bytes';
import type { FileSystem } from '../services/fileSystem';
import { StorageFullError } from './storageErrors';

/** Android counts reserved blocks as free, and the secure store fails silently on a full disk. */
const RESERVE_BYTE_COUNT = 10_000_000;

export async function assertFreeSpace(fileSystem: FileSystem, byteCount: number): Promise<void> {
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (freeByteCount < byteCount + RESERVE_BYTE_COUNT) {
    throw new StorageFullError(
      `byteCount ${byteCount} exceeds the usable part of ${freeByteCount} free bytes`,
    );
  }
}

/** Writes a file, and rejects when free space is insufficient or the write was truncated. */
export async function writeCompleteFile(
  fileSystem: FileSystem,
  uri: string,
  ...parts: Bytes[]
): Promise<void> {
  const byteCount = sumBy(parts, (part) => part.length);
  await assertFreeSpace(fileSystem, byteCount);
  await fileSystem.writeFile(uri, ...parts);
  const writtenByteCount = await fileSystem.getFileSize(uri);
  if (writtenByteCount !== byteCount) {
    throw new StorageFullError(`Wrote ${writtenByteCount ?? 0} of ${byteCount} bytes to ${uri}`);
  }
}
