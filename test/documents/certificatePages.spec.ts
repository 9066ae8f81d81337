import { expect, test } from '@playwright/test';
import { sum } from 'es-toolkit';

import { renderCertificateHtml } from '../../src/documents/certificateHtml';
import { buildCertificateDocument, LARGEST_QR_TEXT } from './builders/buildCertificateDocument';
import { decodePdfQrCode } from './support/decodePdfQrCode';
import {
  countBlankPages,
  countMatchesByPage,
  joinPageTexts,
  measureMarginPt,
  measureMinFontSizePt,
  MIN_MARGIN_PT,
} from './support/pageMeasurements';
import { PRINT_SETUPS } from './support/printSetups';
import { type PdfPage, readPdfPages } from './support/readPdfPages';

/** A sheet holds at least four ordinary change orders, and page 1 holds none. */
const CASES = [
  { changeOrderCount: 0, expectedTotal: '$0.00', maxPageCount: 2 },
  { changeOrderCount: 1, expectedTotal: '$207.50', maxPageCount: 2 },
  { changeOrderCount: 4, expectedTotal: '$830.00', maxPageCount: 2 },
  { changeOrderCount: 14, expectedTotal: '$2,905.00', maxPageCount: 5 },
  { changeOrderCount: 60, expectedTotal: '$12,450.00', maxPageCount: 16 },
];

for (const { name, options, printHtml } of PRINT_SETUPS) {
  for (const { changeOrderCount, expectedTotal, maxPageCount } of CASES) {
    test.describe(`a certificate with ${changeOrderCount} items on ${name}`, () => {
      let pages: PdfPage[];

      test.beforeAll(async ({ browser }) => {
        const html = renderCertificateHtml(buildCertificateDocument({ changeOrderCount }), options);
        pages = await readPdfPages(await printHtml(browser, html));
      });

      test(`has at most ${maxPageCount} pages`, () => {
        expect(pages.length).toBeLessThanOrEqual(maxPageCount);
      });

      test('has no blank page', () => {
        expect(countBlankPages(pages)).toBe(0);
      });

      test('starts the continuation sheet on page 2', () => {
        expect(pages[1]?.text).toContain('Continuation sheet');
      });

      test('states the total on the first two pages', () => {
        expect(pages[0]?.text).toContain(`Authorized changes ${expectedTotal}`);
        expect(pages[1]?.text).toContain(`Authorized changes ${expectedTotal}`);
      });

      test('prints every change order whole on one page', () => {
        const headingPattern = /Item \d+ of \d+/g;
        const headingCounts = countMatchesByPage(pages, headingPattern);

        expect([...joinPageTexts(pages).matchAll(headingPattern)]).toHaveLength(changeOrderCount);
        expect(countMatchesByPage(pages, /Soft decking/g)).toEqual(headingCounts);
      });

      test('prints the signature of the change orders once', () => {
        expect(sum(countMatchesByPage(pages, /Morgan Reyes/g))).toBe(Math.min(changeOrderCount, 1));
      });

      test('prints no text smaller than 9 pt', () => {
        expect(measureMinFontSizePt(pages)).toBeGreaterThanOrEqual(9);
      });

      test('keeps text inside the margins', () => {
        expect(measureMarginPt(pages)).toBeGreaterThanOrEqual(MIN_MARGIN_PT);
      });
    });
  }

  test(`a 48 mm QR code of 550 bytes decodes at 100 dpi on ${name}`, async ({ browser }) => {
    const pdfBytes = await printHtml(
      browser,
      renderCertificateHtml(buildCertificateDocument(), options),
    );

    const qrCode = await decodePdfQrCode(pdfBytes);

    expect(qrCode.text).toBe(LARGEST_QR_TEXT);
    expect(qrCode.widthMm).toBeCloseTo(48, 0);
  });
}
