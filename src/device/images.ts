import { delay } from 'es-toolkit';
import { File } from 'expo-file-system';
import { Image as ExpoImage } from 'expo-image';
import { Image as NativeImage, Platform } from 'react-native';

import type { Bytes } from '../domain/bytes';
import type { Images } from '../services/images';
import { codecs } from './codecs';
import { loadCompressorPackage } from './lazyLibraries';
import { loadSkia } from './loadSkia';

interface ScalingOptions {
  compressionMethod: 'auto' | 'manual';
  maxWidth: number;
  maxHeight: number;
}

/** The compressor wraps its lines on Android, which the codec skips, and returns "" on failure. */
function decodeBase64Jpeg(base64: string): Bytes {
  const bytes = codecs.convertToBytes(base64, 'base64');
  if (bytes[0] !== 0xff || bytes[1] !== 0xd8) {
    throw new Error(`Native image output of ${bytes.length} bytes has no JPEG start marker`);
  }
  return bytes;
}

/**
 * On iOS the "auto" method never releases its graphics context, which leaks each output bitmap.
 * The "manual" method enlarges a small image, so its limit is at most the image's own size.
 */
async function getScalingOptions(uri: string, maxSidePx: number): Promise<ScalingOptions> {
  if (Platform.OS !== 'ios') {
    return { compressionMethod: 'auto', maxWidth: maxSidePx, maxHeight: maxSidePx };
  }
  const { width, height } = await NativeImage.getSize(uri);
  const sidePx = Math.min(maxSidePx, Math.max(width, height));
  return { compressionMethod: 'manual', maxWidth: sidePx, maxHeight: sidePx };
}

/** The compressor is asked for base64, the only output for which it writes no plaintext file. */
export const images: Images = {
  async resizeJpeg(uri, { maxSidePx, quality }) {
    const scalingOptions = await getScalingOptions(uri, maxSidePx);
    // On iOS, compress blocks the JavaScript thread, so pending renders go first. Android must not
    // wait, because it fires no timer in the background.
    if (Platform.OS === 'ios') await delay(0);
    // On iOS, unreadable input raises an Objective-C exception that terminates the app. No await may
    // follow this check, because Retake can delete the file at any time.
    if (!new File(uri).size) throw new Error(`Image file ${uri} is absent or empty`);
    const base64 = await loadCompressorPackage().Image.compress(uri, {
      ...scalingOptions,
      quality,
      output: 'jpg',
      returnableOutputType: 'base64',
    });
    return decodeBase64Jpeg(base64);
  },

  loadSkia,

  async clearCaches() {
    await Promise.all([ExpoImage.clearMemoryCache(), ExpoImage.clearDiskCache()]);
  },
};
