import { compact } from 'es-toolkit';

import { formatCount } from '../text/countText';
import type { DateRange } from './backupCoverage';
import type { ReportItem } from './backupReport';

/**
 * What a restore does with one record. Each "kept" outcome leaves the phone's readable record. The
 * backup's copy was changed later for "keptOlder", and has other signatures for "keptDiverged".
 */
export type RecordOutcome = 'added' | 'repaired' | 'kept' | 'keptOlder' | 'keptDiverged';

export interface RestoredJob {
  id: string;
  clientName: string;
  outcome: RecordOutcome;
  repairedFileCount: number;
}

export interface RestoreReport {
  backupCreatedAtUtc: string;
  /** Null for a backup of all jobs. */
  range: DateRange | null;
  jobs: RestoredJob[];
  /** Records and files that were already unreadable when the backup was made. */
  omittedEntryCount: number;
}

const OUTCOME_DESCRIPTIONS: Partial<Record<RecordOutcome, string>> = {
  repaired: 'Could not be read, so it is now as it was in the backup.',
  keptOlder: 'The backup has a newer copy. To use it, delete this job and restore again.',
  keptDiverged:
    "The backup has signed work that this job lacks. To use it, export this job's evidence, delete the job and restore again.",
};

/** Names the jobs that were repaired, or that the user may want to replace. */
export function describeRestoredJobs(jobs: readonly RestoredJob[]): ReportItem[] {
  return jobs
    .map(({ id, clientName, outcome, repairedFileCount }) => ({
      id,
      jobName: clientName,
      description: compact([
        OUTCOME_DESCRIPTIONS[outcome],
        repairedFileCount > 0 && `${formatCount(repairedFileCount, 'file')} repaired.`,
      ]).join(' '),
    }))
    .filter(({ description }) => description !== '');
}
