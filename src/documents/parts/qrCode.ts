import { html, type SafeHtml } from '@remix-run/html-template';
import { range } from 'es-toolkit';
import { type BitMatrix, create as createQrCode } from 'qrcode';

const QUIET_ZONE_MODULES = 4;

/** Returns SVG path data with one rectangle for each run of dark modules in row `rowIndex`. */
function createRowPath({ data, size }: BitMatrix, rowIndex: number): string {
  const rowBits = data.subarray(rowIndex * size, (rowIndex + 1) * size).join('');
  return Array.from(
    rowBits.matchAll(/1+/g),
    (run) => `M${run.index} ${rowIndex}h${run[0].length}v1H${run.index}z`,
  ).join('');
}

/** Renders `text` as a level M QR code. The SVG includes the quiet zone. */
export function renderQrCode(text: string): SafeHtml {
  const { modules } = createQrCode(text, { errorCorrectionLevel: 'M' });
  const pathData = range(modules.size).map((rowIndex) => createRowPath(modules, rowIndex));
  const origin = -QUIET_ZONE_MODULES;
  const size = modules.size + 2 * QUIET_ZONE_MODULES;
  return html`<svg
    class="qr-code"
    viewBox="${origin} ${origin} ${size} ${size}"
    role="img"
    aria-label="Verification QR code"
  >
    <path d="${pathData}" />
  </svg>`;
}
