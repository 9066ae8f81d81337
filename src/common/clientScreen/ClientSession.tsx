import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useRef, useState } from 'react';
import { LocaleContext } from '../../ui/LocaleContext';
import { useLockOnExit } from '../lock/useLockOnExit';
import { useActionRetry } from '../navigation/useActionRetry';
import { useDisabledBackGesture } from '../navigation/useDisabledBackGesture';
import { ClientSessionContext } from './ClientSessionContext';
import { ExitDialog } from './ExitDialog';

interface ClientSessionProps {
  /** From `useClientLocale`. */
  locale: string;
  /** Shows the contractor's screen again, after Back has been confirmed. */
  onExit: () => void;
  children: ReactNode;
}

/**
 * Wraps the screens that a client sees while holding the phone. They get the client's locale, and
 * neither Back nor the back gesture leaves the route until the contractor confirms. When the session
 * ends, the app locks if its lock is on.
 */
export function ClientSession({ locale, onExit, children }: ClientSessionProps): ReactNode {
  useLockOnExit();
  // A swipe shows the screen underneath before `usePreventRemove` can stop it.
  useDisabledBackGesture();
  const retryAction = useActionRetry();
  const hasExitedRef = useRef(false);
  const [exitRequest, setExitRequest] = useState<{ onExit: () => void } | null>(null);

  function exitSession(showNextScreen: () => void): void {
    setExitRequest(null);
    hasExitedRef.current = true;
    showNextScreen();
  }

  function requestExit(showNextScreen = onExit): void {
    setExitRequest({ onExit: showNextScreen });
  }

  usePreventRemove(true, ({ data }) => {
    if (hasExitedRef.current) retryAction(data.action);
    else requestExit();
  });

  return (
    <ClientSessionContext value={{ exitSession, requestExit }}>
      <LocaleContext value={locale}>{children}</LocaleContext>
      {exitRequest && (
        <ExitDialog
          clientLocale={locale}
          onConfirm={() => exitSession(exitRequest.onExit)}
          onCancel={() => setExitRequest(null)}
        />
      )}
    </ClientSessionContext>
  );
}
