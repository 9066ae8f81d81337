import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { PhotoTag } from '../../../common/photo/PhotoTag';
import { StoredImage } from '../../../common/photo/StoredImage';
import { getById } from '../../../domain/job/jobRecord';
import type { Photo, PhotoSnapshot } from '../../../domain/photo/photo';
import { calculateAspectRatio } from '../../../domain/photo/photoGeometry';
import { formatCaptureTime } from '../../../domain/photo/photoText';
import { useLocale } from '../../../ui/LocaleContext';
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

export function ReviewPhoto({ snapshot: { stamp, caption }, onOpen }: ReviewPhotoProps): ReactNode {
  const locale = useLocale();
  const photo = getById(useJobRecord().photos, stamp.photoId);
  return (
    <Column gap="xs">
      <Touchable accessibilityLabel="Open photo" onPress={() => onOpen(photo)} style={styles.frame}>
        <StoredImage
          path={photo.displayFilePath}
          accessibilityLabel="Photo of this change"
          contentFit="contain"
          style={{ aspectRatio: Math.max(calculateAspectRatio(stamp), MIN_ASPECT_RATIO) }}
        />
        <PhotoTag label="Tap to zoom" side="right" />
      </Touchable>
      {!!caption && <Text variant="bodyLarge">{caption}</Text>}
      <Text color="textSecondary">Taken {formatCaptureTime(stamp, locale)}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.surfaceDark },
});
