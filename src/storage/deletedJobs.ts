import { difference, isEqual, union } from 'es-toolkit';
import type { UnlockedStorage } from './AppStorage';
import { getLedgerPath } from './backup/ledgerPaths';
import { readEncryptedValue, writeEncryptedValue } from './encryptedValues';
import { createCleanupErrorHandler } from './errorLog';
import { getDocumentUri } from './paths';
import { deleteAllSharedFiles } from './sharedFiles';
import type { StorageContext } from './StorageContext';

const DELETED_JOBS_KEY = 'deleted-jobs';
/** Keeps the value, and each manifest, near 1 MB. */
const MAX_DELETED_JOB_COUNT = 20_000;

/** Resolves the ids of the jobs that the user deleted, which a restore leaves out unless chosen. */
export async function readDeletedJobIds(context: StorageContext): Promise<string[]> {
  return ((await readEncryptedValue(context, DELETED_JOBS_KEY)) as string[] | null) ?? [];
}

export async function updateDeletedJobIds(
  context: StorageContext,
  { addedIds, removedIds = [] }: { addedIds: readonly string[]; removedIds?: readonly string[] },
): Promise<void> {
  const storedIds = await readDeletedJobIds(context);
  const jobIds = difference(union(storedIds, addedIds), removedIds).slice(-MAX_DELETED_JOB_COUNT);
  if (!isEqual(jobIds, storedIds)) await writeEncryptedValue(context, DELETED_JOBS_KEY, jobIds);
}

/** Deletes a job and every plaintext copy made for another app, and remembers the deletion. */
export async function deleteStoredJob(storage: UnlockedStorage, jobId: string): Promise<void> {
  const { services, jobs } = storage;
  const recordDeletion = (): Promise<void> =>
    updateDeletedJobIds(storage, { addedIds: [jobId] }).catch(createCleanupErrorHandler(services));
  await deleteAllSharedFiles(services);
  await services.fileSystem.deleteFile(getDocumentUri(services.fileSystem, getLedgerPath(jobId)));
  await recordDeletion();
  await jobs.deleteJob(jobId);
  // On a full disk, the write succeeds only once the job's files are gone.
  await recordDeletion();
}
