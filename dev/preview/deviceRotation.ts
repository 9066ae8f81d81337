import type { DeviceRotation } from '../../src/domain/pose/sensorSamples';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** The direction of the back camera. Pitch is positive upward, and roll clockwise. */
export interface Pose {
  headingDeg: number;
  pitchDeg: number;
  rollDeg: number;
}

/** Returns the rotation that an Android phone reports when it is held in `pose`. */
export function calculateDeviceRotation(pose: Pose): DeviceRotation {
  const { asin, atan2, cos, sin } = Math;
  const heading = pose.headingDeg * RADIANS_PER_DEGREE;
  const pitch = pose.pitchDeg * RADIANS_PER_DEGREE;
  const roll = pose.rollDeg * RADIANS_PER_DEGREE;

  const topEdgeAzimuth = heading + atan2(sin(roll), -sin(pitch) * cos(roll));
  return {
    alpha: -atan2(sin(topEdgeAzimuth), cos(topEdgeAzimuth)),
    beta: asin(cos(pitch) * cos(roll)),
    gamma: atan2(cos(pitch) * sin(roll), -sin(pitch)),
  };
}
