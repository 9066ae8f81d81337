import { File } from 'expo-file-system';
import { Image as ExpoImage } from 'expo-image';
import { PixelRatio, Platform } from 'react-native';
import { Image as ImageCompressor } from 'react-native-compressor';
import { captureRef } from 'react-native-view-shot';

import type { Bytes } from '../domain/bytes';
import type { Images } from '../services/images';
import { codecs } from './codecs';

/** The compressor wraps its lines on Android, which the codec skips, and returns "" on failure. */
function decodeBase64Jpeg(base64: string): Bytes {
  const bytes = codecs.convertToBytes(base64, 'base64');
  if (bytes[0] !== 0xff || bytes[1] !== 0xd8) {
    throw new Error(`Native image output of ${bytes.length} bytes has no JPEG start marker`);
  }
  return bytes;
}

/** Both libraries are asked for base64, the only output for which they write no plaintext file. */
export const images: Images = {
  async resizeJpeg(uri, { maxSidePx, quality }) {
    // On iOS, unreadable input raises an Objective-C exception that terminates the app.
    if (!new File(uri).size) throw new Error(`Image file ${uri} is absent or empty`);
    const base64 = await ImageCompressor.compress(uri, {
      // The "manual" method enlarges small images.
      compressionMethod: 'auto',
      maxWidth: maxSidePx,
      maxHeight: maxSidePx,
      quality,
      output: 'jpg',
      returnableOutputType: 'base64',
    });
    return decodeBase64Jpeg(base64);
  },

  async captureView(viewRef, { widthPx, heightPx, quality }) {
    // captureRef takes its size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const base64 = await captureRef(viewRef, {
      width: widthPx / pixelsPerUnit,
      height: heightPx / pixelsPerUnit,
      quality,
      format: 'jpg',
      result: 'base64',
    });
    return decodeBase64Jpeg(base64);
  },

  async clearCaches() {
    await Promise.all([ExpoImage.clearMemoryCache(), ExpoImage.clearDiskCache()]);
  },
};
