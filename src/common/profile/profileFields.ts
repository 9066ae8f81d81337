import { compact, union } from 'es-toolkit';
import { string } from 'yup';

import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import { CURRENCY_CODES, type CurrencyCode } from '../../domain/money/currency';
import currencyNames from '../../domain/money/currencyNames.json';
import { TRADES } from '../../domain/profile/trade';
import { translateMessage } from '../../domain/text/appTranslation';
import { getLanguage } from '../../domain/text/language';
import type { Option } from '../../ui/ChoiceGroup';
import { createTextSchema } from '../forms/textSchemas';

const COMMON_CURRENCY_CODES: CurrencyCode[] = [
  'USD',
  'CAD',
  'EUR',
  'GBP',
  'AUD',
  'NZD',
  'MXN',
  'INR',
  'ZAR',
  'JPY',
];

/** Lists every currency by code and name, the common ones first. */
export function listCurrencyOptions(locale: string): Option<CurrencyCode>[] {
  const names: Partial<Record<CurrencyCode, string>> = currencyNames[getLanguage(locale)];
  return union(COMMON_CURRENCY_CODES, CURRENCY_CODES).map((code) => ({
    value: code,
    label: compact([code, names[code]]).join(' · '),
  }));
}

export const businessNameSchema = createTextSchema(MAX_TEXT_LENGTHS.name).required(() =>
  translateMessage('Enter your business name.'),
);
export const tradeSchema = string().oneOf(TRADES).required();
export const currencySchema = string().oneOf(CURRENCY_CODES).required();
