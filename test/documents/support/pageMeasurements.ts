import { round } from 'es-toolkit';

import type { PdfPage, PdfTextRun } from './readPdfPages';

/** Half an inch, less the point that Chromium loses to rounding when it scales a page. */
export const MIN_MARGIN_PT = 35;

/** The texts of the running footer, which is inside the bottom margin. */
const FOOTER_PATTERN =
  /^(Page \d+ of \d+$|Certificate of Completion No\.|Change Orders? No\.|Job Report, )/;

function listBodyRuns({ textRuns }: PdfPage): PdfTextRun[] {
  return textRuns.filter(({ text }) => !FOOTER_PATTERN.test(text));
}

/** Measures the smallest distance from body text to an edge of any page, in whole points. */
export function measureMarginPt(pages: readonly PdfPage[]): number {
  return round(Math.min(...pages.flatMap(listBodyRuns).map((run) => run.edgeDistancePt)));
}

/** Measures the smallest printed font size, to a tenth of a point. */
export function measureMinFontSizePt(pages: readonly PdfPage[]): number {
  return round(Math.min(...pages.flatMap((page) => page.textRuns).map((run) => run.fontSizePt)), 1);
}

export function countBlankPages(pages: readonly PdfPage[]): number {
  return pages.filter((page) => listBodyRuns(page).length === 0).length;
}

/** Counts the matches of the global `pattern` on each page. */
export function countMatchesByPage(pages: readonly PdfPage[], pattern: RegExp): number[] {
  return pages.map(({ text }) => [...text.matchAll(pattern)].length);
}

export function joinPageTexts(pages: readonly PdfPage[]): string {
  return pages.map(({ text }) => text).join(' ');
}
