import { calculatePoseAlignment } from './poseAlignment';
import type { PoseCorrection } from './poseCorrection';

function buildCorrection(headingDeg: number): PoseCorrection {
  return { turnDeg: 90 - headingDeg, tiltDeg: 0, leanDeg: 0, gripRollDeg: 0, isGripMatched: true };
}

/** Compares two consecutive live headings with a Before photo at 90°. */
function compareHeadings(firstHeadingDeg: number, secondHeadingDeg: number) {
  const previous = calculatePoseAlignment(buildCorrection(firstHeadingDeg));
  return calculatePoseAlignment(buildCorrection(secondHeadingDeg), previous).turn;
}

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
