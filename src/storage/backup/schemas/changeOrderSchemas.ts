import { object, type ObjectSchema } from 'yup';

import {
  APPROVAL_METHOD_LABELS,
  CHANGE_ORDER_STATUS_LABELS,
  type ChangeOrder,
} from '../../../domain/changeOrder/changeOrder';
import type {
  ChangeOrderContent,
  ChangeOrderSummaryContent,
} from '../../../domain/changeOrder/changeOrderContent';
import {
  booleanSchema,
  createEnumSchema,
  createKeySchema,
  createListSchema,
  currencySchema,
  dateSchema,
  integerSchema,
  languageSchema,
  numberSchema,
  payloadHeaderFields,
  textSchema,
} from './fieldSchemas';
import { businessSchema, jobSnapshotSchema } from './partySchemas';
import { photoSnapshotSchema } from './photoSchemas';
import { termsSchema } from './termsSchema';

export const changeOrderSchema: ObjectSchema<ChangeOrder> = object({
  id: textSchema,
  number: integerSchema,
  terms: termsSchema,
  photoIds: createListSchema(textSchema),
  isRevision: booleanSchema.optional(),
  totalMinor: integerSchema,
  status: createKeySchema(CHANGE_ORDER_STATUS_LABELS),
  signatureId: textSchema.nullable(),
  contractorSignatureId: textSchema.nullable(),
  approvalNote: object({
    approverName: textSchema,
    method: createKeySchema(APPROVAL_METHOD_LABELS),
    approvedOn: dateSchema,
    contentHash: textSchema.nullable(),
    totalMinor: integerSchema,
    attachmentIds: createListSchema(textSchema),
  })
    .defined()
    .nullable(),
  cancellation: object({
    reason: textSchema,
    cancelledAtUtc: dateSchema,
    utcOffsetMinutes: numberSchema,
  })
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
    flatPriceMinor: integerSchema.optional(),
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
  language: languageSchema.optional(),
  business: businessSchema,
  job: jobSnapshotSchema,
  changeOrderNumbers: createListSchema(integerSchema),
  earlierChangesMinor: integerSchema,
  thisChangeMinor: integerSchema,
  newTotalMinor: integerSchema.nullable(),
}).defined();
