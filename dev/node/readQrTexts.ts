import jsQR from 'jsqr';
import sharp from 'sharp';

/** Implements `QrReader.readQrTexts` for the bytes of an image. jsQR finds at most one code. */
export async function readQrTexts(imageBytes: Uint8Array): Promise<string[]> {
  const { data, info } = await sharp(imageBytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const code = jsQR(new Uint8ClampedArray(data), info.width, info.height);
  return code ? [code.data] : [];
}
