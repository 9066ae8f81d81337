import { expect, test } from '@playwright/test';
import { range, sum } from 'es-toolkit';

import { renderJobReportHtml } from '../../src/documents/jobReportHtml';
import { buildReading } from '../builders/buildReading';
import { buildJobReportDocument } from './builders/buildJobReportDocument';
import { buildPrintedJobRecord } from './builders/buildPrintedJobRecord';
import {
  countBlankPages,
  countMatchesByPage,
  measureMarginPt,
  measureMinFontSizePt,
  MIN_MARGIN_PT,
} from './support/pageMeasurements';
import { PRINT_SETUPS } from './support/printSetups';
import { type PdfPage, readPdfPages } from './support/readPdfPages';

for (const { name, options, printHtml } of PRINT_SETUPS) {
  test.describe(`a job report with 14 items and 60 readings on ${name}`, () => {
    let pages: PdfPage[];

    test.beforeAll(async ({ browser }) => {
      const readings = range(60).map(() => buildReading({ label: 'Primer', surfaceC: 10 }));
      const document = buildJobReportDocument({ ...buildPrintedJobRecord(14), readings });
      pages = await readPdfPages(await printHtml(browser, renderJobReportHtml(document, options)));
    });

    test('prints every photo on the same page as its stamp', () => {
      const headingCounts = countMatchesByPage(pages, /Seal [0-9A-F]{4}/g);

      expect(sum(headingCounts)).toBe(14);
      expect(countMatchesByPage(pages, /no current reading/g)).toEqual(headingCounts);
    });

    test('prints the column headers on every page that has readings', () => {
      const readingCounts = countMatchesByPage(pages, /Primer/g);

      expect(sum(readingCounts)).toBe(60);
      expect(countMatchesByPage(pages, /Humidity/g).map(Boolean)).toEqual(
        readingCounts.map(Boolean),
      );
    });

    test('has no blank page', () => {
      expect(countBlankPages(pages)).toBe(0);
    });

    test('prints no text smaller than 9 pt', () => {
      expect(measureMinFontSizePt(pages)).toBeGreaterThanOrEqual(9);
    });

    test('keeps text inside the margins', () => {
      expect(measureMarginPt(pages)).toBeGreaterThanOrEqual(MIN_MARGIN_PT);
    });
  });
}
