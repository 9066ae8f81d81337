import { memoize } from 'es-toolkit';

export const getDecimalSeparator = memoize((locale: string): '.' | ',' =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
);

export function isGroupSeparator(character: string, locale: string): boolean {
  return new Intl.NumberFormat(locale).format(1_000_000).includes(character);
}

/**
 * Formats a number, or a decimal string, with the locale's decimal separator and no grouping.
 * `parseNumber` reads the result back unambiguously.
 */
export function formatPlainNumber(value: number | string, locale: string): string {
  return String(value).replace('.', getDecimalSeparator(locale));
}
