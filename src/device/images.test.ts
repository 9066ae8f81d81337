import { File, Paths } from 'expo-file-system';
import { Image as NativeImage, Platform } from 'react-native';
import { Image as ImageCompressor } from 'react-native-compressor';

import { images } from './images';

jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn() } }));
jest.mock('react-native-quick-crypto', () => ({
  stringToBuffer: (text: string) => Uint8Array.from(Buffer.from(text, 'base64')).buffer,
}));

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10);
const JPEG_BASE64 = '/9j/4AAQ';

const compress = jest.spyOn(ImageCompressor, 'compress');

function createJpegFile() {
  const file = new File(Paths.cache, 'photo.jpg');
  file.write(JPEG_BYTES);
  return file;
}

describe('resizeJpeg', () => {
  const options = { maxSidePx: 2048, quality: 0.7 };

  beforeEach(() => {
    compress.mockReset().mockResolvedValue(JPEG_BASE64);
    jest
      .spyOn(NativeImage, 'getSize')
      .mockImplementation(jest.fn().mockResolvedValue({ width: 1200, height: 1600 }));
  });

  it.each([
    { platform: 'android', maxSidePx: 2048, expectedMethod: 'auto', expectedSidePx: 2048 },
    { platform: 'ios', maxSidePx: 560, expectedMethod: 'manual', expectedSidePx: 560 },
    { platform: 'ios', maxSidePx: 2048, expectedMethod: 'manual', expectedSidePx: 1600 },
  ] as const)(
    'limits a 1600 px image to $expectedSidePx px for $maxSidePx on $platform',
    async ({ platform, maxSidePx, expectedMethod, expectedSidePx }) => {
      jest.replaceProperty(Platform, 'OS', platform);
      const { uri } = createJpegFile();

      await images.resizeJpeg(uri, { maxSidePx, quality: 0.7 });

      expect(compress).toHaveBeenCalledWith(uri, {
        compressionMethod: expectedMethod,
        maxWidth: expectedSidePx,
        maxHeight: expectedSidePx,
        quality: 0.7,
        output: 'jpg',
        returnableOutputType: 'base64',
      });
    },
  );

  it("decodes Android's line-wrapped base64", async () => {
    compress.mockResolvedValue('/9j/\n4AAQ\n');

    await expect(images.resizeJpeg(createJpegFile().uri, options)).resolves.toEqual(JPEG_BYTES);
  });

  it('rejects empty output', async () => {
    compress.mockResolvedValue('');

    await expect(images.resizeJpeg(createJpegFile().uri, options)).rejects.toThrow(
      'no JPEG start marker',
    );
  });

  it('does not pass an absent file to the compressor', async () => {
    await expect(images.resizeJpeg('file:///absent.jpg', options)).rejects.toThrow(
      'absent or empty',
    );

    expect(compress).not.toHaveBeenCalled();
  });
});
