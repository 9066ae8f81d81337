import { normalizePassphrase } from '../domain/backup/passphrase';
import type { CryptoServices } from './CryptoServices';
import { AES_GCM_256, importEncryptionKey } from './keys';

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
  /** The raw key in base64. */
  keyMaterial: string;
  encryptionKey: CryptoKey;
}

export async function derivePassphraseKey(
  services: CryptoServices,
  passphrase: string,
  kdf: KdfParameters,
): Promise<PassphraseKey> {
  const { crypto, codecs } = services;
  const passphraseBytes = codecs.convertToBytes(normalizePassphrase(passphrase), 'utf8');
  const salt = codecs.convertToBytes(kdf.salt, 'hex');
  const keyBits = await crypto.subtle.deriveBits(
    { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: kdf.iterationCount },
    await crypto.subtle.importKey('raw', passphraseBytes, 'PBKDF2', false, ['deriveBits']),
    AES_GCM_256.length,
  );
  const keyMaterial = codecs.convertToText(new Uint8Array(keyBits), 'base64');
  return { kdf, keyMaterial, encryptionKey: await importEncryptionKey(services, keyMaterial) };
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
