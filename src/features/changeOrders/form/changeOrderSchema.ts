import { compact } from 'es-toolkit';
import { array, object, type ObjectSchema, string } from 'yup';
import { requireWithChoice } from '../../../common/forms/numberSchemas';
import { createTextSchema } from '../../../common/forms/textSchemas';
import {
  convertOutputToTax,
  createTaxFieldSchemas,
  type TaxOutput,
} from '../../../common/tax/taxInput';
import type { CostTerms } from '../../../domain/changeOrder/changeOrderCosts';
import type { ChangeOrderTerms } from '../../../domain/changeOrder/changeOrderTerms';
import { MAX_MATERIAL_LINE_COUNT, MAX_TEXT_LENGTHS } from '../../../domain/limits';
import type { CurrencyCode } from '../../../domain/money/currency';
import { translateMessage } from '../../../domain/text/appTranslation';
import { defineMessage } from '../../../domain/text/translation';
import type { ChangeOrderFormInput, ScheduleDirection } from './changeOrderFormInput';
import { createChangeOrderNumberSchemas } from './changeOrderNumberSchemas';
import {
  convertOutputToMaterial,
  createMaterialLineSchema,
  type MaterialLineOutput,
} from './materialLineSchema';

type NumberFieldName = 'flatPrice' | 'laborHours' | 'hourlyRate' | 'taxRatePct' | 'scheduleDays';

/** The form with its numbers parsed, and amounts in minor units. An empty or hidden number is null. */
export type ChangeOrderFormOutput = Omit<ChangeOrderFormInput, NumberFieldName | 'materials'> &
  Record<NumberFieldName, number | null> & { materials: MaterialLineOutput[] };

export type PriceOutput = TaxOutput &
  Pick<ChangeOrderFormOutput, 'kind' | 'flatPrice' | 'laborHours' | 'hourlyRate' | 'materials'>;

export function formatMaterialLimitMessage(): string {
  return translateMessage('A change order holds at most {count} materials.', {
    count: MAX_MATERIAL_LINE_COUNT,
  });
}

export function createChangeOrderSchema(
  currencyCode: CurrencyCode,
  locale: string,
): ObjectSchema<ChangeOrderFormOutput> {
  const numberSchemas = createChangeOrderNumberSchemas(currencyCode, locale);
  const { flatPrice, hours, hourlyRate, days } = numberSchemas;
  return object({
    id: string().required(),
    photoIds: array(string().required()).required(),
    description: createTextSchema(MAX_TEXT_LENGTHS.description).required(() =>
      translateMessage('Describe the work.'),
    ),
    kind: string<ChangeOrderTerms['kind']>().required(),
    flatPrice,
    laborHours: hours,
    hourlyRate: hourlyRate.when('laborHours', {
      is: (laborHours: number | null) => laborHours !== null && laborHours > 0,
      then: (schema) => schema.required(() => translateMessage('Enter the hourly rate.')),
    }),
    materials: array(createMaterialLineSchema(numberSchemas))
      .required()
      .max(MAX_MATERIAL_LINE_COUNT, formatMaterialLimitMessage),
    ...createTaxFieldSchemas(locale),
    scheduleDirection: string<ScheduleDirection>().required(),
    scheduleDays: requireWithChoice(
      days,
      'scheduleDirection',
      defineMessage('Enter the number of days.'),
    ),
    paymentChange: createTextSchema(MAX_TEXT_LENGTHS.paymentChange),
  });
}

export function convertOutputToCostTerms(output: PriceOutput): CostTerms {
  const flatPriceMinor = output.flatPrice ?? 0;
  return {
    kind: output.kind,
    ...(flatPriceMinor > 0 && { flatPriceMinor }),
    laborHours: output.laborHours ?? 0,
    rateMinor: output.hourlyRate ?? 0,
    materials: compact(output.materials.map(convertOutputToMaterial)),
    tax: convertOutputToTax(output),
  };
}

export function convertOutputToTerms(output: ChangeOrderFormOutput): ChangeOrderTerms {
  const scheduleDays = output.scheduleDays ?? 0;
  return {
    description: output.description,
    ...convertOutputToCostTerms(output),
    scheduleChangeDays: output.scheduleDirection === 'earlier' ? -scheduleDays : scheduleDays,
    paymentChange: output.paymentChange,
  };
}
