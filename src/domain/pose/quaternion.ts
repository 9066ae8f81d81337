import type { Vector3 } from './sensorSamples';
import { calculateDotProduct } from './vector';

export const DEGREES_PER_RADIAN = 180 / Math.PI;

/** A rotation. `w` is the cosine of half its angle, and (x, y, z) its axis times the sine. */
export interface Quaternion extends Vector3 {
  w: number;
}

/** Returns a right-handed rotation about `axis`. */
export function createRotation(axis: keyof Vector3, angleDeg: number): Quaternion {
  const halfAngle = angleDeg / DEGREES_PER_RADIAN / 2;
  return { w: Math.cos(halfAngle), x: 0, y: 0, z: 0, [axis]: Math.sin(halfAngle) };
}

function multiplyQuaternions(a: Quaternion, b: Quaternion): Quaternion {
  return {
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
  };
}

/** Returns the rotation that equals `rotations` applied in order, about fixed axes. */
export function composeRotations(...rotations: Quaternion[]): Quaternion {
  return rotations.reduce((total, rotation) => multiplyQuaternions(rotation, total));
}

/** Returns the angle about `unitAxis`, −180° to 180°, that comes closest to `rotation`. */
export function calculateTwistDeg(rotation: Quaternion, unitAxis: Vector3): number {
  // A quaternion and its negation are the same rotation. The one with positive `w` turns less.
  const sine = calculateDotProduct(rotation, unitAxis) * (rotation.w < 0 ? -1 : 1);
  return 2 * Math.atan2(sine, Math.abs(rotation.w)) * DEGREES_PER_RADIAN;
}
