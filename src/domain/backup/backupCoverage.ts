import type { JobSummary } from '../job/jobSummary';
import { type IsoDate, MS_PER_DAY, MS_PER_MINUTE } from '../time';

const REMINDER_DELAY_MS = 7 * MS_PER_DAY;

/** Local dates, both included. */
export interface DateRange {
  fromDate: IsoDate;
  toDate: IsoDate;
}

export function isInDateRange(timeMs: number, range: DateRange, utcOffsetMinutes: number): boolean {
  const localTimeMs = timeMs + utcOffsetMinutes * MS_PER_MINUTE;
  return (
    localTimeMs >= Date.parse(range.fromDate) && localTimeMs < Date.parse(range.toDate) + MS_PER_DAY
  );
}

export function isAfterLastBackup(timeMs: number, lastBackupAtUtc: string | null): boolean {
  return lastBackupAtUtc === null || timeMs > Date.parse(lastBackupAtUtc);
}

/** Whether a signature has been in no backup for at least 7 days at `timeMs`. */
export function isBackupOverdue(
  summaries: readonly Pick<JobSummary, 'signatureTimesMs'>[],
  lastBackupAtUtc: string | null,
  timeMs: number,
): boolean {
  // A date in the future comes from a wrong clock, and would cover every later signature.
  const isDateValid = lastBackupAtUtc !== null && Date.parse(lastBackupAtUtc) <= timeMs;
  const coveredUntilUtc = isDateValid ? lastBackupAtUtc : null;
  return summaries.some(({ signatureTimesMs }) =>
    signatureTimesMs.some(
      (signedAtMs) =>
        timeMs - signedAtMs >= REMINDER_DELAY_MS && isAfterLastBackup(signedAtMs, coveredUntilUtc),
    ),
  );
}
