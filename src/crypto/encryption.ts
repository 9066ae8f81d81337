import { type Bytes, concatBytes } from '../domain/bytes';
import type { CryptoServices } from './CryptoServices';

const CIPHERTEXT_FORMAT_VERSION = 1;
const NONCE_BYTE_COUNT = 12;
const HEADER_BYTE_COUNT = 1 + NONCE_BYTE_COUNT;
const TAG_BYTE_COUNT = 16;

/** The length of a ciphertext minus the length of its plaintext. */
export const ENCRYPTION_OVERHEAD_BYTE_COUNT = HEADER_BYTE_COUNT + TAG_BYTE_COUNT;

/** Returns `encryptBytes` output in two parts, so that a file writer need not concatenate them. */
export async function encryptToParts(
  { crypto, codecs }: CryptoServices,
  key: CryptoKey,
  logicalName: string,
  plaintext: Bytes,
): Promise<[header: Bytes, body: Bytes]> {
  const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
  const additionalData = codecs.convertToBytes(logicalName, 'utf8');
  const output = await crypto.subtle.encrypt(
    { name: 'AES-GCM', iv, additionalData },
    key,
    plaintext,
  );
  return [Uint8Array.of(CIPHERTEXT_FORMAT_VERSION, ...iv), new Uint8Array(output)];
}

/**
 * Returns a version byte, a random nonce, then the AES-256-GCM output. `logicalName` is the
 * associated data, so decryption fails under any other name.
 */
export async function encryptBytes(
  services: CryptoServices,
  key: CryptoKey,
  logicalName: string,
  plaintext: Bytes,
): Promise<Bytes> {
  return concatBytes(await encryptToParts(services, key, logicalName, plaintext));
}

/**
 * Reverses `encryptBytes`. Rejects when `key`, `logicalName` or any byte differs. The error type
 * differs between WebCrypto implementations, so callers must not branch on it.
 */
export async function decryptBytes(
  { crypto, codecs }: CryptoServices,
  key: CryptoKey,
  logicalName: string,
  ciphertext: Bytes,
): Promise<Bytes> {
  if (
    ciphertext[0] !== CIPHERTEXT_FORMAT_VERSION ||
    ciphertext.length < ENCRYPTION_OVERHEAD_BYTE_COUNT
  ) {
    throw new Error(`${logicalName} is not a version ${CIPHERTEXT_FORMAT_VERSION} ciphertext`);
  }
  const iv = ciphertext.subarray(1, HEADER_BYTE_COUNT);
  const additionalData = codecs.convertToBytes(logicalName, 'utf8');
  const input = ciphertext.subarray(HEADER_BYTE_COUNT);
  return new Uint8Array(
    await crypto.subtle.decrypt({ name: 'AES-GCM', iv, additionalData }, key, input),
  );
}
