import type { CryptoServices } from './CryptoServices';
import { hashBytes } from './hash';

export const ED25519 = { name: 'Ed25519' } as const;
export const AES_GCM_256 = { name: 'AES-GCM', length: 256 } as const;
const FINGERPRINT_DIGIT_COUNT = 32;

/** An Ed25519 key pair in base64: the private key as PKCS #8, the public key raw. */
export interface SigningKeyMaterial {
  privateKey: string;
  publicKey: string;
}

export interface KeyMaterial extends SigningKeyMaterial {
  /** The raw AES-256 key in base64. */
  encryptionKey: string;
}

export interface SigningKey {
  privateKey: CryptoKey;
  /** Raw, in base64. */
  publicKey: string;
  keyFingerprint: string;
}

export async function generateKeyMaterial({
  crypto,
  codecs,
}: CryptoServices): Promise<KeyMaterial> {
  const encryptionKey = crypto.getRandomValues(new Uint8Array(AES_GCM_256.length / 8));
  const keyPair = await crypto.subtle.generateKey(ED25519, true, ['sign', 'verify']);
  const privateKey = await crypto.subtle.exportKey('pkcs8', keyPair.privateKey);
  const publicKey = await crypto.subtle.exportKey('raw', keyPair.publicKey);
  return {
    encryptionKey: codecs.convertToText(encryptionKey, 'base64'),
    privateKey: codecs.convertToText(new Uint8Array(privateKey), 'base64'),
    publicKey: codecs.convertToText(new Uint8Array(publicKey), 'base64'),
  };
}

export async function calculateKeyFingerprint(
  services: CryptoServices,
  publicKey: string,
): Promise<string> {
  const hash = await hashBytes(services, services.codecs.convertToBytes(publicKey, 'base64'));
  return hash.slice(0, FINGERPRINT_DIGIT_COUNT);
}

export function importEncryptionKey(
  { crypto, codecs }: CryptoServices,
  encryptionKey: string,
): Promise<CryptoKey> {
  const keyBytes = codecs.convertToBytes(encryptionKey, 'base64');
  return crypto.subtle.importKey('raw', keyBytes, AES_GCM_256, false, ['encrypt', 'decrypt']);
}

export async function importSigningKey(
  services: CryptoServices,
  { privateKey, publicKey }: SigningKeyMaterial,
): Promise<SigningKey> {
  const keyBytes = services.codecs.convertToBytes(privateKey, 'base64');
  return {
    privateKey: await services.crypto.subtle.importKey('pkcs8', keyBytes, ED25519, false, ['sign']),
    publicKey,
    keyFingerprint: await calculateKeyFingerprint(services, publicKey),
  };
}
