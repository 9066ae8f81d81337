import { object, type ObjectSchema } from 'yup';
import {
  type Signature,
  SIGNATURE_METHODS,
  SIGNER_ROLES,
} from '../../../domain/signature/signature';
import {
  createEnumSchema,
  createListSchema,
  dateSchema,
  numberSchema,
  payloadHeaderFields,
  sealSchema,
  textSchema,
} from './fieldSchemas';

export const storedSignatureSchema: ObjectSchema<Signature> = object({
  id: textSchema,
  payload: object({
    ...payloadHeaderFields,
    type: createEnumSchema(['signature']),
    signatureId: textSchema,
    jobId: textSchema,
    signerName: textSchema,
    role: createEnumSchema(SIGNER_ROLES),
    method: createEnumSchema(SIGNATURE_METHODS).optional(),
    paper: object({ signedOn: dateSchema, attachmentSealHashes: createListSchema(textSchema) })
      .optional()
      .default(undefined),
    strokesSvg: textSchema,
    consentText: textSchema,
    signedContentHashes: createListSchema(textSchema),
    signedAtUtc: dateSchema,
    utcOffsetMinutes: numberSchema,
  }).defined(),
  seal: sealSchema,
}).defined();
