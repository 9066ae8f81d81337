import type { Unsubscribe } from '../services/sensors';

// A system screen is a picker, composer or prompt that this app opens.

type CloseListener = (openDurationMs: number) => void;

const closeListeners = new Set<CloseListener>();
let isPauseExpected = false;

/**
 * Returns whether a system screen explains a pause of the Android activity. Each screen explains
 * one pause, because its call never settles if the activity is destroyed behind it.
 */
export function consumeExpectedPause(): boolean {
  const wasPauseExpected = isPauseExpected;
  isPauseExpected = false;
  return wasPauseExpected;
}

export function watchSystemScreenClose(onClose: CloseListener): Unsubscribe {
  closeListeners.add(onClose);
  return () => void closeListeners.delete(onClose);
}

/** Counts a system screen as open until `result`, the promise of its native call, settles. */
export async function trackSystemScreen<Result>(result: Promise<Result>): Promise<Result> {
  const openTimeMs = performance.now();
  isPauseExpected = true;
  try {
    return await result;
  } finally {
    isPauseExpected = false;
    for (const onClose of closeListeners) onClose(performance.now() - openTimeMs);
  }
}
