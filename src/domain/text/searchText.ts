import { deburr, uniq } from 'es-toolkit';

const NON_ASCII_PATTERN = /[^ -~]+/g;
const ASCII_SEPARATOR_PATTERN = /[ -/:-@[-`{-~]+/g;

/** Returns lowercase words without accents, separated by single spaces: "o brien" from "O’Brien". */
export function normalizeForSearch(text: string): string {
  return text
    .replace(NON_ASCII_PATTERN, (characters) =>
      deburr(characters.normalize('NFKC')).replace(/[^\p{L}\p{M}\p{N}]|ʼ/gu, ' '),
    )
    .toLowerCase()
    .replace(ASCII_SEPARATOR_PATTERN, ' ')
    .trim();
}

export function removeRepeatedWords(text: string): string {
  return uniq(text.split(/\s+/)).join(' ');
}
