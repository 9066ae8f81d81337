import type { CurrencyCode } from '../../../domain/money/currency';
import { getSuggestionKey, type Suggestion } from '../../../domain/suggestion/suggestion';
import {
  indexJobSuggestions,
  listStaleJobs,
  markJobIndexed,
  pruneSuggestionIndex,
  setSuggestionRemoved,
  type SuggestionIndex,
} from '../../../domain/suggestion/suggestionIndex';
import { yieldToUi } from '../../../services/yieldToUi';
import { readSuggestionIndex, writeSuggestionIndex } from '../../../storage/suggestions';
import type { AppThunk } from '../../../store/createAppStore';
import { selectJobSummaries } from '../../../store/jobListSlice';

/** Bounds how long a save can wait behind the index in the write queue. */
const MAX_BATCH_JOB_COUNT = 10;

interface IndexBatch {
  index: SuggestionIndex;
  isComplete: boolean;
}

/** Reads the next batch of changed jobs into the stored index. */
function indexNextBatch(): AppThunk<Promise<IndexBatch>> {
  return (_dispatch, getState, { storage }) =>
    storage.enqueueTask(async () => {
      const summaries = selectJobSummaries(getState());
      let index = await readSuggestionIndex(storage.unlocked);
      const staleJobs = listStaleJobs(index, summaries).slice(0, MAX_BATCH_JOB_COUNT);
      if (staleJobs.length === 0) return { index, isComplete: true };

      for (const { id, revision } of staleJobs) {
        // An unreadable job reports that when it is opened, and must not block the other jobs.
        const storedJob = await storage.unlocked.jobs.readJob(id).catch(() => null);
        index = storedJob
          ? indexJobSuggestions(index, storedJob.record, revision)
          : markJobIndexed(index, id, revision);
        await yieldToUi();
      }
      index = pruneSuggestionIndex(index, summaries);
      await writeSuggestionIndex(storage.unlocked, index);
      return { index, isComplete: listStaleJobs(index, summaries).length === 0 };
    });
}

/**
 * Updates the index, and passes the suggestions in `currencyCode` to `onLoad` after each batch.
 * Updating here, and not on each save, also covers restored jobs and those of an earlier version.
 */
export function loadSuggestions(
  currencyCode: CurrencyCode,
  onLoad: (suggestions: Suggestion[]) => void,
): AppThunk {
  return async (dispatch) => {
    let batch: IndexBatch;
    do {
      batch = await dispatch(indexNextBatch());
      onLoad(
        batch.index.suggestions.filter(
          ({ currency, isRemoved }) => currency === currencyCode && !isRemoved,
        ),
      );
    } while (!batch.isComplete);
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
