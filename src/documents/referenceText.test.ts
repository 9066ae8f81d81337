import { formatNumberRanges } from './referenceText';

describe('formatNumberRanges', () => {
  it.each([
    [[3], '3'],
    [[1, 2, 3], '1–3'],
    [[1, 3, 4, 7], '1, 3–4, 7'],
    [[10, 2, 9], '2, 9–10'],
  ])('formats %j as "%s"', (numbers, expectedText) => {
    expect(formatNumberRanges(numbers)).toBe(expectedText);
  });
});

it('keeps a repeated number out of a range', () => {
  expect(formatNumberRanges([1, 2, 2, 3, 4])).toBe('1, 2 (×2), 3–4');
});
