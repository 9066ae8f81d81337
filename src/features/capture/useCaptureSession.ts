import { noop } from 'es-toolkit';
import { useState } from 'react';
import { type AsyncAction, useAsyncAction } from '../../common/async/useAsyncAction';
import { useJobRecord } from '../../common/job/JobRecordContext';
import type { Photo, ShutterValues } from '../../domain/photo/photo';
import type { CameraHandle } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { UnsavedPhoto } from '../../store/newPhotoThunks';
import { selectSettings } from '../../store/sessionSlice';
import { useTranslator } from '../../ui/LocaleContext';
import type { CaptureRequest } from './captureRequest';
import { capturePhoto } from './captureThunks';
import { useReviewedPhoto } from './review/useReviewedPhoto';
import type { SaveQueue } from './saving/useSaveQueue';
import { type ShotSequence, useShotSequence } from './useShotSequence';

export interface CaptureSession {
  shots: ShotSequence;
  saveQueue: SaveQueue;
  /** The photos stored since the camera was opened. They come from the job's saved record. */
  savedPhotos: Photo[];
  /** Whether the shutter keeps a photo without its review. */
  isRapid: boolean;
  /** The photos that were kept without their review. */
  rapidPhotoIds: string[];
  capture: AsyncAction<[camera: CameraHandle, shutterValues: ShutterValues]>;
  captureFailureCount: number;
  reviewedPhoto: UnsavedPhoto | null;
  /** Closes the review and deletes the camera's file. */
  closeReview: () => void;
  /** Hands a photo and its file to `saveQueue`, and moves on to the next shot. */
  enqueuePhoto: (unsavedPhoto: UnsavedPhoto) => void;
}

/** Owns each photo from the shutter press until it is kept, and deletes its plaintext file otherwise. */
export function useCaptureSession(request: CaptureRequest, saveQueue: SaveQueue): CaptureSession {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const services = useServices();
  const { job, photos } = useJobRecord();
  const [initialPhotoIds] = useState(() => new Set(photos.map(({ id }) => id)));
  const savedPhotos = photos.filter(({ id }) => !initialPhotoIds.has(id));
  const shots = useShotSequence(request, [...savedPhotos, ...saveQueue.unsavedPhotos]);
  const isRapid = useAppSelector(selectSettings).isRapidModeOn && !shots.isSingleShot;
  const { reviewedPhoto, openReview, closeReview, releaseReview } = useReviewedPhoto();
  const [captureFailureCount, setCaptureFailureCount] = useState(0);
  const [rapidPhotoIds, setRapidPhotoIds] = useState<string[]>([]);

  function enqueuePhoto(unsavedPhoto: UnsavedPhoto): void {
    releaseReview();
    saveQueue.addPhoto(unsavedPhoto);
  }

  async function takePhoto(camera: CameraHandle, shutterValues: ShutterValues): Promise<void> {
    const { kind, pair } = shots;
    const pairId = kind === 'before' ? services.crypto.randomUUID() : (pair?.id ?? null);
    const target = { jobId: job.id, kind, pairId, photoId: request.photoId };
    try {
      const unsavedPhoto = await dispatch(capturePhoto(camera, target, shutterValues));
      if (isRapid) {
        // After the exposure, which a vibration could blur.
        services.haptics.playTick().catch(noop);
        setRapidPhotoIds((ids) => [...ids, unsavedPhoto.photo.id]);
        enqueuePhoto(unsavedPhoto);
      } else {
        openReview(unsavedPhoto);
      }
    } catch (error) {
      setCaptureFailureCount(captureFailureCount + 1);
      throw error;
    }
  }

  const capture = useAsyncAction(takePhoto, t('The photo was not taken. Try again.'));
  return {
    shots,
    saveQueue,
    savedPhotos,
    isRapid,
    rapidPhotoIds,
    capture,
    captureFailureCount,
    reviewedPhoto,
    closeReview,
    enqueuePhoto,
  };
}
