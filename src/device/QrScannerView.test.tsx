import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView as ExpoCameraView } from 'expo-camera';

import { QrScannerView } from './QrScannerView';

it.each([
  { platform: 'android', result: { data: 'display text', raw: 'encoded text' } },
  { platform: 'ios', result: { data: 'encoded text' } },
])('reports the encoded text of an $platform scan result', ({ result }) => {
  const onScan = jest.fn();
  render(<QrScannerView onScan={onScan} onMountError={jest.fn()} />);

  fireEvent(screen.UNSAFE_getByType(ExpoCameraView), 'barcodeScanned', result);

  expect(onScan).toHaveBeenCalledWith('encoded text');
});
