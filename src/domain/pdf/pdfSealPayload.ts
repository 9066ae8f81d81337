import { attempt, isPlainObject } from 'es-toolkit';
import { array, number, object, type ObjectSchema, string } from 'yup';
import { MAX_TEXT_LENGTHS } from '../limits';
import { CURRENCY_CODES } from '../money/currency';
import { PAYLOAD_FORMAT_VERSIONS, type PayloadFormatVersion, type PayloadHeader } from '../seal';
import { FINGERPRINT_PATTERN, HASH_PATTERN, isIsoDate } from '../sealPatterns';
import { UUID_PATTERN } from '../uuid';
import {
  DOCUMENT_KIND_LABELS,
  type DocumentKind,
  type DocumentSummary,
  type NamedTotal,
  TOTAL_LABELS,
} from './documentSummary';

/** What the key signs at the end of a PDF. */
export interface PdfSealPayload extends PayloadHeader<'pdf'>, DocumentSummary {
  /** The length of the PDF as it was printed, which is everything before the trailer. */
  printedByteCount: number;
  /** SHA-256 of those bytes, in hex. */
  printedHash: string;
}

export type ParsedPdfSealPayload =
  | { status: 'wellFormed'; payload: PdfSealPayload }
  | { status: 'malformed' }
  | { status: 'newerFormat' };

const integerSchema = number().required().test(Number.isSafeInteger);
const hashSchema = string().required().matches(HASH_PATTERN);
/** Bounded, because a verdict quotes the name. */
const nameSchema = string().defined().max(MAX_TEXT_LENGTHS.name);

const totalSchema: ObjectSchema<NamedTotal> = object({
  name: string()
    .required()
    .oneOf(Object.keys(TOTAL_LABELS) as NamedTotal['name'][]),
  amountMinor: integerSchema,
}).noUnknown();

const payloadSchema: ObjectSchema<PdfSealPayload> = object({
  type: string()
    .required()
    .oneOf(['pdf'] as const),
  formatVersion: number<PayloadFormatVersion>().required().oneOf(PAYLOAD_FORMAT_VERSIONS),
  keyFingerprint: string().required().matches(FINGERPRINT_PATTERN),
  printedByteCount: integerSchema,
  printedHash: hashSchema,
  kind: string()
    .required()
    .oneOf(Object.keys(DOCUMENT_KIND_LABELS) as DocumentKind[]),
  number: string().defined(),
  businessName: nameSchema,
  clientName: nameSchema,
  date: string().required().test(isIsoDate),
  currency: string().required().oneOf(CURRENCY_CODES),
  totals: array(totalSchema).required(),
  job: object({
    id: string().required(),
    authorizedMinor: integerSchema,
    changeOrderIds: array(string().required()).optional(),
  })
    .noUnknown()
    .optional(),
  issue: object({
    certId: string().required().matches(UUID_PATTERN),
    version: integerSchema,
    payloadHash: hashSchema,
  })
    .noUnknown()
    .optional(),
})
  .noUnknown()
  .strict();

/** Classifies untrusted JSON by its shape alone. It does not check the signature. */
export function parsePdfSealPayload(text: string): ParsedPdfSealPayload {
  const [, json] = attempt((): unknown => JSON.parse(text));
  const formatVersion: unknown = isPlainObject(json) ? json.formatVersion : null;
  if (
    Number.isInteger(formatVersion) &&
    Number(formatVersion) > Math.max(...PAYLOAD_FORMAT_VERSIONS)
  ) {
    return { status: 'newerFormat' };
  }
  return payloadSchema.isValidSync(json)
    ? { status: 'wellFormed', payload: json }
    : { status: 'malformed' };
}
