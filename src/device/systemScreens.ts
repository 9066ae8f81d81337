let openScreenCount = 0;

/** Whether a picker, composer or prompt that this app opened is still waiting for the user. */
export function isSystemScreenOpen(): boolean {
  return openScreenCount > 0;
}

/** Counts a system screen as open until `result`, the promise of its native call, settles. */
export async function trackSystemScreen<Result>(result: Promise<Result>): Promise<Result> {
  openScreenCount += 1;
  try {
    return await result;
  } finally {
    openScreenCount -= 1;
  }
}
