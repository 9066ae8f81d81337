import { uniq } from 'es-toolkit';
import { UserFacingError } from '../../domain/errors';
import { translateMessage } from '../../domain/text/appTranslation';
import type { FileSystem } from '../../services/fileSystem';
import { getRecordEntryName } from '../../storage/backup/backupFormat';
import {
  assignPartMonitors,
  type BackupMonitor,
  startStage,
} from '../../storage/backup/BackupMonitor';
import type { BackupJob, OpenedBackup } from '../../storage/backup/openBackup';
import { runWithPartReader } from '../../storage/backup/PartReader';
import { listExistingPaths } from '../../storage/backup/restoreJob';
import { getDocumentUri, RECORDS_DIRECTORY } from '../../storage/paths';
import { deleteEncryptedData } from '../../storage/storedData';
import { readStoredKeys } from '../../storage/storedKeys';
import type { AppThunk } from '../../store/createAppStore';
import { sessionChanged } from '../../store/sessionSlice';
import { assertJobsFit } from './applyBackup';

/** How well a backup replaces the jobs whose key is missing. */
export interface LockedDataCheck {
  lockedJobCount: number;
  /** Locked jobs that the restore would not bring back. */
  lostJobCount: number;
  /** Photos and PDFs of the other locked jobs that no part holds. */
  lostFileCount: number;
  /** Records and files of the selected jobs that no part holds intact. */
  damagedEntryCount: number;
}

/** The names of the record files are not encrypted. */
async function listLockedJobIds(fileSystem: FileSystem): Promise<string[]> {
  const names = await fileSystem.listDirectory(getDocumentUri(fileSystem, RECORDS_DIRECTORY));
  return uniq(names.map((name) => name.replace(/\.\d+$/, '')));
}

async function countLostFiles(fileSystem: FileSystem, jobs: readonly BackupJob[]): Promise<number> {
  let fileCount = 0;
  for (const { id, fileSizes } of jobs) {
    const paths = await listExistingPaths(fileSystem, id);
    fileCount += [...paths].filter((path) => !fileSizes.has(path)).length;
  }
  return fileCount;
}

/** Authenticates all of `backup` and checks that it fits. It writes and deletes nothing. */
export function checkBackupForLockedData(
  backup: OpenedBackup,
  jobIds: ReadonlySet<string>,
  monitor?: BackupMonitor,
): AppThunk<Promise<LockedDataCheck>> {
  return async (_dispatch, _getState, { services }) => {
    const jobs = backup.jobs.filter(({ id }) => jobIds.has(id));
    await assertJobsFit(services.fileSystem, jobs);
    const unconfirmedNames = new Set(
      jobs.flatMap(({ id, fileSizes }) => [getRecordEntryName(id), ...fileSizes.keys()]),
    );
    for (const [part, partMonitor] of assignPartMonitors(
      backup.parts,
      startStage(monitor, 'validating'),
    )) {
      const names = await runWithPartReader(services, part, partMonitor, (reader) =>
        reader.listIntactEntryNames(),
      );
      for (const name of names) unconfirmedNames.delete(name);
    }
    const lockedIds = await listLockedJobIds(services.fileSystem);
    const lostIds = lockedIds.filter(
      (id) => !jobIds.has(id) || unconfirmedNames.has(getRecordEntryName(id)),
    );
    return {
      lockedJobCount: lockedIds.length,
      lostJobCount: lostIds.length,
      lostFileCount: await countLostFiles(services.fileSystem, jobs),
      damagedEntryCount: unconfirmedNames.size,
    };
  };
}

/** Deletes the jobs whose key is missing, so that a restore can take their place. */
export function deleteLockedData(): AppThunk {
  return (dispatch, _getState, { services, storage }) =>
    storage.enqueueTask(async () => {
      if ((await readStoredKeys(services)) !== null) {
        throw new UserFacingError('The secure store has keys again', {
          userMessage: translateMessage(
            'The key is back, so nothing was deleted. Go back and tap "Try again".',
          ),
        });
      }
      await deleteEncryptedData(services);
      dispatch(sessionChanged({ status: 'needsSetup' }));
    });
}
