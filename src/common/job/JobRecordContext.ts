import { createContext, use } from 'react';

import type { JobRecord } from '../../domain/job/jobRecord';

export const JobRecordContext = createContext<JobRecord | null>(null);

/** Returns the record of the open job. Available to every route under `jobs/[jobId]`. */
export function useJobRecord(): JobRecord {
  const record = use(JobRecordContext);
  if (!record) throw new Error('useJobRecord requires a JobRecordContext provider');
  return record;
}
