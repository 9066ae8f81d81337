import { formatMoney } from '../money/money';
import { formatCount } from '../text/countText';
import { formatPlainNumber } from '../text/numberText';
import type { ChangeOrderContent, ChangeOrderSummaryContent } from './changeOrderContent';

/** One line of a price table. */
export interface AmountRow {
  label: string;
  /** How the amount was calculated: "2 h × $85.00". */
  detail?: string;
  amount: string;
}

/** Lists the labor, material and tax lines of a change order, without its total. */
export function listCostRows(
  { terms, costs, currency }: Pick<ChangeOrderContent, 'terms' | 'costs' | 'currency'>,
  locale: string,
): AmountRow[] {
  const formatAmount = (amountMinor: number): string => formatMoney(amountMinor, currency, locale);
  const rows: AmountRow[] = [];
  if (terms.laborHours > 0) {
    rows.push({
      label: 'Labor',
      detail: `${formatPlainNumber(terms.laborHours, locale)} h × ${formatAmount(terms.rateMinor)}`,
      amount: formatAmount(costs.laborMinor),
    });
  }
  terms.materials.forEach(({ name, qty, unitCostMinor }, index) => {
    rows.push({
      label: name,
      detail: `${formatPlainNumber(qty, locale)} × ${formatAmount(unitCostMinor)}`,
      amount: formatAmount(costs.materialLinesMinor[index] ?? 0),
    });
  });
  if (terms.tax) {
    const taxBase = terms.tax.base === 'all' ? 'labor and materials' : 'materials';
    rows.push({
      label: 'Tax',
      detail: `${formatPlainNumber(terms.tax.ratePct, locale)}% on ${taxBase}`,
      amount: formatAmount(costs.taxMinor),
    });
  }
  return rows;
}

/** Lists the totals of a review. The last row is the amount that the client agrees to. */
export function listSummaryRows(summary: ChangeOrderSummaryContent, locale: string): AmountRow[] {
  const { currency, originalPriceMinor } = summary.job;
  const createRow = (label: string, amountMinor: number): AmountRow => ({
    label,
    amount: formatMoney(amountMinor, currency, locale),
  });
  const thisChangeRow = createRow('This change', summary.thisChangeMinor);
  if (originalPriceMinor === null || summary.newTotalMinor === null) return [thisChangeRow];
  return [
    createRow('Original price', originalPriceMinor),
    createRow('Earlier changes', summary.earlierChangesMinor),
    thisChangeRow,
    createRow('New total', summary.newTotalMinor),
  ];
}

export function formatScheduleEffect(scheduleChangeDays: number): string {
  if (scheduleChangeDays === 0) return 'No change to the completion date.';
  const direction = scheduleChangeDays > 0 ? 'later' : 'earlier';
  return `Completion moves ${formatCount(Math.abs(scheduleChangeDays), 'day')} ${direction}.`;
}

export function formatPaymentEffect(paymentChange: string): string {
  return paymentChange || 'No change to the payment schedule.';
}
