import { noop } from 'es-toolkit';
import { type BarcodeScanningResult, scanFromURLAsync } from 'expo-camera';

import { qrReader } from './qrReader';

jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));

afterEach(() => jest.useRealTimers());

it.each([
  { platform: 'android', result: { data: 'display text', raw: 'encoded text' } },
  { platform: 'ios', result: { data: 'encoded text' } },
])('resolves the encoded text of an $platform result', async ({ result }) => {
  jest.mocked(scanFromURLAsync).mockResolvedValue([result as BarcodeScanningResult]);

  expect(await qrReader.readQrTexts('file:///page.png')).toEqual(['encoded text']);
});

it('rejects after 20 seconds when the native call never settles', async () => {
  jest.useFakeTimers();
  jest.mocked(scanFromURLAsync).mockReturnValue(new Promise(noop));

  const pendingTexts = qrReader.readQrTexts('file:///page.png');
  jest.advanceTimersByTime(20_000);

  await expect(pendingTexts).rejects.toThrow('timed out');
});
