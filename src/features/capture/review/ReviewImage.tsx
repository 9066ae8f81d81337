import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Photo } from '../../../domain/photo/photo';
import { calculateAspectRatio } from '../../../domain/photo/photoGeometry';
import type { UnsavedPhoto } from '../../../store/newPhotoThunks';
import { useTranslator } from '../../../ui/LocaleContext';
import { colors, spacing } from '../../../ui/theme';
import { UncachedImage } from '../../../ui/UncachedImage';
import { AfterComparison } from './AfterComparison';

/** Leaves the caption or a warning in view below the photo. */
const MAX_HEIGHT_FRACTION = 0.5;

interface ReviewImageProps {
  unsavedPhoto: UnsavedPhoto;
  before: Photo | null;
}

export function ReviewImage({ unsavedPhoto, before }: ReviewImageProps): ReactNode {
  const t = useTranslator();
  const windowSize = useWindowDimensions();
  const fullWidthHeight = windowSize.width / calculateAspectRatio(unsavedPhoto.photo.stamp);
  const height = Math.min(fullWidthHeight, windowSize.height * MAX_HEIGHT_FRACTION);
  const image = (
    <UncachedImage
      uri={unsavedPhoto.imageUri}
      accessibilityLabel={t('The photo you took')}
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
  return (
    <View style={[styles.frame, { height }]}>
      {before ? <AfterComparison before={before} after={unsavedPhoto} afterImage={image} /> : image}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    backgroundColor: colors.surfaceCamera,
  },
});
