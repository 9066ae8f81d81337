import { PAGE_MARGIN_PT, PAPER_DIMENSIONS, type PaperSize } from '../domain/pdf/paperSize';

const PX_PER_PT = 96 / 72;

export const COLUMN_GAP_PX = 16;

/** The geometry of one sheet, in CSS pixels. */
export interface PageLayout {
  marginPx: number;
  contentWidthPx: number;
  contentHeightPx: number;
}

export function calculatePageLayout(paperSize: PaperSize): PageLayout {
  const { widthPt, heightPt } = PAPER_DIMENSIONS[paperSize];
  return {
    marginPx: PAGE_MARGIN_PT * PX_PER_PT,
    contentWidthPx: Math.floor((widthPt - 2 * PAGE_MARGIN_PT) * PX_PER_PT),
    contentHeightPx: Math.floor((heightPt - 2 * PAGE_MARGIN_PT) * PX_PER_PT),
  };
}
