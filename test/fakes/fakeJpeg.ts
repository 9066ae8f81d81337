import { randomBytes } from 'node:crypto';

import { type Bytes, concatBytes } from '../../src/domain/bytes';

export const JPEG_HEADER = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10, 0x4a, 0x46, 0x49, 0x46);

/** Unique bytes that start like a JPEG. They cannot be decoded. */
export function createFakeJpeg(byteCount = 200): Bytes {
  return concatBytes([JPEG_HEADER, randomBytes(byteCount - JPEG_HEADER.length)]);
}
