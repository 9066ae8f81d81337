import { useState } from 'react';
import { getUserMessage } from '../../../domain/errors';
import type { Photo } from '../../../domain/photo/photo';
import { useServices } from '../../../services/ServicesContext';
import { logError } from '../../../storage/errorLog';
import { deleteTemporaryFile } from '../../../storage/temporaryFiles';
import { useAppDispatch } from '../../../store/hooks';
import { keepPhoto, type UnsavedPhoto } from '../../../store/newPhotoThunks';
import { useTranslator } from '../../../ui/LocaleContext';
import { type SaverState, SerialSaver } from './SerialSaver';

/** Each queued photo holds its original in memory, and would be lost if the process were killed. */
const MAX_UNSAVED_PHOTO_COUNT = 3;

export interface SaveQueue {
  unsavedPhotos: Photo[];
  unsavedCount: number;
  /** False while the queue is full, or paused by a failure. */
  canAddPhoto: boolean;
  /** The on-screen cause of a failed save. */
  errorMessage: string | null;
  addPhoto: (unsavedPhoto: UnsavedPhoto) => void;
  retrySave: () => void;
  discardFailedPhotos: () => void;
  /** Resolves when every photo is saved, or a save has failed. */
  waitUntilIdle: () => Promise<void>;
}

/** Saves photos in shooting order while the user goes on shooting. */
export function useSaveQueue(): SaveQueue {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const services = useServices();
  const [{ items, failure }, setState] = useState<SaverState<UnsavedPhoto>>({
    items: [],
    failure: null,
  });

  async function savePhoto(unsavedPhoto: UnsavedPhoto): Promise<void> {
    try {
      await dispatch(keepPhoto(unsavedPhoto));
    } catch (error) {
      void logError(services, 'action', error);
      throw error;
    }
  }

  const [saver] = useState(() => new SerialSaver(savePhoto, setState));

  return {
    unsavedPhotos: items.map(({ photo }) => photo),
    unsavedCount: items.length,
    canAddPhoto: !failure && items.length < MAX_UNSAVED_PHOTO_COUNT,
    errorMessage:
      failure && getUserMessage(failure.error, t('Saving failed. Nothing is lost yet.')),
    addPhoto: saver.addItem,
    retrySave: saver.retrySave,
    discardFailedPhotos() {
      for (const { imageUri } of saver.removeFailedItems()) {
        void deleteTemporaryFile(services, imageUri);
      }
    },
    waitUntilIdle: saver.waitUntilIdle,
  };
}
