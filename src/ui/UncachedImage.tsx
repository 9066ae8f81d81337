import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

export interface UncachedImageProps extends Pick<
  ImageProps,
  'style' | 'contentFit' | 'allowDownscaling' | 'onDisplay'
> {
  uri: string;
  accessibilityLabel: string;
}

/** The only image component. By default expo-image would write decrypted photos to a disk cache. */
export function UncachedImage({ uri, ...props }: UncachedImageProps): ReactNode {
  return <Image accessible role="img" source={{ uri }} {...props} cachePolicy="none" />;
}
