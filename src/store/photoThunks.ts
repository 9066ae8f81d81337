import { verifySeal } from '../crypto/seal';
import { getById, replaceById } from '../domain/job/jobRecord';
import type { Photo } from '../domain/photo/photo';
import { removePhoto } from '../domain/photo/photoDeletion';
import { readEncryptedFile } from '../storage/encryptedFiles';
import type { AppThunk } from './createAppStore';
import { updateJobRecord } from './jobRecordThunks';

export type SealStatus = 'intact' | 'altered' | 'unreadable';

/** Checks the seal against the stamp and the stored original. */
export function checkPhotoSeal({ filePath, seal, stamp }: Photo): AppThunk<Promise<SealStatus>> {
  return async (_dispatch, _getState, { services, storage }) => {
    const imageBytes = await readEncryptedFile(storage.unlocked, filePath).catch(() => null);
    if (!imageBytes) return 'unreadable';
    return (await verifySeal(services, seal, stamp, imageBytes)) ? 'intact' : 'altered';
  };
}

export function saveCaption(jobId: string, photoId: string, caption: string): AppThunk {
  return async (dispatch) => {
    await dispatch(
      updateJobRecord(jobId, (record) => ({
        ...record,
        photos: replaceById(record.photos, { ...getById(record.photos, photoId), caption }),
      })),
    );
  };
}

/** Deletes a photo and its files. Rejects when signed content or an After photo depends on it. */
export function deletePhoto(jobId: string, photoId: string): AppThunk {
  return async (dispatch) => {
    await dispatch(updateJobRecord(jobId, (record) => removePhoto(record, photoId)));
  };
}
