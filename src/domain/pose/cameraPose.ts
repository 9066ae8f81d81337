import type { HeadingAxis, StampPose } from '../photo/photo';
import type { DeviceRotation, Vector3 } from './sensorSamples';
import { calculateCrossProduct, normalizeVector } from './vector';

const DEGREES_PER_RADIAN = 180 / Math.PI;
const MAX_CAMERA_AXIS_PITCH_DEG = 70;
/** An axis within 5° of vertical has no usable heading, and there is no usable roll around it. */
const MAX_VERTICAL_COMPONENT = Math.cos(5 / DEGREES_PER_RADIAN);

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

export function getHeadingAxis(pitchDeg: number): HeadingAxis {
  return Math.abs(pitchDeg) > MAX_CAMERA_AXIS_PITCH_DEG ? 'topEdge' : 'camera';
}

/** The back camera points along −z, and the top edge along y. */
function projectOntoAxis(vector: Vector3, axis: HeadingAxis): number {
  return axis === 'camera' ? -vector.z : vector.y;
}

function isAxisVertical(unitUp: Vector3, axis: HeadingAxis): boolean {
  return Math.abs(projectOntoAxis(unitUp, axis)) > MAX_VERTICAL_COMPONENT;
}

function calculateAngleDeg(y: number, x: number): number {
  return Math.atan2(y, x) * DEGREES_PER_RADIAN;
}

function calculateHeadingDeg(
  unitUp: Vector3,
  magneticField: Vector3,
  axis: HeadingAxis,
): number | null {
  const east = normalizeVector(calculateCrossProduct(magneticField, unitUp));
  if (!east || isAxisVertical(unitUp, axis)) return null;
  const north = calculateCrossProduct(unitUp, east);
  return (calculateAngleDeg(projectOntoAxis(east, axis), projectOntoAxis(north, axis)) + 360) % 360;
}

/**
 * Measures heading along `fixedAxis`, or by default along the axis that suits the pitch. Roll is
 * null with the top-edge axis, where the heading already describes that rotation.
 */
export function convertToPose(
  { up, magneticField }: Orientation,
  fixedAxis?: HeadingAxis,
): StampPose {
  const unitUp = normalizeVector(up);
  if (!unitUp) return UNKNOWN_POSE;
  const pitchDeg = calculateAngleDeg(-unitUp.z, Math.hypot(unitUp.x, unitUp.y));
  const axis = fixedAxis ?? getHeadingAxis(pitchDeg);
  const headingDeg = magneticField && calculateHeadingDeg(unitUp, magneticField, axis);
  const hasRoll = axis === 'camera' && !isAxisVertical(unitUp, axis);
  return {
    headingDeg,
    headingAxis: headingDeg === null ? null : axis,
    pitchDeg,
    rollDeg: hasRoll ? calculateAngleDeg(-unitUp.x, unitUp.y) : null,
  };
}

/** Returns the direction of the back camera for a rotation in Android's convention. */
export function calculateCameraPose(rotation: DeviceRotation, fixedAxis?: HeadingAxis): StampPose {
  return convertToPose(convertToOrientation(rotation), fixedAxis);
}
