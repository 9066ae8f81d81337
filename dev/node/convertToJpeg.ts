import sharp from 'sharp';

import type { CapturedImage } from '../../src/services/camera';
import type { FileSystem } from '../../src/services/fileSystem';
import type { ResizeOptions } from '../../src/services/images';
import { resizeJpegBytes } from './resizeJpeg';

/** Implements `PhotoLibrary.convertToJpeg` with sharp. The copy is written beside `uri`. */
export async function convertToJpeg(
  fileSystem: FileSystem,
  uri: string,
  options: ResizeOptions,
): Promise<CapturedImage> {
  const jpegBytes = await resizeJpegBytes(await fileSystem.readFile(uri), options);
  const { width, height } = await sharp(Buffer.from(jpegBytes)).metadata();
  const outputUri = `${uri}.converted.jpg`;
  await fileSystem.writeFile(outputUri, jpegBytes);
  return { uri: outputUri, widthPx: width, heightPx: height };
}
