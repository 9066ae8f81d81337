import { object, type ObjectSchema } from 'yup';

import type { JobSnapshot } from '../../../domain/job/job';
import type { Business } from '../../../domain/profile/profile';
import { currencySchema, integerSchema, textSchema, tradeSchema } from './fieldSchemas';

export const businessSchema: ObjectSchema<Business> = object({
  businessName: textSchema,
  trade: tradeSchema,
  phone: textSchema,
  email: textSchema,
  address: textSchema,
  licenseNumber: textSchema,
}).defined();

export const jobSnapshotSchema: ObjectSchema<JobSnapshot> = object({
  id: textSchema,
  title: textSchema,
  clientName: textSchema,
  siteLabel: textSchema,
  address: textSchema,
  reference: textSchema,
  trade: tradeSchema,
  currency: currencySchema,
  originalPriceMinor: integerSchema.nullable(),
}).defined();
