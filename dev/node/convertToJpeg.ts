import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

import type { CapturedImage } from '../../src/services/camera';
import type { ResizeOptions } from '../../src/services/images';
import { resizeJpeg } from './resizeJpeg';

/** Implements `PhotoLibrary.convertToJpeg` with sharp. The copy is written beside `uri`. */
export async function convertToJpeg(uri: string, options: ResizeOptions): Promise<CapturedImage> {
  const jpegBytes = await resizeJpeg(uri, options);
  const { width, height } = await sharp(jpegBytes).metadata();
  const outputUri = `${uri}.converted.jpg`;
  await writeFile(fileURLToPath(outputUri), jpegBytes);
  return { uri: outputUri, widthPx: width, heightPx: height };
}
