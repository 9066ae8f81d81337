import { array, object, type ObjectSchema } from 'yup';

import type {
  Certificate,
  CertificateContent,
  StoredPdf,
} from '../../../domain/certificate/certificate';
import { changeOrderContentSchema } from './changeOrderSchemas';
import {
  createEnumSchema,
  createListSchema,
  dateSchema,
  integerSchema,
  languageSchema,
  numberSchema,
  paperSizeSchema,
  payloadHeaderFields,
  sealSchema,
  tempUnitSchema,
  textSchema,
} from './fieldSchemas';
import { businessSchema, jobSnapshotSchema } from './partySchemas';
import { photoSnapshotSchema } from './photoSchemas';
import { readingSchema } from './readingSchema';

export const certificateContentSchema: ObjectSchema<CertificateContent> = object({
  ...payloadHeaderFields,
  type: createEnumSchema(['certificateContent']),
  kind: createEnumSchema(['workSignOff']).optional(),
  language: languageSchema.optional(),
  certificateNumber: textSchema,
  version: integerSchema,
  business: businessSchema,
  job: jobSnapshotSchema,
  startedOn: dateSchema.nullable(),
  completedOn: dateSchema,
  completionStatement: textSchema,
  workSummary: textSchema,
  warranty: textSchema,
  outstandingItems: textSchema,
  terms: textSchema.optional(),
  beforePhoto: photoSnapshotSchema.optional(),
  afterPhoto: photoSnapshotSchema.optional(),
  furtherPairs: array(
    object({ beforePhoto: photoSnapshotSchema, afterPhoto: photoSnapshotSchema }),
  ),
  signOffPhotos: array(photoSnapshotSchema),
  readings: array(readingSchema),
  items: createListSchema(
    object({ content: changeOrderContentSchema, signatureSealHash: textSchema }),
  ),
  totalMinor: integerSchema,
  balance: object({
    paidMinor: integerSchema,
    dueMinor: integerSchema,
    paymentInstructions: textSchema,
  }).optional(),
}).defined();

const storedPdfSchema: ObjectSchema<StoredPdf> = object({
  pdfPath: textSchema,
  pdfHash: textSchema,
  byteCount: integerSchema,
}).defined();

export const certificateSchema: ObjectSchema<Certificate> = object({
  id: textSchema,
  payload: object({
    ...payloadHeaderFields,
    type: createEnumSchema(['certificate']),
    certId: textSchema,
    content: certificateContentSchema,
    contractorSignatureSealHash: textSchema,
    clientSignatureSealHash: textSchema,
    issuedAtUtc: dateSchema,
    utcOffsetMinutes: numberSchema,
  }).defined(),
  seal: sealSchema,
  qrText: textSchema,
  brandingChecksum: integerSchema.optional(),
  printFormat: object({
    locale: textSchema,
    tempUnit: tempUnitSchema,
    paperSize: paperSizeSchema,
  }).defined(),
  pdf: storedPdfSchema,
  textPdf: storedPdfSchema,
}).defined();
