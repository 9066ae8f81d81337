import { type Browser, expect, test } from '@playwright/test';
import { range } from 'es-toolkit';

import { renderCertificateHtml } from '../../src/documents/certificateHtml';
import type { CertificateDocument } from '../../src/documents/documentInputs';
import type { CertificateTexts } from '../../src/domain/certificate/certificate';
import { listWorkPhotos } from '../../src/domain/certificate/certificatePhotos';
import { createPhotoSnapshot } from '../../src/domain/photo/photo';
import { buildTerms } from '../builders/buildChangeOrder';
import { buildPhoto } from '../builders/buildPhoto';
import { buildCertificateDocument } from './builders/buildCertificateDocument';
import {
  buildFullCertificateDocument,
  buildLongestTexts,
} from './builders/buildFullCertificateDocument';
import { buildPhotoUris } from './builders/buildPhotoUris';
import { LANDSCAPE, PORTRAIT } from './builders/buildPrintedJobRecord';
import {
  countBlankPages,
  joinPageTexts,
  measureMarginPt,
  measureMinFontSizePt,
  MIN_MARGIN_PT,
} from './support/pageMeasurements';
import { IOS_LETTER_SETUP, PRINT_SETUPS } from './support/printSetups';
import { type PdfPage, readPdfPages } from './support/readPdfPages';

const ENGLISH_TEXT = 'Removed the old shingles and installed new flashing at the north chimney. ';

async function printCertificate(
  browser: Browser,
  document: CertificateDocument,
  setup = IOS_LETTER_SETUP,
) {
  const photoUris = await buildPhotoUris(listWorkPhotos(document.content));
  const html = renderCertificateHtml(document, { ...setup.options, photoUris });
  return readPdfPages(await setup.printHtml(browser, html));
}

for (const setup of PRINT_SETUPS) {
  test(`page 1 fits with every text at its limit on ${setup.name}`, async ({ browser }) => {
    const pages = await printCertificate(
      browser,
      buildFullCertificateDocument(ENGLISH_TEXT),
      setup,
    );

    expect(pages[1]?.text).toContain('Continuation sheet');
  });
}

for (const { name, sampleText } of [
  { name: 'Japanese', sampleText: '屋根の防水工事と下地の交換を完了しました。' },
  { name: 'Arabic', sampleText: 'تم استبدال ألواح السقف التالفة وتركيب عزل جديد. ' },
  { name: 'one unbroken word', sampleText: 'W' },
  { name: 'one character a line', sampleText: 'a\n' },
]) {
  test(`page 1 fits the longest optional texts in ${name}`, async ({ browser }) => {
    const { workSummary, warranty, outstandingItems } = buildLongestTexts(sampleText);

    const pages = await printCertificate(
      browser,
      buildCertificateDocument({ workSummary, warranty, outstandingItems }),
    );

    expect(pages[1]?.text).toContain('Continuation sheet');
    expect(measureMinFontSizePt(pages)).toBeGreaterThanOrEqual(9);
  });
}

for (const { name, beforeSize, afterSize } of [
  { name: 'portrait', beforeSize: PORTRAIT, afterSize: PORTRAIT },
  { name: 'mixed', beforeSize: LANDSCAPE, afterSize: PORTRAIT },
]) {
  test(`page 1 fits a ${name} pair`, async ({ browser }) => {
    const document = buildCertificateDocument({
      beforePhoto: createPhotoSnapshot(buildPhoto(beforeSize)),
      afterPhoto: createPhotoSnapshot(buildPhoto(afterSize)),
    });

    const pages = await printCertificate(browser, document);

    expect(pages.length).toBe(2);
  });
}

test.describe('a portrait pair', () => {
  function buildPortraitCertificate(texts: CertificateTexts) {
    return buildCertificateDocument({
      beforePhoto: createPhotoSnapshot(buildPhoto(PORTRAIT)),
      afterPhoto: createPhotoSnapshot(buildPhoto(PORTRAIT)),
      ...texts,
    });
  }

  test('leaves room on page 1 for three texts of a usual length', async ({ browser }) => {
    const document = buildPortraitCertificate({
      workSummary: ENGLISH_TEXT.repeat(3),
      warranty: ENGLISH_TEXT.repeat(5),
      outstandingItems: ENGLISH_TEXT,
    });

    const pages = await printCertificate(browser, document);

    expect(pages[0]?.text.match(/north chimney/g)).toHaveLength(9);
  });

  for (const setup of PRINT_SETUPS) {
    test(`fits page 1 with the longest texts on ${setup.name}`, async ({ browser }) => {
      const { workSummary, warranty, outstandingItems } = buildLongestTexts(ENGLISH_TEXT);
      const document = buildPortraitCertificate({ workSummary, warranty, outstandingItems });

      const pages = await printCertificate(browser, document, setup);

      expect(pages[1]?.text).toContain('Continuation sheet');
    });
  }
});

for (const changeOrderCount of [1, 2, 3, 4]) {
  test(`${changeOrderCount} change orders with portrait photos fit on page 2`, async ({
    browser,
  }) => {
    const document = buildCertificateDocument({ changeOrderCount });
    const photos = [createPhotoSnapshot(buildPhoto(PORTRAIT))];
    const items = document.content.items.map((item) => ({
      ...item,
      content: { ...item.content, photos },
    }));

    const pages = await printCertificate(browser, {
      ...document,
      content: { ...document.content, items },
    });

    expect(pages.length).toBe(2);
  });
}

test.describe('a page 1 that cannot fit', () => {
  let pages: PdfPage[];

  test.beforeAll(async ({ browser }) => {
    pages = await printCertificate(browser, buildFullCertificateDocument('W'));
  });

  test('moves the signatures onto an extra page', () => {
    expect(pages[2]?.text).toContain('Continuation sheet');
    expect(pages[1]?.text).toContain('Client, signed');
  });

  test('keeps text inside the margins', () => {
    expect(measureMarginPt(pages)).toBeGreaterThanOrEqual(MIN_MARGIN_PT);
  });

  test('prints no text smaller than 9 pt', () => {
    expect(measureMinFontSizePt(pages)).toBeGreaterThanOrEqual(9);
  });
});

test.describe('a certificate whose items are taller than a page', () => {
  let pages: PdfPage[];

  test.beforeAll(async ({ browser }) => {
    const terms = buildTerms({
      description: buildLongestTexts(ENGLISH_TEXT).description,
      materials: range(50).map(() => ({ name: 'Rafter', qty: 1, unitCostMinor: 100 })),
    });
    pages = await printCertificate(
      browser,
      buildCertificateDocument({ changeOrderCount: 2, changeOrderTerms: terms }),
    );
  });

  test('prints every material line', () => {
    expect(joinPageTexts(pages).match(/Rafter/g)).toHaveLength(100);
  });

  test('keeps text inside the margins', () => {
    expect(measureMarginPt(pages)).toBeGreaterThanOrEqual(MIN_MARGIN_PT);
  });

  test('has no blank page', () => {
    expect(countBlankPages(pages)).toBe(0);
  });
});
