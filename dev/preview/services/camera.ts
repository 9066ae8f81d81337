import type { Camera } from '../../../src/services/camera';
import { getDeviceState, updateDeviceState } from '../deviceState';
import { CameraView } from './CameraView';
import { QrScannerView } from './QrScannerView';

export const camera: Camera = {
  getPermission: () => Promise.resolve(getDeviceState().cameraPermission),
  requestPermission() {
    if (getDeviceState().cameraPermission === 'undetermined') {
      updateDeviceState({ cameraPermission: 'granted' });
    }
    return camera.getPermission();
  },
  CameraView,
  QrScannerView,
};
