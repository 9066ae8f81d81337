import type { BackupStatus } from '../../domain/backup/backupStatus';
import type { JobSummary } from '../../domain/job/jobSummary';
import { readBackupStatus } from '../../storage/backup/pendingJobs';
import {
  deleteUnrestoredJobIds,
  readUnrestoredJobIds,
} from '../../storage/backup/unfinishedRestore';
import type { AppThunk } from '../../store/createAppStore';

export function loadBackupStatus(
  summaries: readonly JobSummary[],
): AppThunk<Promise<BackupStatus>> {
  return async (_dispatch, _getState, { storage }) =>
    readBackupStatus(storage.unlocked, await storage.loadLedger(), summaries);
}

/** Resolves true when a restore was stopped, failed or was ended by the OS, and has not been repeated. */
export function checkUnfinishedRestore(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { storage }) =>
    (await readUnrestoredJobIds(storage.unlocked)).length > 0;
}

export function dismissUnfinishedRestore(): AppThunk {
  return (_dispatch, _getState, { storage }) =>
    storage.enqueueTask(() => deleteUnrestoredJobIds(storage.unlocked));
}
