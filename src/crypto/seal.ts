import type { Bytes } from '../domain/bytes';
import type { Seal } from '../domain/seal';
import type { CryptoServices } from './CryptoServices';
import { hashPayload } from './hash';
import { calculateKeyFingerprint, ED25519, type SigningKey } from './keys';

const PUBLIC_KEY_BYTE_COUNT = 32;
const SIGNATURE_BYTE_COUNT = 64;

interface SealablePayload {
  keyFingerprint: string;
}

/** Hashes `payload`, after a photo's `imageBytes` if given, and signs the hash. */
export async function createSeal(
  services: CryptoServices,
  { privateKey, publicKey }: SigningKey,
  payload: SealablePayload,
  imageBytes?: Bytes,
): Promise<Seal> {
  const { crypto, codecs } = services;
  const sealHash = await hashPayload(services, payload, imageBytes);
  const signature = await crypto.subtle.sign(
    ED25519,
    privateKey,
    codecs.convertToBytes(sealHash, 'hex'),
  );
  return {
    sealHash,
    signature: codecs.convertToText(new Uint8Array(signature), 'base64'),
    publicKey,
  };
}

async function verifySignature({ crypto, codecs }: CryptoServices, seal: Seal): Promise<boolean> {
  const keyBytes = codecs.convertToBytes(seal.publicKey, 'base64');
  const signature = codecs.convertToBytes(seal.signature, 'base64');
  // WebCrypto implementations throw, rather than return false, for other lengths.
  if (keyBytes.length !== PUBLIC_KEY_BYTE_COUNT || signature.length !== SIGNATURE_BYTE_COUNT) {
    return false;
  }
  const publicKey = await crypto.subtle.importKey('raw', keyBytes, ED25519, true, ['verify']);
  return crypto.subtle.verify(
    ED25519,
    publicKey,
    signature,
    codecs.convertToBytes(seal.sealHash, 'hex'),
  );
}

/** Checks that the key named by `payload.keyFingerprint` signed exactly this content. */
export async function verifySeal(
  services: CryptoServices,
  seal: Seal,
  payload: SealablePayload,
  imageBytes?: Bytes,
): Promise<boolean> {
  return (
    payload.keyFingerprint === (await calculateKeyFingerprint(services, seal.publicKey)) &&
    seal.sealHash === (await hashPayload(services, payload, imageBytes)) &&
    (await verifySignature(services, seal))
  );
}
