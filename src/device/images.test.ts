import { File, Paths } from 'expo-file-system';
import { createRef } from 'react';
import { Image as NativeImage, PixelRatio, Platform, type View } from 'react-native';
import { Image as ImageCompressor } from 'react-native-compressor';
import { captureRef } from 'react-native-view-shot';

import { images } from './images';

jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn() } }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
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

describe('captureView', () => {
  const options = { widthPx: 1500, heightPx: 1200, quality: 0.8 };

  beforeEach(() => {
    jest.mocked(captureRef).mockReset().mockResolvedValue(JPEG_BASE64);
  });

  it('returns the JPEG bytes', async () => {
    await expect(images.captureView(createRef<View>(), options)).resolves.toEqual(JPEG_BYTES);
  });

  it.each([
    { platform: 'ios', width: 500, height: 400 },
    { platform: 'android', width: 1500, height: 1200 },
  ] as const)(
    'requests $width × $height on $platform at pixel ratio 3',
    async ({ platform, width, height }) => {
      jest.replaceProperty(Platform, 'OS', platform);
      jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
      const viewRef = createRef<View>();

      await images.captureView(viewRef, options);

      expect(captureRef).toHaveBeenCalledWith(viewRef, {
        width,
        height,
        quality: 0.8,
        format: 'jpg',
        result: 'base64',
      });
    },
  );
});
