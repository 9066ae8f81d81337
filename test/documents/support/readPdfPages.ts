import { range } from 'es-toolkit';
import type { PDFPageProxy } from 'pdfjs-dist';

import { openPdf } from './openPdf';

type Matrix = [number, number, number, number, number, number];

export interface PdfTextRun {
  text: string;
  fontSizePt: number;
  /** The distance from the run's baseline or ends to the nearest edge of the page. */
  edgeDistancePt: number;
}

export interface PdfPage {
  /** All of the page's text in drawing order, with each sequence of white space as one space. */
  text: string;
  textRuns: PdfTextRun[];
}

async function readPage(page: PDFPageProxy): Promise<PdfPage> {
  const { width: widthPt, height: heightPt } = page.getViewport({ scale: 1 });
  const textItems = (await page.getTextContent()).items.filter((item) => 'str' in item);
  const text = textItems.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
  const textRuns = textItems
    .filter(({ str }) => str.trim() !== '')
    .map(({ str, transform, width, height }) => {
      const [, , , , x, y] = transform as Matrix;
      const edgeDistancePt = Math.min(x, y, widthPt - x - width, heightPt - y);
      return { text: str, fontSizePt: height, edgeDistancePt };
    });
  return { text: text.replace(/\s+/g, ' ').trim(), textRuns };
}

/** Reads the text of every page, with its printed size and position. */
export function readPdfPages(pdfBytes: Uint8Array): Promise<PdfPage[]> {
  return openPdf(pdfBytes, (pdf) =>
    Promise.all(
      range(1, pdf.numPages + 1).map((pageNumber) => pdf.getPage(pageNumber).then(readPage)),
    ),
  );
}
