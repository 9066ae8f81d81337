import { type Browser, expect, test } from '@playwright/test';
import { sum } from 'es-toolkit';

import { renderChangeOrderHtml } from '../../src/documents/changeOrderHtml';
import type { ChangeOrderGroup } from '../../src/documents/documentInputs';
import { buildSignature } from '../builders/buildSignature';
import { buildChangeOrderGroup } from './builders/buildChangeOrderGroup';
import { buildPrintedJobRecord } from './builders/buildPrintedJobRecord';
import {
  countMatchesByPage,
  measureMarginPt,
  measureMinFontSizePt,
  MIN_MARGIN_PT,
} from './support/pageMeasurements';
import { IOS_LETTER_SETUP, PRINT_SETUPS } from './support/printSetups';
import { type PdfPage, readPdfPages } from './support/readPdfPages';

async function printGroups(
  browser: Browser,
  groups: ChangeOrderGroup[],
  { options, printHtml } = IOS_LETTER_SETUP,
) {
  const html = renderChangeOrderHtml({ groups, createdOn: '2027-03-01' }, options);
  return readPdfPages(await printHtml(browser, html));
}

test('each group of one change order fills one page of its own', async ({ browser }) => {
  const record = buildPrintedJobRecord(1);
  const signedGroup = buildChangeOrderGroup(record, { clientSignature: buildSignature() });

  const pages = await printGroups(browser, [signedGroup, buildChangeOrderGroup(record)]);

  expect(countMatchesByPage(pages, /Client's copy/g)).toEqual([1, 0]);
  expect(countMatchesByPage(pages, /For approval/g)).toEqual([0, 1]);
});

for (const setup of PRINT_SETUPS) {
  test.describe(`14 change orders on ${setup.name}`, () => {
    let pages: PdfPage[];

    test.beforeAll(async ({ browser }) => {
      pages = await printGroups(browser, [buildChangeOrderGroup(buildPrintedJobRecord(14))], setup);
    });

    test('prints every change order whole on one page', () => {
      const headingCounts = countMatchesByPage(pages, /Change order \d+ Pending/g);

      expect(sum(headingCounts)).toBe(14);
      expect(countMatchesByPage(pages, /Soft decking/g)).toEqual(headingCounts);
    });

    test('keeps the signature lines with the total and the last change order', () => {
      expect(pages.at(-1)?.text).toContain('Change order 14 Pending');
      expect(pages.at(-1)?.text).toContain('This change $2,905.00');
      expect(pages.at(-1)?.text).toContain('Client signature, name and date');
    });

    test('prints no text smaller than 9 pt', () => {
      expect(measureMinFontSizePt(pages)).toBeGreaterThanOrEqual(9);
    });

    test('keeps text inside the margins', () => {
      expect(measureMarginPt(pages)).toBeGreaterThanOrEqual(MIN_MARGIN_PT);
    });
  });
}
