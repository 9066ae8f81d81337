import fc from 'fast-check';

import { calculateDeviceRotation } from '../../../dev/preview/deviceRotation';
import { calculateCameraPose, calculateFacingDeg, convertToPose } from './cameraPose';
import { calculateAngleDeltaDeg } from './poseCorrection';

const UPRIGHT = { x: 0, y: 1, z: 0 };

function calculateErrorDeg(actualDeg: number | null, expectedDeg: number) {
  return calculateAngleDeltaDeg(actualDeg ?? NaN, expectedDeg);
}

describe('calculateCameraPose', () => {
  it.each([
    { alpha: -1.5708, beta: 0.7854, gamma: 0, pitchDeg: -45, rollDeg: 0 },
    { alpha: -1.9098, beta: 1.0215, gamma: 0.2922, pitchDeg: -30, rollDeg: 10 },
    { alpha: 1.5708, beta: 1.4835, gamma: -3.1416, pitchDeg: 5, rollDeg: 0 },
    { alpha: -3.1416, beta: 0, gamma: 1.5708, pitchDeg: 0, rollDeg: 90 },
  ])('faces east at pitch $pitchDeg and roll $rollDeg', ({ pitchDeg, rollDeg, ...rotation }) => {
    expect(calculateCameraPose(rotation)).toEqual({
      headingDeg: expect.closeTo(90, 1),
      headingAxis: 'camera',
      pitchDeg: expect.closeTo(pitchDeg, 1),
      rollDeg: expect.closeTo(rollDeg, 1),
    });
  });

  it('recovers a random pose within 0.1° from float32 sensor values', () => {
    const poses = fc.record({
      headingDeg: fc.integer({ min: 0, max: 35_999 }).map((value) => value / 100),
      pitchDeg: fc.integer({ min: -8400, max: 8400 }).map((value) => value / 100),
      rollDeg: fc.integer({ min: -18_000, max: 18_000 }).map((value) => value / 100),
    });

    fc.assert(
      fc.property(poses, (expectedPose) => {
        const { alpha, beta, gamma } = calculateDeviceRotation(expectedPose);
        const { headingDeg, pitchDeg, rollDeg } = calculateCameraPose(
          { alpha: Math.fround(alpha), beta: Math.fround(beta), gamma: Math.fround(gamma) },
          'camera',
        );

        expect(calculateErrorDeg(headingDeg, expectedPose.headingDeg)).toBeCloseTo(0, 1);
        expect(pitchDeg).toBeCloseTo(expectedPose.pitchDeg, 1);
        expect(calculateErrorDeg(rollDeg, expectedPose.rollDeg)).toBeCloseTo(0, 1);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it.each([
    { subject: 'floor', gamma: 0, pitchDeg: -90 },
    { subject: 'ceiling', gamma: Math.PI, pitchDeg: 90 },
  ])('measures along the top edge for a $subject', ({ gamma, pitchDeg }) => {
    expect(calculateCameraPose({ alpha: Math.PI / 2, beta: 0, gamma })).toEqual({
      headingDeg: expect.closeTo(270),
      headingAxis: 'topEdge',
      pitchDeg: expect.closeTo(pitchDeg),
      rollDeg: null,
    });
  });

  it.each([
    [-84, 'camera'],
    [-86, 'topEdge'],
    [84, 'camera'],
    [86, 'topEdge'],
  ])('at pitch %i° uses the %s axis', (pitchDeg, expectedAxis) => {
    const rotation = calculateDeviceRotation({ headingDeg: 90, pitchDeg, rollDeg: 0 });

    expect(calculateCameraPose(rotation).headingAxis).toBe(expectedAxis);
  });

  it.each([
    [75, 0],
    [75, -90],
    [88, 0],
    [-88, 0],
  ])('displays east for a user who faces east at pitch %i° and roll %i°', (pitchDeg, rollDeg) => {
    const rotation = calculateDeviceRotation({ headingDeg: 90, pitchDeg, rollDeg });

    expect(calculateFacingDeg(calculateCameraPose(rotation))).toBeCloseTo(90);
  });

  it.each([
    { fixedAxis: 'camera', beta: 0 },
    { fixedAxis: 'topEdge', beta: Math.PI / 2 },
  ] as const)('has no heading when the $fixedAxis axis is vertical', ({ fixedAxis, beta }) => {
    expect(calculateCameraPose({ alpha: 1, beta, gamma: 0 }, fixedAxis).headingDeg).toBeNull();
  });
});

describe('convertToPose', () => {
  it('derives the heading from gravity and an inclined magnetic field', () => {
    const pose = convertToPose({
      up: { x: 0, y: 9.8, z: 0 },
      magneticField: { x: -20, y: -45, z: -20 },
    });

    expect(pose.headingDeg).toBeCloseTo(45);
  });

  it.each([
    ['without a magnetometer', null],
    ['while the magnetometer reports zeros', { x: 0, y: 0, z: 0 }],
  ])('has pitch and roll but no heading %s', (_description, magneticField) => {
    expect(convertToPose({ up: UPRIGHT, magneticField })).toEqual({
      headingDeg: null,
      headingAxis: null,
      pitchDeg: expect.closeTo(0),
      rollDeg: expect.closeTo(0),
    });
  });

  it('has no pitch while the accelerometer reports zeros', () => {
    expect(convertToPose({ up: { x: 0, y: 0, z: 0 }, magneticField: null }).pitchDeg).toBeNull();
  });
});
