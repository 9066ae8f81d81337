import { formatIsoTime, getLocalDate, type IsoDate } from '../domain/time';
import type { Clock } from './system';

/** Combines the JavaScript runtime's clock with the time zone that `getUtcOffsetMinutes` reads. */
export function createSystemClock(getUtcOffsetMinutes: Clock['getUtcOffsetMinutes']): Clock {
  return {
    getCurrentTime() {
      const timeMs = Date.now();
      return {
        timeMs,
        timeUtc: formatIsoTime(timeMs),
        utcOffsetMinutes: getUtcOffsetMinutes(timeMs),
      };
    },
    getUtcOffsetMinutes,
  };
}

/** The JavaScript runtime's clock and time zone. Unary minus would give negative zero in UTC. */
export const systemClock = createSystemClock((timeMs) => 0 - new Date(timeMs).getTimezoneOffset());

export function getToday(clock: Clock): IsoDate {
  const { timeUtc, utcOffsetMinutes } = clock.getCurrentTime();
  return getLocalDate(timeUtc, utcOffsetMinutes);
}
