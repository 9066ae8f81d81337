import { attempt, isPlainObject } from 'es-toolkit';
import { number, object, type ObjectSchema, string } from 'yup';

import { CURRENCY_CODES } from '../money/currency';
import { UUID_PATTERN } from '../uuid';
import {
  type CertificateQr,
  MAX_QR_BYTE_COUNT,
  QR_FORMAT_VERSION,
  serializeQr,
} from './certificateQr';

/** The capacity of the largest QR code, in bytes. It bounds every later format too. */
const MAX_SCANNED_TEXT_LENGTH = 2953;

/** Any two of these mark a QR as a certificate's, so that one removed field counts as an edit. */
const IDENTIFYING_FIELDS = ['certId', 'payloadHash', 'keyFingerprint'];

// Decoders ignore the unused bits of the last digit, so these patterns require them to be zero.
const BASE64_32_BYTES_PATTERN = /^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/;
const BASE64_64_BYTES_PATTERN = /^[A-Za-z0-9+/]{85}[AQgw]==$/;
const HASH_PATTERN = /^[0-9a-f]{64}$/;
const FINGERPRINT_PATTERN = /^[0-9a-f]{32}$/;

export type ParsedQr =
  /** `qr` serializes to exactly the scanned text. */
  | { status: 'wellFormed'; qr: CertificateQr }
  /** A certificate's QR that this app cannot have written. */
  | { status: 'malformed' }
  /** `certId` is unvalidated, and empty when absent. */
  | { status: 'newerFormat'; certId: string }
  | { status: 'unrelated' };

function isIsoTime(text: string): boolean {
  return /^\d{4}-/.test(text) && new Date(text).toJSON() === text;
}

const qrSchema: ObjectSchema<CertificateQr> = object({
  formatVersion: number().required().oneOf([QR_FORMAT_VERSION]),
  certId: string().required().matches(UUID_PATTERN),
  payloadHash: string().required().matches(HASH_PATTERN),
  keyFingerprint: string().required().matches(FINGERPRINT_PATTERN),
  clientName: string().required(),
  totalMinor: number().required().test(Number.isSafeInteger),
  currency: string().required().oneOf(CURRENCY_CODES),
  issuedAtUtc: string().required().test({ test: isIsoTime, skipAbsent: true }),
  publicKey: string().required().matches(BASE64_32_BYTES_PATTERN),
  signature: string().required().matches(BASE64_64_BYTES_PATTERN),
})
  .noUnknown()
  .strict();

/** Classifies untrusted scanned text by its shape alone. It does not check the signature. */
export function parseQrText(text: string): ParsedQr {
  if (text.length > MAX_SCANNED_TEXT_LENGTH) return { status: 'unrelated' };
  const [, json] = attempt((): unknown => JSON.parse(text));
  const fields: Record<string, unknown> = isPlainObject(json) ? json : {};
  if (IDENTIFYING_FIELDS.filter((name) => name in fields).length < 2) {
    return { status: 'unrelated' };
  }

  const { formatVersion, certId } = fields;
  if (Number.isInteger(formatVersion) && Number(formatVersion) > QR_FORMAT_VERSION) {
    return { status: 'newerFormat', certId: typeof certId === 'string' ? certId : '' };
  }
  if (text.length > MAX_QR_BYTE_COUNT || !qrSchema.isValidSync(json)) {
    return { status: 'malformed' };
  }
  // JSON.parse drops the first of two equal keys, which another reader might show instead.
  return serializeQr(json) === text ? { status: 'wellFormed', qr: json } : { status: 'malformed' };
}
