import type { Images } from '../../../src/services/images';
import { encodeJpeg } from '../canvas';
import { readBlob } from './fileSystem';
import { loadSkia } from './loadSkia';

export const images: Images = {
  async resizeJpeg(uri, { maxSidePx, quality }) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
    return encodeJpeg(bitmap, {
      widthPx: Math.round(bitmap.width * scale),
      heightPx: Math.round(bitmap.height * scale),
      quality,
    });
  },

  loadSkia,

  // In a browser the image library has no cache of its own.
  clearCaches: () => Promise.resolve(),
};
