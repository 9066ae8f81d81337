import type { BackupStatus } from '../../domain/backup/backupStatus';
import type { JobSummary } from '../../domain/job/jobSummary';
import { readBackupStatus } from '../../storage/backup/pendingJobs';
import type { AppThunk } from '../../store/createAppStore';

export function loadBackupStatus(
  summaries: readonly JobSummary[],
): AppThunk<Promise<BackupStatus>> {
  return async (_dispatch, _getState, { storage }) =>
    readBackupStatus(storage.unlocked, await storage.loadLedger(), summaries);
}
