import { clamp } from 'es-toolkit';

import type { Bytes } from '../../domain/bytes';
import type { Images } from '../../services/images';
import type { Services } from '../../services/Services';
import { runWithTemporaryFile } from '../../storage/temporaryFiles';

const JPEG_QUALITY = 0.7;
const MIN_SIDE_PX = 96;
const MAX_SIDE_PX = 2048;

/** JPEG bytes divided by the square of the long side. Most photos have fewer, so one resize fits. */
const DETAILED_PHOTO_BYTE_DENSITY = 0.14;

/** Smaller images have more bytes per pixel, so each retry aims a little below the budget. */
const RETRY_SCALE = 0.95;

interface JpegLimits {
  maxByteCount: number;
  /** Takes precedence over `maxByteCount`. */
  minSidePx?: number;
}

/** Varies the pixel size alone, because iOS ignores the quality setting. */
async function resizeUntilFitting(
  images: Images,
  uri: string,
  limits: Required<JpegLimits>,
  estimatedSidePx: number,
): Promise<Bytes> {
  const { maxByteCount, minSidePx } = limits;
  const maxSidePx = clamp(Math.floor(estimatedSidePx), minSidePx, MAX_SIDE_PX);
  const bytes = await images.resizeJpeg(uri, { maxSidePx, quality: JPEG_QUALITY });
  if (bytes.length <= maxByteCount || maxSidePx === minSidePx) return bytes;
  const scale = RETRY_SCALE * Math.sqrt(maxByteCount / bytes.length);
  return resizeUntilFitting(images, uri, limits, maxSidePx * scale);
}

/** Returns an upright copy of at most `maxByteCount`, or null when `bytes` cannot be decoded. */
export function shrinkJpeg(
  services: Services,
  bytes: Bytes,
  { maxByteCount, minSidePx = MIN_SIDE_PX }: JpegLimits,
): Promise<Bytes | null> {
  const estimatedSidePx = Math.sqrt(maxByteCount / DETAILED_PHOTO_BYTE_DENSITY);
  return runWithTemporaryFile(services, { bytes, extension: 'jpg' }, (uri) =>
    resizeUntilFitting(services.images, uri, { maxByteCount, minSidePx }, estimatedSidePx).catch(
      () => null,
    ),
  );
}
