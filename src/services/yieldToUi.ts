import { delay } from 'es-toolkit';

const MAX_BLOCKING_MS = 30;

let lastYieldTimeMs = 0;

/**
 * Lets rendering and touches run between the items of a long loop. Awaiting native crypto or file
 * calls yields only to microtasks. A timer costs a frame, so one is set at most every 30 ms.
 */
export async function yieldToUi(): Promise<void> {
  if (performance.now() - lastYieldTimeMs < MAX_BLOCKING_MS) return;
  await delay(0);
  lastYieldTimeMs = performance.now();
}
