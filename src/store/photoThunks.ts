import type { Markup } from '../domain/photo/markup';
import type { Photo } from '../domain/photo/photo';
import { removePhoto } from '../domain/photo/photoDeletion';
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

/** Deletes a photo and its files. Rejects when signed content or an After photo depends on it. */
export function deletePhoto(jobId: string, photoId: string): AppThunk {
  return async (dispatch) => {
    await dispatch(updateJobRecord(jobId, (record) => removePhoto(record, photoId)));
  };
}
