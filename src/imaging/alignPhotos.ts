import type { PairAlignment } from '../domain/photo/pairAlignment';
import type { SkiaLoader } from '../services/images';
import { ALIGNMENT_LONG_SIDE_PX, estimateHomography } from './alignment/estimateHomography';
import { decodeGrayImage } from './decodeGrayImage';
import { withGraphics } from './graphics/Graphics';

/** Resolves null when the two photos have too little in common. */
export async function alignPhotos(
  images: SkiaLoader,
  beforeJpeg: Uint8Array,
  afterJpeg: Uint8Array,
): Promise<PairAlignment | null> {
  const { before, after } = await withGraphics(images, async (graphics) => ({
    before: await decodeGrayImage(graphics, beforeJpeg, ALIGNMENT_LONG_SIDE_PX),
    after: await decodeGrayImage(graphics, afterJpeg, ALIGNMENT_LONG_SIDE_PX),
  }));
  const homography = await estimateHomography(before, after);
  if (!homography) return null;
  return {
    beforeSize: { widthPx: before.widthPx, heightPx: before.heightPx },
    afterSize: { widthPx: after.widthPx, heightPx: after.heightPx },
    homography,
  };
}
