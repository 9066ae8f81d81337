import { CameraView as ExpoCameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraViewProps, CapturedImage } from '../services/camera';

/** Below the default of 1, which gives far more bytes to hash, encrypt and store. */
const JPEG_QUALITY = 0.85;

/** iOS magnifies by maxZoom ^ zoom. */
const IOS_ZOOM_STEPS = [0, 0.08, 0.15, 0.22, 0.3, 0.4];
/** Android magnifies by zoom × maxZoom, and at least by 1: a 4× camera ignores values up to 0.25. */
const ANDROID_ZOOM_STEPS = [0, 0.3, 0.4, 0.55, 0.75, 1];

/** "Ultra Wide" in English, Spanish and related languages, then in Japanese, Chinese and Korean. */
const ULTRA_WIDE_NAME_PATTERN = /ultra|超[広广廣]角|울트라/i;

async function takePicture(cameraView: ExpoCameraView | null): Promise<CapturedImage> {
  // With `exif: true`, Android would return the dimensions of the unrotated image.
  const picture = await cameraView?.takePictureAsync({ quality: JPEG_QUALITY, exif: false });
  // iOS resolves without `uri` when it cannot write the file.
  if (!picture?.uri) throw new Error('takePictureAsync returned no uri');
  return { uri: picture.uri, widthPx: picture.width, heightPx: picture.height };
}

/** iOS selects a lens by its localized name: "Back Ultra Wide Camera". Android cannot select one. */
async function findUltraWideLensName(
  cameraView: ExpoCameraView | null,
): Promise<string | undefined> {
  if (Platform.OS !== 'ios') return undefined;
  const lensNames = await cameraView?.getAvailableLensesAsync().catch(() => []);
  return lensNames?.find((name) => ULTRA_WIDE_NAME_PATTERN.test(name));
}

export function CameraView({
  ref,
  zoom,
  lens,
  isTorchOn,
  onReady,
  onMountError,
}: CameraViewProps): ReactElement {
  const cameraViewRef = useRef<ExpoCameraView>(null);
  useImperativeHandle(ref, () => ({ takePicture: () => takePicture(cameraViewRef.current) }), []);
  const [isReady, setIsReady] = useState(false);
  const [ultraWideLensName, setUltraWideLensName] = useState<string>();
  const [attachedLensName, setAttachedLensName] = useState<string>();
  const selectedLensName = lens === 'ultraWide' ? ultraWideLensName : undefined;

  async function reportReady(): Promise<void> {
    const lensName = await findUltraWideLensName(cameraViewRef.current);
    setUltraWideLensName(lensName);
    setIsReady(true);
    onReady({
      lenses: lensName === undefined ? ['standard'] : ['standard', 'ultraWide'],
      zoomSteps: Platform.OS === 'ios' ? IOS_ZOOM_STEPS : ANDROID_ZOOM_STEPS,
    });
  }

  return (
    <ExpoCameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      // Android captures at this ratio. iOS crops the photo to the view.
      ratio="4:3"
      // Makes iOS orient the photo by gravity, as Android always does.
      responsiveOrientationWhenOrientationLocked
      zoom={zoom}
      selectedLens={selectedLensName}
      // iOS sets the torch before its session runs, and not at all on a newly attached lens.
      enableTorch={isTorchOn && isReady && attachedLensName === selectedLensName}
      // iOS emits this after it has attached a lens.
      onAvailableLensesChanged={() => setAttachedLensName(selectedLensName)}
      onCameraReady={() => void reportReady()}
      onMountError={onMountError}
    />
  );
}
