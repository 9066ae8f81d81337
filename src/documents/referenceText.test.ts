import { formatChangeOrderNumbers, formatNumberRanges } from './referenceText';

describe('formatChangeOrderNumbers', () => {
  it.each([
    [[3], 'change order 3'],
    [[1, 2, 3], 'change orders 1–3'],
    [[1, 3, 4, 7], 'change orders 1, 3–4, 7'],
    [[10, 2, 9], 'change orders 2, 9–10'],
  ])('formats %j as "%s"', (numbers, expectedText) => {
    expect(formatChangeOrderNumbers(numbers)).toBe(expectedText);
  });
});

it('keeps a repeated number out of a range', () => {
  expect(formatNumberRanges([1, 2, 2, 3, 4])).toBe('1, 2 (×2), 3–4');
});
