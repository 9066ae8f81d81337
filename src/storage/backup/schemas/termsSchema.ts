import { object, type ObjectSchema } from 'yup';
import {
  CHANGE_ORDER_KINDS,
  type ChangeOrderTerms,
  TAX_BASES,
} from '../../../domain/changeOrder/changeOrderTerms';
import {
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
  laborHours: numberSchema,
  rateMinor: integerSchema,
  materials: createListSchema(
    object({ name: textSchema, qty: numberSchema, unitCostMinor: integerSchema }),
  ),
  tax: taxSchema,
  scheduleChangeDays: numberSchema,
  paymentChange: textSchema,
}).defined();
