import { compact, deburr } from 'es-toolkit';

const MAX_PART_LENGTH = 40;

/**
 * Joins `parts` into a name that every file system, URI parser and carrier accepts:
 * "Certificate_Jose-Munoz_2027-03-01.pdf". A part with no Latin letter or digit is left out.
 */
export function createFileName(parts: readonly string[], extension: string): string {
  const safeParts = parts.map((part) =>
    deburr(part)
      .replace(/['’]/g, '')
      .replace(/[^A-Za-z0-9]+/g, '-')
      .slice(0, MAX_PART_LENGTH)
      .replace(/^-|-$/g, ''),
  );
  return `${compact(safeParts).join('_')}.${extension}`;
}
