import { sum } from 'es-toolkit';
import type { CertificateContent } from '../domain/certificate/certificate';
import { listFrontPagePhotos } from '../domain/certificate/certificatePhotos';
import type { CertificateTextName } from '../domain/certificate/certificateText';
import type { PhotoSnapshot } from '../domain/photo/photo';
import { listStampRows } from '../domain/photo/stampText';
import type { DocumentOptions } from './documentInputs';
import { calculatePageLayout } from './pageLayout';
import { listBusinessDetails } from './parts/letterhead';
import { calculateFrameHeightPx } from './parts/photoRow';
import { estimateLineCount, type TextBox, truncateToLines } from './textFit';

export const MAX_FRONT_PHOTO_HEIGHT_PX = 296;

const TEXT_NAMES = ['workSummary', 'warranty', 'outstandingItems'] as const;

/** The heights and widths that the style sheets give to the parts of page 1. */
const FIXED_HEIGHT_PX = 292;
const PHOTO_LABELS_HEIGHT_PX = 37;
const TEXT_LABEL_HEIGHT_PX = 21;
const SMALL_LINE_HEIGHT_PX = 15;
const TEXT_LINE_HEIGHT_PX = 17;
const HEADLINE_TOTAL_HEIGHT_PX = 60;
const PRICE_ROW_HEIGHT_PX = 18;
const SHORT_STAMP_LINE_COUNT = 2;
const PRICE_COLUMN_WIDTH_PX = 244;

export interface FrontPageText {
  name: CertificateTextName;
  text: string;
  /** Whether `text` is an excerpt of what a later sheet prints in full. */
  isContinued: boolean;
}

export interface FrontPageLayout {
  /** False moves the captions and full stamps to a later sheet. Page 1 keeps each time and position. */
  hasFullStamps: boolean;
  /** How many rows fit under the headline total. */
  priceRowCount: number;
  texts: FrontPageText[];
}

function formatStampText({ stamp }: PhotoSnapshot, options: DocumentOptions): string {
  return listStampRows(stamp, options)
    .map(({ label, value }) => `${label} ${value}`)
    .join(' ');
}

function estimateFreeHeightPx(
  content: CertificateContent,
  hasFullStamps: boolean,
  options: DocumentOptions,
): number {
  const countLines = (text: string, widthPx: number): number =>
    estimateLineCount(text, { widthPx, fontSizePx: 12 });
  const countMaxLines = (texts: string[]): number =>
    Math.max(0, ...texts.map((text) => countLines(text, 310)));
  const { clientName, siteLabel, address, title, reference } = content.job;
  const photos = listFrontPagePhotos(content);
  const businessLines = listBusinessDetails(content.business, options.locale);
  const lineCounts = [
    Math.max(3, countLines(businessLines.map((line) => line.join(' ')).join('\n'), 420)),
    Math.max(2, countLines([clientName, siteLabel, address, title, reference].join(' '), 400)),
    hasFullStamps
      ? countMaxLines(photos.map(({ caption }) => caption)) +
        countMaxLines(photos.map((photo) => formatStampText(photo, options)))
      : SHORT_STAMP_LINE_COUNT,
  ];
  const photosHeightPx =
    photos.length > 0
      ? PHOTO_LABELS_HEIGHT_PX +
        calculateFrameHeightPx(photos, MAX_FRONT_PHOTO_HEIGHT_PX, options.paperSize)
      : 0;
  const { contentHeightPx } = calculatePageLayout(options.paperSize);
  return (
    contentHeightPx - FIXED_HEIGHT_PX - photosHeightPx - sum(lineCounts) * SMALL_LINE_HEIGHT_PX
  );
}

/** Returns the highest limit for each text at which `lineCounts` fit in `freeLineCount`. */
function calculateLineLimit(lineCounts: number[], freeLineCount: number): number {
  for (let limit = Math.max(...lineCounts); limit > 0; limit -= 1) {
    if (sum(lineCounts.map((count) => Math.min(count, limit))) <= freeLineCount) return limit;
  }
  return 0;
}

/** Fits the texts `names` into `heightPx`, cutting the longest first. */
function fitTexts(
  content: CertificateContent,
  names: (typeof TEXT_NAMES)[number][],
  box: TextBox,
  heightPx: number,
): FrontPageText[] {
  const lineLimit = calculateLineLimit(
    names.map((name) => estimateLineCount(content[name], box)),
    (heightPx - names.length * TEXT_LABEL_HEIGHT_PX) / TEXT_LINE_HEIGHT_PX,
  );
  return names.map((name) => {
    const text = content[name];
    if (lineLimit === 0) return { name, text: '', isContinued: true };
    if (estimateLineCount(text, box) <= lineLimit) return { name, text, isContinued: false };
    const excerpt = truncateToLines(text, box, lineLimit);
    return { name, text: excerpt, isContinued: excerpt.endsWith('…') };
  });
}

/** Decides what fits on page 1 beside the photos, whose size never depends on any text. */
export function calculateFrontPageLayout(
  content: CertificateContent,
  options: DocumentOptions,
): FrontPageLayout {
  const { contentWidthPx } = calculatePageLayout(options.paperSize);
  const box = { widthPx: contentWidthPx - PRICE_COLUMN_WIDTH_PX, fontSizePx: 13 };
  const names = TEXT_NAMES.filter((name) => content[name].trim() !== '');
  const minHeightPx = Math.max(
    HEADLINE_TOTAL_HEIGHT_PX,
    names.length * (TEXT_LABEL_HEIGHT_PX + TEXT_LINE_HEIGHT_PX),
  );
  const hasFullStamps = estimateFreeHeightPx(content, true, options) >= minHeightPx;
  const freeHeightPx = estimateFreeHeightPx(content, hasFullStamps, options);
  return {
    hasFullStamps,
    priceRowCount: Math.floor((freeHeightPx - HEADLINE_TOTAL_HEIGHT_PX) / PRICE_ROW_HEIGHT_PX),
    texts: fitTexts(content, names, box, freeHeightPx),
  };
}
