import { derivePassphraseKey, type PassphraseKey } from '../../crypto/passphraseKey';
import { PartCopyError } from '../../domain/backup/backupErrors';
import type { BackupReport } from '../../domain/backup/backupReport';
import {
  type BackupDestination,
  type BackupSet,
  listPresentParts,
} from '../../domain/backup/backupSet';
import { getById } from '../../domain/job/jobRecord';
import { indexById } from '../../domain/job/recordEntries';
import type { FilePicker } from '../../services/pickers';
import type { Attachment } from '../../services/sharing';
import { type BackupMonitor, startStage } from '../../storage/backup/BackupMonitor';
import { exportTransfer } from '../../storage/backup/exportTransfer';
import { locateParts } from '../../storage/backup/locateParts';
import type { PartDeliverer } from '../../storage/backup/PartExporter';
import { updateBackupSet } from '../../storage/backup/updateBackupSet';
import type { AppThunk } from '../../store/createAppStore';
import { selectJobSummaries } from '../../store/jobListSlice';
import { selectSettings } from '../../store/sessionSlice';

/** Opens the share sheet for a part, and resolves once the user confirms that it was saved. */
export type PartSharer = (file: Attachment) => Promise<void>;

function updateSet(changes: Partial<BackupSet>): AppThunk {
  return (_dispatch, _getState, { storage }) =>
    storage.enqueueTask(async () => (await storage.loadLedger()).updateSet(changes));
}

/** Resolves null when the user cancels the directory picker. */
export async function pickDestination(
  filePicker: FilePicker,
  type: BackupDestination['type'],
  initialUri?: string,
): Promise<BackupDestination | null> {
  if (type === 'share') return { type };
  const directory = await filePicker.pickDirectory(initialUri);
  return directory && { type, ...directory };
}

/** Replaces the current set, whose files stay as they are, with an empty one. */
export function startBackupSet(key: PassphraseKey, destination: BackupDestination): AppThunk {
  return (_dispatch, _getState, { storage }) =>
    storage.enqueueBackupTask(() =>
      storage.enqueueTask(async () => (await storage.loadLedger()).startSet(key, destination)),
    );
}

/** Stores `destination`, and marks the parts that a directory lacks. Resolves how many are newly missing. */
export function setDestination(destination: BackupDestination): AppThunk<Promise<number>> {
  return async (dispatch, _getState, { services, storage }) => {
    const { backupSet } = (await storage.loadLedger()).getActiveSet();
    const parts =
      destination.type === 'directory'
        ? await locateParts(
            services,
            backupSet.parts,
            await services.filePicker.listFiles(destination.uri),
          )
        : backupSet.parts;
    await dispatch(updateSet({ destination, parts }));
    const previousParts = indexById(listPresentParts(backupSet));
    return parts.filter(({ id, isMissing }) => isMissing && previousParts.has(id)).length;
  };
}

/** Asks for a directory again when access to it has ended. Resolves null on cancel. */
async function accessDestination(
  filePicker: FilePicker,
  destination: BackupDestination,
): Promise<BackupDestination | null> {
  if (destination.type === 'share' || (await filePicker.isDirectoryAccessible(destination.uri))) {
    return destination;
  }
  return pickDestination(filePicker, 'directory', destination.uri);
}

function createDeliverer(
  filePicker: FilePicker,
  destination: BackupDestination,
  sharePart: PartSharer,
): PartDeliverer {
  return async (file) => {
    if (destination.type === 'share') return sharePart(file).then(() => null);
    try {
      return (await filePicker.copyToDirectory(file, destination.uri)).uri;
    } catch (error) {
      throw new PartCopyError(destination.uri, error);
    }
  };
}

/** Adds what is new to the current set. Resolves null when the user cancels the directory picker. */
export function runBackup(
  sharePart: PartSharer,
  monitor?: BackupMonitor,
): AppThunk<Promise<BackupReport | null>> {
  return (dispatch, getState, { services: { filePicker }, storage }) =>
    storage.enqueueBackupTask(async () => {
      const { backupSet } = (await storage.loadLedger()).getActiveSet();
      const destination = await accessDestination(filePicker, backupSet.destination);
      if (!destination) return null;
      const missingPartCount = await dispatch(setDestination(destination));
      const options = {
        settings: selectSettings(getState()),
        deliverPart: createDeliverer(filePicker, destination, sharePart),
      };
      const report = await updateBackupSet(storage, options, startStage(monitor, 'writing'));
      return { ...report, missingPartCount };
    });
}

/** Resolves whether `passphrase` is that of the current set, and if so postpones the next check. */
export function checkPassphrase(passphrase: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services, storage }) => {
    const ledger = await storage.loadLedger();
    if (!ledger.backupSet) return false;
    const { key } = ledger.getActiveSet();
    const { keyMaterial } = await derivePassphraseKey(services, passphrase, key.kdf);
    if (keyMaterial !== key.keyMaterial) return false;
    await dispatch(updateSet({ passphraseTypedAtMs: services.clock.getCurrentTime().timeMs }));
    return true;
  };
}

/** Shares one job under `key`, for another phone to merge. */
export function transferJob(
  jobId: string,
  { key, sharePart }: { key: PassphraseKey; sharePart: PartSharer },
  monitor?: BackupMonitor,
): AppThunk<Promise<BackupReport>> {
  return (_dispatch, getState, { services, storage }) =>
    storage.enqueueBackupTask(() => {
      const job = getById(selectJobSummaries(getState()), jobId);
      const deliverPart = createDeliverer(services.filePicker, { type: 'share' }, sharePart);
      return exportTransfer(storage, { job, key, deliverPart }, startStage(monitor, 'writing'));
    });
}
