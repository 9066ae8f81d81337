import type { AmountRow } from '../changeOrder/changeOrderText';
import type { CurrencyCode } from '../money/currency';
import { formatMoney } from '../money/money';
import { getTranslator } from '../text/translation';
import type { Balance } from './balance';

/** States what is due or overpaid. A job without a price has only the sum of its payments. */
export function createBalanceTotalRow(
  { paidMinor, balanceMinor }: Balance,
  currencyCode: CurrencyCode,
  locale: string,
): AmountRow {
  const t = getTranslator(locale);
  if (balanceMinor === null) {
    return { label: t('Payments received'), amount: formatMoney(paidMinor, currencyCode, locale) };
  }
  return {
    label: balanceMinor < 0 ? t('Overpaid') : t('Balance due'),
    amount: formatMoney(Math.abs(balanceMinor), currencyCode, locale),
  };
}

/** Lists price + changes − payments. The last row is the result. */
export function listBalanceRows(
  balance: Balance,
  currencyCode: CurrencyCode,
  locale: string,
): AmountRow[] {
  const t = getTranslator(locale);
  const createRow = (label: string, amountMinor: number): AmountRow => ({
    label,
    amount: formatMoney(amountMinor, currencyCode, locale),
  });
  const totalRow = createBalanceTotalRow(balance, currencyCode, locale);
  if (balance.originalPriceMinor === null) return [totalRow];
  return [
    createRow(t('Original price'), balance.originalPriceMinor),
    createRow(t('Authorized changes'), balance.changesMinor),
    createRow(t('Payments received'), -balance.paidMinor),
    totalRow,
  ];
}
