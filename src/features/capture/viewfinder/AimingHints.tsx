import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PhotoStamp } from '../../../domain/photo/photo';
import { formatHeading } from '../../../domain/photo/stampText';
import { listAimingHints } from '../../../domain/pose/aimingHints';
import { calculateFacingDeg } from '../../../domain/pose/cameraPose';
import { getTranslator } from '../../../domain/text/translation';
import { useLocale } from '../../../ui/LocaleContext';
import { Column, Row } from '../../../ui/Stacks';
import { spacing } from '../../../ui/theme';
import { HintChip } from './HintChip';
import { usePoseEstimate } from './PoseProvider';
import { RotatedLayer } from './RotatedLayer';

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

/** Says how to match the Before photo. It turns with the phone, so that it always reads upright. */
export function AimingHints({ beforeStamp }: { beforeStamp: PhotoStamp }): ReactNode {
  const locale = useLocale();
  const alignment = usePoseEstimate()?.alignment ?? null;
  const beforeHeadingDeg = calculateFacingDeg(beforeStamp);
  return (
    <RotatedLayer testID="aiming-hints" rotationDeg={alignment ? -alignment.gripRollDeg : 0}>
      <Column gap="xs" style={styles.hints}>
        {beforeHeadingDeg !== null && (
          <HintChip text={formatHeadings(beforeHeadingDeg, alignment?.turn?.deltaDeg, locale)} />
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
});
