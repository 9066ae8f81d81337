import type { Bytes } from '../domain/bytes';
import type { Photo } from '../domain/photo/photo';
import type { ResizeOptions } from '../services/images';
import { writeEncryptedFile } from './encryptedFiles';
import { createCleanupErrorHandler } from './errorLog';
import { readCheckedOriginal } from './photoOriginal';
import type { StorageContext } from './StorageContext';
import { runWithTemporaryFile } from './temporaryFiles';

export const DISPLAY_COPY_OPTIONS: ResizeOptions = { maxSidePx: 2048, quality: 0.8 };
export const THUMBNAIL_OPTIONS: ResizeOptions = { maxSidePx: 560, quality: 0.7 };

/**
 * Recreates the 2048 px copy or thumbnail at `path` from its intact original, and rejects when `photos`
 * has none. It must run in the write queue, so that one original is decoded at a time and no deletion
 * interleaves.
 */
export async function rebuildPhotoCopy(
  context: StorageContext,
  photos: readonly Photo[],
  path: string,
): Promise<Bytes> {
  const { services } = context;
  const photo = photos.find(
    ({ displayFilePath, thumbnailFilePath }) =>
      path === displayFilePath || path === thumbnailFilePath,
  );
  if (!photo) throw new RangeError(`path ${path} is not a copy of any photo`);
  const { sealStatus, imageBytes } = await readCheckedOriginal(context, photo);
  if (sealStatus !== 'intact') {
    throw new Error(`The original of photo ${photo.id} is ${sealStatus}`);
  }

  const options = path === photo.displayFilePath ? DISPLAY_COPY_OPTIONS : THUMBNAIL_OPTIONS;
  const bytes = await runWithTemporaryFile(
    services,
    { bytes: imageBytes, extension: 'jpg' },
    (uri) => services.images.resizeJpeg(uri, options),
  );
  // After a failed write the copy is still shown, and the next read rebuilds it again.
  await writeEncryptedFile(context, { path, bytes }).catch(createCleanupErrorHandler(services));
  return bytes;
}
