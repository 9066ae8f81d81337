import { createSeal } from '../../crypto/seal';
import type { Bytes } from '../../domain/bytes';
import type { JobRecord } from '../../domain/jobRecord';
import type { Photo, PhotoStamp, ShutterValues } from '../../domain/photo';
import { createPayloadHeader } from '../../domain/seal';
import type { CapturedImage } from '../../services/camera';
import type { ResizeOptions } from '../../services/images';
import { getFilePath } from '../../storage/paths';
import { deleteTemporaryFile } from '../../storage/temporaryFiles';
import type { AppThunk } from '../../store/createAppStore';
import { updateJobRecord } from '../../store/jobRecordThunks';

const DISPLAY_COPY_OPTIONS: ResizeOptions = { maxSidePx: 2048, quality: 0.8 };
const THUMBNAIL_OPTIONS: ResizeOptions = { maxSidePx: 560, quality: 0.7 };

/** Where a new photo belongs. */
export type PhotoTarget = Pick<PhotoStamp, 'jobId' | 'kind' | 'pairId'>;

/** A photo under review: its seal is computed, and nothing is stored yet. */
export interface UnsavedPhoto {
  photo: Photo;
  /** The camera's plaintext file. */
  imageUri: string;
  /** Exactly the bytes that were hashed. */
  imageBytes: Bytes;
}

export function preparePhoto(
  { jobId, kind, pairId }: PhotoTarget,
  image: CapturedImage,
  shutterValues: ShutterValues,
): AppThunk<Promise<UnsavedPhoto>> {
  return async (_dispatch, _getState, { services, storage }) => {
    const { signingKey } = storage.unlocked;
    const imageBytes = await services.fileSystem.readFile(image.uri);
    const photoId = services.crypto.randomUUID();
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

/** Stores the photo and deletes the camera's file. After a failure the file stays, for a retry. */
export function keepPhoto({ photo, imageUri, imageBytes }: UnsavedPhoto): AppThunk {
  function addPhoto(record: JobRecord): JobRecord {
    if (record.photos.some(({ id }) => id === photo.id))
      throw new Error(`Photo ${photo.id} is already stored`);
    return { ...record, photos: [...record.photos, photo] };
  }

  return async (dispatch, _getState, { services }) => {
    const [displayBytes, thumbnailBytes] = await Promise.all([
      services.images.resizeJpeg(imageUri, DISPLAY_COPY_OPTIONS),
      services.images.resizeJpeg(imageUri, THUMBNAIL_OPTIONS),
    ]);
    await dispatch(
      updateJobRecord(photo.stamp.jobId, addPhoto, [
        { path: photo.filePath, bytes: imageBytes },
        { path: photo.displayFilePath, bytes: displayBytes },
        { path: photo.thumbnailFilePath, bytes: thumbnailBytes },
      ]),
    );
    await deleteTemporaryFile(services, imageUri);
  };
}
