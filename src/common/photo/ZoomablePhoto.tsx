import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { type Photo, PHOTO_KIND_LABELS } from '../../domain/photo/photo';
import { calculateAspectRatio } from '../../domain/photo/photoGeometry';
import { AspectFitFrame } from '../../ui/AspectFitFrame';
import { StoredImage } from './StoredImage';

const MAX_ZOOM_SCALE = 4;

/** Fills its parent. A pinch or double tap zooms, and a drag pans. */
export function ZoomablePhoto({ photo }: { photo: Photo }): ReactNode {
  return (
    <AspectFitFrame aspectRatio={calculateAspectRatio(photo.stamp)}>
      {(size) => (
        <ResumableZoom extendGestures maxScale={MAX_ZOOM_SCALE} style={StyleSheet.absoluteFill}>
          <StoredImage
            path={photo.displayFilePath}
            accessibilityLabel={`${PHOTO_KIND_LABELS[photo.stamp.kind]} photo`}
            contentFit="contain"
            allowDownscaling={false}
            style={[size, styles.image]}
          />
        </ResumableZoom>
      )}
    </AspectFitFrame>
  );
}

const styles = StyleSheet.create({ image: { pointerEvents: 'none' } });
