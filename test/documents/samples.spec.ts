import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { viewAsBytes } from '../../dev/node/nodeCodecs';
import {
  createSamples,
  type SampleFileName,
  type Samples,
} from '../../scripts/samples/createSamples';
import type { SampleImage } from '../../scripts/samples/photoSources';
import { decodePdfQrCode } from './support/decodePdfQrCode';
import { joinPageTexts } from './support/pageMeasurements';
import { readPdfPages } from './support/readPdfPages';

/** Coarse noise, which survives downscaling and so compresses poorly at every size. */
async function createNoisyImage(): Promise<SampleImage> {
  const size = { widthPx: 1536, heightPx: 2048 };
  const noise = { type: 'gaussian', mean: 128, sigma: 80 } as const;
  const jpeg = await sharp({
    create: { width: 384, height: 512, channels: 3, background: 'gray', noise },
  })
    .resize(size.widthPx, size.heightPx)
    .jpeg()
    .toBuffer();
  return { bytes: viewAsBytes(jpeg), ...size };
}

function countEmbeddedJpegs(pdfBytes: Uint8Array): number {
  return Buffer.from(pdfBytes).toString('latin1').split('/DCTDecode').length - 1;
}

const EXPECTED_CONTENTS: { fileName: SampleFileName; total: string; photoCount: number }[] = [
  { fileName: 'certificate.pdf', total: 'Authorized changes $207.50', photoCount: 3 },
  { fileName: 'certificate-14-items.pdf', total: 'Authorized changes $2,905.00', photoCount: 16 },
  {
    fileName: 'certificate-14-items-text.pdf',
    total: 'Authorized changes $2,905.00',
    photoCount: 16,
  },
  { fileName: 'change-order.pdf', total: 'This change $207.50', photoCount: 1 },
  { fileName: 'job-report.pdf', total: 'Authorized changes $207.50', photoCount: 5 },
];

let samples: Samples;

test.beforeAll(async () => {
  test.setTimeout(300_000);
  samples = await createSamples(createNoisyImage);
});

for (const { fileName, total, photoCount } of EXPECTED_CONTENTS) {
  test(`${fileName} states "${total}"`, async () => {
    expect(joinPageTexts(await readPdfPages(samples.files[fileName]))).toContain(total);
  });

  test(`${fileName} embeds each of its photos as a JPEG`, () => {
    expect(countEmbeddedJpegs(samples.files[fileName])).toBe(photoCount);
  });
}

test('a certificate with one change order has two pages', async () => {
  expect(await readPdfPages(samples.files['certificate.pdf'])).toHaveLength(2);
});

test('the e-mail copy of 14 change orders is under 2 MB', () => {
  expect(samples.files['certificate-14-items.pdf'].length).toBeLessThan(2_000_000);
});

test('the text copy of 14 change orders is under 500 KB', () => {
  expect(samples.files['certificate-14-items-text.pdf'].length).toBeLessThan(500_000);
});

test('the QR of an e-mail copy equals the stored one', async () => {
  const { text } = await decodePdfQrCode(samples.files['certificate.pdf']);

  expect(text).toBe(samples.shortCertificate.qrText);
});

test('the QR of a text copy equals the stored one', async () => {
  const { text } = await decodePdfQrCode(samples.files['certificate-14-items-text.pdf']);

  expect(text).toBe(samples.longCertificate.qrText);
});
