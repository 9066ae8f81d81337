import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StoredImage } from '../../../common/photo/StoredImage';
import { useOutlineUri } from '../../../common/photo/useOutlineUri';
import type { Photo } from '../../../domain/photo/photo';
import { useTranslator } from '../../../ui/LocaleContext';
import { UncachedImage } from '../../../ui/UncachedImage';
import { RotatedLayer } from './RotatedLayer';
import type { CameraSettings } from './useCameraSettings';

interface BeforeOverlayProps {
  before: Photo;
  settings: CameraSettings;
}

function PhotoOverlay({ before, settings }: BeforeOverlayProps): ReactNode {
  const t = useTranslator();
  return (
    <RotatedLayer
      testID="before-overlay"
      rotationDeg={settings.overlayRotationDeg}
      opacity={settings.overlayOpacityPct / 100}
    >
      <StoredImage
        path={before.displayFilePath}
        accessibilityLabel={t('Before photo overlay')}
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
    </RotatedLayer>
  );
}

/** Shows the photo until its outline is drawn, and when that fails. */
function OutlineOverlay({ before, settings }: BeforeOverlayProps): ReactNode {
  const t = useTranslator();
  const outline = useOutlineUri(before);
  if (outline.status !== 'loaded') return <PhotoOverlay before={before} settings={settings} />;
  return (
    <RotatedLayer rotationDeg={settings.overlayRotationDeg}>
      <UncachedImage
        uri={outline.value}
        accessibilityLabel={t('Before photo outline')}
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
    </RotatedLayer>
  );
}

export function BeforeOverlay(props: BeforeOverlayProps): ReactNode {
  return props.settings.isOutlineOn ? <OutlineOverlay {...props} /> : <PhotoOverlay {...props} />;
}
