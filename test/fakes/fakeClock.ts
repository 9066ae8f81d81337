import { formatIsoTime } from '../../src/domain/time';
import { TIME_UTC, UTC_OFFSET_MINUTES } from '../builders/constants';

/** Stands still at `TIME_UTC` until a test moves it. */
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
