import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Photo, PHOTO_KIND_LABELS, PHOTO_NAMES } from '../../domain/photo/photo';
import { useTranslator } from '../../ui/LocaleContext';
import { Column, Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';
import { PhotoImage } from '../photo/PhotoImage';

/** One or two photos side by side, uncropped, each with its kind and caption. */
export function CaptionedPhotoRow({ photos }: { photos: readonly Photo[] }): ReactNode {
  const t = useTranslator();
  if (photos.length === 0) return null;
  const isAlone = photos.length === 1;

  return (
    <Row style={styles.row}>
      {photos.map((photo) => (
        <Column key={photo.id} gap="xs" isFlexible>
          <PhotoImage
            photo={photo}
            size={isAlone ? 'display' : 'thumbnail'}
            contentFit="contain"
            accessibilityLabel={t(PHOTO_NAMES[photo.stamp.kind])}
            style={[styles.image, isAlone && styles.wideImage]}
          />
          <Text variant="captionStrong">{t(PHOTO_KIND_LABELS[photo.stamp.kind])}</Text>
          {photo.caption !== '' && <Text variant="caption">{photo.caption}</Text>}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  image: { aspectRatio: 1, borderRadius: radii.sm, backgroundColor: colors.surfaceMuted },
  wideImage: { aspectRatio: 4 / 3 },
});
