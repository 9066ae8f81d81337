import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '../../ui/Icon';
import { useTranslator } from '../../ui/LocaleContext';
import { colors } from '../../ui/theme';
import { UncachedImage, type UncachedImageProps } from '../../ui/UncachedImage';
import { useImageUri } from './useImageUri';

interface StoredImageProps extends Omit<UncachedImageProps, 'uri' | 'style'> {
  /** A photo's `thumbnailFilePath` or `displayFilePath`. */
  path: string;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
}

/** Decrypts and shows a stored JPEG, or a marker when it is unreadable. A photo uses `PhotoImage`. */
export function StoredImage({ path, style, ...imageProps }: StoredImageProps): ReactNode {
  const t = useTranslator();
  const image = useImageUri(path);
  return (
    <View style={[styles.frame, style]}>
      {image.status === 'loaded' && (
        <UncachedImage uri={image.value} style={styles.image} {...imageProps} />
      )}
      {image.status === 'failed' && (
        <View
          accessible
          role="img"
          accessibilityLabel={t('Photo could not be read')}
          style={styles.unreadable}
        >
          <Icon icon={ImageOff} color="danger" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { flex: 1 },
  unreadable: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.dangerSurface,
  },
});
