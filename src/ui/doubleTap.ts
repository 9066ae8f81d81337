const MAX_INTERVAL_MS = 500;
const MAX_DISTANCE_DP = 32;

export interface Tap {
  pageX: number;
  pageY: number;
  timestampMs: number;
}

/** Returns whether `tap` is the second half of a double tap that began with `previousTap`. */
export function isDoubleTap(previousTap: Tap, tap: Tap): boolean {
  const intervalMs = Math.abs(tap.timestampMs - previousTap.timestampMs);
  const distanceDp = Math.hypot(tap.pageX - previousTap.pageX, tap.pageY - previousTap.pageY);
  return intervalMs < MAX_INTERVAL_MS && distanceDp < MAX_DISTANCE_DP;
}
