import type { Bytes } from '../domain/bytes';
import { readEncryptedFile } from '../storage/encryptedFiles';
import { getFileJobId } from '../storage/paths';
import { rebuildPhotoCopy } from '../storage/photoCopies';
import type { AppThunk } from './createAppStore';
import { selectLoadedJob } from './loadedJobsSlice';

function enqueueCopyRebuild(path: string): AppThunk<Promise<Bytes>> {
  return (_dispatch, getState, { storage }) =>
    storage.enqueueTask(async () => {
      const context = storage.unlocked;
      const jobId = getFileJobId(path);
      const { record } = selectLoadedJob(getState(), jobId) ?? (await context.jobs.readJob(jobId));
      return rebuildPhotoCopy(context, record.photos, path);
    });
}

/** Decrypts a photo's 2048 px copy or thumbnail. A damaged one is rebuilt from an intact original. */
export function readPhotoCopy(path: string): AppThunk<Promise<Bytes>> {
  return async (dispatch, _getState, { storage }) =>
    readEncryptedFile(storage.unlocked, path).catch(() => dispatch(enqueueCopyRebuild(path)));
}

/** Reads a stored JPEG as a data URI, through a bounded cache. The URI never enters the store. */
export function loadImageUri(path: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { storage }) =>
    storage.unlocked.imageCache.loadUri(path, () => dispatch(readPhotoCopy(path)));
}
