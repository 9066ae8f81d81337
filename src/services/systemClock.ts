import { formatIsoTime, getLocalDate, type IsoDate } from '../domain/time';
import type { Clock } from './system';

function getUtcOffsetMinutes(timeMs: number): number {
  // Unary minus would give negative zero in UTC.
  return 0 - new Date(timeMs).getTimezoneOffset();
}

/** The JavaScript runtime's clock and time zone. */
export const systemClock: Clock = {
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

export function getToday(clock: Clock): IsoDate {
  const { timeUtc, utcOffsetMinutes } = clock.getCurrentTime();
  return getLocalDate(timeUtc, utcOffsetMinutes);
}
