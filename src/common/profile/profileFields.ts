import { string } from 'yup';

import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import { CURRENCY_CODES } from '../../domain/money/currency';
import { TRADE_LABELS, TRADES } from '../../domain/profile/trade';
import { listOptions } from '../../ui/ChoiceGroup';
import { createTextSchema } from '../forms/textSchemas';

/** Listed first, with their names. Hermes has no `Intl.DisplayNames` to name the others. */
const COMMON_CURRENCY_LABELS = {
  USD: 'USD · US dollar',
  CAD: 'CAD · Canadian dollar',
  EUR: 'EUR · Euro',
  GBP: 'GBP · British pound',
  AUD: 'AUD · Australian dollar',
  NZD: 'NZD · New Zealand dollar',
  MXN: 'MXN · Mexican peso',
  INR: 'INR · Indian rupee',
  ZAR: 'ZAR · South African rand',
  JPY: 'JPY · Japanese yen',
};

export const CURRENCY_OPTIONS = [
  ...listOptions(COMMON_CURRENCY_LABELS),
  ...CURRENCY_CODES.filter((code) => !(code in COMMON_CURRENCY_LABELS)).map((code) => ({
    value: code,
    label: code,
  })),
];

export const TRADE_OPTIONS = listOptions(TRADE_LABELS);

export const businessNameSchema = createTextSchema(MAX_TEXT_LENGTHS.name).required(
  'Enter your business name.',
);
export const tradeSchema = string().oneOf(TRADES).required();
export const currencySchema = string().oneOf(CURRENCY_CODES).required();
