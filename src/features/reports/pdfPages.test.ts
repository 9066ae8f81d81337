import type { PDFDocument } from '@cantoo/pdf-lib';

import { buildPdf } from '../../../test/builders/buildPdf';
import { extractPages } from './pdfPages';

function addScriptedStamp(pdf: PDFDocument) {
  const annotation = pdf.context.obj({ Subtype: 'Stamp', A: { S: 'JavaScript' } });
  pdf.getPage(0).node.addAnnot(pdf.context.register(annotation));
}

it('counts the pages', async () => {
  const { pageCount } = await extractPages(await buildPdf(['One', 'Two']));

  expect(pageCount).toBe(2);
});

it('keeps an annotation', async () => {
  const { bytes } = await extractPages(await buildPdf(['One'], addScriptedStamp));

  expect(Buffer.from(bytes).toString('latin1')).toContain('/Subtype /Stamp');
});

it("deletes an annotation's script", async () => {
  const { bytes } = await extractPages(await buildPdf(['One'], addScriptedStamp));

  expect(Buffer.from(bytes).toString('latin1')).not.toContain('/JavaScript');
});

it('rejects a PDF that needs a password', async () => {
  const pdfBytes = await buildPdf(['One'], (pdf) => pdf.encrypt({ userPassword: 'secret' }));

  await expect(extractPages(pdfBytes)).rejects.toThrow(/password/i);
});

it('rejects a PDF with no page', async () => {
  await expect(extractPages(await buildPdf([]))).rejects.toThrow('pdfBytes has no page');
});
