import { createUtcOffsetReader } from './timeZone';

it.each([
  ['UTC', '2027-01-07T00:00:59.999Z', 0],
  ['America/Denver', '2027-01-07T07:30:00.000Z', -420],
  ['America/Denver', '2027-03-14T08:59:59.000Z', -420],
  ['America/Denver', '2027-03-14T09:00:00.000Z', -360],
  ['Asia/Kathmandu', '2027-01-07T20:46:28.000Z', 345],
  ['Pacific/Kiritimati', '2026-12-31T12:00:00.000Z', 840],
])('reads the offset of %s at %s as %i minutes', (timeZone, timeUtc, expectedMinutes) => {
  expect(createUtcOffsetReader(timeZone)(Date.parse(timeUtc))).toBe(expectedMinutes);
});
