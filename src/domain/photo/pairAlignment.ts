import type { ImageSize } from './photoGeometry';
import {
  calculateDistancePx,
  getBounds,
  IDENTITY_MATRIX,
  invertMatrix,
  type Matrix3,
  type Rect,
  transformCorners,
} from './planeGeometry';

/** Aiming 10° off with a phone's main camera makes one side about 27 % longer than its opposite. */
const MAX_OPPOSITE_SIDE_RATIO = 1.3;
/** Limits the change of the width against the height, and of one diagonal against the other. */
const MAX_STRETCH_RATIO = 1.08;
/** Of the area that the two shapes would share if the aim were perfect. */
const MIN_COMMON_AREA_FRACTION = 0.6;

/** How an After photo lies over its Before photo. It is derived from their pixels, and never sealed. */
export interface PairAlignment {
  /** The sizes of the reduced copies that were compared. */
  beforeSize: ImageSize;
  afterSize: ImageSize;
  /** Maps a point of the Before copy to the point of the After copy that shows the same thing. */
  homography: Matrix3;
}

/** What is shown of a photo: it is drawn at `photoSize`, mapped by `matrix`, and cut to `crop`. */
export interface CroppedView {
  photoSize: ImageSize;
  matrix: Matrix3;
  crop: Rect;
}

export type PairFraming = Record<'before' | 'after', CroppedView>;

function isWithinRatio(first: number, second: number, maxRatio: number): boolean {
  return first <= second * maxRatio && second <= first * maxRatio;
}

/** Whether `homography` would visibly taper, stretch or skew a photo of `size`. */
export function hasVisibleDistortion(homography: Matrix3, size: ImageSize): boolean {
  const [topLeft, topRight, bottomRight, bottomLeft] = transformCorners(homography, size);
  const topPx = calculateDistancePx(topLeft, topRight);
  const bottomPx = calculateDistancePx(bottomLeft, bottomRight);
  const leftPx = calculateDistancePx(topLeft, bottomLeft);
  const rightPx = calculateDistancePx(topRight, bottomRight);
  const widthScale = (topPx + bottomPx) / size.widthPx;
  const heightScale = (leftPx + rightPx) / size.heightPx;
  const fallingDiagonalPx = calculateDistancePx(topLeft, bottomRight);
  const risingDiagonalPx = calculateDistancePx(bottomLeft, topRight);
  return !(
    isWithinRatio(topPx, bottomPx, MAX_OPPOSITE_SIDE_RATIO) &&
    isWithinRatio(leftPx, rightPx, MAX_OPPOSITE_SIDE_RATIO) &&
    isWithinRatio(widthScale, heightScale, MAX_STRETCH_RATIO) &&
    isWithinRatio(fallingDiagonalPx, risingDiagonalPx, MAX_STRETCH_RATIO)
  );
}

/** Returns an upright rectangle of the Before copy that the After photo covers completely. */
function calculateCommonCrop({ beforeSize, afterSize, homography }: PairAlignment): Rect {
  const [topLeft, topRight, bottomRight, bottomLeft] = transformCorners(
    invertMatrix(homography),
    afterSize,
  );
  const xPx = Math.max(0, topLeft.xPx, bottomLeft.xPx);
  const yPx = Math.max(0, topLeft.yPx, topRight.yPx);
  const rightPx = Math.min(beforeSize.widthPx, topRight.xPx, bottomRight.xPx);
  const bottomPx = Math.min(beforeSize.heightPx, bottomLeft.yPx, bottomRight.yPx);
  return { xPx, yPx, widthPx: Math.max(0, rightPx - xPx), heightPx: Math.max(0, bottomPx - yPx) };
}

/**
 * Lays the After photo over the Before photo, and crops both to their common area. Returns null when
 * that would crop away too much.
 */
export function frameAlignedPair(alignment: PairAlignment): PairFraming | null {
  const { beforeSize, afterSize, homography } = alignment;
  const crop = calculateCommonCrop(alignment);
  const maxArea =
    Math.min(beforeSize.widthPx, afterSize.widthPx) *
    Math.min(beforeSize.heightPx, afterSize.heightPx);
  if (crop.widthPx * crop.heightPx < MIN_COMMON_AREA_FRACTION * maxArea) return null;
  return {
    before: { photoSize: beforeSize, matrix: IDENTITY_MATRIX, crop },
    after: { photoSize: afterSize, matrix: invertMatrix(homography), crop },
  };
}

export function framePhotoAsShot({ widthPx, heightPx }: ImageSize): CroppedView {
  const photoSize = { widthPx, heightPx };
  return { photoSize, matrix: IDENTITY_MATRIX, crop: getBounds(photoSize) };
}
