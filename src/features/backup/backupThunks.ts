import { createPassphraseKey, type PassphraseKey } from '../../crypto/passphraseKey';
import { type DateRange, isAfterLastBackup } from '../../domain/backup/backupCoverage';
import type { ReportItem } from '../../domain/backup/backupReport';
import { UserFacingError } from '../../domain/errors';
import { InvalidBackupError, ReadBackError } from '../../storage/backup/backupErrors';
import {
  type BackupFile,
  createBackupFile,
  deleteBackupFile,
} from '../../storage/backup/backupFile';
import type { BackupMonitor } from '../../storage/backup/BackupMonitor';
import { planBackup } from '../../storage/backup/planBackup';
import { assertRequiredSpace } from '../../storage/backup/requiredSpace';
import { validateBackup } from '../../storage/backup/validateBackup';
import { writeBackup } from '../../storage/backup/writeBackup';
import type { AppThunk } from '../../store/createAppStore';
import { selectSettings } from '../../store/sessionSlice';
import { updateSettings } from '../../store/settingsThunks';

const STORAGE_RECOVERY_MESSAGE = 'Free some space, or back up a shorter date range.';

interface BackupRequest {
  passphrase: string;
  /** Null for all jobs. */
  range: DateRange | null;
}

/** A backup in the cache directory. It counts only once `saveBackup` has copied it. */
export interface ExportedBackup {
  file: BackupFile;
  byteCount: number;
  jobCount: number;
  createdAtUtc: string;
  omittedItems: ReportItem[];
  /** Jobs outside the date range that changed after the previous backup. */
  excludedChangedJobCount: number;
}

/** Writes a backup under `key`, without reading it back. A failure leaves no file. */
export function exportBackup(
  key: PassphraseKey,
  range: DateRange | null,
  monitor?: BackupMonitor,
): AppThunk<Promise<ExportedBackup>> {
  return (_dispatch, getState, { services, storage }) =>
    storage.enqueueTask(async () => {
      const settings = selectSettings(getState());
      const createdAtUtc = services.clock.getCurrentTime().timeUtc;
      const plan = await planBackup(storage.unlocked, range, monitor);
      await assertRequiredSpace(
        services.fileSystem,
        plan.estimatedByteCount,
        STORAGE_RECOVERY_MESSAGE,
      );
      const excludedChangedJobCount = plan.excludedJobs.filter(({ updatedAtMs }) =>
        isAfterLastBackup(updatedAtMs, settings.lastBackupAtUtc),
      ).length;
      const jobCount = plan.includedJobs.length;
      const file = createBackupFile(services);
      try {
        const options = { uri: file.uri, key, plan, settings, createdAtUtc };
        const omittedItems = await writeBackup(storage.unlocked, options, monitor);
        const byteCount = (await services.fileSystem.getFileSize(file.uri)) ?? 0;
        return { file, byteCount, jobCount, createdAtUtc, omittedItems, excludedChangedJobCount };
      } catch (error) {
        await deleteBackupFile(services, file);
        throw error;
      }
    });
}

/** Derives a key, writes a backup and validates it as a restore would. A failure leaves no file. */
export function prepareBackup(
  { passphrase, range }: BackupRequest,
  monitor?: BackupMonitor,
): AppThunk<Promise<ExportedBackup>> {
  return async (dispatch, _getState, { services }) => {
    const key = await createPassphraseKey(services, passphrase);
    const backup = await dispatch(exportBackup(key, range, monitor));
    try {
      await validateBackup(services, { uri: backup.file.uri, key }, monitor);
      return backup;
    } catch (error) {
      await deleteBackupFile(services, backup.file);
      throw error instanceof InvalidBackupError ? new ReadBackError(error) : error;
    }
  };
}

function recordBackupTime(lastBackupAtUtc: string): AppThunk {
  return (dispatch) =>
    dispatch(updateSettings({ lastBackupAtUtc })).catch((cause: unknown) => {
      throw new UserFacingError(`Storing lastBackupAtUtc ${lastBackupAtUtc} failed`, {
        cause,
        userMessage:
          'The backup is safe in your folder, but this phone could not note its date. Check its free storage.',
      });
    });
}

/**
 * Copies `backup` to a directory that the user picks, then deletes it from the cache. After a
 * cancelled or failed copy the file stays, for another call or for `deleteBackupFile`.
 */
export function saveBackup(backup: ExportedBackup): AppThunk<Promise<'copied' | 'cancelled'>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.filePicker.copyToPickedDirectory(backup.file);
    if (result === 'cancelled') return result;
    if (backup.excludedChangedJobCount === 0) await dispatch(recordBackupTime(backup.createdAtUtc));
    await deleteBackupFile(services, backup.file);
    return result;
  };
}
