import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { calculateCrc32 } from './crc32';

it('returns the standard check value', () => {
  expect(calculateCrc32(Buffer.from('123456789'))).toBe(0xcbf43926);
});

it('equals zlib for bytes that are split at any index', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ maxLength: 300, size: 'max' }),
      fc.nat(300),
      (bytes, splitIndex) => {
        const firstCrc = calculateCrc32(bytes.subarray(0, splitIndex));

        expect(calculateCrc32(bytes.subarray(splitIndex), firstCrc)).toBe(crc32(bytes));
      },
    ),
    { seed: 32 },
  );
});
