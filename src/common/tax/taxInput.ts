import { string, type StringSchema } from 'yup';
import type { Tax } from '../../domain/changeOrder/changeOrderTerms';
import { MAX_TAX_RATE_PCT } from '../../domain/limits';
import { MAX_QUANTITY_DECIMALS } from '../../domain/money/quantity';
import { translateMessage } from '../../domain/text/appTranslation';
import { formatPlainNumber } from '../../domain/text/numberText';
import { defineMessage } from '../../domain/text/translation';
import {
  createNumberSchema,
  type OptionalNumberSchema,
  requireWithChoice,
} from '../forms/numberSchemas';

export type TaxBase = Tax['base'] | 'none';

/** The two tax fields of a form, as typed. */
export interface TaxInput {
  taxBase: TaxBase;
  taxRatePct: string;
}

export interface TaxOutput {
  taxBase: TaxBase;
  /** Null while `taxBase` is "none". */
  taxRatePct: number | null;
}

export function createTaxRateSchema(locale: string): OptionalNumberSchema {
  const formatRangeMessage = (): string =>
    translateMessage('Enter a tax rate from 0 to {max}%.', { max: MAX_TAX_RATE_PCT });
  return createNumberSchema({
    locale,
    maxDecimalCount: MAX_QUANTITY_DECIMALS,
    maxValue: MAX_TAX_RATE_PCT,
    unitPattern: /^%|(?:%|percent|por ciento)$/i,
  })
    .min(0, formatRangeMessage)
    .max(MAX_TAX_RATE_PCT, formatRangeMessage);
}

export function createTaxFieldSchemas(locale: string): {
  taxBase: StringSchema<TaxBase>;
  taxRatePct: OptionalNumberSchema;
} {
  return {
    taxBase: string<TaxBase>().required(),
    taxRatePct: requireWithChoice(
      createTaxRateSchema(locale),
      'taxBase',
      defineMessage('Enter the tax rate.'),
    ),
  };
}

export function convertTaxToInput(tax: Tax | null, locale: string): TaxInput {
  return tax
    ? { taxBase: tax.base, taxRatePct: formatPlainNumber(tax.ratePct, locale) }
    : { taxBase: 'none', taxRatePct: '' };
}

export function convertOutputToTax({ taxBase, taxRatePct }: TaxOutput): Tax | null {
  return taxBase === 'none' ? null : { base: taxBase, ratePct: taxRatePct ?? 0 };
}
