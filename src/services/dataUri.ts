import type { Bytes } from '../domain/bytes';
import type { Codecs } from './codecs';

export function createJpegDataUri(codecs: Codecs, jpegBytes: Bytes): string {
  return `data:image/jpeg;base64,${codecs.convertToText(jpegBytes, 'base64')}`;
}
