import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getPhotoUrl } from '../../../common/navigation/photoUrls';
import { StoredImage } from '../../../common/photo/StoredImage';
import type { Photo } from '../../../domain/photo/photo';
import { useTranslator } from '../../../ui/LocaleContext';
import { borderWidths, colors, radii, sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { CameraText } from './CameraText';

interface LastPhotoButtonProps {
  photo: Photo;
  savedCount: number;
  /** A newer photo is being saved. */
  isSaving: boolean;
}

/** The thumbnail of the last saved photo, with the number saved since the camera was opened. */
export function LastPhotoButton({ photo, savedCount, isSaving }: LastPhotoButtonProps): ReactNode {
  const t = useTranslator();
  const countText = t('{savedCount, plural, one {# photo saved} other {# photos saved}}', {
    savedCount,
  });
  useAnnouncement(countText);
  return (
    <Touchable
      accessibilityLabel={countText}
      accessibilityHint={t('Opens the last photo')}
      aria-busy={isSaving}
      onPress={() => router.navigate(getPhotoUrl(photo))}
    >
      <StoredImage
        path={photo.thumbnailFilePath}
        accessibilityLabel={t('Last photo')}
        contentFit="cover"
        style={styles.thumbnail}
      />
      {isSaving && <ActivityIndicator color={colors.textOnDark} style={styles.spinner} />}
      <View style={styles.badge}>
        <CameraText color="text">{savedCount}</CameraText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderWidth: borderWidths.thick,
    borderColor: colors.textOnDark,
    borderRadius: radii.md,
  },
  spinner: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
});
