import { sumBy } from 'es-toolkit';

import type { Bytes } from '../../domain/bytes';
import { createRectMatrix, getBounds } from '../../domain/photo/planeGeometry';
import type { SharedPhotoContent, VisibleStamp } from '../../domain/photo/sharedPhoto';
import { yieldToUi } from '../../services/yieldToUi';
import { drawMarkup } from '../drawMarkup';
import type { Canvas } from '../graphics/Canvas';
import type { Graphics } from '../graphics/Graphics';
import type { TextOptions } from '../graphics/TextShaper';
import { addGpsExif } from './gpsExif';

const JPEG_QUALITY = 0.85;
/** A narrower photo is centered, so that its stamp and label stay legible. */
const MIN_LABELED_WIDTH_PX = 640;
const FONT_SIZE_PER_WIDTH = 1 / 42;
const COLORS = { background: '#14171A', title: '#FFD000', text: '#FFFFFF' };

interface TextBlock {
  text: string;
  options: TextOptions;
  heightPx: number;
}

function layOutStamp(
  graphics: Graphics,
  { title, lines }: VisibleStamp,
  widthPx: number,
): TextBlock[] {
  const fontSizePx = widthPx * FONT_SIZE_PER_WIDTH;
  const maxWidthPx = widthPx - 2 * fontSizePx;
  const measuringCanvas = graphics.createCanvas({ widthPx: 1, heightPx: 1 });
  return [
    { text: title, options: { fontSizePx: fontSizePx * 1.25, color: COLORS.title, maxWidthPx } },
    { text: lines.join('\n'), options: { fontSizePx, color: COLORS.text, maxWidthPx } },
  ].map((block) => ({
    ...block,
    heightPx: measuringCanvas.measureText(block.text, block.options).heightPx,
  }));
}

function drawImportedLabel(canvas: Canvas, label: string, bottomPx: number): void {
  const maxWidthPx = canvas.bounds.widthPx;
  const fontSizePx = maxWidthPx * FONT_SIZE_PER_WIDTH * 1.25;
  const options = { fontSizePx, color: COLORS.text, maxWidthPx };
  const textSize = canvas.measureText(label, options);
  const paddingPx = fontSizePx / 3;
  const heightPx = textSize.heightPx + 2 * paddingPx;
  const yPx = bottomPx - heightPx;
  canvas.fillRect(
    { xPx: 0, yPx, widthPx: textSize.widthPx + 4 * paddingPx, heightPx },
    COLORS.background,
  );
  canvas.drawText(label, { ...options, xPx: 2 * paddingPx, yPx: yPx + paddingPx });
}

/**
 * Returns a JPEG of the photo with `content`. The stamp is a band below the photo, so it hides
 * nothing. The image is encoded again, so no metadata of `photoBytes` reaches the result.
 */
export async function drawSharedPhoto(
  graphics: Graphics,
  photoBytes: Bytes,
  content: SharedPhotoContent,
): Promise<Bytes> {
  const { markup, importedLabel, visibleStamp, exifPosition } = content;
  const bitmap = graphics.decodeBitmap(photoBytes);
  const hasText = visibleStamp !== null || importedLabel !== null;
  const widthPx = Math.max(bitmap.widthPx, hasText ? MIN_LABELED_WIDTH_PX : 0);
  const marginPx = widthPx * FONT_SIZE_PER_WIDTH;
  const blocks = visibleStamp ? layOutStamp(graphics, visibleStamp, widthPx) : [];
  const bandHeightPx = visibleStamp
    ? Math.ceil(sumBy(blocks, ({ heightPx }) => heightPx) + 2 * marginPx)
    : 0;

  const canvas = graphics.createCanvas({ widthPx, heightPx: bitmap.heightPx + bandHeightPx });
  canvas.fillRect(canvas.bounds, COLORS.background);
  const photoBounds = getBounds(bitmap);
  const photoRect = { ...photoBounds, xPx: Math.floor((widthPx - bitmap.widthPx) / 2) };
  canvas.drawBitmap(bitmap, photoRect);
  canvas.drawClipped(photoRect, () =>
    canvas.drawTransformed(createRectMatrix(photoBounds, photoRect), () =>
      drawMarkup(canvas, markup, bitmap),
    ),
  );
  if (importedLabel !== null) drawImportedLabel(canvas, importedLabel, bitmap.heightPx);

  let yPx = bitmap.heightPx + marginPx;
  for (const { text, options, heightPx } of blocks) {
    canvas.drawText(text, { ...options, xPx: marginPx, yPx });
    yPx += heightPx;
  }
  await yieldToUi();
  const jpegBytes = canvas.encodeJpeg(JPEG_QUALITY);
  return exifPosition ? addGpsExif(jpegBytes, exifPosition) : jpegBytes;
}
