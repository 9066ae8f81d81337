import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { DraftId } from '../../storage/drafts';
import { useAppDispatch } from '../../store/hooks';
import { loadDraft } from './draftThunks';

export interface DraftPreview<Values> {
  /** Null while loading and when there is no draft. */
  values: Values | null;
  hasReadFailed: boolean;
  reloadDraft: () => void;
}

/** Reads the draft of a form on another screen, each time this screen gains focus. */
export function useDraftPreview<Values>({ jobId, formName }: DraftId): DraftPreview<Values> {
  const dispatch = useAppDispatch();
  const [values, setValues] = useState<Values | null>(null);
  const [hasReadFailed, setHasReadFailed] = useState(false);

  const reloadDraft = useCallback(() => {
    dispatch(loadDraft<Values>({ jobId, formName })).then(
      (storedValues) => {
        setValues(storedValues);
        setHasReadFailed(false);
      },
      () => setHasReadFailed(true),
    );
  }, [dispatch, jobId, formName]);
  useFocusEffect(reloadDraft);

  return { values, hasReadFailed, reloadDraft };
}
