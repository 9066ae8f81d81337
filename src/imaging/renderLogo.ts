import type { Bytes } from '../domain/bytes';
import type { SkiaLoader } from '../services/images';
import type { Bitmap } from './graphics/Canvas';
import { type Graphics, withGraphics } from './graphics/Graphics';

/** Over 300 dpi in the letterhead. */
const MAX_WIDTH_PX = 600;
const MAX_HEIGHT_PX = 240;

/** Every PDF embeds the logo, and one for a text message has 500 KB in all. */
const MAX_LOGO_BYTE_COUNT = 60_000;

const RETRY_SCALE = 0.8;

function encodeWithinLimit(graphics: Graphics, bitmap: Bitmap, scale: number): Bytes {
  const canvas = graphics.createCanvas({
    widthPx: Math.max(1, Math.round(bitmap.widthPx * scale)),
    heightPx: Math.max(1, Math.round(bitmap.heightPx * scale)),
  });
  canvas.drawBitmap(bitmap, canvas.bounds);
  const pngBytes = canvas.encodePng();
  if (pngBytes.length <= MAX_LOGO_BYTE_COUNT) return pngBytes;
  return encodeWithinLimit(graphics, bitmap, scale * RETRY_SCALE);
}

/** Converts a PNG or JPEG to a small PNG that keeps its transparency and has none of its metadata. */
export function renderLogo(images: SkiaLoader, imageBytes: Bytes): Promise<Bytes> {
  return withGraphics(images, (graphics) => {
    const bitmap = graphics.decodeBitmap(imageBytes);
    const scale = Math.min(1, MAX_WIDTH_PX / bitmap.widthPx, MAX_HEIGHT_PX / bitmap.heightPx);
    return encodeWithinLimit(graphics, bitmap, scale);
  });
}
