import { object, type ObjectSchema } from 'yup';
import { type Delivery, DELIVERY_ROUTES } from '../../../domain/approval/delivery';
import {
  ATTACHMENT_KINDS,
  ATTACHMENT_MIME_TYPES,
  type SealedAttachment,
} from '../../../domain/approval/sealedAttachment';
import {
  createEnumSchema,
  createListSchema,
  dateSchema,
  integerSchema,
  numberSchema,
  payloadHeaderFields,
  sealSchema,
  textSchema,
} from './fieldSchemas';

export const attachmentSchema: ObjectSchema<SealedAttachment> = object({
  id: textSchema,
  payload: object({
    ...payloadHeaderFields,
    type: createEnumSchema(['attachment']),
    attachmentId: textSchema,
    jobId: textSchema,
    kind: createEnumSchema(ATTACHMENT_KINDS),
    mimeType: createEnumSchema(ATTACHMENT_MIME_TYPES),
    byteCount: integerSchema,
    contentHashes: createListSchema(textSchema),
    attachedAtUtc: dateSchema,
    utcOffsetMinutes: numberSchema,
  }).defined(),
  seal: sealSchema,
  filePath: textSchema,
}).defined();

export const deliverySchema: ObjectSchema<Delivery> = object({
  id: textSchema,
  route: createEnumSchema(DELIVERY_ROUTES),
  contentHashes: createListSchema(textSchema),
  totalMinor: integerSchema,
  sentAtUtc: dateSchema,
  utcOffsetMinutes: numberSchema,
}).defined();
