import type { CurrencyCode } from '../money/currency';
import type { IsoDate } from '../time';

export const QR_FORMAT_VERSION = 2;

/** The largest text that scans reliably when printed at 48 mm. */
export const MAX_QR_BYTE_COUNT = 550;
const SIGNATURE_BASE64_LENGTH = 88;

interface QrFields {
  certId: string;
  payloadHash: string;
  keyFingerprint: string;
  /** Shortened to fit. */
  clientName: string;
  currency: CurrencyCode;
  /** Raw, in base64. */
  publicKey: string;
  /** Seals the object of all the other fields. */
  signature: string;
}

export interface Version1Qr extends QrFields {
  formatVersion: 1;
  /** The sum of the authorized change orders. */
  totalMinor: number;
  issuedAtUtc: string;
}

export interface Version2Qr extends QrFields {
  formatVersion: 2;
  /** Shortened to fit. */
  businessName: string;
  /** From `getHeadlineTotal`. */
  totalMinor: number;
  /** The local date, as the paper prints it. */
  issuedOn: IsoDate;
}

export type CertificateQr = Version1Qr | Version2Qr;

/** The fields that a new QR signs. */
export type QrSummary = Omit<Version2Qr, 'signature'>;

/** Returns JSON in ASCII only, because scanners guess the encoding of any other byte. */
function stringifyAsAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function serializeQr(qr: CertificateQr): string {
  return stringifyAsAscii(qr);
}

function measureName(name: string): number {
  return stringifyAsAscii(name).length - '""'.length;
}

function shortenName(name: string, maxByteCount: number): string {
  const codePoints = Array.from(name);
  let shortName = name;
  while (codePoints.length > 0 && measureName(shortName) > maxByteCount) {
    codePoints.pop();
    shortName = `${codePoints.join('')}...`;
  }
  return shortName;
}

/** Truncates the names until the signed QR fits. Each gets half the room, and what the other leaves. */
export function shortenNames(summary: QrSummary): QrSummary {
  const signature = 'A'.repeat(SIGNATURE_BASE64_LENGTH);
  const namelessText = serializeQr({ ...summary, businessName: '', clientName: '', signature });
  const freeByteCount = MAX_QR_BYTE_COUNT - namelessText.length;
  const clientName = shortenName(
    summary.clientName,
    Math.max(freeByteCount / 2, freeByteCount - measureName(summary.businessName)),
  );
  const businessName = shortenName(summary.businessName, freeByteCount - measureName(clientName));
  return { ...summary, businessName, clientName };
}
