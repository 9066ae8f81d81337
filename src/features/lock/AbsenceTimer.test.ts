import { AbsenceTimer } from './AbsenceTimer';

it.each([
  ['background', 59_999, false],
  ['background', 60_000, true],
  ['background', -1, true],
  ['inactive', 899_999, false],
  ['inactive', 900_000, true],
] as const)('after state %s for %i ms returns %s', (appState, durationMs, expected) => {
  const timer = new AbsenceTimer();
  timer.recordAppState(appState, 0);

  expect(timer.recordAppState('active', durationMs)).toBe(expected);
});

it('keeps the background deadline when the app returns through "inactive"', () => {
  const timer = new AbsenceTimer();
  timer.recordAppState('background', 0);
  timer.recordAppState('inactive', 120_000);

  expect(timer.recordAppState('active', 120_100)).toBe(true);
});

it('starts a new grace period for each absence', () => {
  const timer = new AbsenceTimer();
  timer.recordAppState('background', 0);
  timer.recordAppState('active', 50_000);
  timer.recordAppState('background', 55_000);

  expect(timer.recordAppState('active', 100_000)).toBe(false);
});
