import { sumBy } from 'es-toolkit';

import { MAX_AMOUNT_MINOR, MAX_CHANGE_ORDER_PHOTO_COUNT } from '../limits';
import type { CurrencyCode } from '../money/currency';
import { formatMoney } from '../money/money';
import { translateMessage } from '../text/appTranslation';
import { calculateCosts, type ChangeOrderCosts, type CostTerms } from './changeOrderCosts';

export function formatPhotoLimitMessage(): string {
  return translateMessage('A change order holds at most {count} photos.', {
    count: MAX_CHANGE_ORDER_PHOTO_COUNT,
  });
}

export function formatTotalLimitMessage(currencyCode: CurrencyCode, locale: string): string {
  return translateMessage('The total can be at most {amount}.', {
    amount: formatMoney(MAX_AMOUNT_MINOR, currencyCode, locale),
  });
}

/** Returns null when the magnitude of the total exceeds `MAX_AMOUNT_MINOR`. */
export function calculateCostsWithinLimit(
  terms: CostTerms,
  currencyCode: CurrencyCode,
): ChangeOrderCosts | null {
  // `calculateCosts` throws beyond 2^53, so a floating-point estimate excludes that range first.
  const estimatedSubtotalMinor =
    (terms.flatPriceMinor ?? 0) +
    terms.laborHours * terms.rateMinor +
    sumBy(terms.materials, ({ qty, unitCostMinor }) => qty * unitCostMinor);
  if (estimatedSubtotalMinor > 2 * MAX_AMOUNT_MINOR) return null;

  const costs = calculateCosts(terms, currencyCode);
  return Math.abs(costs.totalMinor) > MAX_AMOUNT_MINOR ? null : costs;
}
