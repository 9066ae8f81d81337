import { array, object, type ObjectSchema, string, type TestConfig } from 'yup';

import { createTextSchema } from '../../../common/forms/textSchemas';
import type { ChangeOrderTerms, MaterialLine } from '../../../domain/changeOrder/changeOrderTerms';
import { MAX_MATERIAL_LINE_COUNT, MAX_TEXT_LENGTHS } from '../../../domain/limits';
import type { CurrencyCode } from '../../../domain/money/currency';
import type { ChangeOrderFormInput, ScheduleDirection, TaxBase } from './changeOrderFormInput';
import {
  createChangeOrderNumberSchemas,
  type OptionalNumberSchema,
} from './changeOrderNumberSchemas';

export const MATERIAL_LIMIT_MESSAGE = `A change order holds at most ${MAX_MATERIAL_LINE_COUNT} materials.`;

interface ParsedMaterialLine {
  name: string;
  qty: number | null;
  unitCostMinor: number | null;
}

type NumberFieldName = 'laborHours' | 'rateMinor' | 'taxRatePct' | 'scheduleDays';

/** The change order form with its numbers parsed. An empty or hidden number is null. */
export type ChangeOrderFormOutput = Omit<ChangeOrderFormInput, NumberFieldName | 'materials'> &
  Record<NumberFieldName, number | null> & { materials: ParsedMaterialLine[] };

function isBlank(value: unknown): boolean {
  return value === '' || value === null;
}

/** Requires a field of a material line, unless the whole line is blank. */
function createLineFieldTest(message: string): TestConfig {
  return {
    name: 'requiredInLine',
    message,
    test: (value, { parent }: { parent: ParsedMaterialLine }) =>
      !isBlank(value) || [parent.name, parent.qty, parent.unitCostMinor].every(isBlank),
  };
}

/** Requires a number, but ignores its hidden field while `choiceName` has the value "none". */
function requireWithChoice(
  numberSchema: OptionalNumberSchema,
  choiceName: 'taxBase' | 'scheduleDirection',
  message: string,
): OptionalNumberSchema {
  return numberSchema.when(choiceName, {
    is: 'none',
    then: (schema) => schema.transform(() => null),
    otherwise: (schema) => schema.required(message),
  });
}

export function createChangeOrderSchema(
  currencyCode: CurrencyCode,
  locale: string,
): ObjectSchema<ChangeOrderFormOutput> {
  const { hours, money, quantity, taxRate, days } = createChangeOrderNumberSchemas(
    currencyCode,
    locale,
  );
  const materialLineSchema = object({
    name: createTextSchema(MAX_TEXT_LENGTHS.materialName).test(
      createLineFieldTest('Name this material.'),
    ),
    qty: quantity.test(createLineFieldTest('Enter the quantity.')),
    unitCostMinor: money.test(createLineFieldTest('Enter the unit cost.')),
  });
  return object({
    id: string().required(),
    photoIds: array(string().required()).required(),
    description: createTextSchema(MAX_TEXT_LENGTHS.description).required('Describe the work.'),
    kind: string<ChangeOrderTerms['kind']>().required(),
    laborHours: hours,
    rateMinor: money.when('laborHours', {
      is: (laborHours: number | null) => laborHours !== null && laborHours > 0,
      then: (schema) => schema.required('Enter the hourly rate.'),
    }),
    materials: array(materialLineSchema)
      .required()
      .max(MAX_MATERIAL_LINE_COUNT, MATERIAL_LIMIT_MESSAGE),
    taxBase: string<TaxBase>().required(),
    taxRatePct: requireWithChoice(taxRate, 'taxBase', 'Enter the tax rate.'),
    scheduleDirection: string<ScheduleDirection>().required(),
    scheduleDays: requireWithChoice(days, 'scheduleDirection', 'Enter the number of days.'),
    paymentChange: createTextSchema(MAX_TEXT_LENGTHS.paymentChange),
  });
}

function isLineFilled(line: ParsedMaterialLine): line is MaterialLine {
  return line.qty !== null && line.unitCostMinor !== null;
}

export function convertOutputToTerms(output: ChangeOrderFormOutput): ChangeOrderTerms {
  const { taxBase, taxRatePct, scheduleDirection } = output;
  const scheduleDays = output.scheduleDays ?? 0;
  return {
    description: output.description,
    kind: output.kind,
    laborHours: output.laborHours ?? 0,
    rateMinor: output.rateMinor ?? 0,
    materials: output.materials.filter(isLineFilled),
    tax: taxBase === 'none' ? null : { base: taxBase, ratePct: taxRatePct ?? 0 },
    scheduleChangeDays: scheduleDirection === 'earlier' ? -scheduleDays : scheduleDays,
    paymentChange: output.paymentChange,
  };
}
