import { html, type SafeHtml } from '@remix-run/html-template';
import { range } from 'es-toolkit';
import { type BitMatrix, create as createQrCode } from 'qrcode';

/** Returns SVG path data with one rectangle for each run of dark modules in row `rowIndex`. */
function createRowPath({ data, size }: BitMatrix, rowIndex: number): string {
  const rowBits = data.subarray(rowIndex * size, (rowIndex + 1) * size).join('');
  return Array.from(
    rowBits.matchAll(/1+/g),
    (run) => `M${run.index} ${rowIndex}h${run[0].length}v1H${run.index}z`,
  ).join('');
}

/** Renders `text` as a level M QR code. The layout around it must supply the quiet zone. */
export function renderQrCode(text: string): SafeHtml {
  const { modules } = createQrCode(text, { errorCorrectionLevel: 'M' });
  const pathData = range(modules.size).map((rowIndex) => createRowPath(modules, rowIndex));

  return html`<svg class="qr-code" viewBox="0 0 ${modules.size} ${modules.size}">
    <path d="${pathData}" />
  </svg>`;
}
