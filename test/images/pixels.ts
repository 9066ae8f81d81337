import { mean } from 'es-toolkit';
import sharp from 'sharp';

import type { Bytes } from '../../src/domain/bytes';
import type { ImageSize } from '../../src/domain/photo/photoGeometry';

/** A real JPEG of one CSS color. */
export async function createSolidJpeg(
  color: string,
  { widthPx, heightPx }: ImageSize,
): Promise<Bytes> {
  const image = sharp({
    create: { width: widthPx, height: heightPx, channels: 3, background: color },
  });
  return new Uint8Array(await image.jpeg({ quality: 95 }).toBuffer());
}

/** Decodes an image with sharp, which shares no code with the app's drawing. */
export async function decodePixels(bytes: Uint8Array) {
  const { data, info } = await sharp(Buffer.from(bytes))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  function getRgba(xPx: number, yPx: number): number[] {
    const offset = (Math.floor(yPx) * info.width + Math.floor(xPx)) * info.channels;
    return [...data.subarray(offset, offset + info.channels)];
  }

  /** Rounds each channel to 0 or f, which hides JPEG noise: nearly red is "#f00". */
  function getRoundedColor(xPx: number, yPx: number): string {
    const digits = getRgba(xPx, yPx)
      .slice(0, 3)
      .map((value) => (value < 128 ? '0' : 'f'));
    return `#${digits.join('')}`;
  }

  return { widthPx: info.width, heightPx: info.height, getRgba, getRoundedColor };
}

/** The mean brightness difference of two images, from 0 to 255, once both are 64 × 64. */
export async function calculateMeanDifference(
  first: Uint8Array,
  second: Uint8Array,
): Promise<number> {
  const reduceImage = (bytes: Uint8Array) =>
    sharp(Buffer.from(bytes)).resize(64, 64, { fit: 'fill' }).grayscale().raw().toBuffer();
  const [firstPixels, secondPixels] = await Promise.all([reduceImage(first), reduceImage(second)]);
  return mean(
    [...firstPixels].map((value, index) => Math.abs(value - secondPixels.readUInt8(index))),
  );
}
