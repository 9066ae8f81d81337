import type { Vector3 } from './sensorSamples';

export function calculateCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function calculateDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

/** Returns the unit vector in the same direction, or null for a vector of length zero. */
export function normalizeVector({ x, y, z }: Vector3): Vector3 | null {
  const length = Math.hypot(x, y, z);
  return length > 0 ? { x: x / length, y: y / length, z: z / length } : null;
}

/** Returns `start` at a `weight` of 0 and `end` at 1. */
export function interpolateVectors(start: Vector3, end: Vector3, weight: number): Vector3 {
  return {
    x: start.x + (end.x - start.x) * weight,
    y: start.y + (end.y - start.y) * weight,
    z: start.z + (end.z - start.z) * weight,
  };
}
