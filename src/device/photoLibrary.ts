import { delay } from 'es-toolkit';
import { File } from 'expo-file-system';
import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { CapturedImage } from '../services/camera';
import type { PhotoLibrary } from '../services/photoLibrary';
import { trackSystemScreen } from './systemScreens';

const IOS_DISMISSAL_DURATION_MS = 600;

async function saveJpeg(image: ImageRef, quality: number): Promise<CapturedImage> {
  const context = ImageManipulator.manipulate(image);
  const uprightImage = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await uprightImage
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => uprightImage.release());
  return { uri, widthPx: width, heightPx: height };
}

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(maxPhotoCount) {
    // With these options the picker copies each file without decoding it.
    const { assets } = await trackSystemScreen(
      launchImageLibraryAsync({
        mediaTypes: 'images',
        quality: 1,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
        exif: true,
        allowsMultipleSelection: maxPhotoCount > 1,
        orderedSelection: true,
        selectionLimit: maxPhotoCount,
      }),
    );
    // The iOS picker can resolve while it is still closing, and until then no modal can open.
    if (Platform.OS === 'ios') await delay(IOS_DISMISSAL_DURATION_MS);
    return (assets ?? []).map(({ uri, fileName, exif }) => ({
      uri,
      fileName: fileName ?? new File(uri).name,
      exif: exif ?? {},
    }));
  },

  async convertToJpeg(uri, { maxSidePx, quality }) {
    try {
      // expo-image scales while it decodes. The compressor and the manipulator decode at full
      // size, which is 192 MB for each copy of a 48 MP photo.
      const image = await Image.loadAsync(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx });
      return await saveJpeg(image, quality).finally(() => image.release());
    } finally {
      // loadAsync has no cache option, and writes plaintext to the disk cache.
      await Image.clearDiskCache();
    }
  },
};
