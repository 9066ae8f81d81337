import { noop, sum } from 'es-toolkit';
import type { BackupDestination } from '../../domain/backup/backupSet';
import {
  addMissingJobs,
  createRestoredJob,
  isOwnBackup,
  type KeyOutcome,
  type RestoreReport,
} from '../../domain/backup/restoreReport';
import type { FileSystem } from '../../services/fileSystem';
import { yieldToUi } from '../../services/yieldToUi';
import { adoptBackupSet } from '../../storage/backup/adoptBackupSet';
import type { BackupLedger } from '../../storage/backup/BackupLedger';
import { type BackupMonitor, startStage } from '../../storage/backup/BackupMonitor';
import type { BackupJob, OpenedBackup } from '../../storage/backup/openBackup';
import { assertRequiredSpace } from '../../storage/backup/requiredSpace';
import { restoreParts } from '../../storage/backup/restoreParts';
import { updateDeletedJobIds } from '../../storage/deletedJobs';
import type { StoredJob } from '../../storage/JobRepository';
import { FILES_DIRECTORY, getDocumentUri } from '../../storage/paths';
import type { AppThunk } from '../../store/createAppStore';
import { jobLoaded } from '../../store/jobActions';
import { indexRepaired, indexRepairFailed, selectJobSummaries } from '../../store/jobListSlice';
import { selectLoadedJob } from '../../store/loadedJobsSlice';
import { finishSetupFromBackup, restoreIdentity } from './identityThunks';
import { measureJobFiles } from './jobSizes';

/** An estimate for a job's record, ledger file and summary. */
const RECORD_BYTE_COUNT = 50_000;

/** An opened backup, with where it was picked and what is left out of it by default. */
export interface RestorableBackup extends OpenedBackup {
  destination: BackupDestination;
  /** Jobs that the user deleted, here or on the phone that made the backup. */
  deletedJobIds: ReadonlySet<string>;
}

export function listDefaultJobIds({ jobs, deletedJobIds }: RestorableBackup): Set<string> {
  return new Set(jobs.map(({ id }) => id).filter((id) => !deletedJobIds.has(id)));
}

/** Files that are already stored are at most replaced, so they need no further space. */
export async function assertJobsFit(
  fileSystem: FileSystem,
  jobs: readonly BackupJob[],
): Promise<void> {
  const storedIds = new Set(
    await fileSystem.listDirectory(getDocumentUri(fileSystem, FILES_DIRECTORY)),
  );
  let byteCount = 0;
  for (const { id, fileSizes } of jobs) {
    await yieldToUi();
    const fileByteCount = sum([...fileSizes.values()]);
    byteCount += storedIds.has(id)
      ? Math.max(0, fileByteCount - (await measureJobFiles(fileSystem, id)))
      : fileByteCount + RECORD_BYTE_COUNT;
  }
  await assertRequiredSpace(fileSystem, byteCount);
}

/** Updates the list once: an action for each job would cost time in proportion to the list. */
function reloadJobList(): AppThunk {
  return (dispatch, _getState, { storage }) =>
    storage.enqueueTask(async () => {
      try {
        dispatch(indexRepaired(await storage.unlocked.jobs.repairIndex(noop)));
      } catch {
        dispatch(indexRepairFailed());
      }
    });
}

/** Only the owner's own backup passes on its set and its deletions. */
function prepareLedger(
  backup: RestorableBackup,
  jobIds: ReadonlySet<string>,
  keyOutcome: KeyOutcome,
): AppThunk<Promise<BackupLedger>> {
  return (_dispatch, getState, { storage }) =>
    storage.enqueueTask(async () => {
      const ledger = await storage.loadLedger();
      ledger.coverageIndex.retainJobs(new Set(selectJobSummaries(getState()).map(({ id }) => id)));
      await ledger.coverageIndex.saveShards();
      await ledger.invalidateParts(backup.unreadableUris);
      if (isOwnBackup(keyOutcome)) await adoptBackupSet(ledger, backup, backup.destination);
      const addedIds = isOwnBackup(keyOutcome) ? [...backup.deletedJobIds] : [];
      await updateDeletedJobIds(storage.unlocked, { addedIds, removedIds: [...jobIds] });
      return ledger;
    });
}

/**
 * Leaves out deleted jobs, and those that the phone has from a part which it wrote or restored before.
 * The ledger knows only the parts of its own set, so for another set any stored job is left out.
 */
function listMissingJobs(
  { missingJobs, deletedJobIds, parts }: RestorableBackup,
  { backupSet, coverageIndex }: BackupLedger,
  storedJobIds: ReadonlySet<string>,
): RestorableBackup['missingJobs'] {
  const isLedgerSet = parts.some(({ key }) => key.kdf.salt === backupSet?.salt);
  return missingJobs.filter(({ id, partId }) => {
    const isStored = isLedgerSet
      ? coverageIndex.getCoverage(id)?.partIds.includes(partId)
      : storedJobIds.has(id);
    return !isStored && !deletedJobIds.has(id);
  });
}

/**
 * Merges the jobs of `jobIds` into this phone. During Setup the signing key is stored first and the
 * settings last, so an interrupted restore relaunches into Setup, from where it can be resumed.
 */
export function applyBackup(
  backup: RestorableBackup,
  jobIds: ReadonlySet<string>,
  monitor?: BackupMonitor,
): AppThunk<Promise<RestoreReport>> {
  return (dispatch, getState, { services, storage }) =>
    storage.enqueueBackupTask(async () => {
      const jobs = backup.jobs.filter(({ id }) => jobIds.has(id));
      const storedJobIds = new Set(selectJobSummaries(getState()).map(({ id }) => id));
      await assertJobsFit(services.fileSystem, jobs);
      const { initialSettings, ...identity } = await dispatch(restoreIdentity(backup));
      const ledger = await dispatch(prepareLedger(backup, jobIds, identity.keyOutcome));
      function onJobSaved(storedJob: StoredJob): void {
        if (selectLoadedJob(getState(), storedJob.record.job.id)) dispatch(jobLoaded(storedJob));
      }
      const stageMonitor = startStage(monitor, 'restoring');
      const result = await restoreParts(
        storage,
        backup.parts,
        { jobs, ledger, onJobSaved },
        stageMonitor,
      ).finally(() => dispatch(reloadJobList()));
      if (initialSettings) {
        await dispatch(finishSetupFromBackup(initialSettings, backup.logicalTimeMs));
      }

      const deletedJobs = backup.jobs.filter(
        ({ id }) => backup.deletedJobIds.has(id) && !jobIds.has(id),
      );
      return {
        ...identity,
        backupCreatedAtUtc: backup.createdAtUtc,
        jobs: [
          ...addMissingJobs(result.jobs, listMissingJobs(backup, ledger, storedJobIds)),
          ...deletedJobs.map((job) => createRestoredJob(job, 'deleted')),
        ],
        missingPartNumbers: backup.missingPartNumbers,
        unreadablePartCount: backup.unreadablePartCount + result.failedPartCount,
        otherPassphrasePartCount: backup.otherPassphrasePartCount,
      };
    });
}
