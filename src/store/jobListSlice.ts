import { createSlice, current, freeze, type PayloadAction } from '@reduxjs/toolkit';

import { createJobSummary, type JobSummary } from '../domain/job/jobSummary';
import type { RepairedIndex } from '../storage/JobRepository';
import { jobDeleted, jobSaved } from './jobActions';
import { launchStarted } from './sessionSlice';

/** The comparison of the index with the job records, which follows each launch. */
export type IndexRepair = { status: 'running'; fraction: number } | { status: 'done' | 'failed' };

interface JobListState {
  /** Most recently updated first. */
  summaries: JobSummary[];
  unreadableJobIds: string[];
  indexRepair: IndexRepair;
}

const initialState: JobListState = {
  summaries: [],
  unreadableJobIds: [],
  indexRepair: { status: 'running', fraction: 0 },
};

/** Immer visits every element of a new array unless the array is already frozen. */
function freezeShallowly(summaries: JobSummary[]): JobSummary[] {
  return freeze(summaries, false);
}

function sortSummaries(summaries: JobSummary[]): JobSummary[] {
  return freezeShallowly(
    [...summaries].sort((left, right) => right.updatedAtMs - left.updatedAtMs),
  );
}

function insertSummary(summaries: JobSummary[], summary: JobSummary): JobSummary[] {
  // A job that is being edited is near the start, so both searches end early.
  const result = [...summaries];
  const previousIndex = result.findIndex(({ id }) => id === summary.id);
  if (previousIndex !== -1) result.splice(previousIndex, 1);
  const olderIndex = result.findIndex(({ updatedAtMs }) => updatedAtMs <= summary.updatedAtMs);
  result.splice(olderIndex === -1 ? result.length : olderIndex, 0, summary);
  return freezeShallowly(result);
}

export const jobListSlice = createSlice({
  name: 'jobList',
  initialState,
  reducers: {
    indexLoaded(state, action: PayloadAction<JobSummary[]>) {
      state.summaries = sortSummaries(action.payload);
    },
    indexRepairProgressed(state, action: PayloadAction<number>) {
      state.indexRepair = { status: 'running', fraction: action.payload };
    },
    indexRepaired(state, action: PayloadAction<RepairedIndex>) {
      state.summaries = sortSummaries(action.payload.summaries);
      state.unreadableJobIds = action.payload.unreadableJobIds;
      state.indexRepair = { status: 'done' };
    },
    indexRepairFailed(state) {
      state.indexRepair = { status: 'failed' };
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(launchStarted, () => initialState)
      .addCase(jobSaved, (state, { payload: { record, revision } }) => {
        state.summaries = insertSummary(
          current(state.summaries),
          createJobSummary(record, revision),
        );
        state.unreadableJobIds = state.unreadableJobIds.filter((id) => id !== record.job.id);
      })
      .addCase(jobDeleted, (state, { payload: { jobId } }) => {
        state.summaries = freezeShallowly(
          current(state.summaries).filter(({ id }) => id !== jobId),
        );
        state.unreadableJobIds = state.unreadableJobIds.filter((id) => id !== jobId);
      });
  },
  selectors: {
    selectJobSummaries: (state): JobSummary[] => state.summaries,
    selectUnreadableJobIds: (state): string[] => state.unreadableJobIds,
    selectIndexRepair: (state): IndexRepair => state.indexRepair,
  },
});

export const { indexLoaded, indexRepairProgressed, indexRepaired, indexRepairFailed } =
  jobListSlice.actions;
export const { selectJobSummaries, selectUnreadableJobIds, selectIndexRepair } =
  jobListSlice.selectors;
