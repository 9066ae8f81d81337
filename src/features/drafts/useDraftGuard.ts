import { useActionRetry } from '../navigation/useActionRetry';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useDiscardGuard } from '../navigation/useDiscardGuard';
import type { DraftAutosave } from './useDraftAutosave';

/**
 * Keeps a form open until its draft is written. It asks before leaving after a failed write, and
 * while `lossMessage` describes input that the draft does not hold.
 */
export function useDraftGuard(
  { status, flushDraft }: DraftAutosave,
  lossMessage?: string,
): ReturnType<typeof useDiscardGuard> {
  const retryAction = useActionRetry();
  const mustAsk = status === 'failed' || lossMessage !== undefined;
  usePreventRemove(status === 'pending' && !mustAsk, ({ data }) => {
    void flushDraft().then((flushedStatus) => {
      if (flushedStatus === 'saved') retryAction(data.action);
    });
  });
  return useDiscardGuard(mustAsk, lossMessage);
}
