import { yieldToUi } from '../../services/yieldToUi';

/** Lets a screen follow and stop a long task. */
export interface TaskMonitor {
  /** `fraction` is 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Call before each step of a task. Rejects once `signal` is aborted. */
export async function reportProgress(
  { onProgress, signal }: TaskMonitor,
  fraction: number,
): Promise<void> {
  await yieldToUi();
  if (signal?.aborted) throw new Error(`signal was aborted at fraction ${fraction}`);
  onProgress?.(fraction);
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
