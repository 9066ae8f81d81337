import type { JobRecord } from '../domain/jobRecord';
import type { PlaintextFile } from '../storage/encryptedFiles';
import { UnreadableJobError } from '../storage/storageErrors';
import type { AppThunk } from './createAppStore';
import { jobLoaded, jobSaved } from './jobActions';
import { selectLoadedJob } from './loadedJobsSlice';

/** Puts a job's full record in the store and returns it. */
export function loadJobRecord(jobId: string): AppThunk<Promise<JobRecord>> {
  return (dispatch, getState, { storage }) =>
    storage.enqueueTask(async () => {
      const loadedJob = selectLoadedJob(getState(), jobId);
      const isCurrent = loadedJob !== undefined && !loadedJob.isFallback;
      const storedJob = isCurrent ? loadedJob : await storage.unlocked.jobs.readJob(jobId);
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
  update: (record: JobRecord) => JobRecord,
  newFiles: readonly PlaintextFile[] = [],
): AppThunk<Promise<JobRecord>> {
  return (dispatch, getState, { services, storage }) =>
    storage.enqueueTask(async () => {
      const { jobs } = storage.unlocked;
      const loadedJob = selectLoadedJob(getState(), jobId);
      const base = loadedJob ?? (await jobs.readJob(jobId));
      // Only a loaded job has told the user that it shows an older revision.
      if (base.isFallback && !loadedJob) throw new UnreadableJobError(jobId);
      const updatedRecord = update(base.record);
      const updatedAt = services.clock.getCurrentTime().timeUtc;
      const record = { ...updatedRecord, job: { ...updatedRecord.job, updatedAt } };
      dispatch(jobSaved(await jobs.saveJob({ record, files: newFiles }, base)));
      return record;
    });
}
