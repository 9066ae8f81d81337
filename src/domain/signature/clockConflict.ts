import type { JobRecord } from '../job/jobRecord';
import type { JobSummary } from '../job/jobSummary';
import { MS_PER_MINUTE } from '../time';

/** Clocks of two phones, or one before and after a correction, may differ by this much. */
const CLOCK_TOLERANCE_MS = 60 * MS_PER_MINUTE;

/** Times that have already passed. */
export interface PastTimes {
  /** The job that is about to be signed. */
  record: JobRecord;
  summaries: readonly JobSummary[];
  buildTimeMs: number;
}

/** A past time that the phone's clock has not reached. */
export interface ClockConflict {
  source: 'job' | 'otherJob' | 'build';
  timeMs: number;
}

/** Finds evidence that a clock reading `nowMs` is behind, for a question before anyone signs. */
export function findClockConflict(
  { record, summaries, buildTimeMs }: PastTimes,
  nowMs: number,
): ClockConflict | null {
  const { job, photos, signatures } = record;
  const jobTimesUtc = [
    job.createdAt,
    ...photos.map(({ stamp }) => stamp.capturedAtUtc),
    ...signatures.map(({ payload }) => payload.signedAtUtc),
  ];
  const otherJobs = summaries.filter(({ id }) => id !== job.id);
  const candidates: ClockConflict[] = [
    { source: 'job', timeMs: Math.max(...jobTimesUtc.map(Date.parse)) },
    { source: 'otherJob', timeMs: Math.max(...otherJobs.map(({ updatedAtMs }) => updatedAtMs)) },
    { source: 'build', timeMs: buildTimeMs },
  ];
  return candidates.find(({ timeMs }) => timeMs > nowMs + CLOCK_TOLERANCE_MS) ?? null;
}
