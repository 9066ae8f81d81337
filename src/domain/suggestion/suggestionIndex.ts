import { pick, uniqBy } from 'es-toolkit';
import type { JobRecord } from '../job/jobRecord';
import type { JobSummary } from '../job/jobSummary';
import { getSuggestionKey, listJobSuggestions, type Suggestion } from './suggestion';

export const MAX_SUGGESTION_COUNT = 400;
/** The index is built from this many jobs at most, however many are stored. */
export const MAX_SOURCE_JOB_COUNT = 100;
/** The limit on the suggestions as JSON, which long descriptions reach before the count. */
const MAX_JSON_LENGTH = 300_000;

/** The last price of each description and material. It is derived from job records. */
export interface SuggestionIndex {
  /** Most recently used first. */
  suggestions: Suggestion[];
  /** The revision at which each source job was last read. */
  revisionsByJobId: Record<string, number>;
}

export const EMPTY_SUGGESTION_INDEX: SuggestionIndex = { suggestions: [], revisionsByJobId: {} };

/** Lists the jobs to keep indexed. `summaries` are most recently updated first. */
export function listSourceJobs(summaries: readonly JobSummary[]): JobSummary[] {
  return summaries
    .filter(({ changeOrderCount }) => changeOrderCount > 0)
    .slice(0, MAX_SOURCE_JOB_COUNT);
}

function getUseKey(suggestion: Suggestion): string {
  return `${suggestion.usedAtMs} ${getSuggestionKey(suggestion)}`;
}

function replaceJobSuggestions(
  index: SuggestionIndex,
  jobId: string,
  jobSuggestions: readonly Suggestion[],
): SuggestionIndex {
  const removedUseKeys = new Set(
    index.suggestions.filter(({ isRemoved }) => isRemoved).map(getUseKey),
  );
  const suggestions = [
    ...jobSuggestions.map((suggestion) => ({
      ...suggestion,
      isRemoved: removedUseKeys.has(getUseKey(suggestion)),
    })),
    ...index.suggestions.filter((suggestion) => suggestion.jobId !== jobId),
  ].sort((left, right) => right.usedAtMs - left.usedAtMs);

  const jobKeys = new Set(jobSuggestions.map(getSuggestionKey));
  const hasLostKey = index.suggestions.some(
    (suggestion) => suggestion.jobId === jobId && !jobKeys.has(getSuggestionKey(suggestion)),
  );
  return {
    suggestions: uniqBy(suggestions, getSuggestionKey).slice(0, MAX_SUGGESTION_COUNT),
    // Another job may hold an earlier price for a lost key, so every source job becomes stale.
    revisionsByJobId: hasLostKey ? {} : index.revisionsByJobId,
  };
}

export function indexJobSuggestions(
  index: SuggestionIndex,
  record: JobRecord,
  revision: number,
): SuggestionIndex {
  const jobId = record.job.id;
  return markJobIndexed(
    replaceJobSuggestions(index, jobId, listJobSuggestions(record)),
    jobId,
    revision,
  );
}

export function markJobIndexed(
  index: SuggestionIndex,
  jobId: string,
  revision: number,
): SuggestionIndex {
  return { ...index, revisionsByJobId: { ...index.revisionsByJobId, [jobId]: revision } };
}

export function removeJobSuggestions(index: SuggestionIndex, jobId: string): SuggestionIndex {
  return replaceJobSuggestions(index, jobId, []);
}

export function setSuggestionRemoved(
  index: SuggestionIndex,
  key: string,
  isRemoved: boolean,
): SuggestionIndex {
  const suggestions = index.suggestions.map((suggestion) =>
    getSuggestionKey(suggestion) === key ? { ...suggestion, isRemoved } : suggestion,
  );
  return { ...index, suggestions };
}

/** Drops the suggestions beyond `MAX_JSON_LENGTH`, and the revisions of all but `sourceJobs`. */
export function pruneSuggestionIndex(
  index: SuggestionIndex,
  sourceJobs: readonly JobSummary[],
): SuggestionIndex {
  const suggestions: Suggestion[] = [];
  let jsonLength = 0;
  for (const suggestion of index.suggestions) {
    jsonLength += JSON.stringify(suggestion).length;
    if (jsonLength > MAX_JSON_LENGTH) break;
    suggestions.push(suggestion);
  }
  const sourceJobIds = sourceJobs.map(({ id }) => id);
  return { suggestions, revisionsByJobId: pick(index.revisionsByJobId, sourceJobIds) };
}
