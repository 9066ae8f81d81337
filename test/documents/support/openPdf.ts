import type { PDFDocumentProxy } from 'pdfjs-dist';

/** Opens `pdfBytes` with PDF.js, passes the document to `task`, and closes it afterwards. */
export async function openPdf<Result>(
  pdfBytes: Uint8Array,
  task: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  // PDF.js is an ES module, and only its legacy build runs on Node.
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  // getDocument detaches the buffer that it receives, so it gets a copy.
  const pdf = await getDocument({ data: new Uint8Array(pdfBytes) }).promise;
  try {
    return await task(pdf);
  } finally {
    await pdf.destroy();
  }
}
