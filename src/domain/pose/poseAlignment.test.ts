import type { StampPose } from '../photo/photo';
import { calculateAlignment, calculateAngleDeltaDeg } from './poseAlignment';

function buildPose(headingDeg: number | null): StampPose {
  return { headingDeg, headingAxis: 'camera', pitchDeg: 0, rollDeg: 0 };
}

/** Compares two consecutive live headings with a Before photo at 90°. */
function compareHeadings(firstHeadingDeg: number, secondHeadingDeg: number) {
  const previous = calculateAlignment(buildPose(firstHeadingDeg), buildPose(90));
  return calculateAlignment(buildPose(secondHeadingDeg), buildPose(90), previous).heading;
}

it.each([
  [359, 2, 3],
  [2, 359, -3],
  [102, 90, -12],
  [170, -170, 20],
])('turns from %i° to %i° by %i°', (fromDeg, toDeg, expectedDeltaDeg) => {
  expect(calculateAngleDeltaDeg(fromDeg, toDeg)).toBe(expectedDeltaDeg);
});

it.each([
  ['becomes aligned at 5°', 110, 95, true],
  ['does not become aligned at 6°', 110, 96, false],
  ['stays aligned at 7°', 95, 97, true],
  ['stops being aligned at 8°', 95, 98, false],
])('%s', (_description, firstHeadingDeg, secondHeadingDeg, expectedIsAligned) => {
  expect(compareHeadings(firstHeadingDeg, secondHeadingDeg)?.isAligned).toBe(expectedIsAligned);
});

it('keeps the delta when noise crosses a rounding boundary', () => {
  expect(compareHeadings(77.6, 77.3)?.deltaDeg).toBe(12);
});

it('updates the delta after a turn of one degree', () => {
  expect(compareHeadings(78, 77)?.deltaDeg).toBe(13);
});

it('does not compare headings when the Before photo has none', () => {
  expect(calculateAlignment(buildPose(90), buildPose(null)).heading).toBeNull();
});
