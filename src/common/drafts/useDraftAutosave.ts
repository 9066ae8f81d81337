import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useServices } from '../../services/ServicesContext';
import type { DraftId } from '../../storage/drafts';
import { useAppDispatch } from '../../store/hooks';
import { useTranslator } from '../../ui/LocaleContext';
import { discardDraft, saveDraft } from './draftThunks';
import { type DraftStatus, DraftWriter } from './DraftWriter';

export interface DraftAutosave {
  status: DraftStatus;
  /** Set while the status is "failed". The screen must show it. */
  errorMessage: string | null;
  flushDraft: () => Promise<DraftStatus>;
  /** Permanently stops saving and deletes the draft. Call it after the form's own save. */
  deleteDraft: () => Promise<void>;
}

/**
 * Saves the values of a form as a draft while they change, and at once when its screen loses
 * focus or the app goes to the background. `draftId` must not change while the form is mounted.
 */
export function useDraftAutosave<Values extends FieldValues>(
  draftId: DraftId,
  { subscribe, getValues }: Pick<UseFormReturn<Values>, 'subscribe' | 'getValues'>,
): DraftAutosave {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const [status, setStatus] = useState<DraftStatus>('saved');
  const [writer] = useState(
    () =>
      new DraftWriter({
        initialValues: getValues(),
        writeValues: (values) => dispatch(saveDraft(draftId, values)),
        onStatusChange: setStatus,
      }),
  );
  const startFlush = useCallback(() => void writer.flushWrite(), [writer]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => writer.scheduleWrite(values),
      }),
    [subscribe, writer],
  );
  useEffect(() => system.watchForeground(startFlush), [system, startFlush]);
  // `startFlush` is the cleanup function, which runs on blur and on unmount.
  useFocusEffect(useCallback(() => startFlush, [startFlush]));

  function deleteDraft(): Promise<void> {
    writer.stopWriting();
    return dispatch(discardDraft(draftId));
  }

  return {
    status,
    errorMessage:
      status === 'failed'
        ? t('The draft could not be saved. Finish this form before you leave it.')
        : null,
    flushDraft: () => writer.flushWrite(),
    deleteDraft,
  };
}
