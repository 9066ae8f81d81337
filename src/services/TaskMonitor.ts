import { yieldToUi } from './yieldToUi';

/** Lets a screen observe and cancel a long task. */
export interface TaskMonitor {
  /** `fraction` is 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export class CancelledError extends Error {}

/** Call before each step of a task. It lets the UI run, and rejects once `signal` is aborted. */
export async function reportProgress(
  { onProgress, signal }: TaskMonitor,
  fraction: number,
): Promise<void> {
  onProgress?.(Math.min(fraction, 1));
  await yieldToUi();
  if (signal?.aborted) throw new CancelledError(`signal was aborted at fraction ${fraction}`);
}

/** Returns a monitor for the stage of a task that spans `startFraction` to `endFraction`. */
export function createStageMonitor(
  { onProgress, signal }: TaskMonitor,
  startFraction: number,
  endFraction: number,
): TaskMonitor {
  return {
    signal,
    onProgress: (fraction) =>
      onProgress?.(startFraction + fraction * (endFraction - startFraction)),
  };
}
