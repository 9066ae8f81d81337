import { readQrCodes } from '../../../dev/node/readQrCodes';
import { renderPdfPageAsPng } from './renderPdfPage';

const RENDER_DPI = 100;
const MM_PER_INCH = 25.4;

export interface PdfQrCode {
  text: string;
  /** The printed width, without the quiet zone. */
  widthMm: number;
}

/** Decodes the QR code in a 100 dpi rendering of page 1. Throws when there is none. */
export async function decodePdfQrCode(pdfBytes: Uint8Array): Promise<PdfQrCode> {
  const [qrCode] = await readQrCodes(await renderPdfPageAsPng(pdfBytes, 1, RENDER_DPI));
  if (!qrCode) throw new Error(`Page 1 has no QR code that decodes at ${RENDER_DPI} dpi`);
  const widthPx = qrCode.position.topRight.x - qrCode.position.topLeft.x;
  return { text: qrCode.text, widthMm: (widthPx / RENDER_DPI) * MM_PER_INCH };
}
