import { object, type ObjectSchema } from 'yup';
import {
  CHANGE_ORDER_KINDS,
  type ChangeOrderTerms,
  TAX_BASES,
} from '../../../domain/changeOrder/changeOrderTerms';
import {
  booleanSchema,
  createEnumSchema,
  createListSchema,
  integerSchema,
  numberSchema,
  textSchema,
} from './fieldSchemas';

export const taxSchema = object({ ratePct: numberSchema, base: createEnumSchema(TAX_BASES) })
  .defined()
  .nullable();

export const termsSchema: ObjectSchema<ChangeOrderTerms> = object({
  description: textSchema,
  kind: createEnumSchema(CHANGE_ORDER_KINDS),
  flatPriceMinor: integerSchema.optional(),
  laborHours: numberSchema,
  rateMinor: integerSchema,
  materials: createListSchema(
    object({
      name: textSchema,
      qty: numberSchema,
      unit: textSchema.optional(),
      unitCostMinor: integerSchema,
      isUntaxed: booleanSchema.optional(),
    }),
  ),
  tax: taxSchema,
  scheduleChangeDays: numberSchema,
  paymentChange: textSchema,
}).defined();
