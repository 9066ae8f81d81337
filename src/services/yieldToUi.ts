import { delay, noop } from 'es-toolkit';

import type { Unsubscribe } from './sensors';
import type { System } from './system';

/** Leaves time for one more item of a loop before the UI has waited 30 ms. */
const YIELD_INTERVAL_MS = 10;

let lastYieldTimeMs = 0;
/** Aborted while the app is in the background. */
let foregroundController = new AbortController();

/**
 * Lets rendering and touches run between the items of a long loop. Awaiting native crypto or file
 * calls yields only to microtasks. A timer costs a frame, so one is set at most every 10 ms.
 */
export async function yieldToUi(): Promise<void> {
  if (performance.now() - lastYieldTimeMs < YIELD_INTERVAL_MS) return;
  await delay(0, { signal: foregroundController.signal }).catch(noop);
  lastYieldTimeMs = performance.now();
}

function setForeground(isForeground: boolean): void {
  if (isForeground) foregroundController = new AbortController();
  else foregroundController.abort();
}

/** Android fires no timer in the background, so a save that yielded there would never finish. */
export function skipYieldsInBackground(system: System): Unsubscribe {
  setForeground(true);
  return system.watchForeground(setForeground);
}
