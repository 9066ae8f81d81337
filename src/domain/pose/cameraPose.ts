import type { HeadingAxis, StampPose } from '../photo/photo';
import { DEGREES_PER_RADIAN } from './quaternion';
import type { DeviceRotation, Vector3 } from './sensorSamples';
import { calculateCrossProduct, calculateDotProduct, normalizeVector } from './vector';

/** An axis within 5° of vertical has no usable heading, and there is no usable roll around it. */
const MAX_AXIS_PITCH_DEG = 85;

export const UNKNOWN_POSE: StampPose = {
  headingDeg: null,
  headingAxis: null,
  pitchDeg: null,
  rollDeg: null,
};

/** Two directions of the world, in device axes. Their lengths do not matter. */
export interface Orientation {
  up: Vector3;
  /** Only its horizontal component is used. Null without a magnetometer. */
  magneticField: Vector3 | null;
}

/** A whole rotation. Near vertical, heading and roll are meaningful only together. */
export interface Attitude {
  /** Of the camera axis. Null without a magnetometer. */
  headingDeg: number | null;
  pitchDeg: number;
  rollDeg: number;
}

/** Returns the up and north rows of the rotation's matrix. */
export function convertToOrientation({ alpha, beta, gamma }: DeviceRotation): Orientation {
  const { cos, sin } = Math;
  return {
    up: { x: -cos(beta) * sin(gamma), y: sin(beta), z: cos(beta) * cos(gamma) },
    magneticField: {
      x: sin(alpha) * cos(gamma) + cos(alpha) * sin(beta) * sin(gamma),
      y: cos(alpha) * cos(beta),
      z: sin(alpha) * sin(gamma) - cos(alpha) * sin(beta) * cos(gamma),
    },
  };
}

export function isVerticalPitch(pitchDeg: number): boolean {
  return Math.abs(pitchDeg) > MAX_AXIS_PITCH_DEG;
}

function calculateAngleDeg(y: number, x: number): number {
  return Math.atan2(y, x) * DEGREES_PER_RADIAN;
}

/** Returns the compass direction of `axis`, which is in device axes. */
function calculateAzimuthDeg({ up, magneticField }: Orientation, axis: Vector3): number | null {
  const east = magneticField && normalizeVector(calculateCrossProduct(magneticField, up));
  const north = east && normalizeVector(calculateCrossProduct(up, east));
  if (!east || !north) return null;
  return (
    (calculateAngleDeg(calculateDotProduct(east, axis), calculateDotProduct(north, axis)) + 360) %
    360
  );
}

function calculateTopEdgeHeadingDeg(orientation: Orientation): number | null {
  const { x, y, z } = orientation.up;
  const isTopEdgeVertical = isVerticalPitch(calculateAngleDeg(y, Math.hypot(x, z)));
  return isTopEdgeVertical ? null : calculateAzimuthDeg(orientation, { x: 0, y: 1, z: 0 });
}

/** Returns null while the accelerometer reports zeros. The back camera points along −z. */
export function convertToAttitude(orientation: Orientation): Attitude | null {
  const up = normalizeVector(orientation.up);
  if (!up) return null;
  const roll = Math.atan2(-up.x, up.y);
  // The horizontal line across the screen has an azimuth at every pitch, unlike the camera axis.
  const rightAzimuthDeg = calculateAzimuthDeg(orientation, {
    x: Math.cos(roll),
    y: Math.sin(roll),
    z: 0,
  });
  return {
    headingDeg: rightAzimuthDeg === null ? null : (rightAzimuthDeg + 270) % 360,
    pitchDeg: calculateAngleDeg(-up.z, Math.hypot(up.x, up.y)),
    rollDeg: roll * DEGREES_PER_RADIAN,
  };
}

/** Measures heading along `fixedAxis`. The default is the camera axis, unless that is vertical. */
export function convertToPose(orientation: Orientation, fixedAxis?: HeadingAxis): StampPose {
  const attitude = convertToAttitude(orientation);
  if (!attitude) return UNKNOWN_POSE;
  const isVertical = isVerticalPitch(attitude.pitchDeg);
  const axis = fixedAxis ?? (isVertical ? 'topEdge' : 'camera');
  const cameraHeadingDeg = isVertical ? null : attitude.headingDeg;
  const headingDeg = axis === 'camera' ? cameraHeadingDeg : calculateTopEdgeHeadingDeg(orientation);
  return {
    headingDeg,
    headingAxis: headingDeg === null ? null : axis,
    pitchDeg: attitude.pitchDeg,
    rollDeg: isVertical ? null : attitude.rollDeg,
  };
}

/** Under a ceiling the top edge points behind the user, so the bottom edge's heading is shown. */
export function isHeadingReversed({ headingAxis, pitchDeg }: StampPose): boolean {
  return headingAxis === 'topEdge' && pitchDeg !== null && pitchDeg > 0;
}

/** Returns the heading to display: the direction that the user faced. */
export function calculateFacingDeg(pose: StampPose): number | null {
  if (pose.headingDeg === null) return null;
  return isHeadingReversed(pose) ? (pose.headingDeg + 180) % 360 : pose.headingDeg;
}

/** Returns the direction of the back camera for a rotation in Android's convention. */
export function calculateCameraPose(rotation: DeviceRotation, fixedAxis?: HeadingAxis): StampPose {
  return convertToPose(convertToOrientation(rotation), fixedAxis);
}
