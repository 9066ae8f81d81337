import { buildReading } from '../../../test/builders/buildReading';
import { formatReadingAge, formatReadingSummary } from './readingText';

it.each([
  ['2027-03-01T15:00:59Z', 'Just now'],
  ['2027-03-01T15:58:00Z', '58 min ago'],
  ['2027-03-01T16:00:00Z', '1 hour ago'],
  ['2027-03-05T18:00:00Z', '4 days ago'],
  ['2000-01-01T00:00:00Z', 'Mar 1, 2027, 10:00 AM'],
])('at %s formats the age of a reading as "%s"', (timeUtc, expectedText) => {
  const reading = buildReading({ takenAtUtc: '2027-03-01T15:00:00.000Z' });

  expect(formatReadingAge(reading, Date.parse(timeUtc), 'en-US')).toBe(expectedText);
});

it.each([
  [18, '20.0 °C · 50% · margin 8.7 °C'],
  [12, '20.0 °C · 50% · low margin 2.7 °C'],
  [8, '20.0 °C · 50% · below the dew point'],
])('summarizes a surface at %i °C as "%s"', (surfaceC, expectedText) => {
  const reading = buildReading({ surfaceC });

  expect(formatReadingSummary(reading, { locale: 'en-US', tempUnit: 'C' })).toBe(expectedText);
});
