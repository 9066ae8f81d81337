import { splitTrailingPrice } from './trailingPrice';

it.each([
  ['Anti-slip, $350', 'USD', 35_000],
  ['Anti-slip - $1,250.50 ', 'USD', 125_050],
  ['Anti-slip 350 €', 'EUR', 35_000],
] as const)('splits %p in %s', (text, currencyCode, priceMinor) => {
  expect(splitTrailingPrice(text, currencyCode, 'en-US')).toEqual({
    description: 'Anti-slip',
    priceMinor,
  });
});

it.each([
  'Replace stud 2',
  '$350',
  'Anti-slip, €350',
  'Add $350 of tile',
  'Anti-slip 1 250 $',
  '3 sheets at $45',
  '3 sheets x $45',
])('returns null for %p in USD', (text) => {
  expect(splitTrailingPrice(text, 'USD', 'en-US')).toBeNull();
});
