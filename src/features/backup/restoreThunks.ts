import { difference } from 'es-toolkit';
import { derivePassphraseKey } from '../../crypto/passphraseKey';
import { InvalidBackupError } from '../../domain/backup/backupErrors';
import type { BackupDestination } from '../../domain/backup/backupSet';
import type { RestoreReport } from '../../domain/backup/restoreReport';
import type { FilePicker, PickedFile } from '../../services/pickers';
import type { Services } from '../../services/Services';
import { type BackupMonitor, startStage } from '../../storage/backup/BackupMonitor';
import { openBackup, type OpenedBackup } from '../../storage/backup/openBackup';
import type { KeyDeriver } from '../../storage/backup/openPart';
import { readPickedHeaders } from '../../storage/backup/partHeaders';
import { readDeletedJobIds } from '../../storage/deletedJobs';
import { deleteTemporaryFile } from '../../storage/temporaryFiles';
import type { AppThunk } from '../../store/createAppStore';
import { selectJobSummaries, selectUnreadableJobIds } from '../../store/jobListSlice';
import { confirmOwnerBeforeSetup } from '../../store/lockThunks';
import { applyBackup, listDefaultJobIds, type RestorableBackup } from './applyBackup';

/** Files that may be the parts of a backup. */
export interface PickedBackup {
  files: PickedFile[];
  /** Where later parts go if the phone continues this set. */
  destination: BackupDestination;
}

export type PickerKind = 'directory' | 'files';

/** Deletes the picker's local copies, and never the user's own files. Never rejects. */
export async function deletePickedCopies(
  services: Services,
  { files }: PickedBackup,
): Promise<void> {
  for (const { uri } of files.filter(({ isCopy }) => isCopy)) {
    await deleteTemporaryFile(services, uri);
  }
}

async function showPicker(filePicker: FilePicker, kind: PickerKind): Promise<PickedBackup | null> {
  if (kind === 'files') {
    const files = await filePicker.pickFiles();
    return files.length > 0 ? { files, destination: { type: 'share' } } : null;
  }
  const directory = await filePicker.pickDirectory();
  if (!directory) return null;
  const files = await filePicker.listFiles(directory.uri);
  return { files, destination: { type: 'directory', ...directory } };
}

async function assertHasPart(services: Services, files: readonly PickedFile[]): Promise<void> {
  let failure = new InvalidBackupError('notBackup', `None of ${files.length} files has a header`);
  for (const file of files) {
    try {
      await readPickedHeaders(services, file);
      return;
    } catch (error) {
      if (!(error instanceof InvalidBackupError)) throw error;
      if (error.reason !== 'notBackup') failure = error;
    }
  }
  throw failure;
}

/**
 * Resolves null on cancel. Rejects when the headers already show that nothing can be restored.
 * Otherwise the caller must call `deletePickedCopies`.
 */
export function pickBackup(kind: PickerKind): AppThunk<Promise<PickedBackup | null>> {
  return async (dispatch, _getState, { services }) => {
    if (!(await dispatch(confirmOwnerBeforeSetup()))) return null;
    const pickedBackup = await showPicker(services.filePicker, kind);
    if (!pickedBackup) return null;
    try {
      await assertHasPart(services, pickedBackup.files);
      return pickedBackup;
    } catch (error) {
      await deletePickedCopies(services, pickedBackup);
      throw error;
    }
  };
}

/** Picking a job that another phone sent is itself the choice to have it back. */
function listDeletedJobIds({ manifest }: OpenedBackup): AppThunk<Promise<string[]>> {
  return async (_dispatch, getState, { storage }) => {
    if (manifest?.kind === 'transfer') return [];
    const phoneIds = storage.isUnlocked ? await readDeletedJobIds(storage.unlocked) : [];
    const storedIds = [
      ...selectJobSummaries(getState()).map(({ id }) => id),
      ...selectUnreadableJobIds(getState()),
    ];
    return difference([...phoneIds, ...(manifest?.deletedJobIds ?? [])], storedIds);
  };
}

/** Lists what the picked files hold. It writes nothing. */
export function openPickedBackup(
  { files, destination }: PickedBackup,
  deriveKey: KeyDeriver,
  monitor?: BackupMonitor,
): AppThunk<Promise<RestorableBackup>> {
  return async (dispatch, _getState, { services }) => {
    const backup = await openBackup(services, files, deriveKey, startStage(monitor, 'validating'));
    return {
      ...backup,
      destination,
      deletedJobIds: new Set(await dispatch(listDeletedJobIds(backup))),
    };
  };
}

/** Restores one local file, a part or a version 1 backup, with the default choice of jobs. */
export function restoreBackup(
  uri: string,
  passphrase: string,
  monitor?: BackupMonitor,
): AppThunk<Promise<RestoreReport>> {
  return async (dispatch, _getState, { services }) => {
    const file = { uri, byteCount: await services.fileSystem.getFileSize(uri), isCopy: false };
    const deriveKey: KeyDeriver = (kdf) => derivePassphraseKey(services, passphrase, kdf);
    const backup = await dispatch(
      openPickedBackup({ files: [file], destination: { type: 'share' } }, deriveKey, monitor),
    );
    return dispatch(applyBackup(backup, listDefaultJobIds(backup), monitor));
  };
}
