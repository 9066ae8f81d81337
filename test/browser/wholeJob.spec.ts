import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

import { decodePdfQrCode } from '../documents/support/decodePdfQrCode';
import { readPdfPages } from '../documents/support/readPdfPages';
import { renderPdfPageAsPng } from '../documents/support/renderPdfPage';
import { test } from './support/fixtures';

/** The taps that these steps took in version 1. A new feature must not add to them. */
const MAX_FIRST_JOB_TAP_COUNT = 48;

test('a job goes from Setup to a two-page certificate that verifies', async ({
  page,
  phone,
  controls,
  job,
}) => {
  await test.step('set up and create the job', async () => {
    await job.completeSetup();
    await job.createJob();
    await job.logReading();
  });
  await test.step('photograph the work, with one signed change order', async () => {
    await job.takeBeforePhoto();
    await job.enterChangeOrder();
    await job.signChangeOrder();
    await job.openAfterCamera();
    await job.keepPhoto();
  });
  await test.step('issue the certificate', () => job.issueCertificate());

  const download = page.waitForEvent('download');
  await job.pressButton('E-mail');
  expect(job.tapCount).toBeLessThanOrEqual(MAX_FIRST_JOB_TAP_COUNT);
  const pdfBytes = await readFile(await (await download).path());

  const pages = await readPdfPages(pdfBytes);
  expect(pages.map(({ text }) => text)).toEqual([
    expect.stringMatching(/Certificate of Completion.*Dana Whitfield/),
    expect.stringMatching(/Change order 1.*\$207\.50 Replace rotten studs/),
  ]);
  const { text: qrText } = await decodePdfQrCode(pdfBytes);
  expect(JSON.parse(qrText)).toMatchObject({ clientName: 'Dana Whitfield', totalMinor: 860_750 });

  // Loading the page again is a restart.
  await page.goto('/');
  await job.pressButton('Verify a certificate');
  await controls.scanImage({
    name: 'page.png',
    mimeType: 'image/png',
    buffer: await renderPdfPageAsPng(pdfBytes, 1),
  });
  await expect(phone.getByText('Verified — matches record on this device')).toBeVisible();
});
