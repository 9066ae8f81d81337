import { object, type ObjectSchema } from 'yup';

import type { ChangeOrder, ChangeOrderTerms } from '../../../domain/changeOrder/changeOrder';
import type {
  ChangeOrderContent,
  ChangeOrderSummaryContent,
} from '../../../domain/changeOrder/changeOrderContent';
import {
  createEnumSchema,
  createListSchema,
  currencySchema,
  dateSchema,
  integerSchema,
  numberSchema,
  payloadHeaderFields,
  textSchema,
} from './fieldSchemas';
import { businessSchema, jobSnapshotSchema } from './partySchemas';
import { photoSnapshotSchema } from './photoSchemas';

const termsSchema: ObjectSchema<ChangeOrderTerms> = object({
  description: textSchema,
  kind: createEnumSchema(['charge', 'credit']),
  laborHours: numberSchema,
  rateMinor: integerSchema,
  materials: createListSchema(
    object({ name: textSchema, qty: numberSchema, unitCostMinor: integerSchema }),
  ),
  tax: object({ ratePct: numberSchema, base: createEnumSchema(['materials', 'all']) })
    .defined()
    .nullable(),
  scheduleChangeDays: numberSchema,
  paymentChange: textSchema,
}).defined();

export const changeOrderSchema: ObjectSchema<ChangeOrder> = object({
  id: textSchema,
  number: integerSchema,
  terms: termsSchema,
  photoIds: createListSchema(textSchema),
  totalMinor: integerSchema,
  status: createEnumSchema(['pending', 'authorized', 'declined', 'voided']),
  signatureId: textSchema.nullable(),
  contractorSignatureId: textSchema.nullable(),
  approvalNote: object({
    approverName: textSchema,
    method: createEnumSchema(['text', 'email', 'phone']),
    approvedOn: dateSchema,
  })
    .defined()
    .nullable(),
  closure: object({ reason: textSchema, closedAtUtc: dateSchema, utcOffsetMinutes: numberSchema })
    .defined()
    .nullable(),
  createdAt: dateSchema,
}).defined();

export const changeOrderContentSchema: ObjectSchema<ChangeOrderContent> = object({
  ...payloadHeaderFields,
  type: createEnumSchema(['changeOrder']),
  jobId: textSchema,
  changeOrderId: textSchema,
  number: integerSchema,
  currency: currencySchema,
  terms: termsSchema,
  costs: object({
    laborMinor: integerSchema,
    materialLinesMinor: createListSchema(integerSchema),
    taxMinor: integerSchema,
    totalMinor: integerSchema,
  }).defined(),
  photos: createListSchema(photoSnapshotSchema),
}).defined();

export const changeOrderSummarySchema: ObjectSchema<ChangeOrderSummaryContent> = object({
  ...payloadHeaderFields,
  type: createEnumSchema(['changeOrderSummary']),
  business: businessSchema,
  job: jobSnapshotSchema,
  changeOrderNumbers: createListSchema(integerSchema),
  earlierChangesMinor: integerSchema,
  thisChangeMinor: integerSchema,
  newTotalMinor: integerSchema.nullable(),
}).defined();
