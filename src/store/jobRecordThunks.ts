import { applyJobUpdate, type JobUpdate } from '../domain/job/applyJobUpdate';
import type { JobRecord } from '../domain/job/jobRecord';
import type { PlaintextFile } from '../storage/encryptedFiles';
import type { StoredJob } from '../storage/JobRepository';
import { UnreadableJobError } from '../storage/storageErrors';
import type { AppThunk } from './createAppStore';
import { jobLoaded, jobSaved } from './jobActions';
import { selectLoadedJob } from './loadedJobsSlice';

/** A loaded fallback is read again, because its newer revision may have become readable. */
function getNewestJob(jobId: string): AppThunk<Promise<StoredJob>> {
  return async (_dispatch, getState, { storage }) => {
    const loadedJob = selectLoadedJob(getState(), jobId);
    return loadedJob && !loadedJob.isFallback ? loadedJob : storage.unlocked.jobs.readJob(jobId);
  };
}

/** Puts a job's full record in the store and returns it. */
export function loadJobRecord(jobId: string): AppThunk<Promise<JobRecord>> {
  return (dispatch, getState, { storage }) =>
    storage.enqueueTask(async () => {
      const storedJob = await dispatch(getNewestJob(jobId));
      dispatch(jobLoaded(storedJob));
      return storedJob.record;
    });
}

/**
 * The one way to change a job. `update` receives the current record inside the write queue, and
 * may throw to refuse the change. The result is stored with `newFiles`, then dispatched.
 */
export function updateJobRecord(
  jobId: string,
  update: JobUpdate,
  newFiles: readonly PlaintextFile[] = [],
): AppThunk<Promise<JobRecord>> {
  return (dispatch, getState, { services, storage }) =>
    storage.enqueueTask(async () => {
      const { jobs } = storage.unlocked;
      const base = await dispatch(getNewestJob(jobId));
      // Only a loaded job has told the user that it shows an older revision.
      if (base.isFallback && !selectLoadedJob(getState(), jobId)) {
        throw new UnreadableJobError(jobId);
      }
      const record = applyJobUpdate(base.record, update, services.clock.getCurrentTime().timeMs);
      dispatch(jobSaved(await jobs.saveJob({ record, files: newFiles }, base)));
      return record;
    });
}
