import { createAction } from '@reduxjs/toolkit';

import type { StoredJob } from '../storage/JobRepository';

export const jobLoaded = createAction<StoredJob>('jobs/jobLoaded');
export const jobSaved = createAction<StoredJob>('jobs/jobSaved');
export const jobDeleted = createAction<{ jobId: string }>('jobs/jobDeleted');
