import { normalizePassphrase } from '../domain/backup/passphrase';
import type { CryptoServices } from './CryptoServices';
import { AES_GCM_256 } from './keys';

export const KDF_ALGORITHM = 'PBKDF2-HMAC-SHA256';
export const MIN_ITERATION_COUNT = 600_000;
const SALT_BYTE_COUNT = 16;

export interface KdfParameters {
  algorithm: typeof KDF_ALGORITHM;
  iterationCount: number;
  /** In hex. */
  salt: string;
}

/** An AES-256-GCM key, with the parameters that derive it from its passphrase. */
export interface PassphraseKey {
  kdf: KdfParameters;
  encryptionKey: CryptoKey;
}

export async function derivePassphraseKey(
  { crypto, codecs }: CryptoServices,
  passphrase: string,
  kdf: KdfParameters,
): Promise<PassphraseKey> {
  const passphraseBytes = codecs.convertToBytes(normalizePassphrase(passphrase), 'utf8');
  const salt = codecs.convertToBytes(kdf.salt, 'hex');
  const encryptionKey = await crypto.subtle.deriveKey(
    { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: kdf.iterationCount },
    await crypto.subtle.importKey('raw', passphraseBytes, 'PBKDF2', false, ['deriveKey']),
    AES_GCM_256,
    false,
    ['encrypt', 'decrypt'],
  );
  return { kdf, encryptionKey };
}

/** Derives a key with a new random salt. */
export function createPassphraseKey(
  services: CryptoServices,
  passphrase: string,
): Promise<PassphraseKey> {
  const saltBytes = services.crypto.getRandomValues(new Uint8Array(SALT_BYTE_COUNT));
  return derivePassphraseKey(services, passphrase, {
    algorithm: KDF_ALGORITHM,
    iterationCount: MIN_ITERATION_COUNT,
    salt: services.codecs.convertToText(saltBytes, 'hex'),
  });
}
