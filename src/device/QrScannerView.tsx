import { type BarcodeSettings, CameraView as ExpoCameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { QrScannerViewProps } from '../services/camera';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function QrScannerView({ onScan, onMountError }: QrScannerViewProps): ReactElement {
  return (
    <ExpoCameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={SCANNER_SETTINGS}
      // On Android `data` is a display value and `raw` the exact text. iOS has only `data`.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={onMountError}
    />
  );
}
