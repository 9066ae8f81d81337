import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PhotoStamp } from '../../domain/photo/photo';
import { formatHeading } from '../../domain/photo/stampText';
import {
  type AimingHint,
  isOrientationMatched,
  type HintDirection,
  listAimingHints,
} from '../../domain/pose/aimingHints';
import { calculateOverlayRotationDeg } from '../../domain/pose/overlayRotation';
import { UNKNOWN_ALIGNMENT } from '../../domain/pose/poseAlignment';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stacks';
import { colors, radii, spacing } from '../../ui/theme';
import { CameraText } from './CameraText';
import { usePoseEstimate } from './PoseProvider';
import { RotatedLayer } from './RotatedLayer';

const DIRECTION_ICONS: Record<HintDirection, IconComponent> = {
  aligned: Check,
  left: ArrowLeft,
  right: ArrowRight,
  up: ArrowUp,
  down: ArrowDown,
  clockwise: RotateCw,
  counterclockwise: RotateCcw,
};

/** The live heading is derived from `deltaDeg`, so the three numbers agree and change together. */
function formatHeadings(beforeHeadingDeg: number, deltaDeg: number | undefined): string {
  const beforeText = `Before ${formatHeading(beforeHeadingDeg, 'en-US')}`;
  if (deltaDeg === undefined) return beforeText;
  const liveHeadingDeg = (beforeHeadingDeg - deltaDeg + 360) % 360;
  return `${beforeText} · Now ${formatHeading(liveHeadingDeg, 'en-US')} · ${Math.abs(deltaDeg)}° off`;
}

function HintChip({ direction, text }: AimingHint): ReactNode {
  const isAligned = direction === 'aligned';
  const color = isAligned ? 'text' : 'textOnDark';
  return (
    <Row gap="xs" style={[styles.chip, isAligned && styles.aligned]}>
      <Icon icon={DIRECTION_ICONS[direction]} color={color} size="iconSmall" />
      <CameraText color={color}>{text}</CameraText>
    </Row>
  );
}

/** Says how to match the Before photo. It turns with the phone for a sideways photo. */
export function AimingHints({ beforeStamp }: { beforeStamp: PhotoStamp }): ReactNode {
  const alignment = usePoseEstimate()?.alignment ?? UNKNOWN_ALIGNMENT;
  const rotationDeg = isOrientationMatched(alignment)
    ? calculateOverlayRotationDeg(beforeStamp)
    : 0;
  return (
    <RotatedLayer rotationDeg={rotationDeg}>
      <Column gap="xs" style={styles.hints}>
        {beforeStamp.headingDeg !== null && (
          <Row style={styles.chip}>
            <CameraText variant="caption">
              {formatHeadings(beforeStamp.headingDeg, alignment.heading?.deltaDeg)}
            </CameraText>
          </Row>
        )}
        {listAimingHints(alignment, beforeStamp).map((hint, index) => (
          <HintChip key={index} {...hint} />
        ))}
      </Column>
    </RotatedLayer>
  );
}

const styles = StyleSheet.create({
  hints: { alignItems: 'flex-start', padding: spacing.xs },
  chip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.scrim,
  },
  aligned: { backgroundColor: colors.successOnDark },
});
