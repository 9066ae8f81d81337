import { object, type ObjectSchema } from 'yup';
import type { Payment } from '../../../domain/payment/payment';
import { dateSchema, integerSchema, textSchema } from './fieldSchemas';

export const storedPaymentSchema: ObjectSchema<Payment> = object({
  id: textSchema,
  paidOn: dateSchema,
  amountMinor: integerSchema,
  note: textSchema,
}).defined();
