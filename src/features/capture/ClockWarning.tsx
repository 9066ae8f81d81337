import type { ReactNode } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { formatCaptureTime } from '../../domain/photo/photoText';
import { findLaterPhoto } from '../../domain/photo/shutterValues';
import { useLocale } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';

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
