import fc from 'fast-check';
import { calculateDeviceRotation, type Pose } from '../../../dev/preview/deviceRotation';

import type { PhotoStamp } from '../photo/photo';
import { type HintDirection, listAimingHints } from './aimingHints';
import { calculateCameraPose, convertToOrientation } from './cameraPose';
import { calculateOverlayRotationDeg } from './overlayRotation';
import { updatePoseEstimate } from './poseEstimate';
import type { Vector3 } from './sensorSamples';
import { calculateCrossProduct, calculateDotProduct, normalizeVector } from './vector';

const PORTRAIT = { widthPx: 3024, heightPx: 4032 };
const LANDSCAPE = { widthPx: 4032, heightPx: 3024 };
const DEFAULT_POSE: Pose = { headingDeg: 90, pitchDeg: -10, rollDeg: 0 };

/** The Before photo defaults to `DEFAULT_POSE`, and the live pose to that of the Before photo. */
function listHints(
  liveChanges: Partial<Pose>,
  beforeChanges: Partial<Pose> = {},
  stampChanges: Partial<PhotoStamp> = {},
) {
  const beforePose = { ...DEFAULT_POSE, ...beforeChanges };
  const before = {
    ...PORTRAIT,
    ...calculateCameraPose(calculateDeviceRotation(beforePose)),
    ...stampChanges,
  };
  const target = { ...before, gripRollDeg: -calculateOverlayRotationDeg(before) };
  const rotation = calculateDeviceRotation({ ...beforePose, ...liveChanges });
  const { alignment } = updatePoseEstimate(null, { source: 'rotation', rotation }, 0, target);
  return listAimingHints(alignment, before, 'en-US');
}

function listHintTexts(...args: Parameters<typeof listHints>) {
  return listHints(...args).map(({ text }) => text);
}

