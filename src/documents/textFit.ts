import { sumBy } from 'es-toolkit';
import { splitLines } from './parts/userText';

/** A document runs no script, so text is fitted by an estimate that errs on the wide side. */
export interface TextBox {
  widthPx: number;
  fontSizePx: number;
}

/** The widest letters and all scripts from Devanagari on; then capitals, digits, Greek and Cyrillic. */
function estimateWidthEm(character: string): number {
  if (/[MW@%]/.test(character) || character >= '\u0900') return 1.05;
  return /[A-Z0-9mw\u0370-\u052F]/.test(character) ? 0.74 : 0.5;
}

/** Each line of `text` starts a paragraph. */
export function estimateLineCount(text: string, { widthPx, fontSizePx }: TextBox): number {
  return sumBy(splitLines(text), (line) =>
    Math.ceil((sumBy(Array.from(line), estimateWidthEm) * fontSizePx) / widthPx),
  );
}

/** Runs the lines of `text` together, and ends it with an ellipsis if it exceeds `maxLineCount`. */
export function truncateToLines(text: string, box: TextBox, maxLineCount: number): string {
  let remainingEm = (maxLineCount * box.widthPx) / box.fontSizePx;
  let excerpt = '';
  for (const character of splitLines(text).join(' · ')) {
    remainingEm -= estimateWidthEm(character);
    if (remainingEm < 0) return `${excerpt.replace(/[\s,.]+\S{0,15}$/u, '')}…`;
    excerpt += character;
  }
  return excerpt;
}
