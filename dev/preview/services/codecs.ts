import { Buffer } from 'buffer';

import type { Codecs } from '../../../src/services/codecs';

export const codecs: Codecs = {
  convertToText: (bytes, encoding) => Buffer.from(bytes).toString(encoding),
  convertToBytes: (text, encoding) => new Uint8Array(Buffer.from(text, encoding)),
};
