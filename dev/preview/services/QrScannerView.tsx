import { type ReactNode, useEffect } from 'react';

import type { QrScannerViewProps } from '../../../src/services/camera';
import { updateDeviceState, useDeviceState } from '../deviceState';

/** Reports the code of each chosen image once, so that the next scan starts with none in view. */
export function QrScannerView({ onScan }: QrScannerViewProps): ReactNode {
  const { pendingQrText } = useDeviceState();

  useEffect(() => {
    if (pendingQrText === null) return;
    updateDeviceState({ pendingQrText: null });
    onScan(pendingQrText);
  }, [pendingQrText, onScan]);

  return <div className="viewfinder">Choose a QR image in the controls.</div>;
}
