import { formatIsoTime } from '../../src/domain/time';
import { TIME_UTC, UTC_OFFSET_MINUTES } from '../builders/constants';

/** Returns `TIME_UTC` until a test calls `advanceTime`. */
export function createFakeClock() {
  let timeMs = Date.parse(TIME_UTC);
  return {
    getCurrentTime: () => ({
      timeMs,
      timeUtc: formatIsoTime(timeMs),
      utcOffsetMinutes: UTC_OFFSET_MINUTES,
    }),
    getUtcOffsetMinutes: () => UTC_OFFSET_MINUTES,
    advanceTime: (durationMs: number) => {
      timeMs += durationMs;
    },
  };
}
