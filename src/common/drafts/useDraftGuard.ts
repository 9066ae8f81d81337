import { usePreventRemove } from 'expo-router/react-navigation';

import { useActionRetry } from '../navigation/useActionRetry';
import { type DiscardGuard, useDiscardGuard } from '../navigation/useDiscardGuard';
import type { DraftAutosave } from './useDraftAutosave';

/**
 * Keeps a form open until its draft is written. It asks before leaving after a failed write, and
 * while `discardMessage` describes input that the draft does not hold.
 */
export function useDraftGuard(
  { status, flushDraft }: DraftAutosave,
  discardMessage?: string,
): DiscardGuard {
  const retryAction = useActionRetry();
  const needsConfirmation = status === 'failed' || discardMessage !== undefined;
  usePreventRemove(status === 'pending' && !needsConfirmation, ({ data }) => {
    void flushDraft().then((flushedStatus) => {
      if (flushedStatus === 'saved') retryAction(data.action);
    });
  });
  return useDiscardGuard(needsConfirmation, discardMessage);
}
