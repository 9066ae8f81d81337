import type { ImageSize } from '../../domain/photo/photoGeometry';
import {
  composeMatrices,
  getLongSidePx,
  invertMatrix,
  type Matrix3,
  type PixelPoint,
  transformPoint,
} from '../../domain/photo/planeGeometry';
import { LeastSquares } from './LeastSquares';

const UNKNOWN_COUNT = 8;
/** One over the square of a phone camera's focal length, measured in long sides. */
const PERSPECTIVE_PER_SHIFT = 1.2;
// A certain match has a weight of 1.
const SHAPE_WEIGHT = 2;
const PERSPECTIVE_WEIGHT = 0.015;
const IDENTITY_WEIGHT = 0.002;

export interface PointMatch {
  beforePoint: PixelPoint;
  afterPoint: PixelPoint;
  /** 0 to 1. */
  weight: number;
}

/** Maps pixels to long sides from the image's center, so that one set of weights suits every level. */
function createNormalizingMatrix(size: ImageSize): Matrix3 {
  const scale = 1 / getLongSidePx(size);
  return [scale, 0, (-scale * size.widthPx) / 2, 0, scale, (-scale * size.heightPx) / 2, 0, 0, 1];
}

/** Weak equations for how a hand-held camera moves. They decide what the matches leave open. */
function addCameraEquations(equations: LeastSquares): void {
  // It neither stretches (a = e) nor skews (b = -d).
  equations.addEquation([1, 0, 0, 0, -1, 0, 0, 0], 0, SHAPE_WEIGHT);
  equations.addEquation([0, 1, 0, 1, 0, 0, 0, 0], 0, SHAPE_WEIGHT);
  // A change of aim gives perspective (g, h) in proportion to its shift (c, f).
  equations.addEquation([0, 0, PERSPECTIVE_PER_SHIFT, 0, 0, 0, 1, 0], 0, PERSPECTIVE_WEIGHT);
  equations.addEquation([0, 0, 0, 0, 0, PERSPECTIVE_PER_SHIFT, 0, 1], 0, PERSPECTIVE_WEIGHT);
  // It has probably not moved much (a = 1, and b = c = f = 0).
  equations.addEquation([1, 0, 0, 0, 0, 0, 0, 0], 1, IDENTITY_WEIGHT);
  equations.addEquation([0, 1, 0, 0, 0, 0, 0, 0], 0, IDENTITY_WEIGHT);
  equations.addEquation([0, 0, 1, 0, 0, 0, 0, 0], 0, IDENTITY_WEIGHT);
  equations.addEquation([0, 0, 0, 0, 0, 1, 0, 0], 0, IDENTITY_WEIGHT);
}

/**
 * Returns the homography [a, b, c, d, e, f, g, h, 1] that best maps each Before point (x, y) to its
 * After point (u, v). Rearranging u = (ax + by + c) / (gx + hy + 1) gives an equation that is linear
 * in the eight unknowns, and so does v = (dx + ey + f) / (gx + hy + 1).
 */
export function fitHomography(
  matches: readonly PointMatch[],
  beforeSize: ImageSize,
  afterSize: ImageSize,
): Matrix3 {
  const beforeMatrix = createNormalizingMatrix(beforeSize);
  const afterMatrix = createNormalizingMatrix(afterSize);
  const equations = new LeastSquares(UNKNOWN_COUNT);
  for (const { beforePoint, afterPoint, weight } of matches) {
    const { xPx: x, yPx: y } = transformPoint(beforeMatrix, beforePoint);
    const { xPx: u, yPx: v } = transformPoint(afterMatrix, afterPoint);
    equations.addEquation([x, y, 1, 0, 0, 0, -u * x, -u * y], u, weight);
    equations.addEquation([0, 0, 0, x, y, 1, -v * x, -v * y], v, weight);
  }
  addCameraEquations(equations);
  const [a = 1, b = 0, c = 0, d = 0, e = 1, f = 0, g = 0, h = 0] = equations.solveUnknowns();
  return composeMatrices(beforeMatrix, [a, b, c, d, e, f, g, h, 1], invertMatrix(afterMatrix));
}
