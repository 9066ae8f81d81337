import { buildPhoto } from '../../../test/builders/buildPhoto';
import type { PhotoStamp, StampPose } from '../photo/photo';
import { listAimingHints } from './aimingHints';
import { calculateAlignment } from './poseAlignment';

const LANDSCAPE = { widthPx: 4032, heightPx: 3024 };

/** The Before photo defaults to heading 90°, pitch −10° and roll 0°, and the live pose to its pose. */
function listHints(liveChanges: Partial<StampPose>, beforeOverrides: Partial<PhotoStamp> = {}) {
  const before = buildPhoto(beforeOverrides).stamp;
  return listAimingHints(calculateAlignment({ ...before, ...liveChanges }, before), before);
}

it('confirms each angle that is within 5°', () => {
  expect(listHints({ headingDeg: 95, pitchDeg: -15, rollDeg: 5 })).toEqual([
    { direction: 'aligned', text: 'Heading OK' },
    { direction: 'aligned', text: 'Tilt OK' },
    { direction: 'aligned', text: 'Level OK' },
  ]);
});

it.each([
  ['Turn left 12°', { headingDeg: 102 }, 'left'],
  ['Turn right 100°', { headingDeg: 350 }, 'right'],
  ['Tilt up 6°', { pitchDeg: -16 }, 'up'],
  ['Tilt down 20°', { pitchDeg: 10 }, 'down'],
  ['Level the phone', { rollDeg: 9 }, 'counterclockwise'],
  ['Turn the phone upright', { rollDeg: -90 }, 'clockwise'],
])('says "%s" at %j', (text, liveChanges, direction) => {
  expect(listHints(liveChanges)).toContainEqual({ direction, text });
});

it.each([
  [90, 'clockwise'],
  [-90, 'counterclockwise'],
])('for a sideways Before photo at roll %i°, says to turn the phone %s', (rollDeg, direction) => {
  expect(listHints({ rollDeg: 0 }, { ...LANDSCAPE, rollDeg })).toContainEqual({
    direction,
    text: 'Turn the phone sideways',
  });
});

it('says to lean the phone when the Before photo was not level', () => {
  expect(listHints({ rollDeg: 0 }, { rollDeg: 20 }).at(-1)?.text).toBe('Lean right 20°');
});

it.each([
  [180, ['Turn left 90°', 'Tilt OK', 'Turn the phone sideways']],
  [90, ['Heading OK', 'Tilt OK']],
])('for a sideways floor photo, at heading %i° says %j', (headingDeg, expectedTexts) => {
  const hints = listHints({ headingDeg }, { ...LANDSCAPE, pitchDeg: -90, rollDeg: null });

  expect(hints.map(({ text }) => text)).toEqual(expectedTexts);
});

it('has no heading hint without a magnetometer', () => {
  expect(listHints({ headingDeg: null }).map(({ text }) => text)).toEqual(['Tilt OK', 'Level OK']);
});
