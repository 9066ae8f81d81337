import type { Markup } from '../domain/photo/markup';
import type { Photo } from '../domain/photo/photo';
import { removePhotos } from '../domain/photo/photoDeletion';
import { editPhoto, setCurrentAfter } from '../domain/photo/photoEdits';
import { readCheckedOriginal, type SealStatus } from '../storage/photoOriginal';
import type { AppThunk } from './createAppStore';
import { updateJobRecord } from './jobRecordThunks';

/** Checks the seal against the stamp and the stored original. */
export function checkPhotoSeal(
  photo: Pick<Photo, 'filePath' | 'seal' | 'stamp'>,
): AppThunk<Promise<SealStatus>> {
  return async (_dispatch, _getState, { storage }) =>
    (await readCheckedOriginal(storage.unlocked, photo)).sealStatus;
}

export function saveCaption(jobId: string, photoId: string, caption: string): AppThunk {
  return async (dispatch) => {
    await dispatch(updateJobRecord(jobId, (record) => editPhoto(record, photoId, { caption })));
  };
}

export function saveMarkup(jobId: string, photoId: string, markup: Markup): AppThunk {
  return async (dispatch) => {
    await dispatch(updateJobRecord(jobId, (record) => editPhoto(record, photoId, { markup })));
  };
}

export function saveCurrentAfter(jobId: string, afterPhotoId: string): AppThunk {
  return async (dispatch) => {
    await dispatch(updateJobRecord(jobId, (record) => setCurrentAfter(record, afterPhotoId)));
  };
}

/** Deletes photos and their files, or none when signed content or an After photo depends on one. */
export function deletePhotos(jobId: string, photoIds: readonly string[]): AppThunk {
  return async (dispatch) => {
    await dispatch(updateJobRecord(jobId, (record) => removePhotos(record, photoIds)));
  };
}

export function deletePhoto(jobId: string, photoId: string): AppThunk {
  return deletePhotos(jobId, [photoId]);
}
