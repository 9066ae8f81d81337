import type { JobRecord } from '../../domain/job/jobRecord';
import { type ClockConflict, findClockConflict } from '../../domain/signature/clockConflict';
import type { AppThunk } from '../../store/createAppStore';
import { selectJobSummaries } from '../../store/jobListSlice';

/** Compares the phone's clock with `record`, the other jobs and the app's build time. */
export function checkClock(record: JobRecord): AppThunk<ClockConflict | null> {
  return (_dispatch, getState, { services: { clock, system } }) =>
    findClockConflict(
      { record, summaries: selectJobSummaries(getState()), buildTimeMs: system.getBuildTimeMs() },
      Date.parse(clock.getCurrentTime().timeUtc),
    );
}
