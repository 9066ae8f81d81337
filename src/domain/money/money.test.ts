import { calculateLineTotalMinor, formatMoney } from './money';

it.each([
  [0.57, 1250, 713],
  [1.13, 8750, 9888],
  [1.5, 8501, 12752],
  [80 / 60, 30_000, 40_000],
  [10 / 60, 8499, 1417],
  [1.3333, 30_000, 39_999],
  [0.29, 50, 15],
  [0.57, -1250, -713],
  [3, -1250, -3750],
])('calculates %p × %p as %p', (qty, unitCostMinor, expectedMinor) => {
  expect(calculateLineTotalMinor(qty, unitCostMinor, 'USD')).toBe(expectedMinor);
});

it('throws when a line total is not a safe integer', () => {
  expect(() => calculateLineTotalMinor(1_000_000, 999_999_999_999, 'USD')).toThrow(RangeError);
});

it.each([
  [125_000, 'USD', 'en-US', '$1,250.00'],
  [-20_750, 'USD', 'en-US', '-$207.50'],
  [-5, 'USD', 'en-US', '-$0.05'],
  [1250, 'JPY', 'en-US', '¥1,250'],
  [1250, 'KWD', 'en-US', 'KWD\u00a01.250'],
  [125_050, 'HUF', 'en-US', 'HUF\u00a01,250.50'],
  [125_000, 'EUR', 'de-DE', '1.250,00\u00a0€'],
] as const)('formats %p %s in %s as %s', (amountMinor, currencyCode, locale, expected) => {
  expect(formatMoney(amountMinor, currencyCode, locale)).toBe(expected);
});
