import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '../../ui/theme';

interface StrokesPathProps {
  pathData: string;
  /** In the units of the enclosing `Svg`. */
  strokeWidth: number;
}

export function StrokesPath({ pathData, strokeWidth }: StrokesPathProps): ReactNode {
  return (
    <Path
      d={pathData}
      fill="none"
      stroke={colors.text}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
