import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import type { CameraHandle } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import { AspectFitFrame } from '../../ui/AspectFitFrame';
import { Button } from '../../ui/Button';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { Header } from '../../ui/Header';
import { useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAsyncAction } from '../async/useAsyncAction';
import { CameraGate } from '../camera/CameraGate';
import { CameraStartError } from '../camera/CameraStartError';
import { capturePage, type UnsealedFile } from './attachmentSources';

const CAMERA_ASPECT_RATIO = 3 / 4;

interface PageCameraModalProps {
  onCapture: (file: UnsealedFile) => void;
  onClose: () => void;
}

/** Photographs a sheet of paper. It is open while mounted. */
export function PageCameraModal({ onCapture, onClose }: PageCameraModalProps): ReactNode {
  const t = useTranslator();
  const services = useServices();
  const { CameraView } = services.camera;
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const capture = useAsyncAction(async (camera: CameraHandle | null) => {
    if (!camera) return;
    onCapture(await capturePage(services, camera));
    onClose();
  }, t('The photo was not taken. Try again.'));

  const footer = (
    <>
      <ErrorNotice message={capture.errorMessage} />
      <Button
        variant="primary"
        icon={Camera}
        label={t('Take photo')}
        isDisabled={status !== 'ready'}
        isPending={capture.isPending}
        onPress={() => capture.runAction(cameraRef.current)}
      />
    </>
  );
  return (
    <FullScreenModal onClose={onClose}>
      <Screen
        isDark
        isScrollable={false}
        header={<Header title={t('Fit the whole page')} onBack={onClose} />}
        footer={footer}
      >
        <CameraGate reason={t('The camera is needed to photograph the page.')}>
          {status === 'failed' ? (
            <CameraStartError onRetry={() => setStatus('starting')} />
          ) : (
            <AspectFitFrame aspectRatio={CAMERA_ASPECT_RATIO}>
              {(size) => (
                <View style={size}>
                  <CameraView
                    ref={cameraRef}
                    zoom={0}
                    lens="standard"
                    isTorchOn={false}
                    onReady={() =>
                      setStatus((current) => (current === 'failed' ? current : 'ready'))
                    }
                    onMountError={() => setStatus('failed')}
                  />
                </View>
              )}
            </AspectFitFrame>
          )}
        </CameraGate>
      </Screen>
    </FullScreenModal>
  );
}
