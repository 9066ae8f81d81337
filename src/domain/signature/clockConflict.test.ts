import { buildPhotoPair } from '../../../test/builders/buildContentOf';
import { buildJob, buildJobRecord } from '../../../test/builders/buildJob';
import { createJobSummary } from '../job/jobSummary';
import { findClockConflict, type PastTimes } from './clockConflict';

const CREATED_AT = '2026-03-09T15:00:00.000Z';
const NOW_MS = Date.parse(CREATED_AT);
const NEXT_YEAR = '2027-03-05T15:00:00.000Z';
const NEXT_YEAR_MS = Date.parse(NEXT_YEAR);

function buildPastTimes(overrides: Partial<PastTimes>): PastTimes {
  const record = buildJobRecord({ job: buildJob({ createdAt: CREATED_AT }) });
  return { record, summaries: [], buildTimeMs: 0, ...overrides };
}

it("returns the time of the job's photo when the clock is a year behind it", () => {
  const { before } = buildPhotoPair({ capturedAtUtc: NEXT_YEAR });
  const record = buildJobRecord({ photos: [before] });

  expect(findClockConflict(buildPastTimes({ record }), NOW_MS)).toEqual({
    source: 'job',
    timeMs: NEXT_YEAR_MS,
  });
});

it("returns another job's time when the clock was a year back for the whole job", () => {
  const summary = {
    ...createJobSummary(buildJobRecord(), 1),
    id: 'other-job',
    updatedAtMs: NEXT_YEAR_MS,
  };

  expect(findClockConflict(buildPastTimes({ summaries: [summary] }), NOW_MS)).toEqual({
    source: 'otherJob',
    timeMs: NEXT_YEAR_MS,
  });
});

it('returns the build time when the clock was a year back for the only job', () => {
  expect(findClockConflict(buildPastTimes({ buildTimeMs: NEXT_YEAR_MS }), NOW_MS)).toEqual({
    source: 'build',
    timeMs: NEXT_YEAR_MS,
  });
});

it('returns null when the clock is 60 minutes behind', () => {
  expect(findClockConflict(buildPastTimes({ buildTimeMs: NOW_MS + 3_600_000 }), NOW_MS)).toBeNull();
});
