/** A sealed payload is never rewritten, so a field that version 2 added is optional in its type. */
export const PAYLOAD_FORMAT_VERSIONS = [1, 2] as const;
const CURRENT_PAYLOAD_FORMAT_VERSION = 2;

export type PayloadFormatVersion = (typeof PAYLOAD_FORMAT_VERSIONS)[number];

/** The fields that every hashed payload starts with. */
export interface PayloadHeader<Type extends string> {
  type: Type;
  formatVersion: PayloadFormatVersion;
  /** The first 32 hex digits of SHA-256 of the sealing key's raw public bytes. */
  keyFingerprint: string;
}

/** Shows that a payload is unchanged since `publicKey` signed it. */
export interface Seal {
  /** SHA-256, in hex. */
  sealHash: string;
  /** Ed25519 over the 32 hash bytes, in base64. */
  signature: string;
  /** The raw Ed25519 key, in base64. Stored so that the seal verifies on any phone. */
  publicKey: string;
}

export function createPayloadHeader<Type extends string>(
  type: Type,
  keyFingerprint: string,
): PayloadHeader<Type> {
  return { type, formatVersion: CURRENT_PAYLOAD_FORMAT_VERSION, keyFingerprint };
}

/** Formats hex digits in groups of four, for comparison by eye: "3F9A 0C12 …". */
export function formatFingerprint(keyFingerprint: string): string {
  return keyFingerprint.toUpperCase().replace(/(.{4})(?=.)/g, '$1 ');
}

/** Formats a fingerprint as two lines of four groups, which fit the narrowest phone. */
export function formatFingerprintLines(keyFingerprint: string): string {
  return [keyFingerprint.slice(0, 16), keyFingerprint.slice(16)].map(formatFingerprint).join('\n');
}

/** Formats the first 16 digits of a hash. */
export function formatShortHash(hash: string): string {
  return formatFingerprint(hash.slice(0, 16));
}
