import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { PhotoImage } from '../../../common/photo/PhotoImage';
import { PhotoTag } from '../../../common/photo/PhotoTag';
import { getById } from '../../../domain/job/jobRecord';
import { applyPhotoSnapshot, type Photo, type PhotoSnapshot } from '../../../domain/photo/photo';
import { calculateAspectRatio } from '../../../domain/photo/photoGeometry';
import { formatPhotoTime } from '../../../domain/photo/photoText';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Column } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { colors, radii } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

/** A taller frame would push the scope and the price off a small screen. */
const MIN_ASPECT_RATIO = 4 / 3;

interface ReviewPhotoProps {
  snapshot: PhotoSnapshot;
  onOpen: (photo: Photo) => void;
}

export function ReviewPhoto({ snapshot, onOpen }: ReviewPhotoProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { stamp, caption } = snapshot;
  const photo = applyPhotoSnapshot(getById(useJobRecord().photos, stamp.photoId), snapshot);
  return (
    <Column gap="xs">
      <Touchable
        accessibilityLabel={t('Open photo')}
        onPress={() => onOpen(photo)}
        style={styles.frame}
      >
        <PhotoImage
          photo={photo}
          size="display"
          accessibilityLabel={t('Photo of this change')}
          contentFit="contain"
          style={{ aspectRatio: Math.max(calculateAspectRatio(stamp), MIN_ASPECT_RATIO) }}
        />
        <PhotoTag label={t('Tap to zoom')} side="right" />
      </Touchable>
      {!!caption && <Text variant="bodyLarge">{caption}</Text>}
      <Text color="textSecondary">{formatPhotoTime(stamp, locale)}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.surfaceDark },
});
