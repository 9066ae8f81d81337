import { CameraView as ExpoCameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraViewProps, CapturedImage } from '../services/camera';

/** Below the default of 1, which gives far more bytes to hash, encrypt and store. */
const JPEG_QUALITY = 0.85;

async function takePicture(cameraView: ExpoCameraView | null): Promise<CapturedImage> {
  // With `exif: true`, Android would return the dimensions of the unrotated image.
  const picture = await cameraView?.takePictureAsync({ quality: JPEG_QUALITY, exif: false });
  // iOS resolves without `uri` when it cannot write the file.
  if (!picture?.uri) throw new Error('takePictureAsync returned no uri');
  return { uri: picture.uri, widthPx: picture.width, heightPx: picture.height };
}

export function CameraView({
  ref,
  zoom,
  isTorchOn,
  onReady,
  onMountError,
}: CameraViewProps): ReactElement {
  const cameraViewRef = useRef<ExpoCameraView>(null);
  useImperativeHandle(ref, () => ({ takePicture: () => takePicture(cameraViewRef.current) }), []);

  return (
    <ExpoCameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      // Android captures at this ratio. iOS crops the photo to the view.
      ratio="4:3"
      // Makes iOS orient the photo by gravity, as Android always does.
      responsiveOrientationWhenOrientationLocked
      zoom={zoom}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onMountError}
    />
  );
}
