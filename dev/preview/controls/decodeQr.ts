import { range } from 'es-toolkit';
import jsQR from 'jsqr';

import { createCanvasContext } from '../canvas';

type Region = [left: number, top: number, width: number, height: number];

/**
 * jsQR can mistake a page's text and photos for finder patterns, so the whole image is followed by
 * overlapping tiles. A code up to a quarter of the shorter side lies wholly inside one of them.
 */
function listSearchRegions(width: number, height: number): Region[] {
  const step = Math.ceil(Math.min(width, height) / 4);
  const tiles = range(0, height - step, step).flatMap((top) =>
    range(0, width - step, step).map((left): Region => [left, top, 2 * step, 2 * step]),
  );
  return [[0, 0, width, height], ...tiles];
}

export async function findQrText(image: Blob): Promise<string | null> {
  const bitmap = await createImageBitmap(image);
  const context = createCanvasContext(bitmap.width, bitmap.height);
  context.drawImage(bitmap, 0, 0);

  for (const region of listSearchRegions(bitmap.width, bitmap.height)) {
    const { data, width, height } = context.getImageData(...region);
    const code = jsQR(data, width, height, { inversionAttempts: 'dontInvert' });
    if (code?.data) return code.data;
  }
  return null;
}

/** Returns the text of the QR code in `imageFile`. Rejects when it has none. */
export async function decodeQr(imageFile: File): Promise<string> {
  const text = await findQrText(imageFile);
  if (text !== null) return text;
  throw new Error(`No QR code was found in ${imageFile.name}`);
}
