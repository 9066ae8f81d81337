import type { RestoredJob } from '../../domain/backup/restoreReport';
import type { UnlockedStorage } from '../AppStorage';
import { NewerFormatError } from '../storageErrors';
import { RestoreInterruptedError } from './backupErrors';
import type { BackupMonitor } from './BackupMonitor';
import type { BackupReader } from './BackupReader';
import { runWithBackupReader } from './openBackup';
import { restoreJob } from './restoreJob';
import type { ValidatedBackup } from './validateBackup';

async function restoreEachJob(
  storage: UnlockedStorage,
  reader: BackupReader,
): Promise<RestoredJob[]> {
  const { manifest } = await reader.readMetadata();
  const restoredJobs: RestoredJob[] = [];
  for (const jobId of manifest.jobIds) {
    const record = await reader.readRecord(jobId);
    if (!record) continue;
    restoredJobs.push(await restoreJob(storage, { record, files: reader.readFiles(record) }));
  }
  return restoredJobs;
}

/**
 * Commits the jobs of `backup` one at a time, so a call after an interruption does what is left.
 * It must be called inside `AppStorage.enqueueTask`.
 */
export async function restoreJobs(
  storage: UnlockedStorage,
  backup: ValidatedBackup,
  monitor?: BackupMonitor,
): Promise<RestoredJob[]> {
  try {
    return await runWithBackupReader(
      storage.services,
      backup,
      { stage: 'restoring', monitor },
      (reader) => restoreEachJob(storage, reader),
    );
  } catch (error) {
    throw error instanceof NewerFormatError ? error : new RestoreInterruptedError(error);
  }
}
