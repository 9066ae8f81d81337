import { isSubset, noop, sumBy } from 'es-toolkit';

import type { RestoreReport } from '../../domain/backup/restoreReport';
import type { BackupMonitor } from '../../storage/backup/BackupMonitor';
import { assertRequiredSpace } from '../../storage/backup/requiredSpace';
import { restoreJobs } from '../../storage/backup/restoreJobs';
import type { ValidatedBackup } from '../../storage/backup/validateBackup';
import { hasJobData } from '../../storage/storedData';
import type { AppThunk, RootState } from '../../store/createAppStore';
import { jobLoaded } from '../../store/jobActions';
import { indexRepaired, indexRepairFailed, selectJobSummaries } from '../../store/jobListSlice';
import { selectLoadedJob } from '../../store/loadedJobsSlice';
import { selectSession } from '../../store/sessionSlice';
import { storeInitialSettings } from '../../store/setupThunks';

function selectJobIds(state: RootState): string[] {
  return selectJobSummaries(state).map(({ id }) => id);
}

/** A repair replaces files that are already stored, so only the added jobs need space. */
function calculateAddedByteCount({ jobSizes }: ValidatedBackup, state: RootState): number {
  const storedJobIds = new Set(selectJobIds(state));
  return sumBy(jobSizes, ({ jobId, byteCount }) => (storedJobIds.has(jobId) ? 0 : byteCount));
}

/** Updates the store once: an action for each job would cost time in proportion to the list. */
function reloadJobs(jobIds: readonly string[]): AppThunk {
  return async (dispatch, getState, { storage }) => {
    const { jobs } = storage.unlocked;
    const fallbackJobIds = jobIds.filter((jobId) => selectLoadedJob(getState(), jobId)?.isFallback);
    try {
      for (const jobId of fallbackJobIds) dispatch(jobLoaded(await jobs.readJob(jobId)));
      dispatch(indexRepaired(await jobs.repairIndex(noop)));
    } catch {
      dispatch(indexRepairFailed());
    }
  };
}

/** Ends Setup with the business details of the backup. */
function restoreSettings({ manifest, settings }: ValidatedBackup): AppThunk {
  return async (dispatch, getState) => {
    const hasEveryJob =
      manifest.range === null && isSubset(manifest.jobIds, selectJobIds(getState()));
    const lastBackupAtUtc = hasEveryJob ? manifest.createdAtUtc : null;
    await dispatch(storeInitialSettings({ ...settings, lastBackupAtUtc }));
  };
}

/**
 * Writes a validated backup to this phone. During Setup the signing key is stored first and the
 * settings last, so an interrupted restore relaunches into Setup with the backup's key in place.
 */
export function applyBackup(
  backup: ValidatedBackup,
  monitor?: BackupMonitor,
): AppThunk<Promise<RestoreReport>> {
  const { manifest, signingKey, omittedEntryCount } = backup;
  return (dispatch, getState, { services, storage }) =>
    storage.enqueueTask(async () => {
      const byteCount = calculateAddedByteCount(backup, getState());
      await assertRequiredSpace(services.fileSystem, byteCount, 'Free some space and try again.');
      const isSetup = selectSession(getState()).status === 'needsSetup';
      if (isSetup && !(await hasJobData(services))) await storage.createKeys(signingKey);
      const jobs = await restoreJobs(storage.unlocked, backup, monitor).finally(() =>
        dispatch(reloadJobs(manifest.jobIds)),
      );
      if (isSetup) await dispatch(restoreSettings(backup));
      return {
        backupCreatedAtUtc: manifest.createdAtUtc,
        range: manifest.range,
        jobs,
        omittedEntryCount,
      };
    });
}
