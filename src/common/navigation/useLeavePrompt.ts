import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useActionRetry } from './useActionRetry';

interface LeavePrompt {
  /** The two answers, while an attempt to leave is waiting for one. */
  prompt: { onLeave: () => void; onStay: () => void } | null;
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Holds back the Back button, Android Back and the iOS back gesture while `isEnabled`. */
export function useLeavePrompt(isEnabled: boolean): LeavePrompt {
  const retryAction = useActionRetry();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      retryAction(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }

  function leaveScreen(action: NavigationAction): void {
    setBlockedAction(null);
    retryAction(action);
  }

  const prompt = blockedAction && {
    onLeave: () => leaveScreen(blockedAction),
    onStay: () => setBlockedAction(null),
  };
  return { prompt, allowLeaving };
}
