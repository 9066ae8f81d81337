import { formatPendingJobs, isBackupOverdue } from './backupStatus';

const DAY_MS = 86_400_000;

it.each([
  ['40 photos that have gone a year without a backup', 40, null, 365, true],
  ['work of 6 days ago without a backup', 40, null, 6, false],
  ['50 photos of today without a backup', 50, null, 0, true],
  ['new work 7 days after a backup', 1, 0, 7, true],
  ['new work 6 days after a backup', 99, 0, 6, false],
  ['new work after a backup dated a year ahead', 1, 365 * DAY_MS, 0, true],
])('rates %s as overdue: %p', (_name, photoCount, completedAtMs, dayCount, expectedResult) => {
  const pendingJobs = [{ id: 'a', updatedAtMs: 0, photoCount }];

  expect(isBackupOverdue(pendingJobs, completedAtMs, dayCount * DAY_MS)).toBe(expectedResult);
});

it('is not overdue when nothing is pending', () => {
  expect(isBackupOverdue([], 0, 365 * DAY_MS)).toBe(false);
});

it.each([
  [[0], '1 job'],
  [[1], '1 job, 1 photo'],
  [[40, 0, 2], '3 jobs, 42 photos'],
])('formats jobs with photo counts %j as "%s"', (photoCounts, expectedText) => {
  const pendingJobs = photoCounts.map((photoCount) => ({ id: 'a', updatedAtMs: 0, photoCount }));

  expect(formatPendingJobs(pendingJobs, 'en-US')).toBe(expectedText);
});
