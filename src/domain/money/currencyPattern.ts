import { compact, escapeRegExp } from 'es-toolkit';
import type { CurrencyCode } from './currency';
import { formatMoney } from './money';

const DOLLAR_WORDS = 'dollars?|bucks|d[oó]lar(?:es)?';

/** Regular expressions for the names that people type and `Intl` does not format. */
const CURRENCY_WORDS: Partial<Record<CurrencyCode, string>> = {
  AUD: DOLLAR_WORDS,
  CAD: DOLLAR_WORDS,
  CHF: 'S?Fr',
  CNY: '元|yuan|RMB',
  EUR: 'euros?',
  GBP: 'pounds?|quid',
  INR: 'Rs|rupees?',
  JPY: '円|yen',
  KRW: '원|won',
  MXN: 'pesos?',
  NZD: DOLLAR_WORDS,
  TWD: '元',
  USD: `US|${DOLLAR_WORDS}`,
};

/** The dash that stands for "no cents": "85,-", "85.--", "85/-". */
const WHOLE_AMOUNT_DASH = '(?<=[.,])--?|[:/]-';

/** Matches the end of a price per unit: "/hr", "per sq ft", "each". */
export const PER_UNIT_PATTERN =
  /(?:(?:\/ ?|\b(?:per|an?|por|la) )\p{L}[\p{L} .-]*[23]?|each|ea\.?|c\/u)$/iu;

/** Matches those ends that mean "per hour" or "per man-hour". */
export const PER_HOUR_PATTERN =
  /(?:\/ ?|\b(?:per|an?|por|la) )(?:(?:man|labou?r)[ -]?)?(?:h|hrs?|hours?|hora(?:[ -]hombre)?|std)\.?$/i;

/**
 * Matches what may be typed around an amount: "CAD", "CA$" or "$", and a unit such as "/hr".
 * Another currency's symbol does not match, so "€85" is never read as 85 dollars.
 */
export function createCurrencyPattern(currencyCode: CurrencyCode, locale: string): RegExp {
  const symbols = [locale, 'en-US'].map((symbolLocale) =>
    formatMoney(0, currencyCode, symbolLocale)
      .normalize('NFKC')
      .replace(/\p{Nd}(?:.\p{Nd}+)?|[\s\p{Cf}]/gu, ''),
  );
  const signs = symbols.join('').match(/\p{Sc}/gu) ?? [];
  const names = compact([currencyCode, ...symbols.map(escapeRegExp), CURRENCY_WORDS[currencyCode]]);
  const name = `(?:${names.join('|')})`;
  const sign = `[${signs.join('')}]`;
  // A point after a name needs a space: "Q.50" could mean 50 or 0.50.
  const prefix = String.raw`^(?:${name}(?:\. |(?!\.)))? ?${sign}?`;
  const suffix = String.raw`(?:${WHOLE_AMOUNT_DASH})? ?${sign}? ?(?:${name}\.?)? ?(?:${PER_UNIT_PATTERN.source}|$)`;
  return new RegExp(`${prefix}|${suffix}`, 'giu');
}
