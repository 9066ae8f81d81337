import sharp from 'sharp';

import type { PhotoStamp } from '../../../src/domain/photo/photo';

const DOWNSCALE_FACTOR = 8;

async function buildPhotoUri({ widthPx, heightPx }: PhotoStamp): Promise<string> {
  const width = Math.ceil(widthPx / DOWNSCALE_FACTOR);
  const height = Math.ceil(heightPx / DOWNSCALE_FACTOR);
  const image = sharp({ create: { width, height, channels: 3, background: 'gray' } });
  return `data:image/jpeg;base64,${(await image.jpeg().toBuffer()).toString('base64')}`;
}

/** Builds a plain JPEG with the aspect ratio of each photo's stamp. */
export async function buildPhotoUris(
  photos: readonly { stamp: PhotoStamp }[],
): Promise<Map<string, string>> {
  const entries = photos.map(
    async ({ stamp }) => [stamp.photoId, await buildPhotoUri(stamp)] as const,
  );
  return new Map(await Promise.all(entries));
}
