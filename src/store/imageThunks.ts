import type { Bytes } from '../domain/bytes';
import { readEncryptedFile, writeEncryptedFile } from '../storage/encryptedFiles';
import { createCleanupErrorHandler } from '../storage/errorLog';
import { getFileJobId } from '../storage/paths';
import { readCheckedOriginal } from '../storage/photoOriginal';
import { runWithTemporaryFile } from '../storage/temporaryFiles';
import type { AppThunk } from './createAppStore';
import { selectLoadedJob } from './loadedJobsSlice';
import { DISPLAY_COPY_OPTIONS, THUMBNAIL_OPTIONS } from './newPhotoThunks';

/** Runs in the write queue, so that one original is decoded at a time and no deletion interleaves. */
function rebuildPhotoCopy(path: string): AppThunk<Promise<Bytes>> {
  return (_dispatch, getState, { services, storage }) =>
    storage.enqueueTask(async () => {
      const context = storage.unlocked;
      const jobId = getFileJobId(path);
      const { record } = selectLoadedJob(getState(), jobId) ?? (await context.jobs.readJob(jobId));
      const photo = record.photos.find(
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
    });
}

/** Decrypts a photo's 2048 px copy or thumbnail. A damaged one is rebuilt from an intact original. */
export function readPhotoCopy(path: string): AppThunk<Promise<Bytes>> {
  return async (dispatch, _getState, { storage }) =>
    readEncryptedFile(storage.unlocked, path).catch(() => dispatch(rebuildPhotoCopy(path)));
}

/** Reads a stored JPEG as a data URI, through a bounded cache. The URI never enters the store. */
export function loadImageUri(path: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { storage }) =>
    storage.unlocked.imageCache.loadUri(path, () => dispatch(readPhotoCopy(path)));
}
