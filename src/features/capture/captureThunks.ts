import { noop, withTimeout } from 'es-toolkit';

import { createSeal } from '../../crypto/seal';
import type { Bytes } from '../../domain/bytes';
import { UserFacingError } from '../../domain/errors';
import type { JobRecord } from '../../domain/job/jobRecord';
import type { Photo, PhotoStamp, ShutterValues } from '../../domain/photo/photo';
import { listPhotoPairs } from '../../domain/photo/photoPair';
import { createPayloadHeader } from '../../domain/seal';
import type { CameraHandle, CapturedImage } from '../../services/camera';
import type { ResizeOptions } from '../../services/images';
import { getFilePath } from '../../storage/paths';
import { deleteTemporaryFile } from '../../storage/temporaryFiles';
import type { AppThunk } from '../../store/createAppStore';
import { updateJobRecord } from '../../store/jobRecordThunks';

const CAPTURE_TIMEOUT_MS = 15_000;
const DISPLAY_COPY_OPTIONS: ResizeOptions = { maxSidePx: 2048, quality: 0.8 };
const THUMBNAIL_OPTIONS: ResizeOptions = { maxSidePx: 560, quality: 0.7 };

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
      filePath: getFilePath(jobId, services.crypto.randomUUID()),
      displayFilePath: getFilePath(jobId, services.crypto.randomUUID()),
      thumbnailFilePath: getFilePath(jobId, services.crypto.randomUUID()),
    };
    return { photo, imageUri: image.uri, imageBytes };
  };
}

/** Takes a picture and seals it. A failure leaves no file, even one that arrives after the timeout. */
export function capturePhoto(
  camera: CameraHandle,
  target: PhotoTarget,
  shutterValues: ShutterValues,
): AppThunk<Promise<UnsavedPhoto>> {
  return async (dispatch, _getState, { services }) => {
    const pendingImage = camera.takePicture();
    try {
      const image = await withTimeout(() => pendingImage, CAPTURE_TIMEOUT_MS);
      return await dispatch(preparePhoto(target, image, shutterValues));
    } catch (error) {
      void pendingImage.then(({ uri }) => deleteTemporaryFile(services, uri), noop);
      throw error;
    }
  };
}

function addPhoto(record: JobRecord, photo: Photo): JobRecord {
  const { kind, pairId } = photo.stamp;
  if (record.photos.some(({ id }) => id === photo.id)) {
    throw new UserFacingError(`Photo ${photo.id} is already stored`, {
      userMessage: 'A photo is already saved here. Go back to add another.',
    });
  }
  if (kind === 'after' && !listPhotoPairs(record.photos).some(({ id }) => id === pairId)) {
    throw new UserFacingError(`After photo ${photo.id} has no Before photo with its pairId`, {
      userMessage: 'The Before photo is no longer in this job. Go back and add a new one.',
    });
  }
  return { ...record, photos: [...record.photos, photo] };
}

/** Stores the photo and deletes the camera's file. After a failure the file stays, for a retry. */
export function keepPhoto({ photo, imageUri, imageBytes }: UnsavedPhoto): AppThunk {
  return async (dispatch, _getState, { services }) => {
    // In sequence, because each call decodes the photo at full size.
    const displayBytes = await services.images.resizeJpeg(imageUri, DISPLAY_COPY_OPTIONS);
    const thumbnailBytes = await services.images.resizeJpeg(imageUri, THUMBNAIL_OPTIONS);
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
