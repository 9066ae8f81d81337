import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useDiscardGuard } from '../navigation/useDiscardGuard';
import type { DraftAutosave } from './useDraftAutosave';

/** Keeps a form open until its draft is written. After a failed write, it asks before leaving. */
export function useDraftGuard({
  status,
  flushDraft,
}: DraftAutosave): ReturnType<typeof useDiscardGuard> {
  const navigation = useNavigation();
  usePreventRemove(status === 'pending', ({ data }) => {
    void flushDraft().then((flushedStatus) => {
      if (flushedStatus === 'saved') navigation.dispatch(data.action);
    });
  });
  return useDiscardGuard(status === 'failed');
}
