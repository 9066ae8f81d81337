import { noop, withTimeout } from 'es-toolkit';

import type { ShutterValues } from '../../domain/photo/photo';
import type { CameraHandle } from '../../services/camera';
import { deleteTemporaryFile } from '../../storage/temporaryFiles';
import type { AppThunk } from '../../store/createAppStore';
import { type PhotoTarget, preparePhoto, type UnsavedPhoto } from '../../store/newPhotoThunks';

const CAPTURE_TIMEOUT_MS = 15_000;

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
