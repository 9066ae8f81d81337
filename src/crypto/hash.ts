import canonicalize from 'canonicalize';

import type { Bytes } from '../domain/bytes';
import type { CryptoServices } from './CryptoServices';

/** Encodes `payload` as RFC 8785 JSON in UTF-8. */
export function encodeCanonicalJson({ codecs }: CryptoServices, payload: object): Bytes {
  const json = canonicalize(payload);
  if (json === undefined) throw new TypeError('payload has no JSON representation');
  return codecs.convertToBytes(json, 'utf8');
}

/** Returns the SHA-256 of `parts`, in order, in hex. */
export async function hashBytes(
  { calculateSha256, codecs }: CryptoServices,
  ...parts: Bytes[]
): Promise<string> {
  return codecs.convertToText(await calculateSha256(parts), 'hex');
}

/** Hashes a photo's `imageBytes`, if given, followed by the canonical JSON of `payload`. */
export function hashPayload(
  services: CryptoServices,
  payload: object,
  imageBytes?: Bytes,
): Promise<string> {
  const payloadBytes = encodeCanonicalJson(services, payload);
  return imageBytes
    ? hashBytes(services, imageBytes, payloadBytes)
    : hashBytes(services, payloadBytes);
}
