import { type ReactNode, useState } from 'react';

import { CameraGate } from '../../common/camera/CameraGate';
import { navigateBack } from '../../common/navigation/routes';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { QrScanner } from './QrScanner';
import { ResultScreen } from './ResultScreen';

export function VerifyScreen(): ReactNode {
  const [qrText, setQrText] = useState<string | null>(null);
  const header = <Header title="Verify a certificate" onBack={navigateBack} />;

  // The scanner reports on every frame until it unmounts, so only its first text is kept.
  function acceptScan(text: string): void {
    setQrText((acceptedText) => acceptedText ?? text);
  }

  if (qrText !== null) {
    return <ResultScreen header={header} qrText={qrText} onScanAnother={() => setQrText(null)} />;
  }
  return (
    <Screen isDark isScrollable={false} header={header}>
      <CameraGate reason="The camera reads the QR code on a certificate.">
        <QrScanner onScan={acceptScan} />
      </CameraGate>
    </Screen>
  );
}
