import { createRestoredJob, describeRestoredJobs, formatPartNumbers } from './restoreReport';

it.each([
  [[4], '4'],
  [[1, 2, 3, 7, 9, 10], '1–3, 7, 9–10'],
])('formats part numbers %j as "%s"', (partNumbers, expectedText) => {
  expect(formatPartNumbers(partNumbers)).toBe(expectedText);
});

it('lists damaged jobs first, added jobs last and unchanged jobs not at all', () => {
  const jobs = (['added', 'unchanged', 'merged', 'damaged'] as const).map((outcome) =>
    createRestoredJob({ id: outcome, clientName: 'Dana' }, outcome),
  );

  expect(describeRestoredJobs(jobs, 'en-US').map(({ id }) => id)).toEqual([
    'damaged',
    'merged',
    'added',
  ]);
});
