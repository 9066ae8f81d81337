import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { CameraStartError } from '../../common/camera/CameraStartError';
import type { Photo, ShutterValues } from '../../domain/photo/photo';
import type { CameraHandle } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import { ErrorNotice } from '../../ui/Notice';
import { Column } from '../../ui/Stacks';
import { AimingHints } from './AimingHints';
import { BeforeOverlay } from './BeforeOverlay';
import { CameraControls } from './CameraControls';
import { CaptureFrame } from './CaptureFrame';
import { LocationPrompt } from './LocationPrompt';
import { OpacityControl } from './OpacityControl';
import { PoseProvider } from './PoseProvider';
import { ReadingPrompt } from './ReadingPrompt';
import { ShutterButton } from './ShutterButton';
import { StampStrip } from './StampStrip';
import type { CameraSettingsProps } from './useCameraSettings';
import { useCameraStatus } from './useCameraStatus';
import type { CaptureAction } from './usePhotoCapture';

interface ViewfinderProps extends CameraSettingsProps {
  before: Photo | null;
  capture: CaptureAction;
}

/** The live camera and its controls. The camera and motion sensors run only while it is mounted. */
export function Viewfinder({ before, capture, ...settingsProps }: ViewfinderProps): ReactNode {
  const { settings } = settingsProps;
  const { CameraView } = useServices().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const { status, reportReady, reportFailure, restartCamera } = useCameraStatus();

  function takePhoto(shutterValues: ShutterValues): void {
    if (cameraRef.current) capture.runAction(cameraRef.current, shutterValues);
  }

  if (status === 'failed') return <CameraStartError onRetry={restartCamera} />;
  return (
    <PoseProvider beforePose={before?.stamp}>
      <Column isFlexible>
        <CaptureFrame>
          <CameraView
            ref={cameraRef}
            zoom={settings.zoom}
            isTorchOn={settings.isTorchOn}
            onReady={reportReady}
            onMountError={reportFailure}
          />
          {before && <BeforeOverlay before={before} settings={settings} />}
          {before && <AimingHints beforeStamp={before.stamp} />}
        </CaptureFrame>
        <Column style={styles.notices}>
          <ErrorNotice message={capture.errorMessage} />
          <LocationPrompt />
          <ReadingPrompt />
        </Column>
      </Column>
      <StampStrip />
      {before && <OpacityControl {...settingsProps} />}
      <CameraControls canLock={before !== null} {...settingsProps}>
        <ShutterButton
          zoom={settings.zoom}
          isBusy={status === 'starting' || capture.isPending}
          onPress={takePhoto}
        />
      </CameraControls>
    </PoseProvider>
  );
}

const styles = StyleSheet.create({
  // Out of the layout flow, so a notice never resizes the frame while the user is lining up.
  notices: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
