import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../ui/Stacks';
import { spacing } from '../../ui/theme';
import { CameraButton } from './CameraButton';
import type { CameraSettingsProps } from './useCameraSettings';

/**
 * Raw camera settings: neither platform reports the magnification that they give. Android ignores
 * values below 1 / maxZoom, which is why the first step is the largest.
 */
const ZOOM_STEPS = [0, 0.15, 0.2, 0.3, 0.4, 0.5];

interface CameraControlsProps extends CameraSettingsProps {
  canLock: boolean;
  /** The shutter. */
  children: ReactNode;
}

/** The bottom row of the camera: zoom, the shutter, torch and lock. */
export function CameraControls({
  settings: { zoom, isTorchOn, isLocked },
  onChangeSettings,
  canLock,
  children,
}: CameraControlsProps): ReactNode {
  const lowerZoom = ZOOM_STEPS.findLast((step) => step < zoom) ?? zoom;
  const higherZoom = ZOOM_STEPS.find((step) => step > zoom) ?? zoom;
  return (
    <Row style={styles.controls}>
      <Row isFlexible canWrap style={styles.group}>
        <CameraButton
          icon={ZoomOut}
          label="Out"
          accessibilityLabel="Zoom out"
          isDisabled={isLocked || lowerZoom === zoom}
          onPress={() => onChangeSettings({ zoom: lowerZoom })}
        />
        <CameraButton
          icon={ZoomIn}
          label="In"
          accessibilityLabel="Zoom in"
          isDisabled={isLocked || higherZoom === zoom}
          onPress={() => onChangeSettings({ zoom: higherZoom })}
        />
      </Row>
      {children}
      <Row isFlexible canWrap style={styles.group}>
        <CameraButton
          icon={isTorchOn ? Flashlight : FlashlightOff}
          label="Torch"
          accessibilityLabel="Torch"
          isOn={isTorchOn}
          onPress={() => onChangeSettings({ isTorchOn: !isTorchOn })}
        />
        {canLock && (
          <CameraButton
            icon={isLocked ? Lock : LockOpen}
            label="Lock"
            accessibilityLabel="Lock"
            isOn={isLocked}
            onPress={() => onChangeSettings({ isLocked: !isLocked })}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { padding: spacing.sm },
  group: { justifyContent: 'center' },
});
