import { sumBy } from 'es-toolkit';
import { getTranslator } from '../text/translation';
import { MS_PER_DAY } from '../time';
import type { BackupSet } from './backupSet';

const REMINDER_DELAY_MS = 7 * MS_PER_DAY;
/** A job that is edited every day never gets old, so the first reminder also follows the volume. */
const FIRST_REMINDER_PHOTO_COUNT = 50;

/** A job of which something is in no backup. */
export interface PendingJob {
  id: string;
  updatedAtMs: number;
  /** The photos whose original is in no backup. */
  photoCount: number;
}

export interface BackupStatus {
  /** Null before the first backup. */
  backupSet: BackupSet | null;
  pendingJobs: PendingJob[];
}

export function isBackupOverdue(
  pendingJobs: readonly PendingJob[],
  completedAtMs: number | null,
  timeMs: number,
): boolean {
  // The absolute value keeps a time from a clock that was far ahead from silencing the reminder.
  const isOld = (eventTimeMs: number): boolean =>
    Math.abs(timeMs - eventTimeMs) >= REMINDER_DELAY_MS;
  if (completedAtMs !== null) return pendingJobs.length > 0 && isOld(completedAtMs);
  return (
    countPendingPhotos(pendingJobs) >= FIRST_REMINDER_PHOTO_COUNT ||
    pendingJobs.some(({ updatedAtMs }) => isOld(updatedAtMs))
  );
}

function countPendingPhotos(pendingJobs: readonly PendingJob[]): number {
  return sumBy(pendingJobs, ({ photoCount }) => photoCount);
}

/** Returns a text such as "3 jobs, 42 photos". */
export function formatPendingJobs(pendingJobs: readonly PendingJob[], locale: string): string {
  const t = getTranslator(locale);
  return t(
    '{jobCount, plural, one {# job} other {# jobs}}{photoCount, plural, =0 {} one {, # photo} other {, # photos}}',
    { jobCount: pendingJobs.length, photoCount: countPendingPhotos(pendingJobs) },
  );
}
