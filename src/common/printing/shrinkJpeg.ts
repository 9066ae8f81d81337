import { clamp } from 'es-toolkit';

import type { Bytes } from '../../domain/bytes';
import type { Images } from '../../services/images';
import type { Services } from '../../services/Services';
import { runWithTemporaryFile } from '../../storage/temporaryFiles';

const JPEG_QUALITY = 0.7;
const MIN_SIDE_PX = 96;
const MAX_SIDE_PX = 2048;

/** JPEG bytes divided by the square of the long side, for a photo with little detail. */
const PLAIN_PHOTO_BYTE_DENSITY = 0.06;

/** Smaller images have more bytes per pixel, so each retry aims a little below the budget. */
const RETRY_SCALE = 0.95;

/** Varies the pixel size alone, because iOS ignores the quality setting. */
async function resizeUntilFitting(
  images: Images,
  uri: string,
  maxByteCount: number,
  estimatedSidePx: number,
): Promise<Bytes> {
  const maxSidePx = clamp(Math.floor(estimatedSidePx), MIN_SIDE_PX, MAX_SIDE_PX);
  const bytes = await images.resizeJpeg(uri, { maxSidePx, quality: JPEG_QUALITY });
  if (bytes.length <= maxByteCount || maxSidePx === MIN_SIDE_PX) return bytes;
  const scale = RETRY_SCALE * Math.sqrt(maxByteCount / bytes.length);
  return resizeUntilFitting(images, uri, maxByteCount, maxSidePx * scale);
}

/** Returns an upright copy of at most `maxByteCount`, or null when `bytes` cannot be decoded. */
export function shrinkJpeg(
  services: Services,
  bytes: Bytes,
  maxByteCount: number,
): Promise<Bytes | null> {
  const estimatedSidePx = Math.sqrt(maxByteCount / PLAIN_PHOTO_BYTE_DENSITY);
  return runWithTemporaryFile(services, { bytes, extension: 'jpg' }, (uri) =>
    resizeUntilFitting(services.images, uri, maxByteCount, estimatedSidePx).catch(() => null),
  );
}
