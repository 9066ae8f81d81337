import { calculateBytesPerWeight, canPhotosFit, isWithinLimit } from './pdfBudget';

it.each([
  { byteCount: 499_999, channel: 'text', expected: true },
  { byteCount: 500_000, channel: 'text', expected: false },
  { byteCount: 1_999_999, channel: 'email', expected: true },
  { byteCount: 2_000_000, channel: 'email', expected: false },
] as const)(
  'isWithinLimit($byteCount, $channel) is $expected',
  ({ byteCount, channel, expected }) => {
    expect(isWithinLimit(byteCount, channel)).toBe(expected);
  },
);

it.each([
  { totalWeight: 124, expected: true },
  { totalWeight: 125, expected: false },
])('canPhotosFit($totalWeight, text) is $expected', ({ totalWeight, expected }) => {
  expect(canPhotosFit(totalWeight, 0, 'text')).toBe(expected);
});

describe('calculateBytesPerWeight', () => {
  it('divides what the overhead and the margin leave', () => {
    expect(calculateBytesPerWeight(30, 130_000, 'text')).toBe(12_000);
  });

  it('assumes an overhead of at least 40 KB', () => {
    expect(calculateBytesPerWeight(30, -200_000, 'text')).toBe(15_000);
  });

  it('returns the minimum when the overhead exceeds the limit', () => {
    expect(calculateBytesPerWeight(30, 600_000, 'text')).toBe(4_000);
  });

  it('goes below the minimum to keep all photos within 8 MB', () => {
    expect(calculateBytesPerWeight(4_000, 250_000, 'email')).toBe(2_000);
  });
});

it('fits no photo beside appended pages that fill the limit', () => {
  expect(canPhotosFit(1, 500_000, 'text')).toBe(false);
});
