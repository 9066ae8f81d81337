import {
  EMPTY_SUGGESTION_INDEX,
  removeJobSuggestions,
  type SuggestionIndex,
} from '../domain/suggestion/suggestionIndex';
import { readEncryptedValue, writeEncryptedValue } from './encryptedValues';
import type { StorageContext } from './StorageContext';

const SUGGESTIONS_KEY = 'suggestions';

export async function readSuggestionIndex(context: StorageContext): Promise<SuggestionIndex> {
  const index = (await readEncryptedValue(context, SUGGESTIONS_KEY)) as SuggestionIndex | null;
  return index ?? EMPTY_SUGGESTION_INDEX;
}

export function writeSuggestionIndex(
  context: StorageContext,
  index: SuggestionIndex,
): Promise<void> {
  return writeEncryptedValue(context, SUGGESTIONS_KEY, index);
}

export async function deleteJobSuggestions(context: StorageContext, jobId: string): Promise<void> {
  const index = await readSuggestionIndex(context);
  if (index.suggestions.some((suggestion) => suggestion.jobId === jobId)) {
    await writeSuggestionIndex(context, removeJobSuggestions(index, jobId));
  }
}
