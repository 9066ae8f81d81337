import { html, type SafeHtml } from '@remix-run/html-template';
import type { Markup } from '../../domain/photo/markup';
import { calculateMarkupGeometry, type MarkupLabel } from '../../domain/photo/markupGeometry';
import type { ImageSize } from '../../domain/photo/photoGeometry';

function renderLabel({
  box,
  boxColor,
  textColor,
  fontSize,
  centerX,
  lines,
}: MarkupLabel): SafeHtml {
  const texts = lines.map(
    ({ text, baselineY }) => html`<text x="${centerX}" y="${baselineY}">${text}</text>`,
  );
  return html`<g fill="${textColor}" font-size="${fontSize}" font-weight="700" text-anchor="middle">
    <rect
      x="${box.x}"
      y="${box.y}"
      width="${box.width}"
      height="${box.height}"
      fill="${boxColor}"
    />
    ${texts}
  </g>`;
}

/**
 * Renders `markup` as an SVG that fits its box as `object-fit: contain` fits the photo. With
 * `photoUrl`, the SVG also shows the photo.
 */
export function renderMarkupSvg(markup: Markup, imageSize: ImageSize, photoUrl?: string): SafeHtml {
  const { width, height, strokes, labels } = calculateMarkupGeometry(markup, imageSize);
  const paths = strokes.map(
    (stroke) =>
      html`<path d="${stroke.pathData}" stroke="${stroke.color}" stroke-width="${stroke.width}" />`,
  );
  // The inner <svg> clips the strokes to the photo.
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    class="markup"
    viewBox="0 0 ${width} ${height}"
    font-family="Helvetica, Arial, sans-serif"
  >
    ${photoUrl && html`<image href="${photoUrl}" width="${width}" height="${height}" />`}
    <svg
      width="${width}"
      height="${height}"
      fill="none"
      stroke-linecap="round"
      stroke-linejoin="round"
    >
      ${paths}
    </svg>
    ${labels.map(renderLabel)}
  </svg>`;
}
