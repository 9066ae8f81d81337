import type { RestoreReport } from '../../domain/backup/restoreReport';
import type { BackupMonitor } from '../../storage/backup/BackupMonitor';
import { openBackup } from '../../storage/backup/openBackup';
import { readBackupHeader } from '../../storage/backup/readBackupHeader';
import { validateBackup } from '../../storage/backup/validateBackup';
import { deleteTemporaryFile } from '../../storage/temporaryFiles';
import type { AppThunk } from '../../store/createAppStore';
import { applyBackup } from './applyBackup';

/** Storage providers disagree on the MIME type of a tar file, so the header identifies a backup. */
const ANY_MIME_TYPE = '*/*';

/**
 * Resolves the URI of a local copy that the caller must delete, or null on cancel. It rejects, and
 * deletes the copy, when the header already shows that the file cannot be restored.
 */
export function pickBackup(): AppThunk<Promise<string | null>> {
  return async (_dispatch, _getState, { services }) => {
    const uri = await services.filePicker.pickFile(ANY_MIME_TYPE);
    if (uri === null) return null;
    try {
      await readBackupHeader(services, uri);
      return uri;
    } catch (error) {
      await deleteTemporaryFile(services, uri);
      throw error;
    }
  };
}

/** Opens, validates and applies the picked copy at `uri`, then deletes it. A failure keeps it. */
export function restoreBackup(
  uri: string,
  passphrase: string,
  monitor?: BackupMonitor,
): AppThunk<Promise<RestoreReport>> {
  return async (dispatch, _getState, { services }) => {
    const openedBackup = await openBackup(services, uri, passphrase);
    const validatedBackup = await validateBackup(services, openedBackup, monitor);
    const report = await dispatch(applyBackup(validatedBackup, monitor));
    await deleteTemporaryFile(services, uri);
    return report;
  };
}
