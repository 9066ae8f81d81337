import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StoredImage } from '../../common/photo/StoredImage';
import { type Photo, PHOTO_KIND_LABELS } from '../../domain/photo/photo';
import { calculateAspectRatio } from '../../domain/photo/photoGeometry';
import { formatCaptureTime } from '../../domain/photo/photoText';
import { useLocale } from '../../ui/LocaleContext';
import { Column } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';

/** One photo of the page 1 pair, uncropped. */
export function SealedPhoto({ photo }: { photo: Photo }): ReactNode {
  const locale = useLocale();
  const { stamp } = photo;
  return (
    <Column isFlexible gap="xs">
      <Text variant="overline">{PHOTO_KIND_LABELS[stamp.kind]}</Text>
      <StoredImage
        path={photo.thumbnailFilePath}
        accessibilityLabel={`Sealed ${PHOTO_KIND_LABELS[stamp.kind]} photo`}
        contentFit="contain"
        style={[styles.image, { aspectRatio: calculateAspectRatio(stamp) }]}
      />
      <Text variant="caption" color="textSecondary">
        {formatCaptureTime(stamp, locale)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radii.sm, backgroundColor: colors.surfaceMuted },
});
