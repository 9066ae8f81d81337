import { isPlainObject, mapValues } from 'es-toolkit';
import { boolean, lazy, object, type ObjectSchema, type Schema } from 'yup';

import type { Job } from '../../../domain/job/job';
import type { JobRecord } from '../../../domain/job/jobRecord';
import type { Signature } from '../../../domain/signature/signature';
import { certificateSchema } from './certificateSchema';
import {
  changeOrderContentSchema,
  changeOrderSchema,
  changeOrderSummarySchema,
} from './changeOrderSchemas';
import {
  createEnumSchema,
  createListSchema,
  dateSchema,
  numberSchema,
  payloadHeaderFields,
  sealSchema,
  textSchema,
} from './fieldSchemas';
import { jobSnapshotSchema } from './partySchemas';
import { photoSchema, readingSchema } from './photoSchemas';

const jobSchema: ObjectSchema<Job> = jobSnapshotSchema.shape({
  clientPhone: textSchema,
  clientEmail: textSchema,
  notes: textSchema,
  status: createEnumSchema(['open', 'completed', 'certified']),
  completedOn: dateSchema.nullable(),
  isReadingPromptDismissed: boolean().defined(),
  createdAt: dateSchema,
  updatedAt: dateSchema,
});

const signatureSchema: ObjectSchema<Signature> = object({
  id: textSchema,
  payload: object({
    ...payloadHeaderFields,
    type: createEnumSchema(['signature']),
    signatureId: textSchema,
    jobId: textSchema,
    signerName: textSchema,
    role: createEnumSchema(['contractor', 'client']),
    strokesSvg: textSchema,
    consentText: textSchema,
    signedContentHashes: createListSchema(textSchema),
    signedAtUtc: dateSchema,
    utcOffsetMinutes: numberSchema,
  }).defined(),
  seal: sealSchema,
}).defined();

function selectContentSchema(content: unknown): Schema<JobRecord['signedContents'][string]> {
  const isChangeOrder = isPlainObject(content) && content.type === 'changeOrder';
  return isChangeOrder ? changeOrderContentSchema : changeOrderSummarySchema;
}

/** yup has no schema for a dictionary, so the shape is built from the keys of each value. */
const signedContentsSchema = lazy((contents: Record<string, unknown> | null | undefined) =>
  object(mapValues(contents ?? {}, selectContentSchema)).defined(),
);

export const jobRecordSchema: ObjectSchema<JobRecord> = object({
  job: jobSchema,
  photos: createListSchema(photoSchema),
  readings: createListSchema(readingSchema),
  changeOrders: createListSchema(changeOrderSchema),
  signatures: createListSchema(signatureSchema),
  signedContents: signedContentsSchema,
  certificates: createListSchema(certificateSchema),
}).defined();
