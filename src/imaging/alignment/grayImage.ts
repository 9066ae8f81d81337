import type { ImageSize } from '../../domain/photo/photoGeometry';
import { yieldToUi } from '../../services/yieldToUi';

export interface GrayImage extends ImageSize {
  /** One brightness from 0 to 255 for each pixel, row by row. */
  pixels: Uint8Array;
}

/** A `GrayImage`, or a copy in which each pixel is the sum of several. */
export interface SummedImage extends ImageSize {
  pixels: Uint8Array | Uint16Array;
}

/** Sums each square of 2 × 2 pixels. A rounded mean would erase the faint marks of a plain floor. */
export async function halveImage(image: SummedImage): Promise<SummedImage> {
  const { pixels: source, widthPx: sourceWidthPx } = image;
  const widthPx = Math.floor(image.widthPx / 2);
  const heightPx = Math.floor(image.heightPx / 2);
  const pixels = new Uint16Array(widthPx * heightPx);
  for (let y = 0; y < heightPx; y++) {
    for (let x = 0; x < widthPx; x++) {
      const topIndex = 2 * (y * sourceWidthPx + x);
      const bottomIndex = topIndex + sourceWidthPx;
      const topSum = (source[topIndex] ?? 0) + (source[topIndex + 1] ?? 0);
      const bottomSum = (source[bottomIndex] ?? 0) + (source[bottomIndex + 1] ?? 0);
      pixels[y * widthPx + x] = topSum + bottomSum;
    }
    await yieldToUi();
  }
  return { widthPx, heightPx, pixels };
}

/** Replaces each pixel by twice itself plus its neighbors at ±(`stepX`, `stepY`). */
async function blurAlongAxis(
  image: SummedImage,
  stepX: number,
  stepY: number,
): Promise<SummedImage> {
  const { widthPx, heightPx, pixels: source } = image;
  const pixels = new Uint16Array(source.length);
  for (let y = 0; y < heightPx; y++) {
    const isBorderRow = y < stepY || y >= heightPx - stepY;
    for (let x = 0; x < widthPx; x++) {
      const index = y * widthPx + x;
      // A pixel that lacks a neighbor is used in place of both.
      const isBorder = isBorderRow || x < stepX || x >= widthPx - stepX;
      const offset = isBorder ? 0 : stepY * widthPx + stepX;
      pixels[index] =
        (source[index - offset] ?? 0) + 2 * (source[index] ?? 0) + (source[index + offset] ?? 0);
    }
    await yieldToUi();
  }
  return { widthPx, heightPx, pixels };
}

/** Averages out sensor noise, which would hide faint edges. Pixel values become 16 times larger. */
export async function blurImage(image: SummedImage): Promise<SummedImage> {
  return blurAlongAxis(await blurAlongAxis(image, 1, 0), 0, 1);
}
