import { IOS_PRINT_SCALE, printPdf } from '../../../dev/node/printPdf';
import type { DocumentOptions } from '../../../src/documents/documentInputs';
import type { PaperSize } from '../../../src/domain/paperSize';
import { buildDocumentOptions } from '../builders/buildDocumentOptions';

export interface PrintSetup {
  name: string;
  options: DocumentOptions;
  printHtml: (html: string) => Promise<Uint8Array>;
}

function createPrintSetup(name: string, paperSize: PaperSize, scale: number): PrintSetup {
  return {
    name,
    options: buildDocumentOptions({ paperSize }),
    printHtml: (html) => printPdf(html, paperSize, { scale }),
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
