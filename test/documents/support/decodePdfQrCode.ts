import jsQR, { type QRCode } from 'jsqr';
import sharp from 'sharp';

import { renderPdfPage } from './renderPdfPage';

const RENDER_DPI = 100;
const MM_PER_INCH = 25.4;

/**
 * A module is two pixels wide at `RENDER_DPI` and jsQR samples whole pixels, so its result depends
 * on how the two grids align. Magnifying the rendering changes the alignment and adds no detail.
 */
const MAGNIFICATIONS = [2, 3, 1];

export interface PdfQrCode {
  text: string;
  /** The printed width, without the quiet zone. */
  widthMm: number;
}

async function decodeMagnified(
  { data, width, height }: ImageData,
  magnification: number,
): Promise<QRCode | null> {
  const pixels = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(width * magnification)
    .raw()
    .toBuffer();
  return jsQR(new Uint8ClampedArray(pixels), width * magnification, height * magnification);
}

/** Decodes the QR code in a 100 dpi rendering of page 1. Throws when there is none. */
export async function decodePdfQrCode(pdfBytes: Uint8Array): Promise<PdfQrCode> {
  const image = await renderPdfPage(pdfBytes, 1, RENDER_DPI);
  for (const magnification of MAGNIFICATIONS) {
    const qrCode = await decodeMagnified(image, magnification);
    if (!qrCode) continue;
    const { topLeftCorner, topRightCorner } = qrCode.location;
    const widthPx = (topRightCorner.x - topLeftCorner.x) / magnification;
    return { text: qrCode.data, widthMm: (widthPx / RENDER_DPI) * MM_PER_INCH };
  }
  throw new Error(`Page 1 has no QR code that decodes at ${RENDER_DPI} dpi`);
}
