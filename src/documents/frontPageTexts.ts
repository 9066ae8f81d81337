import { clamp, sortBy, sumBy } from 'es-toolkit';
import type { CertificateContent } from '../domain/certificate/certificate';
import { estimateLineCount, type TextBox, truncateToLines } from './textFit';

const TEXT_NAMES = ['workSummary', 'warranty', 'outstandingItems'] as const;
type TextName = (typeof TEXT_NAMES)[number];

/** The signed statement refers to the outstanding items, so they are cut last. */
const NAMES_BY_PRIORITY: TextName[] = ['outstandingItems', 'workSummary', 'warranty'];

const FONT_SIZE_PX = 13;
const LABEL_HEIGHT_PX = 21;
const LINE_HEIGHT_PX = 17;

export interface FrontPageText {
  name: TextName;
  text: string;
  /** Whether `text` is an excerpt of what a later sheet prints in full. */
  isContinued: boolean;
}

/** Shares `lineCount` lines among `texts` by priority. Each keeps one line while there are enough. */
function truncateTexts(texts: FrontPageText[], box: TextBox, lineCount: number): FrontPageText[] {
  const sortedTexts = sortBy(texts, [({ name }) => NAMES_BY_PRIORITY.indexOf(name)]);
  let freeLineCount = lineCount;
  const excerpts = sortedTexts.map(({ name, text }, index) => {
    const reservedLineCount = sortedTexts.length - index - 1;
    const maxLineCount = clamp(freeLineCount - reservedLineCount, 1, freeLineCount);
    const excerpt = maxLineCount > 0 ? truncateToLines(text, box, maxLineCount) : '';
    freeLineCount -= Math.min(maxLineCount, estimateLineCount(excerpt, box));
    return { name, text: excerpt, isContinued: excerpt === '' || excerpt.endsWith('…') };
  });
  return sortBy(excerpts, [({ name }) => TEXT_NAMES.indexOf(name)]);
}

/** Fits the work summary, warranty and outstanding items of `content` into a box on page 1. */
export function fitFrontPageTexts(
  content: CertificateContent,
  widthPx: number,
  heightPx: number,
): FrontPageText[] {
  const box = { widthPx, fontSizePx: FONT_SIZE_PX };
  const texts = TEXT_NAMES.map((name) => ({
    name,
    text: content[name],
    isContinued: false,
  })).filter(({ text }) => text.trim() !== '');
  const lineCount = Math.floor((heightPx - texts.length * LABEL_HEIGHT_PX) / LINE_HEIGHT_PX);
  const neededLineCount = sumBy(texts, ({ text }) => estimateLineCount(text, box));
  return neededLineCount <= lineCount ? texts : truncateTexts(texts, box, Math.max(0, lineCount));
}
