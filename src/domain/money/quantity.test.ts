import { formatHours, formatQuantity } from './quantity';

it.each([
  [3, 'en-US', '3'],
  [1.125, 'de-DE', '1,125'],
  [2 / 3, 'en-US', '2/3'],
  [29 / 12, 'en-US', '2 5/12'],
])('formats the quantity %p in %s as %p', (quantity, locale, expectedText) => {
  expect(formatQuantity(quantity, locale)).toBe(expectedText);
});

it.each([
  [1.5, '1.5'],
  [1.3333, '1.3333'],
  [80 / 60, '1:20'],
  [5 / 60, '0:05'],
])('formats %p hours as %p', (hours, expectedText) => {
  expect(formatHours(hours, 'en-US')).toBe(expectedText);
});
