import { bufferToString, stringToBuffer } from 'react-native-quick-crypto';

import type { Codecs } from '../services/codecs';

export const codecs: Codecs = {
  convertToText({ buffer, byteOffset, byteLength }, encoding) {
    // bufferToString takes the whole ArrayBuffer, so a subarray needs its range.
    return bufferToString(buffer, encoding, byteOffset, byteOffset + byteLength);
  },

  convertToBytes(text, encoding) {
    return new Uint8Array(stringToBuffer(text, encoding));
  },
};
