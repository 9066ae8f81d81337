import { range } from 'es-toolkit';
import { formatHours } from '../money/quantity';
import { parseHours } from './parseHours';

it.each([
  ['2', 2],
  ['1,5', 1.5],
  ['1.5 hrs', 1.5],
  ['2 horas', 2],
  ['1:20', 80 / 60],
  ['1:30 h', 1.5],
  [':45', 0.75],
  ['１：３０', 1.5],
  ['1 1/2', 1.5],
  ['1-1/2 hours', 1.5],
  ['1½', 1.5],
  ['3/4 h', 0.75],
  ['1h30', 1.5],
  ['1 hr  15 min', 1.25],
  ['2 Hours and 6 minutes', 2.1],
  ['1 hora y 30 minutos', 1.5],
  ['45 min', 0.75],
  ['90m', 1.5],
])('reads %p as %p hours', (text, expectedHours) => {
  expect(parseHours(text, 'en-US')).toEqual({ status: 'valid', value: expectedHours });
});

it.each(['1:5', '1:75', '1:20:30', '1h90', '1.5h30', '2-3', '8-4:30', '2 days', '11/2', '1 30'])(
  'refuses %p as not a number',
  (text) => {
    expect(parseHours(text, 'en-US')).toEqual({ status: 'notANumber' });
  },
);

it.each([
  [' ', 'empty'],
  ['1,250', 'ambiguous'],
  ['1³⁰', 'superscript'],
])('gives %p the status %s', (text, expectedStatus) => {
  expect(parseHours(text, 'en-US').status).toBe(expectedStatus);
});

it.each(['en-US', 'de-DE'])('reads back every formatted minute of a day in %s', (locale) => {
  const hourCounts = range(24 * 60).map((minutes) => minutes / 60);

  const results = hourCounts.map((hours) => parseHours(formatHours(hours, locale), locale));

  expect(results).toEqual(hourCounts.map((value) => ({ status: 'valid', value })));
});
