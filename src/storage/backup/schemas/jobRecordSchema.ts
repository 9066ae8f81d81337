import { isPlainObject, mapValues } from 'es-toolkit';
import { lazy, mixed, object, type ObjectSchema, type Schema } from 'yup';

import { type Job, JOB_STATUS_LABELS } from '../../../domain/job/job';
import type { JobRecord } from '../../../domain/job/jobRecord';
import { attachmentSchema, deliverySchema } from './approvalSchemas';
import { certificateContentSchema, certificateSchema } from './certificateSchema';
import {
  changeOrderContentSchema,
  changeOrderSchema,
  changeOrderSummarySchema,
} from './changeOrderSchemas';
import {
  booleanSchema,
  createKeySchema,
  createListSchema,
  dateSchema,
  languageSchema,
  textSchema,
} from './fieldSchemas';
import { jobSnapshotSchema } from './partySchemas';
import { photoSchema } from './photoSchemas';
import { loggedReadingSchema } from './readingSchema';
import { storedPaymentSchema } from './storedPaymentSchema';
import { storedSignatureSchema } from './storedSignatureSchema';

const jobSchema: ObjectSchema<Job> = jobSnapshotSchema.shape({
  clientPhone: textSchema,
  clientEmail: textSchema,
  notes: textSchema,
  status: createKeySchema(JOB_STATUS_LABELS),
  clientLanguage: languageSchema,
  isArchived: booleanSchema,
  completedOn: dateSchema.nullable(),
  isReadingPromptDismissed: booleanSchema,
  createdAt: dateSchema,
  updatedAt: dateSchema,
});

function selectContentSchema(content: unknown): Schema<JobRecord['signedContents'][string]> {
  const type: unknown = isPlainObject(content) ? content.type : null;
  if (type === 'certificateContent') return certificateContentSchema;
  return type === 'changeOrder' ? changeOrderContentSchema : changeOrderSummarySchema;
}

/** yup has no schema for a dictionary, so the shape is built from the keys of each value. */
const signedContentsSchema = lazy((contents: Record<string, unknown> | null | undefined) =>
  object(mapValues(contents ?? {}, selectContentSchema)).defined(),
);

const editClocksSchema = mixed(
  (value): value is JobRecord['editClocks'] =>
    isPlainObject(value) && Object.values(value).every(Number.isSafeInteger),
).defined();

export const jobRecordSchema: ObjectSchema<JobRecord> = object({
  job: jobSchema,
  photos: createListSchema(photoSchema),
  readings: createListSchema(loggedReadingSchema),
  changeOrders: createListSchema(changeOrderSchema),
  signatures: createListSchema(storedSignatureSchema),
  signedContents: signedContentsSchema,
  certificates: createListSchema(certificateSchema),
  attachments: createListSchema(attachmentSchema),
  deliveries: createListSchema(deliverySchema),
  payments: createListSchema(storedPaymentSchema),
  cancelledSignatureIds: createListSchema(textSchema),
  deletedIds: createListSchema(textSchema),
  editClocks: editClocksSchema,
}).defined();
