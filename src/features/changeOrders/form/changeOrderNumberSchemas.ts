import type { NumberSchema } from 'yup';

import { createMoneySchema, createNumberSchema } from '../../../common/forms/numberSchemas';
import {
  MAX_LABOR_HOURS,
  MAX_MATERIAL_QUANTITY,
  MAX_SCHEDULE_CHANGE_DAYS,
  MAX_TAX_RATE_PCT,
} from '../../../domain/limits';
import type { CurrencyCode } from '../../../domain/money/currency';
import { MAX_QUANTITY_DECIMALS } from '../../../domain/money/quantity';

export type OptionalNumberSchema = NumberSchema<number | null>;

export type ChangeOrderNumberSchemas = Record<
  'hours' | 'money' | 'quantity' | 'taxRate' | 'days',
  OptionalNumberSchema
>;

/** The unit and range of each kind of number on the change order form. Empty text parses as null. */
export function createChangeOrderNumberSchemas(
  currencyCode: CurrencyCode,
  locale: string,
): ChangeOrderNumberSchemas {
  const format = { locale, maxDecimalCount: MAX_QUANTITY_DECIMALS };
  const hoursMessage = `Enter 0 to ${MAX_LABOR_HOURS} hours.`;
  const taxRateMessage = `Enter a tax rate from 0 to ${MAX_TAX_RATE_PCT}%.`;
  const daysMessage = `Enter 1 to ${MAX_SCHEDULE_CHANGE_DAYS} days.`;
  return {
    hours: createNumberSchema({ ...format, unitPattern: /(?:h|hrs?|hours?)\.?$/i })
      .min(0, hoursMessage)
      .max(MAX_LABOR_HOURS, hoursMessage),
    money: createMoneySchema(currencyCode, locale),
    quantity: createNumberSchema(format)
      .moreThan(0, 'Enter a quantity above zero.')
      .max(MAX_MATERIAL_QUANTITY, `Enter at most ${MAX_MATERIAL_QUANTITY}.`),
    taxRate: createNumberSchema({ ...format, unitPattern: /%$/ })
      .min(0, taxRateMessage)
      .max(MAX_TAX_RATE_PCT, taxRateMessage),
    days: createNumberSchema({ locale, maxDecimalCount: 0, unitPattern: /(?:d|days?)$/i })
      .min(1, daysMessage)
      .max(MAX_SCHEDULE_CHANGE_DAYS, daysMessage),
  };
}
