import { countBy, maxBy } from 'es-toolkit';
import { type Language, LANGUAGES } from '../text/language';
import { normalizeForSearch } from '../text/searchText';
import type { JobSummary } from './jobSummary';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

/** Whether `pattern` matches from the start of a word of the client's name. */
function matchesName({ clientName, searchText }: JobSummary, pattern: RegExp): boolean {
  // Normalizing every name is too slow for a keystroke. `searchText` starts with the name, in which
  // a letter such as "ß" has become two.
  const match = pattern.exec(searchText.slice(0, 2 * clientName.length + 1));
  return (
    match !== null && match.index + match[0].length <= normalizeForSearch(clientName).length + 1
  );
}

/** Returns the latest job of each client, address and phone whose name has a word starting with `typedName`. */
export function suggestClients(summaries: readonly JobSummary[], typedName: string): JobSummary[] {
  const query = normalizeForSearch(typedName);
  if (query.length < MIN_QUERY_LENGTH) return [];
  const pattern = new RegExp(` ${Array.from(query.replaceAll(' ', '')).join(' ?')}`);
  const suggestions = new Map<string, JobSummary>();
  for (const summary of summaries) {
    if (!matchesName(summary, pattern)) continue;
    const { clientName, address, clientPhone } = summary;
    const key = normalizeForSearch(clientName + address + clientPhone).replaceAll(' ', '');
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
