import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { type Photo, PHOTO_NAMES } from '../../domain/photo/photo';
import { calculateAspectRatio } from '../../domain/photo/photoGeometry';
import type { Size } from '../../ui/AspectFitFrame';
import { IconButton } from '../../ui/IconButton';
import { useTranslator } from '../../ui/LocaleContext';
import { colors, spacing } from '../../ui/theme';
import { PhotoImage } from './PhotoImage';

const MAX_ZOOM_SCALE = 6;
/** The current photo and its two neighbors. Each is a decoded 2048 px bitmap. */
const MOUNTED_PHOTO_COUNT = 3;

interface PhotoGalleryProps {
  photos: Photo[];
  /** Must change only through `onChangeIndex`. */
  index: number;
  onChangeIndex: (index: number) => void;
}

/** Fills its parent. A pinch or double tap zooms, and a swipe or an arrow changes the photo. */
export function PhotoGallery({ photos, index, onChangeIndex }: PhotoGalleryProps): ReactNode {
  const t = useTranslator();
  const galleryRef = useRef<GalleryRefType>(null);
  const [frameSize, setFrameSize] = useState<Size>({ width: 0, height: 0 });

  function showPhoto(newIndex: number): void {
    galleryRef.current?.setIndex(newIndex);
    onChangeIndex(newIndex);
  }

  function renderPhoto(photo: Photo, photoIndex: number): ReactElement {
    const aspectRatio = calculateAspectRatio(photo.stamp);
    const width = Math.min(frameSize.width, frameSize.height * aspectRatio);
    return (
      <View collapsable={false} aria-hidden={photoIndex !== index} style={styles.photo}>
        <PhotoImage
          photo={photo}
          size="display"
          accessibilityLabel={t(PHOTO_NAMES[photo.stamp.kind])}
          contentFit="contain"
          allowDownscaling={false}
          style={{ width, height: width / aspectRatio }}
        />
      </View>
    );
  }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}>
      <Gallery
        ref={galleryRef}
        data={photos}
        keyExtractor={({ id }) => id}
        renderItem={renderPhoto}
        initialIndex={index}
        windowSize={MOUNTED_PHOTO_COUNT}
        maxScale={MAX_ZOOM_SCALE}
        gap={spacing.lg}
        tapOnEdgeToItem={false}
        onIndexChange={onChangeIndex}
      />
      {index > 0 && (
        <View style={[styles.arrow, styles.previous]}>
          <IconButton
            icon={ChevronLeft}
            color="textOnDark"
            accessibilityLabel={t('Previous photo')}
            isRepeatable
            onPress={() => showPhoto(index - 1)}
          />
        </View>
      )}
      {index < photos.length - 1 && (
        <View style={[styles.arrow, styles.next]}>
          <IconButton
            icon={ChevronRight}
            color="textOnDark"
            accessibilityLabel={t('Next photo')}
            isRepeatable
            onPress={() => showPhoto(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', backgroundColor: colors.surfaceCamera },
  photo: { pointerEvents: 'none' },
  arrow: { position: 'absolute', backgroundColor: colors.scrim },
  previous: { left: 0 },
  next: { right: 0 },
});
