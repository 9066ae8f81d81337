import { Camera as ExpoCamera } from 'expo-camera';

import type { Camera } from '../services/camera';
import { CameraView } from './CameraView';
import { getPermissionStatus } from './permission';
import { QrScannerView } from './QrScannerView';
import { trackSystemScreen } from './systemScreens';

export const camera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(getPermissionStatus),
  requestPermission: () =>
    trackSystemScreen(ExpoCamera.requestCameraPermissionsAsync()).then(getPermissionStatus),
  CameraView,
  QrScannerView,
};
