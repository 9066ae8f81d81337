import { calculateDeviceRotation } from '../../../dev/preview/deviceRotation';
import { UNKNOWN_POSE } from './cameraPose';
import { updatePoseEstimate } from './poseEstimate';
import type { MotionSample } from './sensorSamples';

function buildSample(headingDeg: number, pitchDeg = 0): MotionSample {
  return {
    source: 'rotation',
    rotation: calculateDeviceRotation({ headingDeg, pitchDeg, rollDeg: 0 }),
  };
}

function estimateFromSamples(first: MotionSample, second: MotionSample, intervalMs = 100) {
  const previous = updatePoseEstimate(null, first, 0, UNKNOWN_POSE);
  return updatePoseEstimate(previous, second, intervalMs, UNKNOWN_POSE);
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

it.each([
  { headingAxis: 'topEdge', beforePitchDeg: -72, livePitchDeg: -68 },
  { headingAxis: 'camera', beforePitchDeg: -68, livePitchDeg: -72 },
] as const)(
  'reuses the $headingAxis axis of the Before photo',
  ({ headingAxis, beforePitchDeg, livePitchDeg }) => {
    const beforePose = { headingDeg: 90, headingAxis, pitchDeg: beforePitchDeg, rollDeg: null };

    const estimate = updatePoseEstimate(null, buildSample(90, livePitchDeg), 0, beforePose);

    expect(estimate.stampPose.headingAxis).toBe(headingAxis);
  },
);
