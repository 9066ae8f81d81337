import type { ReactNode } from 'react';

import { Text } from '../../../ui/Text';
import { type ColorName, MAX_BAR_FONT_SCALE, type TextVariant } from '../../../ui/theme';

interface CameraTextProps {
  variant?: TextVariant;
  color?: ColorName;
  children: ReactNode;
}

/** Text on or around the viewfinder. Its scaling is limited, to leave room for the picture. */
export function CameraText({
  variant = 'captionStrong',
  color = 'textOnDark',
  children,
}: CameraTextProps): ReactNode {
  return (
    <Text variant={variant} color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {children}
    </Text>
  );
}
