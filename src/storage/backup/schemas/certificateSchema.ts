import { object, type ObjectSchema } from 'yup';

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
  paperSizeSchema,
  numberSchema,
  payloadHeaderFields,
  sealSchema,
  tempUnitSchema,
  textSchema,
} from './fieldSchemas';
import { businessSchema, jobSnapshotSchema } from './partySchemas';
import { photoSnapshotSchema } from './photoSchemas';

const contentSchema: ObjectSchema<CertificateContent> = object({
  ...payloadHeaderFields,
  type: createEnumSchema(['certificateContent']),
  certificateNumber: textSchema,
  version: integerSchema,
  business: businessSchema,
  job: jobSnapshotSchema,
  startedOn: dateSchema,
  completedOn: dateSchema,
  completionStatement: textSchema,
  workSummary: textSchema,
  warranty: textSchema,
  outstandingItems: textSchema,
  beforePhoto: photoSnapshotSchema,
  afterPhoto: photoSnapshotSchema,
  items: createListSchema(
    object({ content: changeOrderContentSchema, signatureSealHash: textSchema }),
  ),
  totalMinor: integerSchema,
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
    content: contentSchema,
    contractorSignatureSealHash: textSchema,
    clientSignatureSealHash: textSchema,
    issuedAtUtc: dateSchema,
    utcOffsetMinutes: numberSchema,
  }).defined(),
  seal: sealSchema,
  qrText: textSchema,
  printFormat: object({
    locale: textSchema,
    tempUnit: tempUnitSchema,
    paperSize: paperSizeSchema,
  }).defined(),
  pdf: storedPdfSchema,
  textPdf: storedPdfSchema,
}).defined();
