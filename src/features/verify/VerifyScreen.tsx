import FileSearch from 'lucide-react-native/icons/file-search';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactNode, useState } from 'react';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { CameraGate } from '../../common/camera/CameraGate';
import { navigateBack } from '../../common/navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { pickPdfSource, pickScreenshotSource } from './pickSource';
import { QrScanner } from './QrScanner';
import { ResultScreen } from './ResultScreen';
import type { VerificationSource } from './Verification';

function SourceButtons({
  onPick,
}: {
  onPick: (source: VerificationSource | null) => void;
}): ReactNode {
  const t = useTranslator();
  const services = useServices();
  const picking = useAsyncAction(
    async (pickSource: typeof pickPdfSource) => onPick(await pickSource(services)),
    t('This phone could not read that file. Choose it again, or scan the code with the camera.'),
  );

  return (
    <>
      <ErrorNotice message={picking.errorMessage} />
      <Button
        variant="secondaryOnDark"
        icon={FileSearch}
        label={t('Open a PDF')}
        isDisabled={picking.isPending}
        onPress={() => picking.runAction(pickPdfSource)}
      />
      <Button
        variant="secondaryOnDark"
        icon={ImageIcon}
        label={t('Open a screenshot')}
        isDisabled={picking.isPending}
        onPress={() => picking.runAction(pickScreenshotSource)}
      />
    </>
  );
}

export function VerifyScreen(): ReactNode {
  const t = useTranslator();
  const [source, setSource] = useState<VerificationSource | null>(null);
  const header = <Header title={t('Verify a certificate')} onBack={navigateBack} />;

  // The scanner reports on every frame until it unmounts, so only the first source is kept.
  function acceptSource(newSource: VerificationSource | null): void {
    setSource((acceptedSource) => acceptedSource ?? newSource);
  }

  if (source) {
    return <ResultScreen header={header} source={source} onCheckAnother={() => setSource(null)} />;
  }
  return (
    <Screen
      isDark
      isScrollable={false}
      header={header}
      footer={<SourceButtons onPick={acceptSource} />}
    >
      <CameraGate reason={t('The camera reads the QR code on a certificate.')}>
        <QrScanner onScan={(text) => acceptSource({ kind: 'qr', text })} />
      </CameraGate>
    </Screen>
  );
}
