import type { Markup } from '../domain/photo/markup';
import { calculateMarkupGeometry, type MarkupLabel } from '../domain/photo/markupGeometry';
import type { ImageSize } from '../domain/photo/photoGeometry';
import type { Canvas } from './graphics/Canvas';

function drawLabel(
  canvas: Canvas,
  { box, boxColor, textColor, fontSize, lines }: MarkupLabel,
): void {
  canvas.fillRect({ xPx: box.x, yPx: box.y, widthPx: box.width, heightPx: box.height }, boxColor);
  for (const { text, baselineY } of lines) {
    canvas.drawText(text, {
      xPx: box.x,
      // The bundled font's ascent equals its size.
      yPx: baselineY - fontSize,
      maxWidthPx: box.width,
      fontSizePx: fontSize,
      color: textColor,
      align: 'center',
    });
  }
}

/** Draws `markup` over a photo that occupies `size` from the canvas's origin. */
export function drawMarkup(canvas: Canvas, markup: Markup, size: ImageSize): void {
  const { width, strokes, labels } = calculateMarkupGeometry(markup, size);
  const scale = size.widthPx / width;
  canvas.drawTransformed([scale, 0, 0, 0, scale, 0, 0, 0, 1], () => {
    for (const stroke of strokes) {
      canvas.strokePath(stroke.pathData, { color: stroke.color, widthPx: stroke.width });
    }
    for (const label of labels) drawLabel(canvas, label);
  });
}
