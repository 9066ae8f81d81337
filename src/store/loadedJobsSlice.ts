import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import type { StoredJob } from '../storage/JobRepository';
import { jobDeleted, jobLoaded, jobSaved } from './jobActions';
import { launchStarted } from './sessionSlice';

const MAX_LOADED_JOB_COUNT = 5;

/** The full records of the most recently used jobs, newest first. */
const initialState: StoredJob[] = [];

function omitJob(storedJobs: StoredJob[], jobId: string): StoredJob[] {
  return storedJobs.filter(({ record }) => record.job.id !== jobId);
}

export const loadedJobsSlice = createSlice({
  name: 'loadedJobs',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(launchStarted, () => initialState)
      .addCase(jobDeleted, (storedJobs, { payload }) => omitJob(storedJobs, payload.jobId))
      .addMatcher(isAnyOf(jobLoaded, jobSaved), (storedJobs, { payload }) =>
        [payload, ...omitJob(storedJobs, payload.record.job.id)].slice(0, MAX_LOADED_JOB_COUNT),
      );
  },
  selectors: {
    selectLoadedJob: (storedJobs, jobId: string): StoredJob | undefined =>
      storedJobs.find(({ record }) => record.job.id === jobId),
  },
});

export const { selectLoadedJob } = loadedJobsSlice.selectors;
