import {
  createHourlyRateSchema,
  createHoursSchema,
  createLumpSumSchema,
  createMoneySchema,
  createNumberSchema,
  type OptionalNumberSchema,
} from '../../../common/forms/numberSchemas';
import { createTaxRateSchema } from '../../../common/tax/taxInput';
import { MAX_MATERIAL_QUANTITY, MAX_SCHEDULE_CHANGE_DAYS } from '../../../domain/limits';
import type { CurrencyCode } from '../../../domain/money/currency';
import { MAX_QUANTITY_DECIMALS } from '../../../domain/money/quantity';
import { translateMessage } from '../../../domain/text/appTranslation';

export type ChangeOrderNumberSchemas = Record<
  'flatPrice' | 'hours' | 'hourlyRate' | 'unitCost' | 'quantity' | 'taxRate' | 'days',
  OptionalNumberSchema
>;

/** The unit and range of each kind of number on the change order form. Empty text parses as null. */
export function createChangeOrderNumberSchemas(
  currencyCode: CurrencyCode,
  locale: string,
): ChangeOrderNumberSchemas {
  const formatDaysMessage = (): string =>
    translateMessage('Enter 1 to {max} days.', { max: MAX_SCHEDULE_CHANGE_DAYS });
  return {
    flatPrice: createLumpSumSchema(currencyCode, locale).min(0, () =>
      translateMessage('For a credit, leave out the minus and choose Credit under More options.'),
    ),
    hours: createHoursSchema(locale),
    hourlyRate: createHourlyRateSchema(currencyCode, locale),
    unitCost: createMoneySchema(currencyCode, locale),
    quantity: createNumberSchema({
      locale,
      maxDecimalCount: MAX_QUANTITY_DECIMALS,
      unitPattern: /^[x×]|[x×]$/i,
    })
      .moreThan(0, () => translateMessage('Enter a quantity above zero.'))
      .max(MAX_MATERIAL_QUANTITY, () =>
        translateMessage('Enter at most {max}.', { max: MAX_MATERIAL_QUANTITY }),
      ),
    taxRate: createTaxRateSchema(locale),
    days: createNumberSchema({ locale, maxDecimalCount: 0, unitPattern: /(?:d|days?|d[ií]as?)$/i })
      .min(1, formatDaysMessage)
      .max(MAX_SCHEDULE_CHANGE_DAYS, formatDaysMessage),
  };
}
