import sharp from 'sharp';

import type { ImageSize } from '../../src/domain/photo/photoGeometry';
import {
  composeMatrices,
  IDENTITY_MATRIX,
  invertMatrix,
  type PixelPoint,
  transformPoint,
} from '../../src/domain/photo/planeGeometry';
import type { GrayImage } from '../../src/imaging/alignment/grayImage';

/** Larger than a 320 px photo, so that a camera that is aimed badly still sees the scene. */
export const SCENE_LONG_SIDE_PX = 440;

export function createGrayImage(
  { widthPx, heightPx }: ImageSize,
  getBrightness: (point: PixelPoint) => number,
): GrayImage {
  const pixels = new Uint8ClampedArray(widthPx * heightPx);
  for (let y = 0; y < heightPx; y++) {
    for (let x = 0; x < widthPx; x++) {
      pixels[y * widthPx + x] = getBrightness({ xPx: x + 0.5, yPx: y + 0.5 });
    }
  }
  return { widthPx, heightPx, pixels: new Uint8Array(pixels.buffer) };
}

function interpolateValues(start = 0, end = 0, fraction = 0): number {
  return start + (end - start) * fraction;
}

/** Interpolates between the four nearest pixels. Outside the image, the border continues. */
export function sampleBrightness(
  { widthPx, heightPx, pixels }: GrayImage,
  { xPx, yPx }: PixelPoint,
): number {
  const x = Math.min(Math.max(xPx - 0.5, 0), widthPx - 1);
  const y = Math.min(Math.max(yPx - 0.5, 0), heightPx - 1);
  const left = Math.floor(x);
  const top = Math.floor(y);
  const index = top * widthPx + left;
  return interpolateValues(
    interpolateValues(pixels[index], pixels[index + 1], x - left),
    interpolateValues(pixels[index + widthPx], pixels[index + widthPx + 1], x - left),
    y - top,
  );
}

/** `source` is the path or the bytes of a photo or an SVG drawing. */
export async function loadGrayScene(source: string | Buffer): Promise<GrayImage> {
  const { data, info } = await sharp(source)
    .autoOrient()
    .resize(SCENE_LONG_SIDE_PX, SCENE_LONG_SIDE_PX, { fit: 'inside' })
    .removeAlpha()
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { widthPx: info.width, heightPx: info.height, pixels: new Uint8Array(data) };
}

/**
 * Returns the middle `beforeSize` of `scene`: the Before photo. With `homography`, returns the After
 * photo to which it maps that Before photo.
 */
export function photographScene(
  scene: GrayImage,
  beforeSize: ImageSize,
  homography = IDENTITY_MATRIX,
  photoSize = beforeSize,
): GrayImage {
  const leftPx = Math.round((scene.widthPx - beforeSize.widthPx) / 2);
  const topPx = Math.round((scene.heightPx - beforeSize.heightPx) / 2);
  const photoToScene = composeMatrices(invertMatrix(homography), [
    1,
    0,
    leftPx,
    0,
    1,
    topPx,
    0,
    0,
    1,
  ]);
  return createGrayImage(photoSize, (point) =>
    sampleBrightness(scene, transformPoint(photoToScene, point)),
  );
}
