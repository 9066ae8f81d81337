import { bufferToString, stringToBuffer } from 'react-native-quick-crypto';

import { codecs } from './codecs';

jest.mock('react-native-quick-crypto', () => ({
  bufferToString: jest.fn(),
  stringToBuffer: jest.fn(),
}));

beforeEach(() => {
  jest
    .mocked(bufferToString)
    .mockImplementation((buffer, encoding, start, end) =>
      Buffer.from(buffer).toString(encoding as BufferEncoding, start, end),
    );
  jest
    .mocked(stringToBuffer)
    .mockImplementation(
      (text, encoding) => Uint8Array.from(Buffer.from(text, encoding as BufferEncoding)).buffer,
    );
});

const ENCODED_TEXTS = [
  { encoding: 'utf8', text: 'é' },
  { encoding: 'hex', text: 'c3a9' },
  { encoding: 'base64', text: 'w6k=' },
] as const;

it.each(ENCODED_TEXTS)('converts bytes to $encoding', ({ encoding, text }) => {
  expect(codecs.convertToText(Uint8Array.of(0xc3, 0xa9), encoding)).toBe(text);
});

it.each(ENCODED_TEXTS)('converts $encoding to bytes', ({ encoding, text }) => {
  expect(codecs.convertToBytes(text, encoding)).toEqual(Uint8Array.of(0xc3, 0xa9));
});

it('converts only the range of a subarray', () => {
  expect(codecs.convertToText(Uint8Array.of(1, 2, 3, 4).subarray(1, 3), 'hex')).toBe('0203');
});
