import type { Bytes } from '../domain/bytes';
import type { Services } from '../services/Services';
import { createCleanupErrorHandler } from './errorLog';
import { writeCompleteFile } from './freeSpace';

function getWorkDirectoryUri({ fileSystem }: Services): string {
  return `${fileSystem.cacheDirectoryUri}work`;
}

/** Returns an unused URI in a directory that launch empties. */
export function createTemporaryUri(services: Services, extension: string): string {
  return `${getWorkDirectoryUri(services)}/${services.crypto.randomUUID()}.${extension}`;
}

/** Never rejects. */
export function deleteTemporaryFile(services: Services, uri: string): Promise<void> {
  return services.fileSystem.deleteFile(uri).catch(createCleanupErrorHandler(services));
}

/** Writes `bytes` to a file for a native module to read, and deletes it when `task` settles. */
export async function runWithTemporaryFile<Result>(
  services: Services,
  file: { bytes: Bytes; extension: string },
  task: (uri: string) => Promise<Result>,
): Promise<Result> {
  const uri = createTemporaryUri(services, file.extension);
  try {
    await writeCompleteFile(services.fileSystem, uri, file.bytes);
    return await task(uri);
  } finally {
    await deleteTemporaryFile(services, uri);
  }
}

/** Deletes the app's and the native modules' temporary files. None may be in use. */
export async function deleteTemporaryFiles(services: Services): Promise<void> {
  await services.fileSystem.deleteDirectory(getWorkDirectoryUri(services));
  await services.fileSystem.deleteNativeTemporaryFiles();
  // An interrupted import can leave a photo in the image library's disk cache.
  await services.images.clearCaches();
}
