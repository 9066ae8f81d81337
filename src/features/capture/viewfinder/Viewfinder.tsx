import { type ReactNode, useRef } from 'react';
import { CameraStartError } from '../../../common/camera/CameraStartError';
import type { ShutterValues } from '../../../domain/photo/photo';
import { calculateFacingDeg } from '../../../domain/pose/cameraPose';
import type { CameraHandle } from '../../../services/camera';
import { useServices } from '../../../services/ServicesContext';
import { Column } from '../../../ui/Stacks';
import type { CaptureSession } from '../useCaptureSession';
import { AimingHints } from './AimingHints';
import { BeforeOverlay } from './BeforeOverlay';
import { CaptureFrame } from './CaptureFrame';
import { ClockPrompt } from './ClockPrompt';
import { FramingControls } from './FramingControls';
import { KindSwitch } from './KindSwitch';
import { LocationPrompt } from './LocationPrompt';
import { OverlayControls } from './OverlayControls';
import { PoseProvider } from './PoseProvider';
import { ReadingPrompt } from './ReadingPrompt';
import { SessionNotices } from './SessionNotices';
import { ShutterBar } from './ShutterBar';
import { ShutterButton } from './ShutterButton';
import { StampStrip } from './StampStrip';
import type { CameraSettingsProps } from './useCameraSettings';
import { useCameraStatus } from './useCameraStatus';

interface ViewfinderProps extends CameraSettingsProps {
  session: CaptureSession;
}

/** The live camera and its controls. The camera runs only while this is mounted. */
export function Viewfinder({ session, ...settingsProps }: ViewfinderProps): ReactNode {
  const { shots, capture, saveQueue } = session;
  const { settings } = settingsProps;
  const { CameraView } = useServices().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const { status, capabilities, reportReady, reportFailure, restartCamera } = useCameraStatus();
  const lens = capabilities.lenses.includes(settings.lens) ? settings.lens : 'standard';
  const before = shots.pair?.before ?? null;

  function takePhoto(shutterValues: ShutterValues): void {
    if (cameraRef.current) capture.runAction(cameraRef.current, shutterValues);
  }

  if (status === 'failed') return <CameraStartError onRetry={restartCamera} />;
  return (
    <PoseProvider
      beforePose={before?.stamp}
      overlayRotationDeg={settings.overlayRotationDeg}
      isPaused={session.reviewedPhoto !== null}
    >
      {/* AimingHints shows the live heading beside that of a Before photo. */}
      <StampStrip isHeadingShown={!before || calculateFacingDeg(before.stamp) === null} />
      <ClockPrompt />
      <LocationPrompt />
      <Column isFlexible>
        <CaptureFrame
          hints={
            <>
              <ReadingPrompt />
              <Column isFlexible>{before && <AimingHints beforeStamp={before.stamp} />}</Column>
            </>
          }
          controls={
            <FramingControls before={before} capabilities={capabilities} {...settingsProps} />
          }
        >
          <CameraView
            ref={cameraRef}
            zoom={settings.zoom}
            lens={lens}
            isTorchOn={settings.isTorchOn}
            onReady={reportReady}
            onMountError={reportFailure}
          />
          {before && <BeforeOverlay before={before} settings={settings} />}
        </CaptureFrame>
        <SessionNotices session={session} />
      </Column>
      {before && <OverlayControls {...settingsProps} />}
      {shots.kind !== 'after' && !shots.isSingleShot && <KindSwitch shots={shots} />}
      <ShutterBar session={session}>
        <ShutterButton
          zoom={settings.zoom}
          lens={lens}
          // A double tap would seal one scene as the After of two pairs.
          isRepeatable={session.isRapid && shots.kind !== 'after'}
          isBusy={status === 'starting' || capture.isPending}
          isDisabled={shots.isFinished || !saveQueue.canAddPhoto}
          onPress={takePhoto}
        />
      </ShutterBar>
    </PoseProvider>
  );
}
