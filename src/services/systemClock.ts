import { getLocalDate, type IsoDate } from '../domain/time';
import type { Clock } from './system';

/** The JavaScript runtime's clock and time zone. */
export const systemClock: Clock = {
  getCurrentTime() {
    const now = new Date();
    return {
      timeMs: now.getTime(),
      timeUtc: now.toISOString(),
      utcOffsetMinutes: 0 - now.getTimezoneOffset(),
    };
  },
};

export function getToday(clock: Clock): IsoDate {
  const { timeUtc, utcOffsetMinutes } = clock.getCurrentTime();
  return getLocalDate(timeUtc, utcOffsetMinutes);
}
