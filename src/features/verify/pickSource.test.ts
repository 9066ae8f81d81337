import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { PICKED_URI, setPickedFile } from '../../../test/scenarios/setPickedFile';
import { pickPdfSource, pickScreenshotSource } from './pickSource';

describe('pickPdfSource', () => {
  it('deletes the picked copy', async () => {
    const services = createFakeServices();
    await setPickedFile(services, new Uint8Array(5));

    await pickPdfSource(services);

    expect(services.fileSystem.files.has(PICKED_URI)).toBe(false);
  });

  it('refuses a file over 50 MB', async () => {
    const services = createFakeServices();
    await setPickedFile(services, new Uint8Array(5));
    jest.spyOn(services.fileSystem, 'getFileSize').mockResolvedValue(50_000_001);

    await expect(pickPdfSource(services)).rejects.toThrow('exceeds MAX_PDF_BYTE_COUNT');
  });
});

describe('pickScreenshotSource', () => {
  function selectScreenshot(qrTexts: string[]) {
    const services = createFakeServices();
    services.photoLibrary.selectFiles([{}]);
    services.qrReader.readQrTexts.mockResolvedValue(qrTexts);
    return services;
  }

  it("prefers a certificate's code to another one in the image", async () => {
    const text = '{"certId":"1","payloadHash":"2"}';

    expect(await pickScreenshotSource(selectScreenshot(['Lot 14', text]))).toEqual({
      kind: 'qr',
      text,
    });
  });

  it('rejects for an image with no code', async () => {
    await expect(pickScreenshotSource(selectScreenshot([]))).rejects.toThrow('has no QR code');
  });

  it('deletes the picked copy after a failed search', async () => {
    const services = selectScreenshot([]);
    services.qrReader.readQrTexts.mockRejectedValue(new Error('ML Kit is unavailable'));

    await expect(pickScreenshotSource(services)).rejects.toThrow('ML Kit');

    expect(services.fileSystem.listUris(services.fileSystem.cacheDirectoryUri)).toEqual([]);
  });
});

it.each([
  ['pickPdfSource', pickPdfSource],
  ['pickScreenshotSource', pickScreenshotSource],
])('%s resolves null on cancel', async (_name, pickSource) => {
  expect(await pickSource(createFakeServices())).toBeNull();
});
