import { createHash } from 'node:crypto';
import type { Bytes } from '../../src/domain/bytes';

export function calculateSha256(parts: readonly Bytes[]): Promise<Bytes> {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(part);
  return Promise.resolve(new Uint8Array(hash.digest()));
}
