import { sumBy } from 'es-toolkit';
import type { CertificateContent } from '../domain/certificate/certificate';
import { listFrontPagePhotos } from '../domain/certificate/certificatePhotos';
import { hasAmounts, listSupportingTotals } from '../domain/certificate/certificateTotals';
import { calculateAspectRatio } from '../domain/photo/photoGeometry';
import { listStampRows } from '../domain/photo/stampText';
import { formatShortHash } from '../domain/seal';
import type { DocumentOptions } from './documentInputs';
import { fitFrontPageTexts, type FrontPageText } from './frontPageTexts';
import { calculatePageLayout } from './pageLayout';
import { listBusinessDetails } from './parts/letterhead';
import { calculateFrameHeightPx, PHOTOS_PER_ROW } from './parts/photoRow';
import { estimateLineCount } from './textFit';

export const MAX_FRONT_PHOTO_HEIGHT_PX = 296;

/** The heights and widths that the style sheets give to the parts of page 1. */
const FIXED_HEIGHT_PX = 312;
const PHOTO_LABELS_HEIGHT_PX = 37;
const SMALL_LINE_HEIGHT_PX = 15;
const HEADLINE_TOTAL_HEIGHT_PX = 60;
const PRICE_ROW_HEIGHT_PX = 18;
const SHORT_STAMP_HEIGHT_PX = 2 * SMALL_LINE_HEIGHT_PX;
const PRICE_COLUMN_WIDTH_PX = 244;
const BUSINESS_DETAILS_BOX = { widthPx: 420, minLineCount: 3 };
const JOB_DETAILS_BOX = { widthPx: 400, minLineCount: 2 };
const STAMP_WIDTH_PX = 310;
const SIDE_TEXT_WIDTH_PX = 210;
const SIDE_STAMP_WIDTH_PX = 170;

/** A little over 3:4, the widest photo that keeps its size beside the side column. */
const MAX_PORTRAIT_ASPECT_RATIO = 0.76;

export interface FrontPageLayout {
  /** True puts the price and the texts beside the photos, and false under them. */
  hasSideColumn: boolean;
  /** False moves the captions and full stamps to a later sheet. Page 1 keeps each time and position. */
  hasFullStamps: boolean;
  /** How many rows fit under the headline total. */
  priceRowCount: number;
  texts: FrontPageText[];
}

function estimateSmallTextHeightPx(
  text: string,
  { widthPx, minLineCount = 0 }: { widthPx: number; minLineCount?: number },
): number {
  const lineCount = estimateLineCount(text, { widthPx, fontSizePx: 12 });
  return Math.max(minLineCount, lineCount) * SMALL_LINE_HEIGHT_PX;
}

/** Estimates the height between the job details and the attestation. */
function estimateBodyHeightPx(
  { business, job }: CertificateContent,
  options: DocumentOptions,
): number {
  const { clientName, siteLabel, address, title, reference } = job;
  const businessLines = listBusinessDetails(business, options.locale).map((line) => line.join(' '));
  return (
    calculatePageLayout(options.paperSize).contentHeightPx -
    FIXED_HEIGHT_PX -
    estimateSmallTextHeightPx(businessLines.join('\n'), BUSINESS_DETAILS_BOX) -
    estimateSmallTextHeightPx(
      [clientName, siteLabel, address, title, reference].join(' '),
      JOB_DETAILS_BOX,
    )
  );
}

/** Estimates the height of the body that the photos leave, before their stamps. */
function estimateFreeHeightPx(content: CertificateContent, options: DocumentOptions): number {
  const photos = listFrontPagePhotos(content);
  const bodyHeightPx = estimateBodyHeightPx(content, options);
  if (photos.length === 0) return bodyHeightPx;
  const frameHeightPx = calculateFrameHeightPx(
    photos,
    MAX_FRONT_PHOTO_HEIGHT_PX,
    options.paperSize,
  );
  return bodyHeightPx - PHOTO_LABELS_HEIGHT_PX - frameHeightPx;
}

/** Estimates the height of the captions and the full stamps, each in a column of `widthPx`. */
function estimateStampsHeightPx(
  content: CertificateContent,
  widthPx: number,
  options: DocumentOptions,
): number {
  const photos = listFrontPagePhotos(content);
  const stampTexts = photos.map(({ stamp, sealHash }) => {
    const rowTexts = listStampRows(stamp, options).map(({ label, value }) => `${label} ${value}`);
    return [...rowTexts, formatShortHash(sealHash)].join(' ');
  });
  return sumBy([photos.map(({ caption }) => caption), stampTexts], (texts) =>
    Math.max(0, ...texts.map((text) => estimateSmallTextHeightPx(text, { widthPx }))),
  );
}

function createStackedLayout(
  content: CertificateContent,
  hasFullStamps: boolean,
  options: DocumentOptions,
): FrontPageLayout {
  const stampsHeightPx = hasFullStamps
    ? estimateStampsHeightPx(content, STAMP_WIDTH_PX, options)
    : SHORT_STAMP_HEIGHT_PX;
  const heightPx = estimateFreeHeightPx(content, options) - stampsHeightPx;
  const widthPx = calculatePageLayout(options.paperSize).contentWidthPx - PRICE_COLUMN_WIDTH_PX;
  return {
    hasSideColumn: false,
    hasFullStamps,
    priceRowCount: Math.floor((heightPx - HEADLINE_TOTAL_HEIGHT_PX) / PRICE_ROW_HEIGHT_PX),
    texts: fitFrontPageTexts(content, widthPx, heightPx),
  };
}

function createSideColumnLayout(
  content: CertificateContent,
  options: DocumentOptions,
): FrontPageLayout {
  const stampsHeightPx = estimateStampsHeightPx(content, SIDE_STAMP_WIDTH_PX, options);
  const priceRowCount = listSupportingTotals(content).length;
  const priceHeightPx = hasAmounts(content)
    ? HEADLINE_TOTAL_HEIGHT_PX + priceRowCount * PRICE_ROW_HEIGHT_PX
    : 0;
  return {
    hasSideColumn: true,
    hasFullStamps: stampsHeightPx <= estimateFreeHeightPx(content, options),
    priceRowCount,
    texts: fitFrontPageTexts(
      content,
      SIDE_TEXT_WIDTH_PX,
      estimateBodyHeightPx(content, options) - priceHeightPx,
    ),
  };
}

/**
 * Decides what fits on page 1 with the photos, whose size never depends on any text. Two portrait
 * photos leave a column beside them. Under any others, the stamps are shortened before a text is.
 */
export function calculateFrontPageLayout(
  content: CertificateContent,
  options: DocumentOptions,
): FrontPageLayout {
  const photos = listFrontPagePhotos(content);
  const portraitPhotos = photos.filter(
    ({ stamp }) => calculateAspectRatio(stamp) <= MAX_PORTRAIT_ASPECT_RATIO,
  );
  if (portraitPhotos.length === PHOTOS_PER_ROW) return createSideColumnLayout(content, options);
  const layout = createStackedLayout(content, true, options);
  const isComplete =
    layout.priceRowCount >= 0 && !layout.texts.some(({ isContinued }) => isContinued);
  return isComplete || photos.length === 0 ? layout : createStackedLayout(content, false, options);
}
