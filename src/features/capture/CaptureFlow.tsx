import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import type { ReactNode } from 'react';

import { CameraGate } from '../../common/camera/CameraGate';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { navigateBack } from '../../common/navigation/routes';
import { PHOTO_KIND_LABELS } from '../../domain/photo/photo';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { CameraButton } from './CameraButton';
import type { CaptureRequest } from './captureRequest';
import { PhotoReview } from './PhotoReview';
import { useCameraSettings } from './useCameraSettings';
import { usePhotoCapture } from './usePhotoCapture';
import { Viewfinder } from './Viewfinder';

/** Alternates between the camera and the review. The camera's settings survive a retake. */
export function CaptureFlow({ request }: { request: CaptureRequest }): ReactNode {
  const { job } = useJobRecord();
  const { capture, failureCount, review } = usePhotoCapture(job.id, request);
  const { settings, onChangeSettings } = useCameraSettings(request.before);

  if (review) return <PhotoReview review={review} />;

  const rotateButton = request.before && (
    <CameraButton
      icon={RotateCwSquare}
      label="Rotate"
      accessibilityLabel="Rotate overlay"
      isDisabled={settings.isLocked}
      onPress={() =>
        onChangeSettings({ overlayRotationDeg: (settings.overlayRotationDeg + 180) % 360 })
      }
    />
  );
  return (
    <Screen
      isDark
      isScrollable={false}
      header={
        <Header
          title={`${PHOTO_KIND_LABELS[request.kind]} photo`}
          subtitle={job.clientName}
          onBack={navigateBack}
          actions={rotateButton}
        />
      }
    >
      <CameraGate reason="The app needs the camera to take photos of your work.">
        {/* iOS rejects every capture while one is stuck, so a failure remounts the camera. */}
        <Viewfinder
          key={failureCount}
          before={request.before}
          capture={capture}
          settings={settings}
          onChangeSettings={onChangeSettings}
        />
      </CameraGate>
    </Screen>
  );
}
