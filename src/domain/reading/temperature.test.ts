import { convertToCelsius, formatMargin, formatTemperature } from './temperature';

it.each([
  [68, 20],
  [-40, -40],
  [158, 70],
])('converts %p °F to %p °C', (valueF, expectedC) => {
  expect(convertToCelsius(valueF, 'F')).toBe(expectedC);
});

it.each([
  [9.26, 'C', '9.3 °C'],
  [20, 'F', '68.0 °F'],
  [-5, 'C', '−5.0 °C'],
  [-0.04, 'C', '0.0 °C'],
] as const)('formats a temperature of %p °C in %s as %s', (valueC, unit, expected) => {
  expect(formatTemperature(valueC, unit)).toBe(expected);
});

it('converts a margin to Fahrenheit without an offset', () => {
  expect(formatMargin(3, 'F')).toBe('5.4 °F');
});

it.each([
  ['C', '2.9 °C'],
  ['F', '5.3 °F'],
] as const)('rounds a margin of 2.97 °C down in %s', (unit, expected) => {
  expect(formatMargin(2.97, unit)).toBe(expected);
});
