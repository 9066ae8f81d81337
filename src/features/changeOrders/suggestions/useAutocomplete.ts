import { useCallback, useEffect, useState } from 'react';
import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { useAsyncValue } from '../../../common/async/useAsyncValue';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import type { Suggestion } from '../../../domain/suggestion/suggestion';
import { useAppDispatch } from '../../../store/hooks';
import { useTranslator } from '../../../ui/LocaleContext';
import type { ChangeOrderFormMethods } from '../form/useChangeOrderForm';
import type { OfferUndo } from '../form/useUndoNotice';
import { loadSuggestions, saveSuggestionRemoval } from './suggestionThunks';

export interface Autocomplete {
  /** In the job's currency, most recently used first. */
  suggestions: Suggestion[];
  /** The field that was last typed in, which is the one to show suggestions for. */
  fieldName: string | undefined;
  /** Show it with the suggestions. */
  errorMessage: string | null;
  closeSuggestions: () => void;
  removeSuggestion: (suggestion: Suggestion) => void;
}

export function useAutocomplete(
  { subscribe }: ChangeOrderFormMethods,
  offerUndo: OfferUndo,
): Autocomplete {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { currency } = useJobRecord().job;
  const [suggestions, setSuggestions] = useState<Suggestion[]>([]);
  const [fieldName, setFieldName] = useState<string>();
  const reloadSuggestions = useCallback(
    () => dispatch(loadSuggestions(currency, setSuggestions)),
    [dispatch, currency],
  );
  const load = useAsyncValue(reloadSuggestions);

  const undo = useAsyncAction(async (suggestion: Suggestion) => {
    await dispatch(saveSuggestionRemoval(suggestion, false));
    await reloadSuggestions();
  });
  const removal = useAsyncAction(async (suggestion: Suggestion) => {
    await dispatch(saveSuggestionRemoval(suggestion, true));
    offerUndo(t('Suggestion removed'), () => undo.runAction(suggestion));
    await reloadSuggestions();
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) => {
          if (type === 'change') setFieldName(name);
        },
      }),
    [subscribe],
  );

  const loadErrorMessage =
    load.status === 'failed'
      ? t('Your earlier prices could not be loaded. Type this one in.')
      : null;
  return {
    suggestions,
    fieldName,
    errorMessage: removal.errorMessage ?? undo.errorMessage ?? loadErrorMessage,
    closeSuggestions: () => setFieldName(undefined),
    removeSuggestion: removal.runAction,
  };
}
