import { object, type ObjectSchema } from 'yup';
import {
  type Delivery,
  DELIVERY_PURPOSES,
  DELIVERY_ROUTES,
} from '../../../domain/approval/delivery';
import {
  ATTACHMENT_EXTENSIONS,
  ATTACHMENT_KINDS,
  type SealedAttachment,
} from '../../../domain/approval/sealedAttachment';
import {
  booleanSchema,
  createEnumSchema,
  createKeySchema,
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
    mimeType: createKeySchema(ATTACHMENT_EXTENSIONS),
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
  purpose: createEnumSchema(DELIVERY_PURPOSES),
  route: createEnumSchema(DELIVERY_ROUTES),
  isConfirmed: booleanSchema,
  contentHashes: createListSchema(textSchema),
  totalMinor: integerSchema.nullable(),
  sentAtUtc: dateSchema,
  utcOffsetMinutes: numberSchema,
}).defined();
