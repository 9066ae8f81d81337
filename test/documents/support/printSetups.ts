import type { Browser } from '@playwright/test';

import { IOS_PRINT_SCALE } from '../../../dev/node/printPdf';
import type { DocumentOptions } from '../../../src/documents/documentInputs';
import type { PaperSize } from '../../../src/domain/pdf/paperSize';
import { buildDocumentOptions } from '../builders/buildDocumentOptions';

export interface PrintSetup {
  name: string;
  options: DocumentOptions;
  /** Prints as `printPdf` does, without the cost of launching a browser for each document. */
  printHtml: (browser: Browser, html: string) => Promise<Uint8Array>;
}

function createPrintSetup(name: string, paperSize: PaperSize, scale: number): PrintSetup {
  return {
    name,
    options: buildDocumentOptions({ paperSize }),
    async printHtml(browser, html) {
      const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
      await page.setContent(html);
      const pdfBytes = await page.pdf({ format: paperSize, scale });
      await page.close();
      return pdfBytes;
    },
  };
}

/** The setup with the least height. */
export const IOS_LETTER_SETUP = createPrintSetup(
  'Letter at the iOS scale',
  'letter',
  IOS_PRINT_SCALE,
);

export const PRINT_SETUPS = [
  createPrintSetup('Letter at the Android scale', 'letter', 1),
  IOS_LETTER_SETUP,
  createPrintSetup('A4 at the Android scale', 'a4', 1),
  createPrintSetup('A4 at the iOS scale', 'a4', IOS_PRINT_SCALE),
];
