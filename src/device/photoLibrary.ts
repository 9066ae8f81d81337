import { delay } from 'es-toolkit';
import { File } from 'expo-file-system';
import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { flattenImage } from '../imaging/flattenImage';
import type { CapturedImage } from '../services/camera';
import type { PhotoLibrary, PickedPhoto } from '../services/photoLibrary';
import { fileSystem } from './fileSystem';
import { loadSkia } from './loadSkia';
import { trackSystemScreen } from './systemScreens';

const IOS_DISMISSAL_DURATION_MS = 600;

/** Matches the picker's copy of a file whose format has an alpha channel. */
const ALPHA_FORMAT_PATTERN = /\.(gif|png|webp)$/i;

function listPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, fileName, exif }) => ({
    uri,
    fileName: fileName ?? new File(uri).name,
    exif: exif ?? {},
  }));
}

async function saveImage(image: ImageRef, options: SaveOptions): Promise<CapturedImage> {
  const context = ImageManipulator.manipulate(image);
  const uprightImage = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await uprightImage
    .saveAsync(options)
    .finally(() => uprightImage.release());
  return { uri, widthPx: width, heightPx: height };
}

/** The manipulator cannot add a background, and Android's JPEG encoder makes transparency black. */
async function saveFlattenedJpeg(image: ImageRef, quality: number): Promise<CapturedImage> {
  const png = await saveImage(image, { format: SaveFormat.PNG });
  const jpegUri = `${png.uri}.jpg`;
  try {
    const jpegBytes = await flattenImage({ loadSkia }, await fileSystem.readFile(png.uri), quality);
    // Overwriting first leaves one file to delete after any failure.
    await fileSystem.writeFile(png.uri, jpegBytes);
    await fileSystem.moveFile(png.uri, jpegUri);
    return { ...png, uri: jpegUri };
  } finally {
    await fileSystem.deleteFile(png.uri);
  }
}

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(maxPhotoCount) {
    // With these options the picker copies each file without decoding it.
    const result = await trackSystemScreen(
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
    return listPickedPhotos(result);
  },

  async takePendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listPickedPhotos(result) : [];
  },

  async convertToJpeg(uri, { maxSidePx, quality }) {
    try {
      // expo-image scales while it decodes. The compressor and the manipulator decode at full
      // size, which is 192 MB for each copy of a 48 MP photo.
      const image = await Image.loadAsync(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx });
      const pendingJpeg = ALPHA_FORMAT_PATTERN.test(uri)
        ? saveFlattenedJpeg(image, quality)
        : saveImage(image, { format: SaveFormat.JPEG, compress: quality });
      return await pendingJpeg.finally(() => image.release());
    } finally {
      // loadAsync has no cache option, and writes plaintext to the disk cache.
      await Image.clearDiskCache();
    }
  },
};
