import { formatPlainNumber } from '../text/numberText';

/** The most decimals that a quantity, an hour count or a percentage may have. */
export const MAX_QUANTITY_DECIMALS = 4;

export const MINUTES_PER_HOUR = 60;

/**
 * Every quantity is a fraction with this denominator, the least common multiple of 10,000 and 60.
 * Four decimals, thirds and whole minutes are therefore all exact.
 */
export const QUANTITY_DENOMINATOR = 30_000;

/** Returns the numerator of `quantity` over `QUANTITY_DENOMINATOR`. */
export function getNumerator(quantity: number): number {
  return Math.round(quantity * QUANTITY_DENOMINATOR);
}

function hasAtMostDecimals(value: number, decimalCount: number): boolean {
  return Number(value.toFixed(decimalCount)) === value;
}

function findGreatestCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : findGreatestCommonDivisor(right, left % right);
}

/** Formats a quantity as a decimal, or as a fraction where no decimal is exact: "1.5", "1 1/3". */
export function formatQuantity(quantity: number, locale: string): string {
  if (hasAtMostDecimals(quantity, MAX_QUANTITY_DECIMALS)) {
    return formatPlainNumber(quantity, locale);
  }
  const numerator = getNumerator(quantity) % QUANTITY_DENOMINATOR;
  const divisor = findGreatestCommonDivisor(numerator, QUANTITY_DENOMINATOR);
  const fractionText = `${numerator / divisor}/${QUANTITY_DENOMINATOR / divisor}`;
  return quantity < 1 ? fractionText : `${Math.floor(quantity)} ${fractionText}`;
}

/** Formats hours as a decimal, or with minutes where no decimal is exact: "1.5", "1:20". */
export function formatHours(hours: number, locale: string): string {
  const minutes = Math.round(hours * MINUTES_PER_HOUR);
  const isWholeMinutes = getNumerator(minutes / MINUTES_PER_HOUR) === getNumerator(hours);
  if (!isWholeMinutes || hasAtMostDecimals(hours, MAX_QUANTITY_DECIMALS)) {
    return formatQuantity(hours, locale);
  }
  return `${Math.floor(hours)}:${String(minutes % MINUTES_PER_HOUR).padStart(2, '0')}`;
}
