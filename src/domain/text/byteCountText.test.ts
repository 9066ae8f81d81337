import { formatByteCount } from './byteCountText';

it.each([
  [999_000, '999 KB'],
  [999_001, '1.0 MB'],
  [999_940_000, '999.9 MB'],
  [999_960_000, '1.0 GB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
