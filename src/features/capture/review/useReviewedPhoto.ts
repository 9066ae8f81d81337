import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { deleteTemporaryFile } from '../../../storage/temporaryFiles';
import type { UnsavedPhoto } from '../../../store/newPhotoThunks';

interface ReviewedPhotoControl {
  reviewedPhoto: UnsavedPhoto | null;
  openReview: (unsavedPhoto: UnsavedPhoto) => void;
  /** Deletes the camera's file. */
  closeReview: () => void;
  /** Closes the review, and leaves the camera's file to the caller. */
  releaseReview: () => void;
}

/** Holds the photo under review. Its plaintext file does not outlive the caller. */
export function useReviewedPhoto(): ReviewedPhotoControl {
  const services = useServices();
  const [reviewedPhoto, setReviewedPhoto] = useState<UnsavedPhoto | null>(null);
  const isMountedRef = useRef(false);
  const releasedPhotoRef = useRef<UnsavedPhoto | null>(null);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (!reviewedPhoto) return;
    return () => {
      if (releasedPhotoRef.current !== reviewedPhoto) {
        void deleteTemporaryFile(services, reviewedPhoto.imageUri);
      }
    };
  }, [services, reviewedPhoto]);

  return {
    reviewedPhoto,
    openReview(unsavedPhoto) {
      if (isMountedRef.current) setReviewedPhoto(unsavedPhoto);
      else void deleteTemporaryFile(services, unsavedPhoto.imageUri);
    },
    closeReview: () => setReviewedPhoto(null),
    releaseReview() {
      releasedPhotoRef.current = reviewedPhoto;
      setReviewedPhoto(null);
    },
  };
}
