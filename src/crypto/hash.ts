import canonicalize from 'canonicalize';

import { type Bytes, concatBytes } from '../domain/bytes';
import type { CryptoServices } from './CryptoServices';

/** Encodes `payload` as RFC 8785 JSON in UTF-8. */
export function encodeCanonicalJson({ codecs }: CryptoServices, payload: object): Bytes {
  const json = canonicalize(payload);
  if (json === undefined) throw new TypeError('payload has no JSON representation');
  return codecs.convertToBytes(json, 'utf8');
}

/** Returns the SHA-256 of `bytes` in hex. */
export async function hashBytes({ crypto, codecs }: CryptoServices, bytes: Bytes): Promise<string> {
  return codecs.convertToText(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)), 'hex');
}

/** Hashes a photo's `imageBytes`, if given, followed by the canonical JSON of `payload`. */
export function hashPayload(
  services: CryptoServices,
  payload: object,
  imageBytes?: Bytes,
): Promise<string> {
  const payloadBytes = encodeCanonicalJson(services, payload);
  return hashBytes(services, imageBytes ? concatBytes([imageBytes, payloadBytes]) : payloadBytes);
}
