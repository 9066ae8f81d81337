import { calculateDeviceRotation } from '../../../dev/preview/deviceRotation';
import type { TargetPose } from './poseCorrection';
import { updatePoseEstimate } from './poseEstimate';
import type { MotionSample } from './sensorSamples';

function buildSample(headingDeg: number, pitchDeg = 0): MotionSample {
  return {
    source: 'rotation',
    rotation: calculateDeviceRotation({ headingDeg, pitchDeg, rollDeg: 0 }),
  };
}

function estimateFromSamples(first: MotionSample, second: MotionSample, intervalMs = 100) {
  const previous = updatePoseEstimate(null, first, 0, null);
  return updatePoseEstimate(previous, second, intervalMs, null);
}

it('smooths across north without passing through south', () => {
  const estimate = estimateFromSamples(buildSample(355), buildSample(5));

  expect(estimate.smoothedPose.headingDeg).toBeCloseTo(359, 1);
});

it('restarts smoothing after a gap in the samples', () => {
  const estimate = estimateFromSamples(buildSample(10), buildSample(80), 2001);

  expect(estimate.smoothedPose.headingDeg).toBeCloseTo(80);
});

it('stamps a fused rotation without smoothing', () => {
  const estimate = estimateFromSamples(buildSample(10), buildSample(80));

  expect(estimate.stampPose.headingDeg).toBeCloseTo(80);
});

it('stamps the smoothed pose on a phone without a gyroscope', () => {
  const estimate = estimateFromSamples(
    { source: 'vectors', up: { x: 0, y: 1, z: 0.2 }, magneticField: null },
    { source: 'vectors', up: { x: 0, y: 1, z: -0.3 }, magneticField: null },
  );

  expect(estimate.stampPose.pitchDeg).toBeCloseTo(0);
});

it('stamps the heading of a level phone when the Before photo is of a floor', () => {
  const target: TargetPose = {
    headingDeg: 90,
    headingAxis: 'topEdge',
    pitchDeg: -90,
    rollDeg: null,
    gripRollDeg: 0,
  };

  const { stampPose } = updatePoseEstimate(null, buildSample(90, 0), 0, target);

  expect(stampPose).toMatchObject({ headingDeg: expect.closeTo(90), headingAxis: 'camera' });
});
