import { range } from 'es-toolkit';

import { buildDocumentSummary } from '../../../test/builders/buildDocumentSummary';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeJpeg } from '../../../test/fakes/fakeJpeg';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { checkPdfSeal } from '../../crypto/pdfSeal';
import type { Photo } from '../../domain/photo/photo';
import { StorageFullError } from '../../storage/storageErrors';
import type { PrintableDocument } from './PrintableDocument';
import { printDocument } from './printDocument';

/** A document whose HTML is its photos in base64, one a line. */
function createPrintable(photos: Photo[]): PrintableDocument {
  return {
    summary: buildDocumentSummary(),
    photos: photos.map((photo) => ({ photo, weight: 4 })),
    readings: [],
    renderHtml: ({ photoUris }) =>
      [...photoUris.values()].map((uri) => uri.slice(uri.indexOf(',') + 1)).join('\n'),
  };
}

/** As on iOS, a JPEG's size depends on its pixel size alone. A PDF is its JPEGs plus an overhead. */
async function setUpPrinting({
  photoCount = 3,
  byteDensity = 0.1,
  overheadByteCount = 50_000,
} = {}) {
  const services = createFakeServices();
  services.images.resizeJpeg.mockImplementation((_uri, { maxSidePx }) =>
    Promise.resolve(createFakeJpeg(Math.round(byteDensity * maxSidePx ** 2))),
  );
  services.printer.printPdf.mockImplementation((html) =>
    Promise.resolve(new Uint8Array(overheadByteCount + Buffer.byteLength(html, 'base64'))),
  );
  const job = await saveFirstJob(services);
  const photos = await Promise.all(range(photoCount).map(() => job.addPhoto()));
  return { services, store: job.store, printable: createPrintable(photos) };
}

it.each([
  { photoCount: 1, byteDensity: 0.2, overheadByteCount: 50_000 },
  { photoCount: 14, byteDensity: 0.07, overheadByteCount: 50_000 },
  { photoCount: 14, byteDensity: 0.2, overheadByteCount: 50_000 },
  { photoCount: 4, byteDensity: 0.1, overheadByteCount: 400_000 },
])('meets both limits with %j', async (options) => {
  const { store, printable } = await setUpPrinting(options);

  const { pdfBytes } = await store.dispatch(printDocument(printable));

  expect(pdfBytes.email.length).toBeLessThan(2_000_000);
  expect(pdfBytes.text.length).toBeLessThan(500_000);
});

it.each([
  { name: 'the first print is small enough for a text', photoCount: 1 },
  { name: 'there are too many photos for a text', photoCount: 32 },
  { name: 'there are no photos to shrink', photoCount: 0, overheadByteCount: 600_000 },
])('prints once when $name', async (options) => {
  const { services, store, printable } = await setUpPrinting(options);

  await store.dispatch(printDocument(printable));

  expect(services.printer.printPdf).toHaveBeenCalledTimes(1);
});

it('reads each photo once for both copies', async () => {
  const { services, store, printable } = await setUpPrinting({ photoCount: 3 });
  const readFile = jest.spyOn(services.fileSystem, 'readFile');

  await store.dispatch(printDocument(printable));

  expect(readFile).toHaveBeenCalledTimes(3);
});

it('leaves no plaintext file behind', async () => {
  const { services, store, printable } = await setUpPrinting();

  await store.dispatch(printDocument(printable));

  expect(services.fileSystem.listUris(services.fileSystem.cacheDirectoryUri)).toEqual([]);
});

it('reports full storage instead of leaving photos out', async () => {
  const { services, store, printable } = await setUpPrinting({ byteDensity: 0.2 });
  services.fileSystem.freeByteCount = 0;

  await expect(store.dispatch(printDocument(printable))).rejects.toThrow(StorageFullError);
});

it('stops before printing once its signal is aborted', async () => {
  const { services, store, printable } = await setUpPrinting();
  const controller = new AbortController();
  const monitor = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(store.dispatch(printDocument(printable, monitor))).rejects.toThrow('aborted');

  expect(services.printer.printPdf).not.toHaveBeenCalled();
});

it('resizes the original when the display copy is unreadable', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const image = { bytes: Uint8Array.of(1, 2, 3), widthPx: 3, heightPx: 4 };
  const photo = await job.addPhoto({ image });
  await services.fileSystem.corruptFile(photo.displayFilePath);
  services.images.resizeJpeg.mockImplementation((uri) => services.fileSystem.readFile(uri));

  const { html } = await job.store.dispatch(printDocument(createPrintable([photo])));

  expect(html).toBe('AQID');
});

it.each(['email', 'text'] as const)('seals the %s copy', async (channel) => {
  const { services, store, printable } = await setUpPrinting();

  const { pdfBytes } = await store.dispatch(printDocument(printable));

  expect((await checkPdfSeal(services, pdfBytes[channel])).status).toBe('intact');
});
