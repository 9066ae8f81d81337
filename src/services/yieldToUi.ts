import type { Unsubscribe } from './sensors';
import type { System } from './system';

/** Leaves time for one more item of a loop before the UI has waited 30 ms. */
const YIELD_INTERVAL_MS = 10;

let lastYieldTimeMs = 0;
let isForeground = true;
const pendingResolvers = new Set<() => void>();

function resolvePendingYields(): void {
  for (const resolve of pendingResolvers) resolve();
  pendingResolvers.clear();
}

/**
 * Lets rendering and touches run between the items of a long loop. Awaiting native crypto or file
 * calls yields only to microtasks. A timer costs a frame, so one is set at most every 10 ms.
 */
export async function yieldToUi(): Promise<void> {
  if (!isForeground || performance.now() - lastYieldTimeMs < YIELD_INTERVAL_MS) return;
  await new Promise<void>((resolve) => {
    pendingResolvers.add(resolve);
    setTimeout(resolvePendingYields, 0);
  });
  lastYieldTimeMs = performance.now();
}

/** Android fires no timer in the background, so a save that yielded there would never finish. */
export function skipYieldsInBackground(system: System): Unsubscribe {
  isForeground = true;
  return system.watchForeground((isNowForeground) => {
    isForeground = isNowForeground;
    resolvePendingYields();
  });
}
