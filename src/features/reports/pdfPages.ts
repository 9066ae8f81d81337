import { PDFDict, PDFDocument, PDFName, type PDFPage } from '@cantoo/pdf-lib';

import type { Bytes } from '../../domain/bytes';

/** The entries that run a script or open an address. */
const ACTION_KEYS = ['A', 'AA'].map((name) => PDFName.of(name));

function deleteActions({ node, doc }: PDFPage): void {
  const annotations = (node.Annots()?.asArray() ?? []).map((entry) => doc.context.lookup(entry));
  for (const object of [node, ...annotations]) {
    if (object instanceof PDFDict) ACTION_KEYS.forEach((key) => object.delete(key));
  }
}

async function copyAllPages(source: PDFDocument, destination: PDFDocument): Promise<void> {
  const pages = await destination.copyPages(source, source.getPageIndices());
  pages.forEach((page) => destination.addPage(page));
}

async function serializePdf(pdf: PDFDocument): Promise<Bytes> {
  // Object streams would have to be deflated in JavaScript.
  return new Uint8Array(await pdf.save({ useObjectStreams: false }));
}

/**
 * Returns a PDF of only the pages of an untrusted one. Annotations stay, because a signature drawn
 * on a phone is one. Rejects when `pdfBytes` is malformed, has no page or needs a password.
 */
export async function extractPages(pdfBytes: Bytes): Promise<{ bytes: Bytes; pageCount: number }> {
  // Signing services encrypt with the empty password, to forbid edits.
  const source = await PDFDocument.load(pdfBytes, { password: '' });
  const pageCount = source.getPageCount();
  if (pageCount === 0) throw new RangeError('pdfBytes has no page');
  source.getPages().forEach(deleteActions);
  const destination = await PDFDocument.create();
  await copyAllPages(source, destination);
  return { bytes: await serializePdf(destination), pageCount };
}

/** Returns `pdfBytes` followed by the pages of each result of `extractPages`. */
export async function appendPages(pdfBytes: Bytes, appendedPdfs: readonly Bytes[]): Promise<Bytes> {
  // An incremental update keeps `pdfBytes` as is. A rewrite would copy each photo byte by byte.
  const destination = await PDFDocument.load(pdfBytes, {
    forIncrementalUpdate: true,
    updateMetadata: false,
  });
  for (const bytes of appendedPdfs) await copyAllPages(await PDFDocument.load(bytes), destination);
  return serializePdf(destination);
}
