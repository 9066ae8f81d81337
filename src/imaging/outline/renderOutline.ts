import type { Bytes } from '../../domain/bytes';
import type { SkiaLoader } from '../../services/images';
import { yieldToUi } from '../../services/yieldToUi';
import { decodeGrayImage } from '../decodeGrayImage';
import { RGBA_CHANNEL_COUNT, withGraphics } from '../graphics/Graphics';
import { findMainEdges } from './findMainEdges';

/** One pixel is then about one dp of a viewfinder. */
const OUTLINE_LONG_SIDE_PX = 400;
/** Safety yellow. */
const LINE_RGBA = Uint8Array.of(255, 208, 0, 255);
/** Keeps a line visible over a bright wall. */
const BORDER_RGBA = Uint8Array.of(0, 0, 0, 110);

/** Returns a transparent PNG, in the shape of the photo, of its main edges. */
export function renderOutline(images: SkiaLoader, jpegBytes: Uint8Array): Promise<Bytes> {
  return withGraphics(images, async (graphics) => {
    const image = await decodeGrayImage(graphics, jpegBytes, OUTLINE_LONG_SIDE_PX);
    const edgeIndexes = await findMainEdges(image);
    const rgbaPixels = new Uint8Array(image.pixels.length * RGBA_CHANNEL_COUNT);
    // No edge lies on the image's border, so each has all four neighbors.
    for (const offset of [-image.widthPx, -1, 1, image.widthPx]) {
      for (const index of edgeIndexes) {
        rgbaPixels.set(BORDER_RGBA, (index + offset) * RGBA_CHANNEL_COUNT);
      }
    }
    for (const index of edgeIndexes) rgbaPixels.set(LINE_RGBA, index * RGBA_CHANNEL_COUNT);
    await yieldToUi();
    const canvas = graphics.createCanvas(image);
    canvas.drawBitmap(graphics.createBitmap(rgbaPixels, image), canvas.bounds);
    return canvas.encodePng();
  });
}
