import type { CurrencyCode } from '../../domain/money/currency';
import { formatTotalRows, type NamedTotal } from '../../domain/pdf/documentSummary';
import type { Detail } from '../../ui/DetailList';

export function listTotalDetails(
  totals: readonly NamedTotal[],
  currency: CurrencyCode,
  locale: string,
): Detail[] {
  return formatTotalRows(totals, currency, locale).map(({ label, amount }) => ({
    label,
    value: amount,
  }));
}
