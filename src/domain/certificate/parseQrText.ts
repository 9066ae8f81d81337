import { attempt, isPlainObject } from 'es-toolkit';
import { number, object, type ObjectSchema, string } from 'yup';

import { CURRENCY_CODES } from '../money/currency';
import {
  BASE64_32_BYTES_PATTERN,
  BASE64_64_BYTES_PATTERN,
  FINGERPRINT_PATTERN,
  HASH_PATTERN,
  isIsoDate,
  isIsoTime,
} from '../sealPatterns';
import { UUID_PATTERN } from '../uuid';
import {
  type CertificateQr,
  MAX_QR_BYTE_COUNT,
  QR_FORMAT_VERSION,
  serializeQr,
  type Version1Qr,
  type Version2Qr,
} from './certificateQr';

/** The capacity of the largest QR code, in bytes. It bounds every later format too. */
const MAX_SCANNED_TEXT_LENGTH = 2953;

/** Any two of these mark a QR as a certificate's, so that one removed field counts as an edit. */
const IDENTIFYING_FIELDS = ['certId', 'payloadHash', 'keyFingerprint'];

export type ParsedQr =
  /** `qr` serializes to exactly the scanned text. */
  | { status: 'wellFormed'; qr: CertificateQr }
  /** A certificate's QR that this app cannot have written. */
  | { status: 'malformed' }
  /** `certId` is unvalidated, and empty when absent. */
  | { status: 'newerFormat'; certId: string }
  | { status: 'unrelated' };

const qrFields = {
  certId: string().required().matches(UUID_PATTERN),
  payloadHash: string().required().matches(HASH_PATTERN),
  keyFingerprint: string().required().matches(FINGERPRINT_PATTERN),
  clientName: string().required(),
  totalMinor: number().required().test(Number.isSafeInteger),
  currency: string().required().oneOf(CURRENCY_CODES),
  publicKey: string().required().matches(BASE64_32_BYTES_PATTERN),
  signature: string().required().matches(BASE64_64_BYTES_PATTERN),
};

const version1Schema: ObjectSchema<Version1Qr> = object({
  ...qrFields,
  formatVersion: number<1>().required().oneOf([1]),
  issuedAtUtc: string().required().test(isIsoTime),
})
  .noUnknown()
  .strict();

const version2Schema: ObjectSchema<Version2Qr> = object({
  ...qrFields,
  formatVersion: number<2>().required().oneOf([2]),
  businessName: string().required(),
  issuedOn: string().required().test(isIsoDate),
})
  .noUnknown()
  .strict();

function isCertificateQr(json: unknown): json is CertificateQr {
  return version2Schema.isValidSync(json) || version1Schema.isValidSync(json);
}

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
  if (text.length > MAX_QR_BYTE_COUNT || !isCertificateQr(json)) {
    return { status: 'malformed' };
  }
  // JSON.parse drops the first of two equal keys, which another reader might show instead.
  return serializeQr(json) === text ? { status: 'wellFormed', qr: json } : { status: 'malformed' };
}
