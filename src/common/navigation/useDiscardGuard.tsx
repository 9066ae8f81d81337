import type { ReactNode } from 'react';

import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useTranslator } from '../../ui/LocaleContext';
import { useLeavePrompt } from './useLeavePrompt';

export interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactNode;
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before the Back button, Android Back or the iOS back gesture discards unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean, message?: string): DiscardGuard {
  const t = useTranslator();
  const { prompt, allowLeaving } = useLeavePrompt(hasUnsavedInput);

  const discardDialog = prompt && (
    <ConfirmDialog
      title={t('Leave without saving?')}
      message={message ?? t('What you entered here has not been saved.')}
      confirmLabel={t('Discard')}
      cancelLabel={t('Stay here')}
      onConfirm={prompt.onLeave}
      onCancel={prompt.onStay}
    />
  );
  return { discardDialog, allowLeaving };
}
