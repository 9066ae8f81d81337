import type { ImageSize } from './photoGeometry';

/** A position in an image. The origin is the top left corner of the top left pixel. */
export interface PixelPoint {
  xPx: number;
  yPx: number;
}

/** The point is the top left corner. */
export interface Rect extends PixelPoint, ImageSize {}

/** A 3 × 3 matrix in row-major order. It maps the column vector (x, y, 1). */
export type Matrix3 = readonly [
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
];

export const IDENTITY_MATRIX: Matrix3 = [1, 0, 0, 0, 1, 0, 0, 0, 1];

export function getBounds({ widthPx, heightPx }: ImageSize): Rect {
  return { xPx: 0, yPx: 0, widthPx, heightPx };
}

export function getCenter({ xPx, yPx, widthPx, heightPx }: Rect): PixelPoint {
  return { xPx: xPx + widthPx / 2, yPx: yPx + heightPx / 2 };
}

export function calculateDistancePx(start: PixelPoint, end: PixelPoint): number {
  return Math.hypot(end.xPx - start.xPx, end.yPx - start.yPx);
}

export function getLongSidePx({ widthPx, heightPx }: ImageSize): number {
  return Math.max(widthPx, heightPx);
}

/** Returns the size in whole pixels that has the shape of `size` and a long side of `longSidePx`. */
export function scaleToLongSide(size: ImageSize, longSidePx: number): ImageSize {
  const scale = longSidePx / getLongSidePx(size);
  return {
    widthPx: Math.max(1, Math.round(size.widthPx * scale)),
    heightPx: Math.max(1, Math.round(size.heightPx * scale)),
  };
}

/** Returns `size` multiplied by `scale`, with its center at `center`. */
export function createCenteredRect(center: PixelPoint, size: ImageSize, scale: number): Rect {
  const widthPx = size.widthPx * scale;
  const heightPx = size.heightPx * scale;
  return { xPx: center.xPx - widthPx / 2, yPx: center.yPx - heightPx / 2, widthPx, heightPx };
}

export function transformPoint(matrix: Matrix3, { xPx, yPx }: PixelPoint): PixelPoint {
  const divisor = matrix[6] * xPx + matrix[7] * yPx + matrix[8];
  return {
    xPx: (matrix[0] * xPx + matrix[1] * yPx + matrix[2]) / divisor,
    yPx: (matrix[3] * xPx + matrix[4] * yPx + matrix[5]) / divisor,
  };
}

/** Returns where `matrix` puts the corners of an image of `size`, clockwise from the top left. */
export function transformCorners(
  matrix: Matrix3,
  { widthPx, heightPx }: ImageSize,
): [PixelPoint, PixelPoint, PixelPoint, PixelPoint] {
  return [
    transformPoint(matrix, { xPx: 0, yPx: 0 }),
    transformPoint(matrix, { xPx: widthPx, yPx: 0 }),
    transformPoint(matrix, { xPx: widthPx, yPx: heightPx }),
    transformPoint(matrix, { xPx: 0, yPx: heightPx }),
  ];
}

/** Returns the matrix that stretches `source` onto `destination`. */
export function createRectMatrix(source: Rect, destination: Rect): Matrix3 {
  const scaleX = destination.widthPx / source.widthPx;
  const scaleY = destination.heightPx / source.heightPx;
  const shiftXPx = destination.xPx - source.xPx * scaleX;
  const shiftYPx = destination.yPx - source.yPx * scaleY;
  return [scaleX, 0, shiftXPx, 0, scaleY, shiftYPx, 0, 0, 1];
}

function multiplyMatrices(left: Matrix3, right: Matrix3): Matrix3 {
  const multiplyRow = (a: number, b: number, c: number): [number, number, number] => [
    a * right[0] + b * right[3] + c * right[6],
    a * right[1] + b * right[4] + c * right[7],
    a * right[2] + b * right[5] + c * right[8],
  ];
  return [
    ...multiplyRow(left[0], left[1], left[2]),
    ...multiplyRow(left[3], left[4], left[5]),
    ...multiplyRow(left[6], left[7], left[8]),
  ];
}

/** Returns the matrix that applies each of `matrices` in turn, first to last. */
export function composeMatrices(...matrices: Matrix3[]): Matrix3 {
  return matrices.reduce((result, matrix) => multiplyMatrices(matrix, result), IDENTITY_MATRIX);
}

export function invertMatrix([a, b, c, d, e, f, g, h, i]: Matrix3): Matrix3 {
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  return [
    (e * i - f * h) / determinant,
    (c * h - b * i) / determinant,
    (b * f - c * e) / determinant,
    (f * g - d * i) / determinant,
    (a * i - c * g) / determinant,
    (c * d - a * f) / determinant,
    (d * h - e * g) / determinant,
    (b * g - a * h) / determinant,
    (a * e - b * d) / determinant,
  ];
}
