import { maxBy } from 'es-toolkit';
import type { JobRecord } from '../job/jobRecord';
import { getTranslator } from '../text/translation';
import { MS_PER_MINUTE } from '../time';
import { formatCaptureTime } from './photoText';

/** The app did not exist yet. A phone that loses its clock restarts at a far earlier date. */
const MIN_PLAUSIBLE_TIME_MS = Date.UTC(2026, 0, 1);
const MAX_GPS_CLOCK_OFFSET_MS = 5 * MS_PER_MINUTE;

/** Returns the on-screen reason to doubt a clock that shows `timeMs`, or null when there is none. */
export function findClockWarning(
  { job, photos }: JobRecord,
  { timeMs, fixedAtMs }: { timeMs: number; fixedAtMs: number | null },
  locale: string,
): string | null {
  const t = getTranslator(locale);
  const latestStamp = maxBy(photos, ({ stamp }) => Date.parse(stamp.capturedAtUtc))?.stamp;
  if (latestStamp && timeMs < Date.parse(latestStamp.capturedAtUtc)) {
    return t("The clock is earlier than this job's last photo, from {time}.", {
      time: formatCaptureTime(latestStamp, locale),
    });
  }
  if (timeMs < MIN_PLAUSIBLE_TIME_MS) {
    return t('The clock is set to the year {year}.', { year: new Date(timeMs).getUTCFullYear() });
  }
  if (timeMs < Date.parse(job.createdAt)) {
    return t('The clock is earlier than the start of this job.');
  }
  if (fixedAtMs !== null && Math.abs(timeMs - fixedAtMs) > MAX_GPS_CLOCK_OFFSET_MS) {
    return t('The clock does not match GPS time.');
  }
  return null;
}
