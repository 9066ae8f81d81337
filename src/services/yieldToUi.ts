import { delay } from 'es-toolkit';

/** Leaves time for one more item of a loop before the UI has waited 30 ms. */
const YIELD_INTERVAL_MS = 10;

let lastYieldTimeMs = 0;

/**
 * Lets rendering and touches run between the items of a long loop. Awaiting native crypto or file
 * calls yields only to microtasks. A timer costs a frame, so one is set at most every 10 ms.
 */
export async function yieldToUi(): Promise<void> {
  if (performance.now() - lastYieldTimeMs < YIELD_INTERVAL_MS) return;
  await delay(0);
  lastYieldTimeMs = performance.now();
}
