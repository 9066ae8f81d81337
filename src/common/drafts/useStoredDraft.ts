import { useCallback } from 'react';

import type { DraftId } from '../../storage/drafts';
import { useAppDispatch } from '../../store/hooks';
import { type AsyncValue, useAsyncValue } from '../async/useAsyncValue';
import { loadDraft } from './draftThunks';

/**
 * Loads a form's draft once. The value is null when there is none. Mount the form only after the
 * load has succeeded, or its first change would overwrite a draft that could not be read.
 */
export function useStoredDraft<Values>({ jobId, formName }: DraftId): AsyncValue<Values | null> {
  const dispatch = useAppDispatch();
  return useAsyncValue(
    useCallback(
      () => dispatch(loadDraft<Values>({ jobId, formName })),
      [dispatch, jobId, formName],
    ),
  );
}
