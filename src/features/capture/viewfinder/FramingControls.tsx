import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Photo } from '../../../domain/photo/photo';
import { isOverlayRotationUncertain } from '../../../domain/pose/overlayRotation';
import type { CameraCapabilities } from '../../../services/camera';
import { useTranslator } from '../../../ui/LocaleContext';
import { Row } from '../../../ui/Stacks';
import { spacing } from '../../../ui/theme';
import { CameraButton } from './CameraButton';
import type { CameraSettingsProps } from './useCameraSettings';

interface ZoomControlsProps extends CameraSettingsProps {
  capabilities: CameraCapabilities;
}

function ZoomControls({
  settings: { zoom, lens, isLocked },
  onChangeSettings,
  capabilities: { lenses, zoomSteps },
}: ZoomControlsProps): ReactNode {
  const t = useTranslator();
  const lowerZoom = zoomSteps.findLast((step) => step < zoom) ?? zoom;
  const higherZoom = zoomSteps.find((step) => step > zoom) ?? zoom;
  const isUltraWide = lens === 'ultraWide';
  return (
    <Row gap="xs">
      {lenses.includes('ultraWide') && (
        <CameraButton
          label={t('0.5×')}
          accessibilityLabel={t('0.5× lens')}
          isOn={isUltraWide}
          isDisabled={isLocked}
          onPress={() =>
            onChangeSettings({ lens: isUltraWide ? 'standard' : 'ultraWide', zoom: 0 })
          }
        />
      )}
      <CameraButton
        icon={ZoomOut}
        accessibilityLabel={t('Zoom out')}
        isRepeatable
        isDisabled={isLocked || lowerZoom === zoom}
        onPress={() => onChangeSettings({ zoom: lowerZoom })}
      />
      <CameraButton
        icon={ZoomIn}
        accessibilityLabel={t('Zoom in')}
        isRepeatable
        isDisabled={isLocked || higherZoom === zoom}
        onPress={() => onChangeSettings({ zoom: higherZoom })}
      />
    </Row>
  );
}

/** The controls along the bottom of the picture: lens and zoom, and for an After, Lock and Rotate. */
export function FramingControls({
  before,
  ...props
}: ZoomControlsProps & { before: Photo | null }): ReactNode {
  const t = useTranslator();
  const {
    settings: { isLocked, overlayRotationDeg },
    onChangeSettings,
  } = props;
  return (
    <Row style={styles.controls}>
      <Row isFlexible>
        {before && isOverlayRotationUncertain(before.stamp) && (
          <CameraButton
            icon={RotateCwSquare}
            label={t('Rotate')}
            accessibilityLabel={t('Rotate overlay')}
            isDisabled={isLocked}
            onPress={() =>
              onChangeSettings({ overlayRotationDeg: (overlayRotationDeg + 180) % 360 })
            }
          />
        )}
      </Row>
      <ZoomControls {...props} />
      <Row isFlexible style={styles.end}>
        {before && (
          <CameraButton
            icon={isLocked ? Lock : LockOpen}
            label={t('[verb] Lock')}
            isOn={isLocked}
            onPress={() => onChangeSettings({ isLocked: !isLocked })}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-end', paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  end: { justifyContent: 'flex-end' },
});
