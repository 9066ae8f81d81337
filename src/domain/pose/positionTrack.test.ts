import { findCurrentFix, type PositionTrack, updatePositionTrack } from './positionTrack';

type Report = [fixedAtSeconds: number, receivedAtSeconds: number];

/** Returns the `fixedAtSeconds` of the fix that is current at `timeSeconds`. */
function findCurrentFixTime(reports: Report[], timeSeconds: number) {
  const position = { lat: 40, lng: -74, accuracyM: 5, isMocked: false };
  const track = reports.reduce<PositionTrack | null>(
    (previous, [fixedAtSeconds, receivedAtSeconds]) =>
      updatePositionTrack(
        previous,
        { ...position, fixedAtMs: fixedAtSeconds * 1000 },
        receivedAtSeconds * 1000,
      ),
    null,
  );
  const fix = findCurrentFix(track?.acceptedFix ?? null, timeSeconds * 1000);
  return fix && fix.fixedAtMs / 1000;
}

it.each([
  ['45 s slow', -45],
  ['90 s fast', 90],
  ['a year slow', -31_536_000],
])('accepts live fixes when the clock is %s', (_description, errorSeconds) => {
  const reports: Report[] = [
    [0, errorSeconds],
    [1, errorSeconds + 1],
  ];

  expect(findCurrentFixTime(reports, errorSeconds + 2)).toBe(1);
});

it.each([
  [60, 1],
  [61, null],
])('%i s after the arrival of a live fix returns %p', (ageSeconds, expectedFixTime) => {
  expect(
    findCurrentFixTime(
      [
        [0, 90],
        [1, 91],
      ],
      91 + ageSeconds,
    ),
  ).toBe(expectedFixTime);
});

it.each<[string, Report[]]>([
  ['a cached fix', [[0, 600]]],
  [
    'a cached fix that is delivered twice',
    [
      [0, 600],
      [0, 601],
    ],
  ],
  [
    'a burst of cached fixes',
    [
      [0, 600],
      [1, 600.01],
    ],
  ],
  ['a cached fix that was 59 s old on arrival, 3 s later', [[540, 599]]],
])('rejects %s', (_description, reports) => {
  expect(findCurrentFixTime(reports, 602)).toBeNull();
});

it('keeps the live fix when a cached one follows it', () => {
  expect(
    findCurrentFixTime(
      [
        [600, 600],
        [0, 601],
      ],
      602,
    ),
  ).toBe(600);
});
