import { type ReactNode, useState } from 'react';
import { useClockSelector } from '../../../common/async/useClockSelector';
import { usePosition } from '../../../common/camera/PositionProvider';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { findClockWarning } from '../../../domain/photo/clockWarning';
import { findCurrentFix } from '../../../domain/pose/positionTrack';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { CapturePrompt } from './CapturePrompt';

/** Warns about the clock before the shutter is pressed, because Rapid mode has no review. */
export function ClockPrompt(): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const record = useJobRecord();
  const { fix } = usePosition();
  const [isDismissed, setIsDismissed] = useState(false);
  const warning = useClockSelector((timeMs) => {
    const fixedAtMs = findCurrentFix(fix, timeMs)?.fixedAtMs ?? null;
    return findClockWarning(record, { timeMs, fixedAtMs }, locale);
  });

  if (warning === null || isDismissed) return null;
  return (
    <CapturePrompt
      isWarning
      message={warning}
      dismissLabel={t('Dismiss the clock warning')}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
