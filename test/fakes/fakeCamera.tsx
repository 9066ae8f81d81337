import { randomUUID } from 'node:crypto';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { Lens } from '../../src/domain/photo/photo';
import type { CameraViewProps, CapturedImage, QrScannerViewProps } from '../../src/services/camera';
import type { FileSystem } from '../../src/services/fileSystem';
import { createFakeJpeg } from './fakeJpeg';
import { createFakePermission } from './fakePermission';
import { FakeView } from './FakeView';

const ZOOM_STEPS = [0, 0.15, 0.2, 0.3, 0.4];

/**
 * Both views pass their props to a host view, so a test can read them and raise their events:
 * `fireEvent(screen.getByTestId('qr-scanner'), 'scan', text)`.
 */
export function createFakeCamera(fileSystem: FileSystem) {
  const takePicture = jest.fn(async (): Promise<CapturedImage> => {
    const uri = `${fileSystem.cacheDirectoryUri}Camera/${randomUUID()}.jpg`;
    await fileSystem.writeFile(uri, createFakeJpeg());
    return { uri, widthPx: 3024, heightPx: 4032 };
  });

  const listLenses = jest.fn((): Lens[] => ['standard', 'ultraWide']);

  function CameraView({ ref, onReady, ...props }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ takePicture }));
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady({ lenses: listLenses(), zoomSteps: ZOOM_STEPS }), []);
    return <FakeView testID="camera-view" {...props} />;
  }

  function QrScannerView(props: QrScannerViewProps) {
    return <FakeView testID="qr-scanner" {...props} />;
  }

  return {
    ...createFakePermission(),
    CameraView,
    QrScannerView,
    takePicture,
    listLenses,
  };
}
