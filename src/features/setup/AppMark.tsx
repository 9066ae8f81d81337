import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, sizes } from '../../ui/theme';

/** The app icon: a house in a viewfinder, cracked on the left and repaired on the right. */
export function AppMark(): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={sizes.cover} height={sizes.cover} viewBox="136 136 752 752">
        <Path
          d="M160 316V160h156M708 160h156v156M864 708v156H708M316 864H160V708"
          fill="none"
          stroke={colors.textOnDark}
          strokeWidth={48}
        />
        <Path
          d="M494 262 236 506h62v62l66-26 34 50 96-64ZM298 612v124h196V574l-107 71-38-54Z"
          fill={colors.textOnDark}
        />
        <Path
          d="m530 262 258 244h-62v230H530ZM582 530v92h92v-92Z"
          fill={colors.primary}
          fillRule="evenodd"
        />
      </Svg>
    </View>
  );
}
