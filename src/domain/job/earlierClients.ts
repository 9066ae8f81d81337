import { countBy, maxBy } from 'es-toolkit';
import { type Language, LANGUAGES } from '../text/language';
import { normalizeForSearch } from '../text/searchText';
import type { JobSummary } from './jobSummary';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

/** Whether a word of the client's name starts with `query`, which is normalized. */
function hasNameWord({ clientName, searchText }: JobSummary, query: string): boolean {
  // Normalizing every name is too slow for a keystroke. `searchText` starts with the name, in which
  // a letter such as "ß" has become two.
  const wordIndex = searchText.indexOf(` ${query}`);
  if (wordIndex === -1 || wordIndex > 2 * clientName.length) return false;
  return wordIndex + query.length <= normalizeForSearch(clientName).length;
}

/** Returns the latest job of each client and address whose name has a word starting with `typedName`. */
export function suggestClients(summaries: readonly JobSummary[], typedName: string): JobSummary[] {
  const query = normalizeForSearch(typedName);
  if (query.length < MIN_QUERY_LENGTH) return [];
  const suggestions = new Map<string, JobSummary>();
  for (const summary of summaries) {
    if (!hasNameWord(summary, query)) continue;
    const key = `${normalizeForSearch(summary.clientName)}/${normalizeForSearch(summary.address)}`;
    if (!suggestions.has(key)) suggestions.set(key, summary);
    if (suggestions.size === MAX_SUGGESTION_COUNT) break;
  }
  return [...suggestions.values()];
}

/** Returns the language of most jobs. `appLanguage` decides a tie. */
export function getUsualClientLanguage(
  summaries: readonly JobSummary[],
  appLanguage: Language,
): Language {
  const jobCounts: Partial<Record<Language, number>> = countBy(
    summaries,
    ({ clientLanguage }) => clientLanguage,
  );
  return maxBy([appLanguage, ...LANGUAGES], (language) => jobCounts[language] ?? 0);
}
