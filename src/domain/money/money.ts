import {
  dinero,
  type Dinero,
  halfAwayFromZero,
  multiply,
  toDecimal,
  toSnapshot,
} from 'dinero.js/bigint';
import { memoize } from 'es-toolkit';

import { type CurrencyCode, getMinorDigitCount } from './currency';
import { getNumerator, QUANTITY_DENOMINATOR } from './quantity';

/** Amounts are BigInt inside dinero.js because an unrounded product can exceed 2^53. */
function createMoney(amountMinor: number, currencyCode: CurrencyCode): Dinero<bigint> {
  const exponent = BigInt(getMinorDigitCount(currencyCode));
  return dinero({
    amount: BigInt(amountMinor),
    currency: { code: currencyCode, base: 10n, exponent },
  });
}

/** Calculates `amountMinor` × `factor` ÷ `divisor` exactly, then rounds half away from zero. */
function multiplyMinor(
  amountMinor: number,
  factor: number,
  divisor: number,
  currencyCode: CurrencyCode,
): number {
  const product = multiply(createMoney(amountMinor, currencyCode), BigInt(getNumerator(factor)));
  const amount = halfAwayFromZero(
    toSnapshot(product).amount,
    BigInt(QUANTITY_DENOMINATOR * divisor),
    product.calculator,
  );
  if (!Number.isSafeInteger(Number(amount))) {
    throw new RangeError(`amountMinor ${amountMinor} × factor ${factor} is not a safe integer`);
  }
  return Number(amount);
}

/** Calculates `qty` × `unitCostMinor` exactly, rounded half away from zero. */
export function calculateLineTotalMinor(
  qty: number,
  unitCostMinor: number,
  currencyCode: CurrencyCode,
): number {
  return multiplyMinor(unitCostMinor, qty, 1, currencyCode);
}

/** Calculates `ratePct` percent of `amountMinor` exactly, rounded half away from zero. */
export function calculatePercentageMinor(
  amountMinor: number,
  ratePct: number,
  currencyCode: CurrencyCode,
): number {
  return multiplyMinor(amountMinor, ratePct, 100, currencyCode);
}

/** Formats an amount with a decimal point and no symbol or grouping: "1250.00". */
export function formatDecimalAmount(amountMinor: number, currencyCode: CurrencyCode): string {
  return toDecimal(createMoney(amountMinor, currencyCode));
}

const getMoneyFormat = memoize(
  ({ currencyCode, locale }: { currencyCode: CurrencyCode; locale: string }) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: currencyCode,
      minimumFractionDigits: getMinorDigitCount(currencyCode),
      maximumFractionDigits: getMinorDigitCount(currencyCode),
    }),
  { getCacheKey: ({ currencyCode, locale }) => `${currencyCode} ${locale}` },
);

/** Formats an amount for display: "$1,250.00" in en-US. */
export function formatMoney(
  amountMinor: number,
  currencyCode: CurrencyCode,
  locale: string,
): string {
  const amount = Number(formatDecimalAmount(amountMinor, currencyCode));
  return getMoneyFormat({ currencyCode, locale }).format(amount);
}
