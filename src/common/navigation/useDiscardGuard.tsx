import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useTranslator } from '../../ui/LocaleContext';
import { useActionRetry } from './useActionRetry';

export interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactNode;
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before the Back button, Android Back or the iOS back gesture discards unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean, message?: string): DiscardGuard {
  const t = useTranslator();
  const retryAction = useActionRetry();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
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

  function discardInput(action: NavigationAction): void {
    setBlockedAction(null);
    retryAction(action);
  }

  const discardDialog = blockedAction && (
    <ConfirmDialog
      title={t('Leave without saving?')}
      message={message ?? t('What you entered here has not been saved.')}
      confirmLabel={t('Discard')}
      cancelLabel={t('Stay here')}
      onConfirm={() => discardInput(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, allowLeaving };
}
