import type { Bytes } from '../domain/bytes';

type TextEncoding = 'utf8' | 'base64' | 'hex';

/** Converts between bytes and text. Native on the phone, where a JavaScript loop is too slow. */
export interface Codecs {
  convertToText: (bytes: Bytes, encoding: TextEncoding) => string;
  /** Lenient: invalid base64 or hex gives fewer bytes, not an error. */
  convertToBytes: (text: string, encoding: TextEncoding) => Bytes;
}
