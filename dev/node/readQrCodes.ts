import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes, type ReadResult } from 'zxing-wasm/reader';

const WASM_PATH = require.resolve('zxing-wasm/reader/zxing_reader.wasm');

// Without `wasmBinary`, ZXing downloads its module from a CDN.
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(WASM_PATH)).buffer } });

/** Finds the QR codes in a PNG or JPEG. */
export function readQrCodes(imageBytes: Uint8Array): Promise<ReadResult[]> {
  return readBarcodes(imageBytes, { formats: ['QRCode'] });
}

/** Implements `QrReader.readQrTexts` for the bytes of an image. */
export async function readQrTexts(imageBytes: Uint8Array): Promise<string[]> {
  const qrCodes = await readQrCodes(imageBytes);
  return qrCodes.map(({ text }) => text);
}
