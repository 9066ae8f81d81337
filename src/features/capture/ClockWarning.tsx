import type { ReactNode } from 'react';

import { formatCaptureTime } from '../../domain/photoText';
import { findLaterPhoto } from '../../domain/shutterValues';
import { Notice } from '../../ui/Notice';
import { useJobRecord } from '../jobs/JobRecordContext';
import { useLocale } from '../locale/localeHooks';

/** Warns when `capturedAtUtc` is earlier than the job's last photo. */
export function ClockWarning({ capturedAtUtc }: { capturedAtUtc: string }): ReactNode {
  const locale = useLocale();
  const laterStamp = findLaterPhoto(useJobRecord().photos, capturedAtUtc)?.stamp;
  if (!laterStamp) return null;

  const laterTime = formatCaptureTime(laterStamp, locale);
  return (
    <Notice
      tone="warning"
      title="Check the phone's clock"
      message={`It is earlier than this job's last photo, from ${laterTime}. A kept photo's time cannot be changed.`}
    />
  );
}
