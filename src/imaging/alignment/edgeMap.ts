import type { ImageSize } from '../../domain/photo/photoGeometry';
import { yieldToUi } from '../../services/yieldToUi';
import type { SummedImage } from './grayImage';

/** Directions divide a half turn, so dark-to-light and light-to-dark edges are the same edge. */
export const DIRECTION_COUNT = 32;

/** The direction of a pixel that lies on no edge. */
export const NO_EDGE = DIRECTION_COUNT;

/** Where brightness changes, and in which direction. New paint or light leaves directions alone. */
export interface EdgeMap extends ImageSize {
  /** For each pixel, the direction across its edge, clockwise from the x axis, or `NO_EDGE`. */
  directions: Uint8Array;
  /** For each pixel, the square of the brightness difference across its edge, or 0. */
  strengths: Int32Array;
}

function detectRowEdges(
  { pixels, widthPx }: SummedImage,
  y: number,
  minStrength: number,
  { directions, strengths }: EdgeMap,
): void {
  const { atan2, round } = Math;
  const directionsPerRadian = DIRECTION_COUNT / Math.PI;
  const endIndex = (y + 1) * widthPx - 1;
  for (let index = y * widthPx + 1; index < endIndex; index++) {
    const changeX = (pixels[index + 1] ?? 0) - (pixels[index - 1] ?? 0);
    const changeY = (pixels[index + widthPx] ?? 0) - (pixels[index - widthPx] ?? 0);
    const strength = changeX * changeX + changeY * changeY;
    if (strength < minStrength) continue;
    strengths[index] = strength;
    directions[index] =
      (round(atan2(changeY, changeX) * directionsPerRadian) + DIRECTION_COUNT) % DIRECTION_COUNT;
  }
}

/** Finds the pixels whose opposite neighbors differ in brightness by at least `minContrast`. */
export async function detectEdges(image: SummedImage, minContrast: number): Promise<EdgeMap> {
  const { widthPx, heightPx, pixels } = image;
  const edges = {
    widthPx,
    heightPx,
    directions: new Uint8Array(pixels.length).fill(NO_EDGE),
    strengths: new Int32Array(pixels.length),
  };
  for (let y = 1; y < heightPx - 1; y++) {
    detectRowEdges(image, y, minContrast * minContrast, edges);
    await yieldToUi();
  }
  return edges;
}
