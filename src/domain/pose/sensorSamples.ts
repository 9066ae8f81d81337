export interface PositionFix {
  lat: number;
  lng: number;
  accuracyM: number;
  /** When the position was measured, which can be long before it is reported. */
  fixedAtMs: number;
  /** Null on iOS, which does not report it. */
  isMocked: boolean | null;
}

/** Device axes: x to the right, y towards the top edge, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** Z-X-Y Euler angles in radians, in Android's convention: at zero, y points to magnetic north. */
export interface DeviceRotation {
  alpha: number;
  beta: number;
  gamma: number;
}

export type MotionSample =
  | { source: 'rotation'; rotation: DeviceRotation }
  /** From a phone without a gyroscope. `magneticField` is null without a magnetometer. */
  | { source: 'vectors'; up: Vector3; magneticField: Vector3 | null };
