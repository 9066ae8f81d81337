import { compact, deburr } from 'es-toolkit';

/** At 4 bytes a character, one part and a few short ones stay within a file name's 255 bytes. */
const MAX_PART_LENGTH = 40;

const LATIN_LETTER_PATTERN = /[A-Za-z\u00C0-\u024F][\u0300-\u036F]*/g;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

function sanitizePart(part: string): string {
  const words = part
    .normalize('NFC')
    .replace(LATIN_LETTER_PATTERN, (letter) => deburr(letter))
    .replace(/['’]/g, '')
    .match(WORD_PATTERN);
  return Array.from(words?.join('-') ?? '')
    .slice(0, MAX_PART_LENGTH)
    .join('')
    .replace(/-$/, '');
}

/**
 * Joins the letters and digits of `parts`, in any script: "Certificate_Jose-Munoz_2027-03-01.pdf".
 * Latin letters lose their accents. Percent-encode the result before it goes into a URI.
 */
export function createFileName(parts: readonly string[], extension: string): string {
  return `${compact(parts.map(sanitizePart)).join('_')}.${extension}`;
}
