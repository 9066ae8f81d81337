import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { photoLibrary } from './photoLibrary';

const mockRelease = jest.fn();
const mockSave = jest.fn();

jest.mock('@shopify/react-native-skia', () => {
  throw new Error('Skia is not installed');
});
jest.mock('expo-image-picker');
jest.mock('expo-image', () => ({
  Image: {
    loadAsync: jest.fn(() => Promise.resolve({ release: mockRelease })),
    clearDiskCache: jest.fn(),
  },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: () => ({
      renderAsync: () => Promise.resolve({ saveAsync: mockSave, release: mockRelease }),
      release: mockRelease,
    }),
  },
}));

const PICKED_URI = 'file:///cache/ImagePicker/1.heic';
const OPTIONS = { maxSidePx: 4096, quality: 0.9 };

const loadAsync = jest.spyOn(Image, 'loadAsync');
const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  mockSave.mockResolvedValue({ uri: 'file:///cache/1.jpg', width: 3072, height: 4096 });
});

describe('pickPhotos', () => {
  it('resolves no photos on cancel', async () => {
    expect(await photoLibrary.pickPhotos(5)).toEqual([]);
  });

  it('requests undecoded copies with their EXIF tags', async () => {
    await photoLibrary.pickPhotos(5);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        quality: 1,
        preferredAssetRepresentationMode: 'current',
        exif: true,
        selectionLimit: 5,
      }),
    );
  });

  it('names an asset without a file name by its URI', async () => {
    const assets = [{ uri: PICKED_URI, width: 8064, height: 6048 }];
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

    expect(await photoLibrary.pickPhotos(1)).toEqual([
      { uri: PICKED_URI, fileName: '1.heic', exif: {} },
    ]);
  });
});

describe('takePendingPhotos', () => {
  it.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
    'resolves no photos for %j',
    async (result) => {
      jest.mocked(getPendingResultAsync).mockResolvedValue(result);

      expect(await photoLibrary.takePendingPhotos()).toEqual([]);
    },
  );

  it('resolves the pending assets', async () => {
    const assets = [{ uri: PICKED_URI, width: 8064, height: 6048 }];
    jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets });

    expect(await photoLibrary.takePendingPhotos()).toMatchObject([{ uri: PICKED_URI }]);
  });
});

describe('convertToJpeg', () => {
  it('deletes the intermediate copy of a PNG when flattening fails', async () => {
    const copy = new File(Paths.cache, 'copy.png');
    copy.write(Uint8Array.of(0x89));
    mockSave.mockResolvedValue({ uri: copy.uri, width: 1, height: 1 });

    await expect(photoLibrary.convertToJpeg('file:///1.png', OPTIONS)).rejects.toThrow('Skia');

    expect(copy.exists).toBe(false);
  });

  it('limits the size while decoding', async () => {
    await photoLibrary.convertToJpeg(PICKED_URI, OPTIONS);

    expect(loadAsync).toHaveBeenCalledWith(PICKED_URI, { maxWidth: 4096, maxHeight: 4096 });
  });

  it('saves a HEIC file as a JPEG', async () => {
    await photoLibrary.convertToJpeg(PICKED_URI, OPTIONS);

    expect(mockSave).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.9 });
  });

  it('resolves the saved file with its size', async () => {
    expect(await photoLibrary.convertToJpeg(PICKED_URI, OPTIONS)).toEqual({
      uri: 'file:///cache/1.jpg',
      widthPx: 3072,
      heightPx: 4096,
    });
  });

  it('releases its three native objects and the disk cache after a failed save', async () => {
    mockSave.mockRejectedValue(new Error('Disk full'));

    await expect(photoLibrary.convertToJpeg(PICKED_URI, OPTIONS)).rejects.toThrow('Disk full');

    expect(mockRelease).toHaveBeenCalledTimes(3);
    expect(clearDiskCache).toHaveBeenCalledTimes(1);
  });
});
