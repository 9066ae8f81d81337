import { buildJob, buildJobRecord } from '../../../test/builders/buildJob';
import { buildPhoto } from '../../../test/builders/buildPhoto';
import type { JobRecord } from '../job/jobRecord';
import { findClockWarning } from './clockWarning';

function findWarning(timeUtc: string, overrides: Partial<JobRecord> = {}, gpsOffsetMs = 0) {
  const timeMs = Date.parse(timeUtc);
  return findClockWarning(
    buildJobRecord(overrides),
    { timeMs, fixedAtMs: timeMs + gpsOffsetMs },
    'en-US',
  );
}

it('warns when the clock is earlier than a photo that is not the last in the list', () => {
  const photos = [
    buildPhoto({ capturedAtUtc: '2027-03-05T15:00:00.000Z' }),
    buildPhoto({ capturedAtUtc: '2027-03-02T15:00:00.000Z' }),
  ];

  expect(findWarning('2027-03-05T14:59:59Z', { photos })).toContain('from Mar 5, 2027');
});

it('returns null at the time of the latest photo', () => {
  const photos = [buildPhoto({ capturedAtUtc: '2027-03-05T15:00:00.000Z' })];

  expect(findWarning('2027-03-05T15:00:00Z', { photos })).toBeNull();
});

it('warns about the year 2000 in a job that was created with the same clock', () => {
  const job = buildJob({ createdAt: '2000-01-01T00:00:00.000Z' });

  expect(findWarning('2000-01-01T00:05:00Z', { job })).toBe('The clock is set to the year 2000.');
});

it('warns when the first photo is earlier than its job', () => {
  expect(findWarning('2027-02-28T15:00:00Z')).toBe(
    'The clock is earlier than the start of this job.',
  );
});

it.each([
  [90_000, null],
  [-3_600_000, 'The clock does not match GPS time.'],
])('for a GPS time that differs by %i ms returns %p', (gpsOffsetMs, expectedWarning) => {
  expect(findWarning('2027-03-05T15:00:00Z', {}, gpsOffsetMs)).toBe(expectedWarning);
});
