import { randomBytes } from 'node:crypto';

import type { Seal } from '../../src/domain/seal';

/** A seal of the right shape that does not verify. Use `test/scenarios` for real seals. */
export function buildSeal(): Seal {
  return {
    sealHash: randomBytes(32).toString('hex'),
    signature: randomBytes(64).toString('base64'),
    publicKey: randomBytes(32).toString('base64'),
  };
}
