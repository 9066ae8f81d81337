import type { PhotoLibrary } from '../../../src/services/photoLibrary';
import { openFileDialog } from './fileDialog';
import { writeTemporaryFile } from './fileSystem';
import { images } from './images';

/** The browser reads no EXIF tags, and Chromium cannot decode HEIC. */
export const photoLibrary: PhotoLibrary = {
  async pickPhotos(maxPhotoCount) {
    const files = await openFileDialog({ accept: 'image/*', multiple: maxPhotoCount > 1 });
    return Promise.all(
      files.slice(0, maxPhotoCount).map(async (file) => ({
        uri: await writeTemporaryFile(await file.arrayBuffer()),
        fileName: file.name,
        exif: {},
      })),
    );
  },

  takePendingPhotos: () => Promise.resolve([]),

  async convertToJpeg(uri, options) {
    const jpegBytes = await images.resizeJpeg(uri, options);
    const { width, height } = await createImageBitmap(new Blob([jpegBytes]));
    return { uri: await writeTemporaryFile(jpegBytes), widthPx: width, heightPx: height };
  },
};
