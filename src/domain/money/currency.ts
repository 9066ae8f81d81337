import type { DineroCurrency } from 'dinero.js';
import * as currencies from 'dinero.js/currencies';

/** An ISO 4217 code. */
export type CurrencyCode = keyof typeof currencies;

export const DEFAULT_CURRENCY: CurrencyCode = 'USD';

function getCurrency(currencyCode: CurrencyCode): DineroCurrency<number> {
  return currencies[currencyCode];
}

/** The selectable currencies. dinero.js cannot format the two whose base is 5, MGA and MRU. */
export const CURRENCY_CODES = (Object.keys(currencies) as CurrencyCode[]).filter(
  (currencyCode) => getCurrency(currencyCode).base === 10,
);

/** The count comes from dinero.js because `Intl` differs from ISO 4217 for HUF, IDR and others. */
export function getMinorDigitCount(currencyCode: CurrencyCode): number {
  return getCurrency(currencyCode).exponent;
}
