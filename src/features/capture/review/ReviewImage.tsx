import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Photo } from '../../../domain/photo/photo';
import { calculateAspectRatio } from '../../../domain/photo/photoGeometry';
import type { UnsavedPhoto } from '../../../store/newPhotoThunks';
import { useTranslator } from '../../../ui/LocaleContext';
import { colors, spacing } from '../../../ui/theme';
import { UncachedImage } from '../../../ui/UncachedImage';

/** Leaves the caption or a warning in view below the photo. */
const MAX_HEIGHT_FRACTION = 0.5;

interface ReviewImageProps {
  unsavedPhoto: UnsavedPhoto;
  before: Photo | null;
}

export function ReviewImage({ unsavedPhoto: { photo, imageUri } }: ReviewImageProps): ReactNode {
  const t = useTranslator();
  const windowSize = useWindowDimensions();
  const height = Math.min(
    windowSize.width / calculateAspectRatio(photo.stamp),
    windowSize.height * MAX_HEIGHT_FRACTION,
  );
  return (
    <UncachedImage
      uri={imageUri}
      accessibilityLabel={t('The photo you took')}
      contentFit="contain"
      style={[styles.frame, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    backgroundColor: colors.surfaceCamera,
  },
});
