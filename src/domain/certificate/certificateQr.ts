import type { CurrencyCode } from '../money/currency';

export const QR_FORMAT_VERSION = 1;

/** The largest text that scans reliably when printed at 45 mm. */
export const MAX_QR_BYTE_COUNT = 550;
const SIGNATURE_BASE64_LENGTH = 88;

export interface QrSummary {
  formatVersion: number;
  certId: string;
  payloadHash: string;
  keyFingerprint: string;
  /** Shortened to fit. */
  clientName: string;
  /** The sum of the authorized change orders. */
  totalMinor: number;
  currency: CurrencyCode;
  issuedAtUtc: string;
  /** Raw, in base64. */
  publicKey: string;
}

export interface CertificateQr extends QrSummary {
  /** Seals the object of all the other fields. */
  signature: string;
}

/** Returns JSON in ASCII only, because scanners guess the encoding of any other byte. */
export function serializeQr(qr: CertificateQr): string {
  return JSON.stringify(qr).replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Truncates `clientName`, ending it with an ellipsis, until the signed QR fits in 550 bytes. */
export function shortenClientName(summary: QrSummary): QrSummary {
  const signature = 'A'.repeat(SIGNATURE_BASE64_LENGTH);
  const codePoints = Array.from(summary.clientName);
  let { clientName } = summary;
  while (
    codePoints.length > 0 &&
    serializeQr({ ...summary, clientName, signature }).length > MAX_QR_BYTE_COUNT
  ) {
    codePoints.pop();
    clientName = `${codePoints.join('')}...`;
  }
  return { ...summary, clientName };
}
