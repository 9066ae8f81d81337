import type { Bytes } from '../domain/bytes';
import type { Markup } from '../domain/photo/markup';
import type { CroppedView } from '../domain/photo/pairAlignment';
import {
  composeMatrices,
  createRectMatrix,
  getBounds,
  type Rect,
  scaleToLongSide,
} from '../domain/photo/planeGeometry';
import type { SkiaLoader } from '../services/images';
import { yieldToUi } from '../services/yieldToUi';
import { drawMarkup } from './drawMarkup';
import { type Canvas } from './graphics/Canvas';
import { type Graphics, withGraphics } from './graphics/Graphics';

const SCREEN_LONG_SIDE_PX = 1440;
const SCREEN_JPEG_QUALITY = 0.85;

export interface FramedPhoto {
  /** The display copy. */
  jpegBytes: Uint8Array;
  markup: Markup;
  framing: CroppedView;
}

/** Draws the framing's crop into `destination`. The markup moves with what it points at. */
export function drawFramedPhoto(
  graphics: Graphics,
  canvas: Canvas,
  photo: FramedPhoto,
  destination: Rect,
): void {
  const { photoSize, matrix, crop } = photo.framing;
  const bitmap = graphics.decodeBitmap(photo.jpegBytes);
  canvas.drawClipped(destination, () =>
    canvas.drawTransformed(composeMatrices(matrix, createRectMatrix(crop, destination)), () => {
      canvas.drawBitmap(bitmap, getBounds(photoSize));
      drawMarkup(canvas, photo.markup, photoSize);
    }),
  );
}

/** Returns a JPEG for the screen. A view transform cannot do this: Android drops its skew. */
export function renderFramedPhoto(images: SkiaLoader, photo: FramedPhoto): Promise<Bytes> {
  return withGraphics(images, async (graphics) => {
    const canvas = graphics.createCanvas(scaleToLongSide(photo.framing.crop, SCREEN_LONG_SIDE_PX));
    await yieldToUi();
    drawFramedPhoto(graphics, canvas, photo, canvas.bounds);
    await yieldToUi();
    return canvas.encodeJpeg(SCREEN_JPEG_QUALITY);
  });
}
