import { countBy, maxBy } from 'es-toolkit';
import { type Language, LANGUAGES } from '../text/language';
import { normalizeForSearch } from '../text/searchText';
import type { JobSummary } from './jobSummary';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

/** Returns the latest job of each client and address whose name has a word starting with `typedName`. */
export function suggestClients(summaries: readonly JobSummary[], typedName: string): JobSummary[] {
  const query = normalizeForSearch(typedName);
  if (query.length < MIN_QUERY_LENGTH) return [];
  const suggestions = new Map<string, JobSummary>();
  for (const summary of summaries) {
    if (!summary.searchText.includes(query)) continue;
    const name = normalizeForSearch(summary.clientName);
    const key = `${name}/${normalizeForSearch(summary.address)}`;
    if (` ${name}`.includes(` ${query}`) && !suggestions.has(key)) suggestions.set(key, summary);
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
