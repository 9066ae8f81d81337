import { Buffer } from 'node:buffer';

import type { Bytes } from '../../src/domain/bytes';
import type { Codecs } from '../../src/services/codecs';

/** Returns a plain Uint8Array over the memory of `buffer`, whose own `slice` would not copy. */
export function viewAsBytes(buffer: Buffer): Bytes {
  return new Uint8Array(buffer.buffer as ArrayBuffer, buffer.byteOffset, buffer.byteLength);
}

export const nodeCodecs: Codecs = {
  convertToText: (bytes, encoding) =>
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength).toString(encoding),
  convertToBytes: (text, encoding) => viewAsBytes(Buffer.from(text, encoding)),
};
