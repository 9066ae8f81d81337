import { memoize } from 'es-toolkit';

/** A calendar date with no time zone: "2027-01-07". */
export type IsoDate = string;

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

// Constructing a formatter costs far more than using one, so each is created once per locale.
const getDateFormat = memoize(
  (locale: string) =>
    new Intl.DateTimeFormat(locale, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      timeZone: 'UTC',
    }),
);
const getTimeFormat = memoize(
  (locale: string) =>
    new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' }),
);

/** Returns a Date whose UTC fields show the local time at `utcOffsetMinutes`. */
function shiftToLocalTime(timeUtc: string, utcOffsetMinutes: number): Date {
  return new Date(Date.parse(timeUtc) + utcOffsetMinutes * MS_PER_MINUTE);
}

/** Formats epoch milliseconds as records store them: "2027-01-07T20:46:28.000Z". */
export function formatIsoTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Returns the calendar date at `timeUtc`. `utcOffsetMinutes` is positive east of Greenwich. */
export function getLocalDate(timeUtc: string, utcOffsetMinutes: number): IsoDate {
  return shiftToLocalTime(timeUtc, utcOffsetMinutes).toISOString().slice(0, 10);
}

/** "Jan 7, 2027" in en-US. */
export function formatDate(date: IsoDate, locale: string): string {
  return getDateFormat(locale).format(new Date(date));
}

/** "Jan 7, 2027, 3:46 PM" in en-US. */
export function formatLocalTime(timeUtc: string, utcOffsetMinutes: number, locale: string): string {
  const localTime = shiftToLocalTime(timeUtc, utcOffsetMinutes);
  return `${getDateFormat(locale).format(localTime)}, ${getTimeFormat(locale).format(localTime)}`;
}

/** "2027-01-07 20:46:28 UTC". */
export function formatUtcTime(timeUtc: string): string {
  return `${timeUtc.slice(0, 10)} ${timeUtc.slice(11, 19)} UTC`;
}
