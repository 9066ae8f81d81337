import { scaleToLongSide } from '../domain/photo/planeGeometry';
import { yieldToUi } from '../services/yieldToUi';
import type { GrayImage } from './alignment/grayImage';
import { type Graphics, RGBA_CHANNEL_COUNT } from './graphics/Graphics';

/** Returns the brightness of the upright image, scaled to `longSidePx`. */
export async function decodeGrayImage(
  graphics: Graphics,
  jpegBytes: Uint8Array,
  longSidePx: number,
): Promise<GrayImage> {
  const bitmap = graphics.decodeBitmap(jpegBytes);
  const { widthPx, heightPx } = scaleToLongSide(bitmap, longSidePx);
  const canvas = graphics.createCanvas({ widthPx, heightPx });
  canvas.drawBitmap(bitmap, canvas.bounds);
  const rgbaPixels = canvas.readRgbaPixels();
  const pixels = new Uint8Array(widthPx * heightPx);
  for (let rowStart = 0; rowStart < pixels.length; rowStart += widthPx) {
    await yieldToUi();
    for (let index = rowStart; index < rowStart + widthPx; index++) {
      const offset = index * RGBA_CHANNEL_COUNT;
      // The weights of red, green and blue in JPEG's brightness channel.
      pixels[index] =
        0.299 * (rgbaPixels[offset] ?? 0) +
        0.587 * (rgbaPixels[offset + 1] ?? 0) +
        0.114 * (rgbaPixels[offset + 2] ?? 0);
    }
  }
  return { widthPx, heightPx, pixels };
}
