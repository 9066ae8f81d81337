import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StoredImage } from '../../../common/photo/StoredImage';
import type { Photo } from '../../../domain/photo/photo';
import { RotatedLayer } from './RotatedLayer';
import type { CameraSettings } from './useCameraSettings';

interface BeforeOverlayProps {
  before: Photo;
  settings: CameraSettings;
}

export function BeforeOverlay({ before, settings }: BeforeOverlayProps): ReactNode {
  return (
    <RotatedLayer
      testID="before-overlay"
      rotationDeg={settings.overlayRotationDeg}
      opacity={settings.overlayOpacityPct / 100}
    >
      <StoredImage
        path={before.displayFilePath}
        accessibilityLabel="Before photo overlay"
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
    </RotatedLayer>
  );
}
