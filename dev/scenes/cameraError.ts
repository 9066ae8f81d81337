import type { ImageSize } from '../../src/domain/photo/photoGeometry';
import {
  composeMatrices,
  getLongSidePx,
  invertMatrix,
  type Matrix3,
} from '../../src/domain/photo/planeGeometry';

/** How the camera was held for the After photo, relative to the Before photo. */
export interface CameraError {
  /** Positive when it is aimed further right. */
  yawDeg?: number;
  /** Positive when it is aimed higher. */
  pitchDeg?: number;
  /** Positive when it is turned clockwise, as the user sees it. */
  rollDeg?: number;
  /** Above 1 when it is closer. */
  scale?: number;
  /** The focal length divided by the long side. A phone's main camera has about 0.75. */
  focalLengthRatio?: number;
}

function calculateCosineAndSine(angleDeg: number): [number, number] {
  const angleRad = (angleDeg * Math.PI) / 180;
  return [Math.cos(angleRad), Math.sin(angleRad)];
}

/** Maps a direction (right, down, forward) from the camera to a pixel. */
function createProjectionMatrix(size: ImageSize, focalLengthRatio: number): Matrix3 {
  const focalLengthPx = focalLengthRatio * getLongSidePx(size);
  return [focalLengthPx, 0, size.widthPx / 2, 0, focalLengthPx, size.heightPx / 2, 0, 0, 1];
}

/** Returns the true homography from a Before pixel to its After pixel. */
export function createErrorHomography(
  error: CameraError,
  beforeSize: ImageSize,
  afterSize = beforeSize,
): Matrix3 {
  const { yawDeg = 0, pitchDeg = 0, rollDeg = 0, scale = 1, focalLengthRatio = 0.75 } = error;
  const [cosYaw, sinYaw] = calculateCosineAndSine(yawDeg);
  const [cosPitch, sinPitch] = calculateCosineAndSine(pitchDeg);
  const [cosRoll, sinRoll] = calculateCosineAndSine(rollDeg);
  return composeMatrices(
    invertMatrix(createProjectionMatrix(beforeSize, focalLengthRatio)),
    [cosYaw, 0, -sinYaw, 0, 1, 0, sinYaw, 0, cosYaw],
    [1, 0, 0, 0, cosPitch, sinPitch, 0, -sinPitch, cosPitch],
    [cosRoll, sinRoll, 0, -sinRoll, cosRoll, 0, 0, 0, 1],
    createProjectionMatrix(afterSize, focalLengthRatio * scale),
  );
}
