import { compact } from 'es-toolkit';

import { formatMoney } from '../money/money';
import { formatHours, formatQuantity } from '../money/quantity';
import { formatPlainNumber } from '../text/numberText';
import { getTranslator } from '../text/translation';
import type { ChangeOrderContent, ChangeOrderSummaryContent } from './changeOrderContent';
import { type CostTerms, sumTaxableMinor } from './changeOrderCosts';
import type { Tax } from './changeOrderTerms';

/** One line of a price table. */
export interface AmountRow {
  label: string;
  /** How the amount was calculated: "2 h × $85.00". */
  detail?: string;
  amount: string;
}

export interface PriceTable {
  /** The flat price, labor, materials and tax, where the terms have them. */
  costRows: AmountRow[];
  totalRow: AmountRow;
}

type PricedContent = Pick<ChangeOrderContent, 'costs' | 'currency'> & { terms: CostTerms };

function listWorkRows({ terms, costs, currency }: PricedContent, locale: string): AmountRow[] {
  const t = getTranslator(locale);
  return compact([
    costs.flatPriceMinor !== undefined && {
      label: t('Flat price'),
      amount: formatMoney(costs.flatPriceMinor, currency, locale),
    },
    terms.laborHours > 0 && {
      label: t('Labor'),
      detail: t('{hours} h × {rate}', {
        hours: formatHours(terms.laborHours, locale),
        rate: formatMoney(terms.rateMinor, currency, locale),
      }),
      amount: formatMoney(costs.laborMinor, currency, locale),
    },
  ]);
}

function listMaterialRows({ terms, costs, currency }: PricedContent, locale: string): AmountRow[] {
  const t = getTranslator(locale);
  return terms.materials.map(({ name, qty, unit, unitCostMinor, isUntaxed }, index) => {
    const quantityText = compact([formatQuantity(qty, locale), unit]).join(' ');
    const calculation = `${quantityText} × ${formatMoney(unitCostMinor, currency, locale)}`;
    return {
      label: name,
      detail: terms.tax && isUntaxed ? t('{calculation}, not taxed', { calculation }) : calculation,
      amount: formatMoney(costs.materialLinesMinor[index] ?? 0, currency, locale),
    };
  });
}

/** Names the taxed amount where the name of the tax base would not explain the result. */
function formatTaxDetail(
  { terms, costs, currency }: PricedContent,
  tax: Tax,
  locale: string,
): string {
  const t = getTranslator(locale);
  const rate = formatPlainNumber(tax.ratePct, locale);
  if (terms.flatPriceMinor !== undefined || terms.materials.some(({ isUntaxed }) => isUntaxed)) {
    const amount = formatMoney(sumTaxableMinor(terms, costs), currency, locale);
    return t('{rate}% on {amount}', { rate, amount });
  }
  return tax.base === 'all'
    ? t('{rate}% on labor and materials', { rate })
    : t('{rate}% on materials', { rate });
}

/** Gives every screen and PDF the rows and the total of a change order. */
export function buildPriceTable(content: PricedContent, locale: string): PriceTable {
  const t = getTranslator(locale);
  const { terms, costs, currency } = content;
  const taxRow = terms.tax &&
    terms.tax.ratePct > 0 && {
      label: t('Tax'),
      detail: formatTaxDetail(content, terms.tax, locale),
      amount: formatMoney(costs.taxMinor, currency, locale),
    };
  return {
    costRows: compact([
      ...listWorkRows(content, locale),
      ...listMaterialRows(content, locale),
      taxRow,
    ]),
    totalRow: {
      label: terms.kind === 'credit' ? t('Credit') : t('Total'),
      amount: formatMoney(costs.totalMinor, currency, locale),
    },
  };
}

/** Lists the totals of a review. The last row is the amount that the client agrees to. */
export function listSummaryRows(summary: ChangeOrderSummaryContent, locale: string): AmountRow[] {
  const t = getTranslator(locale);
  const { currency, originalPriceMinor } = summary.job;
  const createRow = (label: string, amountMinor: number): AmountRow => ({
    label,
    amount: formatMoney(amountMinor, currency, locale),
  });
  const thisChangeRow = createRow(t('This change'), summary.thisChangeMinor);
  if (originalPriceMinor === null || summary.newTotalMinor === null) return [thisChangeRow];
  return [
    createRow(t('Original price'), originalPriceMinor),
    createRow(t('Earlier changes'), summary.earlierChangesMinor),
    thisChangeRow,
    createRow(t('New total'), summary.newTotalMinor),
  ];
}

export function formatScheduleEffect(scheduleChangeDays: number, locale: string): string {
  const t = getTranslator(locale);
  if (scheduleChangeDays === 0) return t('No change to the completion date.');
  const count = Math.abs(scheduleChangeDays);
  return scheduleChangeDays > 0
    ? t('Completion moves {count, plural, one {# day} other {# days}} later.', { count })
    : t('Completion moves {count, plural, one {# day} other {# days}} earlier.', { count });
}

export function formatPaymentEffect(paymentChange: string, locale: string): string {
  const t = getTranslator(locale);
  return paymentChange || t('No change to the payment schedule.');
}
