import { isEqual } from 'es-toolkit';
import { encryptBytes } from '../../crypto/encryption';
import type { JobOutcome } from '../../domain/backup/restoreReport';
import { type JobRecord, listFilePaths } from '../../domain/job/jobRecord';
import { listMergeChanges, type MergeChange } from '../../domain/job/mergeChanges';
import { mergeJobRecords } from '../../domain/job/mergeJobRecords';
import type { FileSystem } from '../../services/fileSystem';
import { yieldToUi } from '../../services/yieldToUi';
import type { UnlockedStorage } from '../AppStorage';
import { type PlaintextFile, readEncryptedFile } from '../encryptedFiles';
import { createCleanupErrorHandler } from '../errorLog';
import type { StoredJob } from '../JobRepository';
import { getDocumentUri, getFilePath, getJobFilesPath } from '../paths';
import { JobNotFoundError, UnreadableJobError } from '../storageErrors';
import { runWithTemporaryFile } from '../temporaryFiles';
import type { PartJob } from './PartReader';

export interface JobRestoration {
  storedJob: StoredJob;
  outcome: JobOutcome;
  changes: MergeChange[];
  repairedFileCount: number;
  /** The files that authenticated in the part. */
  intactPaths: string[];
  /** The files that the job still lacks. */
  absentPaths: string[];
}

type FileTally = Pick<JobRestoration, 'repairedFileCount' | 'intactPaths'>;

export async function findStoredJob(
  { jobs }: UnlockedStorage,
  jobId: string,
): Promise<StoredJob | 'absent' | 'unreadable'> {
  try {
    return await jobs.readJob(jobId);
  } catch (error) {
    if (error instanceof JobNotFoundError) return 'absent';
    if (error instanceof UnreadableJobError) return 'unreadable';
    throw error;
  }
}

export async function listExistingPaths(
  fileSystem: FileSystem,
  jobId: string,
): Promise<Set<string>> {
  const fileIds = await fileSystem.listDirectory(
    getDocumentUri(fileSystem, getJobFilesPath(jobId)),
  );
  return new Set(fileIds.map((fileId) => getFilePath(jobId, fileId)));
}

async function isFileReadable(storage: UnlockedStorage, path: string): Promise<boolean> {
  return (await readEncryptedFile(storage, path).catch(() => null)) !== null;
}

/** The stored file is deleted only once its replacement has been written in full. */
async function replaceFile(
  { services, encryptionKey }: UnlockedStorage,
  file: PlaintextFile,
): Promise<void> {
  const { fileSystem } = services;
  const uri = getDocumentUri(fileSystem, file.path);
  const bytes = await encryptBytes(services, encryptionKey, file.path, file.bytes);
  await runWithTemporaryFile(services, { bytes, extension: 'bin' }, async (temporaryUri) => {
    await fileSystem.deleteFile(uri);
    await fileSystem.moveFile(temporaryUri, uri);
  });
}

function classifyOutcome(
  foundJob: StoredJob | 'absent' | 'unreadable',
  mergedRecord: JobRecord,
): JobOutcome {
  if (foundJob === 'absent') return 'added';
  if (foundJob === 'unreadable') return 'repaired';
  const isUnchanged = isEqual(foundJob.record, mergedRecord);
  if (foundJob.isFallback) return isUnchanged ? 'unrepaired' : 'repaired';
  return isUnchanged ? 'unchanged' : 'merged';
}

/** Prefers `backupRecord` to an equal merge, because the ledger knows it by the hash of its JSON. */
async function mergeWithBackup(
  base: StoredJob | null,
  backupRecord: JobRecord,
): Promise<JobRecord> {
  if (!base) return backupRecord;
  await yieldToUi();
  const mergedRecord = mergeJobRecords(base.record, backupRecord);
  await yieldToUi();
  return isEqual(mergedRecord, backupRecord) ? backupRecord : mergedRecord;
}

/**
 * Merges one part's copy of a job into the phone's, and stores each of its files that the merged
 * record needs. It must be called inside `AppStorage.enqueueTask`.
 */
export async function restoreJob(
  storage: UnlockedStorage,
  partJob: Pick<PartJob, 'record' | 'files'>,
): Promise<JobRestoration> {
  const { services, jobs } = storage;
  const jobId = partJob.record.job.id;
  const foundJob = await findStoredJob(storage, jobId);
  const base = typeof foundJob === 'string' ? null : foundJob;
  const record = await mergeWithBackup(base, partJob.record);
  await yieldToUi();
  const outcome = classifyOutcome(foundJob, record);
  // Saving an unrepaired job would clear its notice, and delete the files of its unreadable change.
  const isUnchanged = outcome === 'unchanged' || outcome === 'unrepaired';
  const neededPaths = new Set(listFilePaths(record));
  const basePaths = new Set(base && listFilePaths(base.record));
  const existingPaths = await listExistingPaths(services.fileSystem, jobId);
  const tally: FileTally = { repairedFileCount: 0, intactPaths: [] };

  /** Repairs a file that the phone should already have. Resolves false for a new file. */
  async function repairKnownFile(file: PlaintextFile): Promise<boolean> {
    const { path } = file;
    tally.intactPaths.push(path);
    if (!neededPaths.has(path)) return true;
    const isStored = existingPaths.has(path);
    existingPaths.add(path);
    if (!isStored && !basePaths.has(path)) return false;
    if (isStored && (await isFileReadable(storage, path))) return true;
    await replaceFile(storage, file);
    tally.repairedFileCount += 1;
    return true;
  }

  async function* filterNewFiles(): AsyncGenerator<PlaintextFile> {
    for await (const file of partJob.files) if (!(await repairKnownFile(file))) yield file;
  }

  async function storeJob(): Promise<StoredJob> {
    if (base && isUnchanged) {
      for await (const file of partJob.files) await repairKnownFile(file);
      return base;
    }
    const isIndexDeferred = outcome === 'added';
    return jobs.saveJob({ record, files: filterNewFiles(), isIndexDeferred }, base);
  }

  const storedJob = await storeJob();
  if (outcome !== 'added' && outcome !== 'unrepaired') {
    await jobs.deleteCorruptRevisions(jobId).catch(createCleanupErrorHandler(services));
  }
  return {
    ...tally,
    storedJob,
    outcome,
    changes: base && !isUnchanged ? listMergeChanges(base.record, record) : [],
    absentPaths: [...neededPaths].filter((path) => !existingPaths.has(path)),
  };
}
