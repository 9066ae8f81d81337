import type { Job, JobDetails } from '../domain/job/job';
import { changeJobCurrency } from '../domain/job/jobCurrency';
import { createJobRecord } from '../domain/job/jobRecord';
import { deleteStoredJob } from '../storage/deletedJobs';
import type { AppThunk } from './createAppStore';
import { jobDeleted, jobSaved } from './jobActions';
import { updateJobRecord } from './jobRecordThunks';
import { selectProfile } from './sessionSlice';

export function createJob(details: JobDetails): AppThunk<Promise<Job>> {
  return (dispatch, getState, { services, storage }) =>
    storage.enqueueTask(async () => {
      const { timeUtc } = services.clock.getCurrentTime();
      const job: Job = {
        ...details,
        id: services.crypto.randomUUID(),
        currency: selectProfile(getState()).currency,
        status: 'open',
        completedOn: null,
        isArchived: false,
        isReadingPromptDismissed: false,
        createdAt: timeUtc,
        updatedAt: timeUtc,
      };
      dispatch(
        jobSaved(await storage.unlocked.jobs.saveJob({ record: createJobRecord(job) }, null)),
      );
      return job;
    });
}

export function updateJob(
  jobId: string,
  changes: Partial<JobDetails & Pick<Job, 'currency' | 'isArchived' | 'isReadingPromptDismissed'>>,
): AppThunk {
  return async (dispatch) => {
    await dispatch(
      updateJobRecord(jobId, (storedRecord) => {
        const record = changeJobCurrency(
          storedRecord,
          changes.currency ?? storedRecord.job.currency,
        );
        return { ...record, job: { ...record.job, ...changes } };
      }),
    );
  };
}

export function deleteJob(jobId: string): AppThunk {
  return (dispatch, _getState, { storage }) =>
    storage.enqueueTask(async () => {
      await deleteStoredJob(storage.unlocked, jobId);
      dispatch(jobDeleted({ jobId }));
    });
}
