import { intersectionBy } from 'es-toolkit';
import type { JobSummary } from '../../../domain/job/jobSummary';
import type { CurrencyCode } from '../../../domain/money/currency';
import {
  getSuggestionKey,
  listJobSuggestions,
  type Suggestion,
} from '../../../domain/suggestion/suggestion';
import {
  indexJobSuggestions,
  type JobSuggestions,
  listStaleJobs,
  pruneSuggestionIndex,
  setSuggestionRemoved,
  type SuggestionIndex,
} from '../../../domain/suggestion/suggestionIndex';
import { yieldToUi } from '../../../services/yieldToUi';
import { readSuggestionIndex, writeSuggestionIndex } from '../../../storage/suggestions';
import type { AppThunk } from '../../../store/createAppStore';
import { selectJobSummaries } from '../../../store/jobListSlice';

/** The first batch shows the latest work at once. Later ones are large, because each rewrites the index. */
const FIRST_BATCH_JOB_COUNT = 10;
const LATER_BATCH_JOB_COUNT = 200;

/** Reads `staleJobs` into the stored index. A save waits for at most one job in the write queue. */
function indexBatch(staleJobs: readonly JobSummary[]): AppThunk<Promise<SuggestionIndex>> {
  return async (_dispatch, getState, { storage }) => {
    const jobs: JobSuggestions[] = [];
    for (const { id, revision } of staleJobs) {
      // An unreadable job reports that when it is opened, and must not block the other jobs.
      const storedJob = await storage
        .enqueueTask(() => storage.unlocked.jobs.readJob(id))
        .catch(() => null);
      jobs.push({
        id,
        revision,
        suggestions: storedJob ? listJobSuggestions(storedJob.record) : [],
      });
      await yieldToUi();
    }

    return storage.enqueueTask(async () => {
      const summaries = selectJobSummaries(getState());
      // A job that was deleted since it was read must leave no text in the index.
      const storedJobs = intersectionBy(jobs, summaries, ({ id }) => id);
      const extendedIndex = indexJobSuggestions(
        await readSuggestionIndex(storage.unlocked),
        storedJobs,
      );
      await yieldToUi();
      const index = pruneSuggestionIndex(extendedIndex, summaries);
      await writeSuggestionIndex(storage.unlocked, index);
      return index;
    });
  };
}

/**
 * Updates the index, and passes the suggestions in `currencyCode` to `onLoad` after each batch.
 * Updating here, and not on each save, also covers restored jobs and those of an earlier version.
 */
export function loadSuggestions(
  currencyCode: CurrencyCode,
  onLoad: (suggestions: Suggestion[]) => void,
): AppThunk {
  return async (dispatch, getState, { storage }) => {
    let index = await storage.enqueueTask(() => readSuggestionIndex(storage.unlocked));
    const listNextBatch = (jobCount: number): JobSummary[] =>
      listStaleJobs(index, selectJobSummaries(getState())).slice(0, jobCount);
    let batch = listNextBatch(FIRST_BATCH_JOB_COUNT);
    do {
      if (batch.length > 0) index = await dispatch(indexBatch(batch));
      onLoad(
        index.suggestions.filter(
          ({ currency, isRemoved }) => currency === currencyCode && !isRemoved,
        ),
      );
      batch = listNextBatch(LATER_BATCH_JOB_COUNT);
    } while (batch.length > 0);
  };
}

/** A removed suggestion returns when a later change order uses its text. */
export function saveSuggestionRemoval(suggestion: Suggestion, isRemoved: boolean): AppThunk {
  return (_dispatch, _getState, { storage }) =>
    storage.enqueueTask(async () => {
      const index = await readSuggestionIndex(storage.unlocked);
      await writeSuggestionIndex(
        storage.unlocked,
        setSuggestionRemoved(index, getSuggestionKey(suggestion), isRemoved),
      );
    });
}
