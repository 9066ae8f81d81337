import { useEffect, useMemo, useRef, useState } from 'react';

import { type AsyncAction, useAsyncAction } from '../../common/async/useAsyncAction';
import type { Photo, ShutterValues } from '../../domain/photo/photo';
import type { CameraHandle } from '../../services/camera';
import { createJpegDataUri } from '../../services/dataUri';
import { useServices } from '../../services/ServicesContext';
import { deleteTemporaryFile } from '../../storage/temporaryFiles';
import { useAppDispatch } from '../../store/hooks';
import { keepPhoto, type UnsavedPhoto } from '../../store/newPhotoThunks';
import type { CaptureRequest } from './captureRequest';
import { capturePhoto } from './captureThunks';

const CAPTURE_FAILURE_MESSAGE =
  'The photo was not taken. Check that the phone has free storage, then try again.';

export type CaptureAction = AsyncAction<[camera: CameraHandle, shutterValues: ShutterValues]>;

export interface PhotoUnderReview {
  photo: Photo;
  /** Exactly the bytes that were sealed. */
  imageDataUri: string;
  savePhoto: () => Promise<void>;
  discardPhoto: () => void;
}

interface PhotoCapture {
  capture: CaptureAction;
  failureCount: number;
  /** Null until a photo has been taken. */
  review: PhotoUnderReview | null;
}

/** Owns a photo from the shutter press until it is kept, and deletes its plaintext file otherwise. */
export function usePhotoCapture(
  jobId: string,
  { kind, before, photoId }: CaptureRequest,
): PhotoCapture {
  const dispatch = useAppDispatch();
  const services = useServices();
  const isMountedRef = useRef(false);
  const [unsavedPhoto, setUnsavedPhoto] = useState<UnsavedPhoto | null>(null);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (!unsavedPhoto) return;
    return () => void deleteTemporaryFile(services, unsavedPhoto.imageUri);
  }, [services, unsavedPhoto]);

  const capture: CaptureAction = useAsyncAction(async (camera, shutterValues) => {
    const pairId = kind === 'before' ? services.crypto.randomUUID() : before?.stamp.pairId;
    const target = { jobId, kind, pairId: pairId ?? null, photoId };
    try {
      const capturedPhoto = await dispatch(capturePhoto(camera, target, shutterValues));
      if (isMountedRef.current) setUnsavedPhoto(capturedPhoto);
      else await deleteTemporaryFile(services, capturedPhoto.imageUri);
    } catch (error) {
      setFailureCount(failureCount + 1);
      throw error;
    }
  }, CAPTURE_FAILURE_MESSAGE);

  const review = useMemo(
    () =>
      unsavedPhoto && {
        photo: unsavedPhoto.photo,
        imageDataUri: createJpegDataUri(services.codecs, unsavedPhoto.imageBytes),
        savePhoto: () => dispatch(keepPhoto(unsavedPhoto)),
        discardPhoto: () => setUnsavedPhoto(null),
      },
    [dispatch, services, unsavedPhoto],
  );

  return { capture, failureCount, review };
}
