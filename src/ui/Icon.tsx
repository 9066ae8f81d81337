import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, colors, sizes } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package root bundles every icon. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: 'iconSmall' | 'icon' | 'iconLarge';
}

/** Decorative: the adjacent text or the control's label carries the meaning. */
export function Icon({ icon: Glyph, color = 'text', size = 'icon' }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={sizes[size]} strokeWidth={2.25} />
    </View>
  );
}
