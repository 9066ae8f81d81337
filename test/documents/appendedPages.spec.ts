import { expect, test } from '@playwright/test';

import { printPdf } from '../../dev/node/printPdf';
import type { Bytes } from '../../src/domain/bytes';
import { appendPages, extractPages } from '../../src/features/reports/pdfPages';
import { buildPdf } from '../builders/buildPdf';
import { readPdfPages } from './support/readPdfPages';

async function readTextsAfterAppending(returnedBytes: Bytes) {
  const { bytes } = await extractPages(returnedBytes);
  const pdfBytes = await appendPages(await printPdf('<p>Report</p>', 'letter'), [bytes]);
  return (await readPdfPages(pdfBytes)).map(({ text }) => text);
}

test('the pages of a returned PDF follow the printed ones', async () => {
  const returnedBytes = await buildPdf(['Terms', 'Signature']);

  expect(await readTextsAfterAppending(returnedBytes)).toEqual(['Report', 'Terms', 'Signature']);
});

test('a returned PDF that forbids edits is decrypted', async () => {
  const returnedBytes = await buildPdf(['Signature'], (pdf) =>
    pdf.encrypt({ ownerPassword: 'owner' }),
  );

  expect(await readTextsAfterAppending(returnedBytes)).toEqual(['Report', 'Signature']);
});
