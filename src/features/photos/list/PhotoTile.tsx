import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPhotoUrl } from '../../../common/navigation/photoUrls';
import { PhotoTag } from '../../../common/photo/PhotoTag';
import { StoredImage } from '../../../common/photo/StoredImage';
import { type Photo, PHOTO_KIND_LABELS } from '../../../domain/photo/photo';
import { formatCaptureDate, formatCaptureTime } from '../../../domain/photo/photoText';
import { useLocale } from '../../../ui/LocaleContext';
import { Text } from '../../../ui/Text';
import { colors, radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

/** A square thumbnail that opens the viewer. It shares the width of a `Row` with its siblings. */
export function PhotoTile({ photo }: { photo: Photo }): ReactNode {
  const locale = useLocale();
  const { stamp, caption } = photo;
  const kindLabel = PHOTO_KIND_LABELS[stamp.kind];
  const isPaired = stamp.pairId !== null;
  const title = isPaired ? '' : caption || stamp.reading?.label;
  const accessibilityLabelParts = [`${kindLabel} photo`, caption, formatCaptureTime(stamp, locale)];
  return (
    <Touchable
      accessibilityLabel={compact(accessibilityLabelParts).join(', ')}
      onPress={() => router.navigate(getPhotoUrl(photo))}
      style={styles.tile}
    >
      <View style={styles.frame}>
        <StoredImage
          path={photo.thumbnailFilePath}
          accessibilityLabel={`${kindLabel} thumbnail`}
          style={StyleSheet.absoluteFill}
        />
        {isPaired && <PhotoTag label={kindLabel} />}
      </View>
      <View>
        {!!title && (
          <Text variant="captionStrong" numberOfLines={2}>
            {title}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {formatCaptureDate(stamp, locale)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'flex-start', gap: spacing.xs },
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
});
