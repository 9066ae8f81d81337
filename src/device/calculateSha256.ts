import { createHash } from 'react-native-quick-crypto';
import type { Bytes } from '../domain/bytes';

export function calculateSha256(parts: readonly Bytes[]): Promise<Bytes> {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(part);
  return Promise.resolve(new Uint8Array(hash.digest()));
}
