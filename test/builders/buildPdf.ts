import { PDFDocument } from '@cantoo/pdf-lib';

import type { Bytes } from '../../src/domain/bytes';

/** Builds a PDF with one page for each of `pageTexts`. `editPdf` runs before it is saved. */
export async function buildPdf(
  pageTexts: readonly string[],
  editPdf?: (pdf: PDFDocument) => void,
): Promise<Bytes> {
  const pdf = await PDFDocument.create();
  pageTexts.forEach((text) => pdf.addPage().drawText(text));
  editPdf?.(pdf);
  return new Uint8Array(await pdf.save({ addDefaultPage: false }));
}
