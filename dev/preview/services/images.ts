import { toCanvas } from 'html-to-image';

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

  async captureView(viewRef, options) {
    const element = viewRef.current;
    if (!(element instanceof HTMLElement)) throw new Error('viewRef is not attached to a view');
    const canvas = await toCanvas(element, {
      pixelRatio: options.widthPx / element.offsetWidth,
      skipFonts: true,
      // The copy that is drawn would otherwise keep the view's offset from its parent.
      style: { position: 'relative', inset: '0', margin: '0', transform: 'none' },
    });
    return encodeJpeg(canvas, options);
  },

  loadSkia,

  // In a browser the image library has no cache of its own.
  clearCaches: () => Promise.resolve(),
};
