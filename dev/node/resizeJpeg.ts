import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

import type { Bytes } from '../../src/domain/bytes';
import type { ResizeOptions } from '../../src/services/images';
import { viewAsBytes } from './nodeCodecs';

export async function resizeJpegBytes(bytes: Uint8Array, options: ResizeOptions): Promise<Bytes> {
  const jpeg = await sharp(bytes)
    .autoOrient()
    .resize(options.maxSidePx, options.maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: Math.round(options.quality * 100) })
    .toBuffer();
  return viewAsBytes(jpeg);
}

/** Implements `Images.resizeJpeg` with sharp. */
export async function resizeJpeg(uri: string, options: ResizeOptions): Promise<Bytes> {
  // sharp caches by path, so it is given the bytes: the file at `uri` may have been replaced.
  return resizeJpegBytes(await readFile(fileURLToPath(uri)), options);
}
