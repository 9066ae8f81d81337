import { omit, partition } from 'es-toolkit';
import type { ChangeOrderTerms, MaterialLine } from '../changeOrder/changeOrderTerms';
import type { JobRecord } from '../job/jobRecord';
import type { CurrencyCode } from '../money/currency';
import { normalizeForSearch } from '../text/searchText';

const MAX_MATCH_COUNT = 3;

/** The terms that repeat between jobs. Tax, schedule and payments belong to one job. */
export type WorkTerms = Omit<ChangeOrderTerms, 'tax' | 'scheduleChangeDays' | 'paymentChange'>;

interface SuggestionBase {
  /** The description or material name, normalized for search. */
  searchText: string;
  currency: CurrencyCode;
  jobId: string;
  usedAtMs: number;
  /** The latest other jobs that used the same text. They are read again when this use is gone. */
  earlierJobIds: string[];
  /** A removed suggestion stays stored, so that reading its job again does not bring it back. */
  isRemoved: boolean;
}

export interface WorkSuggestion extends SuggestionBase {
  type: 'work';
  terms: WorkTerms;
}

export interface MaterialSuggestion extends SuggestionBase {
  type: 'material';
  line: MaterialLine;
}

export type Suggestion = WorkSuggestion | MaterialSuggestion;

/** Of the suggestions that share a key, only the most recently used one is kept. */
export function getSuggestionKey({ type, currency, searchText }: Suggestion): string {
  return `${type} ${currency} ${searchText}`;
}

function createSearchText(text: string): string {
  return normalizeForSearch(text)
    .replace(/[\s,-]+/g, ' ')
    .trim();
}

/** Lists a job's descriptions and materials, newest first. A voided price may have been wrong. */
export function listJobSuggestions({ job, changeOrders }: JobRecord): Suggestion[] {
  return changeOrders
    .filter(({ status, isRevision }) => status !== 'voided' && !isRevision)
    .reverse()
    .flatMap(({ terms, createdAt }) => {
      const source = {
        currency: job.currency,
        jobId: job.id,
        usedAtMs: Date.parse(createdAt),
        earlierJobIds: [],
        isRemoved: false,
      };
      const workSuggestion: Suggestion = {
        ...source,
        type: 'work',
        searchText: createSearchText(terms.description),
        terms: omit(terms, ['tax', 'scheduleChangeDays', 'paymentChange']),
      };
      const materialSuggestions = terms.materials.map((line): Suggestion => ({
        ...source,
        type: 'material',
        searchText: createSearchText(line.name),
        line,
      }));
      return [workSuggestion, ...materialSuggestions];
    });
}

/** Lists the first suggestions that contain every word of `query`, led by those that start with it. */
export function listMatchingSuggestions<Match extends Suggestion>(
  suggestions: readonly Match[],
  query: string,
): Match[] {
  const queryText = createSearchText(query);
  const words = queryText.split(' ');
  const matches = suggestions.filter(({ searchText }) =>
    words.every((word) => searchText.includes(word)),
  );
  return partition(matches, ({ searchText }) => searchText.startsWith(queryText))
    .flat()
    .slice(0, MAX_MATCH_COUNT);
}
