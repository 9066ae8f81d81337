import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { getPhotoUrl } from '../../common/navigation/photoUrls';
import { PhotoImage } from '../../common/photo/PhotoImage';
import type { Photo } from '../../domain/photo/photo';
import { useTranslator } from '../../ui/LocaleContext';
import { colors, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface ChangeOrderPhotoProps {
  photo: Photo;
  /** Counts from 1 within the change order. */
  photoNumber: number;
  /** Must give the photo its size. */
  style: StyleProp<ViewStyle>;
}

/** A thumbnail that opens the photo viewer. */
export function ChangeOrderPhoto({ photo, photoNumber, style }: ChangeOrderPhotoProps): ReactNode {
  const t = useTranslator();
  return (
    <Touchable
      accessibilityLabel={t('View photo {number}', { number: photoNumber })}
      onPress={() => router.navigate(getPhotoUrl(photo))}
      style={style}
    >
      <PhotoImage
        photo={photo}
        size="thumbnail"
        accessibilityLabel={t('Photo {number}', { number: photoNumber })}
        style={styles.image}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
});
