import type { Bytes } from '../../domain/bytes';
import type { CollageLayout } from '../../domain/photo/collageLayout';
import { getLongSidePx, scaleToLongSide } from '../../domain/photo/planeGeometry';
import type { SkiaLoader } from '../../services/images';
import { yieldToUi } from '../../services/yieldToUi';
import { type Canvas } from '../graphics/Canvas';
import { type Graphics, withGraphics } from '../graphics/Graphics';
import { type CollageContent, drawCollage } from './drawCollage';

/** Small enough for a text message. */
const MAX_COLLAGE_BYTE_COUNT = 500_000;

/** In order of preference: quality is lowered first, then size. */
const QUALITIES = [0.85, 0.7, 0.55];
const REDUCED_SCALES = [0.75, 0.5, 0.35];
const REDUCED_QUALITY = 0.55;

async function encodeWithinLimit(graphics: Graphics, canvas: Canvas): Promise<Bytes> {
  for (const quality of QUALITIES) {
    await yieldToUi();
    const bytes = canvas.encodeJpeg(quality);
    if (bytes.length < MAX_COLLAGE_BYTE_COUNT) return bytes;
  }
  const bitmap = graphics.createBitmap(canvas.readRgbaPixels(), canvas.bounds);
  for (const scale of REDUCED_SCALES) {
    await yieldToUi();
    const reducedCanvas = graphics.createCanvas(
      scaleToLongSide(bitmap, scale * getLongSidePx(bitmap)),
    );
    reducedCanvas.drawBitmap(bitmap, reducedCanvas.bounds);
    const bytes = reducedCanvas.encodeJpeg(REDUCED_QUALITY);
    if (bytes.length < MAX_COLLAGE_BYTE_COUNT) return bytes;
  }
  throw new Error(`No encoding of the collage is under ${MAX_COLLAGE_BYTE_COUNT} bytes`);
}

/** Returns a JPEG under 500 KB. It is drawn anew, so it has none of the photos' metadata. */
export function renderCollage(
  images: SkiaLoader,
  layout: CollageLayout,
  content: CollageContent,
): Promise<Bytes> {
  return withGraphics(images, async (graphics) =>
    encodeWithinLimit(graphics, await drawCollage(graphics, layout, content)),
  );
}
