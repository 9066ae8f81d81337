import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Photo } from '../../domain/photo/photo';
import type { UncachedImageProps } from '../../ui/UncachedImage';
import { ImportedLabel } from './ImportedLabel';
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
  labelSide?: 'left' | 'right';
  /** Must give the photo its size. */
  style: StyleProp<ViewStyle>;
}

/** How every screen shows a photo: with its markup, and labeled when it was imported. */
export const PhotoImage = memo(function PhotoImage({
  photo,
  size,
  contentFit = 'cover',
  labelSide,
  style,
  ...imageProps
}: PhotoImageProps): ReactNode {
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
      {stamp.importedFile && <ImportedLabel side={labelSide} />}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
