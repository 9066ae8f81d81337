import { differenceBy, groupBy, omit, partition, pick, uniq, uniqBy, without } from 'es-toolkit';
import type { JobSummary } from '../job/jobSummary';
import { getSuggestionKey, type Suggestion } from './suggestion';

export const MAX_SUGGESTION_COUNT = 400;
const MAX_EARLIER_JOB_COUNT = 3;
/** The limit on the suggestions as JSON, which long descriptions reach before the count. */
const MAX_JSON_LENGTH = 300_000;

/** The last price of each description and material. It is derived from job records. */
export interface SuggestionIndex {
  /** Most recently used first. */
  suggestions: Suggestion[];
  /** The revision at which each source job was last read. */
  revisionsByJobId: Record<string, number>;
}

/** The suggestions of one job, as read at `revision`. */
export interface JobSuggestions extends Pick<JobSummary, 'id' | 'revision'> {
  suggestions: Suggestion[];
}

export const EMPTY_SUGGESTION_INDEX: SuggestionIndex = { suggestions: [], revisionsByJobId: {} };

/** Lists every job that can add to `index`. A full index has no room for older change orders. */
function listSourceJobs(
  { suggestions }: SuggestionIndex,
  summaries: readonly JobSummary[],
): JobSummary[] {
  const minUsedAtMs = suggestions[MAX_SUGGESTION_COUNT - 1]?.usedAtMs ?? -Infinity;
  return summaries.filter(
    ({ changeOrderCount, updatedAtMs }) => changeOrderCount > 0 && updatedAtMs >= minUsedAtMs,
  );
}

/** Lists the source jobs that have changed since `index` last read them. */
export function listStaleJobs(
  index: SuggestionIndex,
  summaries: readonly JobSummary[],
): JobSummary[] {
  return listSourceJobs(index, summaries).filter(
    ({ id, revision }) => index.revisionsByJobId[id] !== revision,
  );
}

function getUseKey(suggestion: Suggestion): string {
  return `${suggestion.usedAtMs} ${getSuggestionKey(suggestion)}`;
}

function sortLatestFirst(uses: readonly Suggestion[]): Suggestion[] {
  return [...uses].sort((left, right) => right.usedAtMs - left.usedAtMs);
}

/** Keeps the latest use of each key, with the other jobs in which `knownUses` has that key. */
function listLatestUses(
  uses: readonly Suggestion[],
  knownUses: readonly Suggestion[],
): Suggestion[] {
  const knownUsesByKey = groupBy(sortLatestFirst(knownUses), getSuggestionKey);
  return uniqBy(sortLatestFirst(uses), getSuggestionKey)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((use) => {
      const sameKeyUses = knownUsesByKey[getSuggestionKey(use)] ?? [];
      const jobIds = sameKeyUses.flatMap(({ jobId, earlierJobIds }) => [jobId, ...earlierJobIds]);
      return {
        ...use,
        earlierJobIds: without(uniq(jobIds), use.jobId).slice(0, MAX_EARLIER_JOB_COUNT),
      };
    });
}

function replaceJobSuggestions(
  index: SuggestionIndex,
  jobIds: ReadonlySet<string>,
  jobSuggestions: readonly Suggestion[],
): SuggestionIndex {
  const [previousUses, otherUses] = partition(index.suggestions, (use) => jobIds.has(use.jobId));
  const removedUseKeys = new Set(previousUses.filter(({ isRemoved }) => isRemoved).map(getUseKey));
  const currentUses = jobSuggestions.map((use) => ({
    ...use,
    isRemoved: removedUseKeys.has(getUseKey(use)),
  }));
  const lostUses = differenceBy(
    previousUses,
    currentUses,
    (use) => `${use.jobId} ${getSuggestionKey(use)}`,
  );
  return {
    suggestions: listLatestUses(
      [...currentUses, ...otherUses],
      [...currentUses, ...index.suggestions],
    ),
    revisionsByJobId: omit(index.revisionsByJobId, [
      ...jobIds,
      ...lostUses.flatMap(({ earlierJobIds }) => earlierJobIds),
    ]),
  };
}

/** Each call copies the revisions of all source jobs, so pass many jobs at once. */
export function indexJobSuggestions(
  index: SuggestionIndex,
  jobs: readonly JobSuggestions[],
): SuggestionIndex {
  const { suggestions, revisionsByJobId } = replaceJobSuggestions(
    index,
    new Set(jobs.map(({ id }) => id)),
    jobs.flatMap((job) => job.suggestions),
  );
  const newRevisions = Object.fromEntries(jobs.map(({ id, revision }) => [id, revision]));
  return { suggestions, revisionsByJobId: { ...revisionsByJobId, ...newRevisions } };
}

export function removeJobSuggestions(index: SuggestionIndex, jobId: string): SuggestionIndex {
  return replaceJobSuggestions(index, new Set([jobId]), []);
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

/** Drops the suggestions beyond `MAX_JSON_LENGTH`, and the revisions of all but the source jobs. */
export function pruneSuggestionIndex(
  index: SuggestionIndex,
  summaries: readonly JobSummary[],
): SuggestionIndex {
  const suggestions: Suggestion[] = [];
  let jsonLength = 0;
  for (const suggestion of index.suggestions) {
    jsonLength += JSON.stringify(suggestion).length;
    if (jsonLength > MAX_JSON_LENGTH) break;
    suggestions.push(suggestion);
  }
  const sourceJobIds = listSourceJobs(index, summaries).map(({ id }) => id);
  return { suggestions, revisionsByJobId: pick(index.revisionsByJobId, sourceJobIds) };
}
