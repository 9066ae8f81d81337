import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { HintDirection } from '../../../domain/pose/aimingHints';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { Row } from '../../../ui/Stacks';
import { colors, radii, spacing } from '../../../ui/theme';
import { CameraText } from './CameraText';

const DIRECTION_ICONS: Record<HintDirection, IconComponent> = {
  aligned: Check,
  left: ArrowLeft,
  right: ArrowRight,
  up: ArrowUp,
  down: ArrowDown,
  clockwise: RotateCw,
  counterclockwise: RotateCcw,
};

interface HintChipProps {
  /** Absent for plain information. */
  direction?: HintDirection;
  text: string;
}

/** A short instruction on top of a picture. It turns green when there is nothing to correct. */
export function HintChip({ direction, text }: HintChipProps): ReactNode {
  const isAligned = direction === 'aligned';
  const color = isAligned ? 'text' : 'textOnDark';
  return (
    <Row gap="xs" style={[styles.chip, isAligned && styles.aligned]}>
      {direction && <Icon icon={DIRECTION_ICONS[direction]} color={color} size="iconSmall" />}
      <CameraText variant={direction ? 'captionStrong' : 'caption'} color={color}>
        {text}
      </CameraText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.scrim,
  },
  aligned: { backgroundColor: colors.successOnDark },
});
