import { useRef, useState } from 'react';

import { getUserMessage } from '../../domain/errors';
import { useServices } from '../../services/ServicesContext';
import { logError } from '../../storage/errorLog';
import { useTranslator } from '../../ui/LocaleContext';

export interface AsyncAction<Args extends unknown[] = []> {
  /** Ignored while an earlier call is pending, so a double tap runs the action once. */
  runAction: (...args: Args) => void;
  isPending: boolean;
  /** The on-screen text of the last failure. */
  errorMessage: string | null;
}

/**
 * Tracks work that the user starts, and logs its failure. `failureMessage` is translated text, shown
 * for an error that has none of its own.
 */
export function useAsyncAction<Args extends unknown[] = []>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage?: string,
): AsyncAction<Args> {
  const services = useServices();
  const t = useTranslator();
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
      .catch((error: unknown) => {
        void logError(services, 'action', error);
        setErrorMessage(
          getUserMessage(error, failureMessage ?? t('This could not be saved. Try again.')),
        );
      })
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return { runAction, isPending, errorMessage };
}
