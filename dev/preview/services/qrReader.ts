import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import type { QrReader } from '../../../src/services/qrReader';
import { readBlob } from './fileSystem';

// Without `locateFile`, ZXing downloads its module from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

/** Returns the text of each QR code in a PNG or JPEG. */
export async function findQrTexts(image: Blob): Promise<string[]> {
  const qrCodes = await readBarcodes(image, { formats: ['QRCode'] });
  return qrCodes.map(({ text }) => text);
}

export const qrReader: QrReader = {
  readQrTexts: async (imageUri) => findQrTexts(await readBlob(imageUri)),
};
