import type { Bytes } from '../domain/bytes';
import type { Images } from '../services/images';
import { yieldToUi } from '../services/yieldToUi';
import { withGraphics } from './graphics/Graphics';

/** Returns a JPEG of `pngBytes` drawn over white. `quality` is 0 to 1. */
export function flattenImage(
  images: Pick<Images, 'loadSkia'>,
  pngBytes: Uint8Array,
  quality: number,
): Promise<Bytes> {
  return withGraphics(images, async (graphics) => {
    const bitmap = graphics.decodeBitmap(pngBytes);
    const canvas = graphics.createCanvas(bitmap);
    canvas.fillRect(canvas.bounds, 'white');
    canvas.drawBitmap(bitmap, canvas.bounds);
    await yieldToUi();
    return canvas.encodeJpeg(quality);
  });
}
