/**
 * The rejection handler for cleanup and index updates. Launch detects what they left undone and
 * repeats it, so their failure must not fail a save that is already committed.
 */
export function ignoreCleanupError(): void {
  // The stored state itself records the unfinished work.
}
