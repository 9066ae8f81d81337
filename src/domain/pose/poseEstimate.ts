import type { StampPose } from '../photo/photo';
import {
  calculateCameraPose,
  convertToAttitude,
  convertToOrientation,
  convertToPose,
  type Orientation,
} from './cameraPose';
import { calculatePoseAlignment, type PoseAlignment } from './poseAlignment';
import { calculatePoseCorrection, type TargetPose } from './poseCorrection';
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
  /** Null without a target pose. */
  alignment: PoseAlignment | null;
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

/** Adds a sample. `target` is the pose to line up with. */
export function updatePoseEstimate(
  lastEstimate: PoseEstimate | null,
  sample: MotionSample,
  timeMs: number,
  target: TargetPose | null,
): PoseEstimate {
  const previous = findCurrentEstimate(lastEstimate, timeMs);
  const isFused = sample.source === 'rotation';
  const orientation = isFused ? convertToOrientation(sample.rotation) : sample;
  const smoothedOrientation = previous
    ? smoothOrientation(previous.smoothedOrientation, orientation)
    : orientation;
  const smoothedPose = convertToPose(smoothedOrientation);
  const attitude = convertToAttitude(smoothedOrientation);
  const correction = attitude && target && calculatePoseCorrection(attitude, target);
  return {
    sampledAtMs: timeMs,
    stampPose: isFused ? calculateCameraPose(sample.rotation) : smoothedPose,
    smoothedOrientation,
    smoothedPose,
    alignment: correction && calculatePoseAlignment(correction, previous?.alignment),
  };
}
