import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Alert } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import type { DraftId } from '../../storage/drafts';
import { useAppDispatch } from '../../store/hooks';
import { discardDraft, saveDraft } from './draftThunks';
import { DraftWriter } from './DraftWriter';

const WRITE_FAILURE_MESSAGE =
  'Your latest changes could not be kept as a draft. Check that the phone has free storage.';

export interface DraftAutosave {
  /** Set while the latest write has failed. Show it, and ask before leaving the form. */
  errorMessage: string | null;
  /** Stops saving for good and deletes the draft. Call it after the form's own save. */
  deleteDraft: () => Promise<void>;
}

/**
 * Saves the values of `form` as a draft while they change, and at once when its screen loses
 * focus or the app goes to the background.
 */
export function useDraftAutosave<Values extends FieldValues>(
  { jobId, formName }: DraftId,
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
): DraftAutosave {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { system } = useServices();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  const writer = useMemo(() => {
    function reportFailure(): void {
      setHasWriteFailed(true);
      if (!navigation.isFocused()) Alert.alert('Draft not saved', WRITE_FAILURE_MESSAGE);
    }
    return new DraftWriter((values) => {
      dispatch(saveDraft({ jobId, formName }, values)).then(
        () => setHasWriteFailed(false),
        reportFailure,
      );
    });
  }, [dispatch, navigation, jobId, formName]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => writer.scheduleWrite(values),
      }),
    [subscribe, writer],
  );
  useEffect(() => system.watchForeground(() => writer.flushWrite()), [system, writer]);
  useFocusEffect(useCallback(() => () => writer.flushWrite(), [writer]));

  function deleteDraft(): Promise<void> {
    writer.stopWriting();
    return dispatch(discardDraft({ jobId, formName }));
  }

  return { errorMessage: hasWriteFailed ? WRITE_FAILURE_MESSAGE : null, deleteDraft };
}
