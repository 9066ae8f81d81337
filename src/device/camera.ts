import { Camera as ExpoCamera } from 'expo-camera';

import type { Camera } from '../services/camera';
import { CameraView } from './CameraView';
import { getPermissionStatus } from './permission';
import { QrScannerView } from './QrScannerView';

export const camera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(getPermissionStatus),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(getPermissionStatus),
  CameraView,
  QrScannerView,
};
