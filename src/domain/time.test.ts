import { formatDate, formatLocalTime, formatUtcTime, getLocalDate } from './time';

it.each([
  [-300, '2027-02-28'],
  [330, '2027-03-01'],
])('gives the date at an offset of %p minutes', (utcOffsetMinutes, expected) => {
  expect(getLocalDate('2027-03-01T02:00:00.000Z', utcOffsetMinutes)).toBe(expected);
});

it('formats a date in the given locale', () => {
  expect(formatDate('2027-03-01', 'en-GB')).toBe('1 Mar 2027');
});

it('formats a local time at the stored offset', () => {
  expect(formatLocalTime('2027-03-01T02:00:00.000Z', -300, 'en-GB')).toBe('28 Feb 2027, 21:00');
});

it('formats a UTC time to the second', () => {
  expect(formatUtcTime('2027-03-01T02:03:04.567Z')).toBe('2027-03-01 02:03:04 UTC');
});
