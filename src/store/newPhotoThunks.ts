import { createSeal } from '../crypto/seal';
import type { Bytes } from '../domain/bytes';
import { addPhoto } from '../domain/photo/addPhoto';
import type { Photo, PhotoStamp, ShutterValues } from '../domain/photo/photo';
import { createPayloadHeader } from '../domain/seal';
import type { CapturedImage } from '../services/camera';
import { getFilePath } from '../storage/paths';
import { DISPLAY_COPY_OPTIONS, THUMBNAIL_OPTIONS } from '../storage/photoCopies';
import { deleteTemporaryFile, runWithTemporaryFile } from '../storage/temporaryFiles';
import type { AppThunk } from './createAppStore';
import { updateJobRecord } from './jobRecordThunks';

/** Where a new photo belongs. */
export interface PhotoTarget extends Pick<PhotoStamp, 'jobId' | 'kind' | 'pairId'> {
  /** The id under which the photo is kept. By default a new one. */
  photoId?: string;
}

/** A photo under review: its seal is computed, and nothing is stored yet. */
export interface UnsavedPhoto {
  photo: Photo;
  /** The camera's plaintext file. */
  imageUri: string;
  /** Exactly the bytes that were hashed. */
  imageBytes: Bytes;
}

export function preparePhoto(
  target: PhotoTarget,
  image: CapturedImage,
  shutterValues: ShutterValues,
): AppThunk<Promise<UnsavedPhoto>> {
  return async (_dispatch, _getState, { services, storage }) => {
    const { signingKey } = storage.unlocked;
    const imageBytes = await services.fileSystem.readFile(image.uri);
    const { jobId, kind, pairId, photoId = services.crypto.randomUUID() } = target;
    const stamp: PhotoStamp = {
      ...shutterValues,
      ...createPayloadHeader('photo', signingKey.keyFingerprint),
      photoId,
      jobId,
      kind,
      pairId,
      imageByteCount: imageBytes.length,
      widthPx: image.widthPx,
      heightPx: image.heightPx,
    };
    const photo: Photo = {
      id: photoId,
      stamp,
      seal: await createSeal(services, signingKey, stamp, imageBytes),
      caption: '',
      markup: [],
      pairNumber: null,
      currentAfterId: null,
      filePath: getFilePath(jobId, services.crypto.randomUUID()),
      displayFilePath: getFilePath(jobId, services.crypto.randomUUID()),
      thumbnailFilePath: getFilePath(jobId, services.crypto.randomUUID()),
    };
    return { photo, imageUri: image.uri, imageBytes };
  };
}

/** Stores the photo and deletes the camera's file. After a failure the file stays, for a retry. */
export function keepPhoto({ photo, imageUri, imageBytes }: UnsavedPhoto): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const displayBytes = await services.images.resizeJpeg(imageUri, DISPLAY_COPY_OPTIONS);
    // On iOS each decode blocks JavaScript, so the original is decoded only once.
    const thumbnailBytes = await runWithTemporaryFile(
      services,
      { bytes: displayBytes, extension: 'jpg' },
      (displayUri) => services.images.resizeJpeg(displayUri, THUMBNAIL_OPTIONS),
    );
    await dispatch(
      updateJobRecord(photo.stamp.jobId, (record) => addPhoto(record, photo), [
        { path: photo.filePath, bytes: imageBytes },
        { path: photo.displayFilePath, bytes: displayBytes },
        { path: photo.thumbnailFilePath, bytes: thumbnailBytes },
      ]),
    );
    await deleteTemporaryFile(services, imageUri);
  };
}
