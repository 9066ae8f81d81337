import { randomUUID } from 'node:crypto';

import type { Bytes } from '../../src/domain/bytes';
import type { CapturedImage } from '../../src/services/camera';
import type { FileSystem } from '../../src/services/fileSystem';
import type { ResizeOptions } from '../../src/services/images';
import type { PickedPhoto } from '../../src/services/photoLibrary';
import { createFakeJpeg } from './fakeJpeg';

interface LibraryFile extends Partial<Omit<PickedPhoto, 'uri'>> {
  /** An empty file cannot be converted. */
  bytes?: Bytes;
}

/** The picker resolves no photos unless `selectFiles` was called first. */
export function createFakePhotoLibrary(fileSystem: FileSystem) {
  async function writeCacheFile(bytes: Bytes) {
    const uri = `${fileSystem.cacheDirectoryUri}ImagePicker/${randomUUID()}`;
    await fileSystem.writeFile(uri, bytes);
    return uri;
  }

  const pickPhotos = jest.fn<Promise<PickedPhoto[]>, [number]>(() => Promise.resolve([]));
  const takePendingPhotos = jest.fn<Promise<PickedPhoto[]>, []>(() => Promise.resolve([]));

  const convertToJpeg = jest.fn<Promise<CapturedImage>, [string, ResizeOptions]>(async (uri) => {
    const bytes = await fileSystem.readFile(uri);
    if (bytes.length === 0) throw new Error(`File ${uri} is not an image`);
    return { uri: await writeCacheFile(createFakeJpeg()), widthPx: 4032, heightPx: 3024 };
  });

  function copyFiles(files: LibraryFile[]) {
    return Promise.all(
      files.map(async ({ bytes = createFakeJpeg(), fileName = 'IMG_0001.HEIC', exif = {} }) => ({
        uri: await writeCacheFile(bytes),
        fileName,
        exif,
      })),
    );
  }

  /** Sets what the user selects the next time that the picker opens. */
  function selectFiles(files: LibraryFile[]) {
    pickPhotos.mockImplementationOnce(() => copyFiles(files));
  }

  function setPendingFiles(files: LibraryFile[]) {
    takePendingPhotos.mockImplementationOnce(() => copyFiles(files));
  }

  return { pickPhotos, takePendingPhotos, convertToJpeg, selectFiles, setPendingFiles };
}
