import fc from 'fast-check';
import { calculateDeviceRotation, type Pose } from '../../../dev/preview/deviceRotation';

import { convertToAttitude, convertToOrientation, convertToPose, UNKNOWN_POSE } from './cameraPose';
import { calculateAngleDeltaDeg, calculatePoseCorrection, type TargetPose } from './poseCorrection';

function getOrientation(pose: Pose) {
  return convertToOrientation(calculateDeviceRotation(pose));
}

function correctPose(livePose: Pose, target: TargetPose) {
  const attitude = convertToAttitude(getOrientation(livePose));
  return attitude && calculatePoseCorrection(attitude, target);
}

function buildTarget(pose: Pose): TargetPose {
  return { ...convertToPose(getOrientation(pose)), gripRollDeg: 0 };
}

const NO_CORRECTION = {
  turnDeg: expect.closeTo(0),
  tiltDeg: expect.closeTo(0),
  leanDeg: expect.closeTo(0),
};

it.each([
  [359, 2, 3],
  [2, 359, -3],
  [102, 90, -12],
  [170, -170, 20],
])('turns from %i° to %i° by %i°', (fromDeg, toDeg, expectedDeltaDeg) => {
  expect(calculateAngleDeltaDeg(fromDeg, toDeg)).toBe(expectedDeltaDeg);
});

it('has no correction at the pose that was sealed', () => {
  const poses = fc.record({
    headingDeg: fc.integer({ min: 0, max: 359 }),
    pitchDeg: fc.integer({ min: -84, max: 84 }),
    rollDeg: fc.integer({ min: -180, max: 180 }),
  });

  fc.assert(
    fc.property(poses, (pose) => {
      expect(correctPose(pose, buildTarget(pose))).toMatchObject(NO_CORRECTION);
    }),
    { seed: 1 },
  );
});

it.each([
  { pitchDeg: -75, rollDeg: 0, topEdgeHeadingDeg: 90 },
  { pitchDeg: -75, rollDeg: -90, topEdgeHeadingDeg: 0 },
  { pitchDeg: 75, rollDeg: 0, topEdgeHeadingDeg: 270 },
  { pitchDeg: 75, rollDeg: -90, topEdgeHeadingDeg: 0 },
])(
  'matches a version 1 top-edge stamp at pitch $pitchDeg and roll $rollDeg',
  ({ pitchDeg, rollDeg, topEdgeHeadingDeg }) => {
    const target: TargetPose = {
      headingDeg: topEdgeHeadingDeg,
      headingAxis: 'topEdge',
      pitchDeg,
      rollDeg: null,
      gripRollDeg: rollDeg,
    };

    expect(correctPose({ headingDeg: 90, pitchDeg, rollDeg }, target)).toMatchObject(NO_CORRECTION);
  },
);

it('returns null for a Before photo without a pose', () => {
  const livePose = { headingDeg: 90, pitchDeg: 0, rollDeg: 0 };

  expect(correctPose(livePose, { ...UNKNOWN_POSE, gripRollDeg: 0 })).toBeNull();
});
