import { defineMessage, type Message } from '../text/translation';

export type PaperSize = 'letter' | 'a4';

export const PAPER_DIMENSIONS: Record<PaperSize, { widthPt: number; heightPt: number }> = {
  letter: { widthPt: 612, heightPt: 792 },
  a4: { widthPt: 595, heightPt: 842 },
};

/** The margin on each side of every sheet. */
export const PAGE_MARGIN_PT = 36;

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns the usual paper size of an ISO 3166 region. */
export function getRegionPaperSize(regionCode: string | null): PaperSize {
  return regionCode === null || LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}

export const PAPER_SIZE_LABELS: Record<PaperSize, Message> = {
  letter: defineMessage('[paper size] Letter'),
  a4: defineMessage('A4'),
};
