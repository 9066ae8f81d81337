import type { PositionFix } from './sensorSamples';

/** An older fix may be from the previous site. */
const MAX_FIX_AGE_MS = 60_000;
/** Cached fixes arrive in a burst, and live ones about a second apart. */
const MIN_LIVE_INTERVAL_MS = 500;
const MAX_DELIVERY_JITTER_MS = 2000;

export interface TimedFix extends PositionFix {
  /** `fixedAtMs` by the phone's clock. Android times a fix by satellite, and the two can differ. */
  measuredAtMs: number;
}

export interface PositionTrack {
  lastFixedAtMs: number;
  lastReceivedAtMs: number;
  /** The last fix that did not come from an old cache. */
  acceptedFix: TimedFix | null;
}

/** Live fixes advance in step with their arrival, whatever the error of the phone's clock. */
function isLiveFix(track: PositionTrack, fix: PositionFix, receivedAtMs: number): boolean {
  const arrivalIntervalMs = receivedAtMs - track.lastReceivedAtMs;
  const fixIntervalMs = fix.fixedAtMs - track.lastFixedAtMs;
  return (
    Math.min(arrivalIntervalMs, fixIntervalMs) >= MIN_LIVE_INTERVAL_MS &&
    Math.abs(fixIntervalMs - arrivalIntervalMs) <= MAX_DELIVERY_JITTER_MS
  );
}

function acceptFix(
  track: PositionTrack | null,
  fix: PositionFix,
  receivedAtMs: number,
): TimedFix | null {
  if (track && isLiveFix(track, fix, receivedAtMs)) return { ...fix, measuredAtMs: receivedAtMs };
  if (Math.abs(receivedAtMs - fix.fixedAtMs) > MAX_FIX_AGE_MS) return null;
  return { ...fix, measuredAtMs: Math.min(fix.fixedAtMs, receivedAtMs) };
}

/** Adds a fix that arrived at `receivedAtMs`, by the phone's clock. */
export function updatePositionTrack(
  track: PositionTrack | null,
  fix: PositionFix,
  receivedAtMs: number,
): PositionTrack {
  return {
    lastFixedAtMs: fix.fixedAtMs,
    lastReceivedAtMs: receivedAtMs,
    acceptedFix: acceptFix(track, fix, receivedAtMs) ?? track?.acceptedFix ?? null,
  };
}

/** Returns `fix` if it is recent enough at `timeMs` to be sealed. */
export function findCurrentFix(fix: TimedFix | null, timeMs: number): TimedFix | null {
  return fix && Math.abs(timeMs - fix.measuredAtMs) <= MAX_FIX_AGE_MS ? fix : null;
}