it('confirms each angle that is within 5°', () => {
  expect(listHints({ headingDeg: 95, pitchDeg: -5, rollDeg: 5 }, { pitchDeg: 0 })).toEqual([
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
])('shows "%s" at %j', (text, liveChanges, direction) => {
  expect(listHints(liveChanges)).toContainEqual({ direction, text });
});

it('shows only the turn when the phone faces the opposite way', () => {
  expect(listHintTexts({ headingDeg: 270 })).toEqual([expect.stringMatching(/^Turn \w+ 180°$/)]);
});

it.each([
  [90, 'clockwise'],
  [-90, 'counterclockwise'],
])('for a sideways Before photo at roll %i°, turns the phone %s', (rollDeg, direction) => {
  expect(listHints({ rollDeg: 0 }, { rollDeg }, LANDSCAPE)).toEqual([
    { direction, text: 'Turn the phone sideways' },
  ]);
});

it('shows a lean when the Before photo was not level', () => {
  expect(listHintTexts({ rollDeg: 0 }, { rollDeg: 20 })).toContain('Lean right 20°');
});

it.each([
  [0, ['Turn left 90°', 'Turn the phone sideways']],
  [-90, ['Heading OK', 'Tilt OK', 'Level OK']],
])('for a sideways floor photo, at roll %i° shows %j', (rollDeg, expectedTexts) => {
  expect(listHintTexts({ rollDeg }, { pitchDeg: -90, rollDeg: -90 }, LANDSCAPE)).toEqual(
    expectedTexts,
  );
});

it.each([
  [{ headingDeg: 270, rollDeg: 180 }, ['Heading OK', 'Tilt up 30°', 'Level OK']],
  [{ headingDeg: 0, rollDeg: 90 }, ['Heading OK', 'Tilt up 15°', 'Level the phone']],
])(
  'corrects %j, whose pitch and top edge match a steep Before photo',
  (liveChanges, expectedTexts) => {
    expect(listHintTexts(liveChanges, { pitchDeg: -75 })).toEqual(expectedTexts);
  },
);

it('has no heading hint when the Before photo has no heading', () => {
  expect(listHintTexts({ headingDeg: 200 }, {}, { headingDeg: null })).toEqual([
    'Tilt OK',
    'Level OK',
  ]);
});

describe('following a hint', () => {
  /** East, north and up, in device axes: the rows of the pose's rotation matrix. */
  function listWorldAxes(pose: Pose): [Vector3, Vector3, Vector3] {
    const { up, magneticField } = convertToOrientation(calculateDeviceRotation(pose));
    const north = magneticField ?? up;
    return [calculateCrossProduct(north, up), north, up];
  }

  /** The axis, in device axes, of the movement that a hint asks of a user who holds the phone upright. */
  function getMovementAxis(direction: HintDirection, up: Vector3): Vector3 {
    const down = { x: -up.x, y: -up.y, z: -up.z };
    const forward = calculateCrossProduct(up, { x: 1, y: 0, z: 0 });
    return {
      aligned: { x: 0, y: 0, z: 0 },
      left: up,
      right: down,
      up: calculateCrossProduct(forward, up),
      down: calculateCrossProduct(forward, down),
      clockwise: forward,
      counterclockwise: calculateCrossProduct(down, { x: 1, y: 0, z: 0 }),
    }[direction];
  }

  /** Returns where a fixed `vector` appears after the phone has turned by `angleDeg` about `axis`. */
  function rotatePhone(vector: Vector3, axis: Vector3, angleDeg: number): Vector3 {
    const unitAxis = normalizeVector(axis) ?? axis;
    const angle = (angleDeg * Math.PI) / 180;
    const cross = calculateCrossProduct(vector, unitAxis);
    const axialLength = calculateDotProduct(vector, unitAxis) * (1 - Math.cos(angle));
    const getComponent = (key: keyof Vector3) =>
      vector[key] * Math.cos(angle) + cross[key] * Math.sin(angle) + unitAxis[key] * axialLength;
    return { x: getComponent('x'), y: getComponent('y'), z: getComponent('z') };
  }

  /** The angle, in radians, between `before` and `live` after a movement of `angleDeg`. */
  function calculateError(live: Pose, before: Pose, direction: HintDirection, angleDeg: number) {
    const liveAxes = listWorldAxes(live);
    const beforeAxes = listWorldAxes(before);
    const axis = getMovementAxis(direction, liveAxes[2]);
    const getDiagonal = (index: 0 | 1 | 2) =>
      calculateDotProduct(rotatePhone(liveAxes[index], axis, angleDeg), beforeAxes[index]);
    return Math.acos(
      Math.max(-1, Math.min(1, (getDiagonal(0) + getDiagonal(1) + getDiagonal(2) - 1) / 2)),
    );
  }

  /** Lists the corrections that, followed alone, do not reduce the error. */
  function listIneffectiveHints(live: Pose, before: Pose) {
    const corrections = listHints(live, before).filter(({ direction }) => direction !== 'aligned');
    return corrections.filter(({ direction, text }) => {
      // "Level the phone" names no angle, and appears beyond the tolerance of 5°.
      const angleDeg = Number(/\d+/.exec(text)?.[0] ?? 5);
      const initialError = calculateError(live, before, direction, 0);
      return !(calculateError(live, before, direction, angleDeg) < initialError);
    });
  }

  const createAngles = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
  const uprightPoses = fc.record({
    headingDeg: createAngles(0, 90),
    pitchDeg: createAngles(-59, 59),
    rollDeg: createAngles(-22, 22),
  });
  const floorPoses = fc.record({
    headingDeg: createAngles(0, 359),
    pitchDeg: createAngles(-84, -61),
    rollDeg: createAngles(-180, 180),
  });
  const ceilingPoses = floorPoses.map((pose) => ({ ...pose, pitchDeg: -pose.pitchDeg }));

  it.each([
    ['a wall', uprightPoses, uprightPoses],
    ['a floor', floorPoses, floorPoses],
    ['a ceiling', ceilingPoses, ceilingPoses],
    ['a floor, starting from a wall', uprightPoses, floorPoses],
  ])('reduces the rotation error for %s', (_subject, livePoses, beforePoses) => {
    fc.assert(
      fc.property(livePoses, beforePoses, (live, before) => {
        expect(listIneffectiveHints(live, before)).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
