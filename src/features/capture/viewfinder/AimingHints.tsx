import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PhotoStamp } from '../../../domain/photo/photo';
import { formatHeading } from '../../../domain/photo/stampText';
import {
  type AimingHint,
  type HintDirection,
  listAimingHints,
} from '../../../domain/pose/aimingHints';
import { calculateFacingDeg } from '../../../domain/pose/cameraPose';
import { getTranslator } from '../../../domain/text/translation';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { useLocale } from '../../../ui/LocaleContext';
import { Column, Row } from '../../../ui/Stacks';
import { colors, radii, spacing } from '../../../ui/theme';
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
function formatHeadings(
  beforeHeadingDeg: number,
  deltaDeg: number | undefined,
  locale: string,
): string {
  const t = getTranslator(locale);
  const before = formatHeading(beforeHeadingDeg, locale);
  if (deltaDeg === undefined) return t('Before {before}', { before });
  const live = formatHeading((beforeHeadingDeg - deltaDeg + 360) % 360, locale);
  return t('Before {before} · Now {live} · {angleDeg}° off', {
    before,
    live,
    angleDeg: Math.abs(deltaDeg),
  });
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

/** Says how to match the Before photo. It turns with the phone, so that it always reads upright. */
export function AimingHints({ beforeStamp }: { beforeStamp: PhotoStamp }): ReactNode {
  const locale = useLocale();
  const alignment = usePoseEstimate()?.alignment ?? null;
  const beforeHeadingDeg = calculateFacingDeg(beforeStamp);
  return (
    <RotatedLayer testID="aiming-hints" rotationDeg={alignment ? -alignment.gripRollDeg : 0}>
      <Column gap="xs" style={styles.hints}>
        {beforeHeadingDeg !== null && (
          <Row style={styles.chip}>
            <CameraText variant="caption">
              {formatHeadings(beforeHeadingDeg, alignment?.turn?.deltaDeg, locale)}
            </CameraText>
          </Row>
        )}
        <Row gap="xs" canWrap style={styles.chips}>
          {listAimingHints(alignment, beforeStamp, locale).map((hint, index) => (
            <HintChip key={index} {...hint} />
          ))}
        </Row>
      </Column>
    </RotatedLayer>
  );
}

const styles = StyleSheet.create({
  hints: { alignItems: 'center', padding: spacing.xs },
  chips: { justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.scrim,
  },
  aligned: { backgroundColor: colors.successOnDark },
});
