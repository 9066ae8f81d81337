import { getUserMessage, UserFacingError } from '../domain/errors';
import { createImportValues } from '../domain/photo/importValues';
import type { PhotoKind } from '../domain/photo/photo';
import { translateMessage } from '../domain/text/appTranslation';
import type { ResizeOptions } from '../services/images';
import type { PickedPhoto } from '../services/photoLibrary';
import type { Services } from '../services/Services';
import { CancelledError, reportProgress, type TaskMonitor } from '../services/TaskMonitor';
import { readEncryptedValue, writeEncryptedValue } from '../storage/encryptedValues';
import { createCleanupErrorHandler, logError } from '../storage/errorLog';
import { assertFreeSpace } from '../storage/freeSpace';
import { deleteTemporaryFile } from '../storage/temporaryFiles';
import type { AppThunk } from './createAppStore';
import { keepPhoto, type PhotoTarget, preparePhoto } from './newPhotoThunks';

/** The size of the camera's own photos. It bounds the memory that a 48 MP file or a panorama takes. */
const IMPORT_OPTIONS: ResizeOptions = { maxSidePx: 4096, quality: 0.9 };

/** Holds the `ImportTarget` while the picker is open. */
const IMPORT_TARGET_KEY = 'import-target';

/** Where imported photos belong. Each imported Before starts a pair of its own. */
export type ImportTarget = { jobId: string } & (
  { kind: Exclude<PhotoKind, 'after'> } | { kind: 'after'; pairId: string }
);

export interface ImportFailure {
  fileName: string;
  /** On-screen text. */
  reason: string;
}

export interface ImportResult {
  /** The stored photos, in the order of selection. */
  photoIds: string[];
  failures: ImportFailure[];
}

function createPhotoTarget(services: Services, target: ImportTarget): PhotoTarget {
  return { pairId: target.kind === 'before' ? services.crypto.randomUUID() : null, ...target };
}

function importPhoto(target: ImportTarget, { uri, exif }: PickedPhoto): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services }) => {
    // A full disk would otherwise be reported as a file that cannot be decoded.
    await assertFreeSpace(services.fileSystem, 0);
    const image = await services.photoLibrary
      .convertToJpeg(uri, IMPORT_OPTIONS)
      .catch((cause: unknown) => {
        throw new UserFacingError('convertToJpeg rejected a picked file', {
          cause,
          userMessage: translateMessage(
            'This file is damaged, or is not a photo this phone can read.',
          ),
        });
      });
    try {
      const importValues = createImportValues(exif, services.clock.getCurrentTime());
      const photoTarget = createPhotoTarget(services, target);
      const unsavedPhoto = await dispatch(preparePhoto(photoTarget, image, importValues));
      await dispatch(keepPhoto(unsavedPhoto));
      return unsavedPhoto.photo.id;
    } finally {
      await deleteTemporaryFile(services, image.uri);
    }
  };
}

/**
 * Seals and stores `pickedPhotos` one at a time. A photo that fails is reported and the rest
 * continue. Aborting `monitor` keeps the photos stored so far.
 */
function importPickedPhotos(
  target: ImportTarget,
  pickedPhotos: PickedPhoto[],
  monitor: TaskMonitor,
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, _getState, { services }) => {
    const result: ImportResult = { photoIds: [], failures: [] };
    for (const [index, pickedPhoto] of pickedPhotos.entries()) {
      try {
        await reportProgress(monitor, index / pickedPhotos.length);
        result.photoIds.push(await dispatch(importPhoto(target, pickedPhoto)));
      } catch (error) {
        if (error instanceof CancelledError) continue;
        await logError(services, 'action', error);
        const reason = getUserMessage(error, translateMessage('This photo could not be saved.'));
        result.failures.push({ fileName: pickedPhoto.fileName, reason });
      } finally {
        await deleteTemporaryFile(services, pickedPhoto.uri);
      }
    }
    return result;
  };
}

/** Opens the photo library and imports what the user picks. */
export function importPhotos(
  target: ImportTarget,
  maxPhotoCount: number,
  monitor: TaskMonitor = {},
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, _getState, { services, storage }) => {
    // The stored target serves only a recovery, so the import goes on without it.
    const logFailure = createCleanupErrorHandler(services);
    await writeEncryptedValue(storage.unlocked, IMPORT_TARGET_KEY, target).catch(logFailure);
    const pickedPhotos = await services.photoLibrary
      .pickPhotos(maxPhotoCount)
      .finally(() => services.keyValueStore.removeItem(IMPORT_TARGET_KEY).catch(logFailure));
    return dispatch(importPickedPhotos(target, pickedPhotos, monitor));
  };
}

/** Resolves, once, the target of an import whose picker was open when the OS ended the app. */
export function takeInterruptedTarget(): AppThunk<Promise<ImportTarget | null>> {
  return async (_dispatch, _getState, { services, storage }) => {
    const target = await readEncryptedValue(storage.unlocked, IMPORT_TARGET_KEY);
    if (target) await services.keyValueStore.removeItem(IMPORT_TARGET_KEY);
    return target as ImportTarget | null;
  };
}

/** Imports what was picked for an interrupted import. Rejects when the OS did not keep it. */
export function importPendingPhotos(
  target: ImportTarget,
  monitor: TaskMonitor,
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, _getState, { services }) => {
    const pickedPhotos = await services.photoLibrary.takePendingPhotos();
    if (pickedPhotos.length === 0) {
      throw new UserFacingError('takePendingPhotos resolved no photos', {
        userMessage: translateMessage(
          'The app was closed while the photo library was open. Pick the photos again.',
        ),
      });
    }
    return dispatch(importPickedPhotos(target, pickedPhotos, monitor));
  };
}
