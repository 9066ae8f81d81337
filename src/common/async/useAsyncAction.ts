import { useRef, useState } from 'react';

import { getUserMessage } from '../../domain/errors';

const SAVE_FAILURE_MESSAGE =
  'This could not be saved. Check that the phone has free storage, then try again.';

export interface AsyncAction<Args extends unknown[] = []> {
  /** Ignored while an earlier call is pending, so a double tap runs the action once. */
  runAction: (...args: Args) => void;
  isPending: boolean;
  /** The on-screen text of the last failure. */
  errorMessage: string | null;
}

/** Tracks work that the user starts. `failureMessage` is shown for an error without its own text. */
export function useAsyncAction<Args extends unknown[] = []>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage: string = SAVE_FAILURE_MESSAGE,
): AsyncAction<Args> {
  // A second tap can arrive before the state update has disabled the button.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runAction(...args: Args): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(null);
    action(...args)
      .catch((error: unknown) => setErrorMessage(getUserMessage(error, failureMessage)))
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return { runAction, isPending, errorMessage };
}
