import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Photo } from '../../domain/photo/photo';
import { useTranslator } from '../../ui/LocaleContext';
import { Text } from '../../ui/Text';
import { colors, MAX_BAR_FONT_SCALE, spacing, typography } from '../../ui/theme';
import type { UncachedImageProps } from '../../ui/UncachedImage';
import { MarkupLayer } from './MarkupLayer';
import { StoredImage } from './StoredImage';

interface PhotoImageProps extends Pick<
  UncachedImageProps,
  'accessibilityLabel' | 'allowDownscaling'
> {
  /** For a photo in signed content, the result of `applyPhotoSnapshot`. */
  photo: Photo;
  /** "thumbnail" is 560 px and "display" 2048 px. */
  size: 'thumbnail' | 'display';
  contentFit?: 'cover' | 'contain';
  /** Must give the photo its size. */
  style: StyleProp<ViewStyle>;
}

/** How every screen shows a photo: with its markup, and labeled when it was imported. */
export const PhotoImage = memo(function PhotoImage({
  photo,
  size,
  contentFit = 'cover',
  style,
  ...imageProps
}: PhotoImageProps): ReactNode {
  const t = useTranslator();
  const { stamp, markup } = photo;
  return (
    <View style={[styles.frame, style]}>
      <StoredImage
        path={size === 'thumbnail' ? photo.thumbnailFilePath : photo.displayFilePath}
        contentFit={contentFit}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
      {markup.length > 0 && (
        <MarkupLayer markup={markup} imageSize={stamp} contentFit={contentFit} />
      )}
      {stamp.importedFile && (
        <Text
          variant="captionStrong"
          color="warning"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          selectable={false}
          style={styles.importedLabel}
        >
          {t('Imported')}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  importedLabel: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    fontSize: typography.overline.fontSize,
    backgroundColor: colors.warningSurface,
  },
});
