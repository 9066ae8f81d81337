import type { HeadingAxis, StampPose } from '../photo/photo';
import {
  calculateCameraPose,
  convertToOrientation,
  convertToPose,
  getHeadingAxis,
  type Orientation,
} from './cameraPose';
import { type Alignment, calculateAlignment } from './poseAlignment';
import type { MotionSample } from './sensorSamples';
import { interpolateVectors } from './vector';

const MAX_SAMPLE_AGE_MS = 2000;
const NEW_SAMPLE_WEIGHT = 0.4;

/** The camera's direction, estimated from the motion samples so far. */
export interface PoseEstimate {
  sampledAtMs: number;
  /** The pose for a stamp. A fused rotation needs no smoothing, so it carries no lag. */
  stampPose: StampPose;
  smoothedOrientation: Orientation;
  smoothedPose: StampPose;
  alignment: Alignment;
}

/** Returns `estimate` unless the sensors have stopped reporting. */
export function findCurrentEstimate(
  estimate: PoseEstimate | null,
  timeMs: number,
): PoseEstimate | null {
  return estimate && Math.abs(timeMs - estimate.sampledAtMs) <= MAX_SAMPLE_AGE_MS ? estimate : null;
}

/** A low-pass filter on vectors, which unlike angles have no discontinuity at north. */
function smoothOrientation(previous: Orientation, next: Orientation): Orientation {
  return {
    up: interpolateVectors(previous.up, next.up, NEW_SAMPLE_WEIGHT),
    magneticField:
      previous.magneticField && next.magneticField
        ? interpolateVectors(previous.magneticField, next.magneticField, NEW_SAMPLE_WEIGHT)
        : next.magneticField,
  };
}

/** Without a magnetometer the stamp has no axis, but its pitch still decides whether roll applies. */
function findFixedAxis({ headingAxis, pitchDeg }: StampPose): HeadingAxis | undefined {
  return headingAxis ?? (pitchDeg === null ? undefined : getHeadingAxis(pitchDeg));
}

/** Adds a sample. `beforePose` is the pose to line up with, or `UNKNOWN_POSE` when there is none. */
export function updatePoseEstimate(
  lastEstimate: PoseEstimate | null,
  sample: MotionSample,
  timeMs: number,
  beforePose: StampPose,
): PoseEstimate {
  const previous = findCurrentEstimate(lastEstimate, timeMs);
  const fixedAxis = findFixedAxis(beforePose);
  const isFused = sample.source === 'rotation';
  const orientation = isFused ? convertToOrientation(sample.rotation) : sample;
  const smoothedOrientation = previous
    ? smoothOrientation(previous.smoothedOrientation, orientation)
    : orientation;
  const smoothedPose = convertToPose(smoothedOrientation, fixedAxis);
  return {
    sampledAtMs: timeMs,
    stampPose: isFused ? calculateCameraPose(sample.rotation, fixedAxis) : smoothedPose,
    smoothedOrientation,
    smoothedPose,
    alignment: calculateAlignment(smoothedPose, beforePose, previous?.alignment),
  };
}
