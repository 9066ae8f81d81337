import { differenceBy } from 'es-toolkit';

import { encryptBytes } from '../../crypto/encryption';
import type { RecordOutcome, RestoredJob } from '../../domain/backup/restoreReport';
import { type JobRecord, listFilePaths } from '../../domain/job/jobRecord';
import type { UnlockedStorage } from '../AppStorage';
import { type PlaintextFile, readEncryptedFile } from '../encryptedFiles';
import type { StoredJob } from '../JobRepository';
import { getDocumentUri } from '../paths';
import { JobNotFoundError, UnreadableJobError } from '../storageErrors';
import { runWithTemporaryFile } from '../temporaryFiles';

interface BackupJob {
  record: JobRecord;
  files: AsyncIterable<PlaintextFile>;
}

async function findStoredJob(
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

/** Replaces the unreadable files of `storedRecord` from `files`, and resolves their count. */
async function repairFiles(
  storage: UnlockedStorage,
  storedRecord: JobRecord,
  files: BackupJob['files'],
): Promise<number> {
  const referencedPaths = new Set(listFilePaths(storedRecord));
  let repairedFileCount = 0;
  for await (const file of files) {
    if (!referencedPaths.has(file.path) || (await isFileReadable(storage, file.path))) continue;
    await replaceFile(storage, file);
    repairedFileCount += 1;
  }
  return repairedFileCount;
}

function isNewer(record: JobRecord, otherRecord: JobRecord): boolean {
  return Date.parse(record.job.updatedAt) > Date.parse(otherRecord.job.updatedAt);
}

function classifyKeptRecord(storedRecord: JobRecord, backupRecord: JobRecord): RecordOutcome {
  if (isNewer(backupRecord, storedRecord)) return 'keptOlder';
  const missingSignatures = differenceBy(
    backupRecord.signatures,
    storedRecord.signatures,
    ({ id }) => id,
  );
  return missingSignatures.length > 0 ? 'keptDiverged' : 'kept';
}

/** Adds or repairs one job, and consumes all of `files`. A readable newest revision is kept. */
export async function restoreJob(
  storage: UnlockedStorage,
  { record, files }: BackupJob,
): Promise<RestoredJob> {
  const { id, clientName } = record.job;
  const storedJob = await findStoredJob(storage, id);
  if (storedJob === 'absent') {
    await storage.jobs.saveJob({ record, files, isIndexDeferred: true }, null);
    return { id, clientName, outcome: 'added', repairedFileCount: 0 };
  }
  if (storedJob === 'unreadable' || (storedJob.isFallback && !isNewer(storedJob.record, record))) {
    const repairedFileCount = await repairFiles(storage, record, files);
    await storage.jobs.saveJob({ record }, storedJob === 'unreadable' ? null : storedJob);
    return { id, clientName, outcome: 'repaired', repairedFileCount };
  }
  return {
    id,
    clientName: storedJob.record.job.clientName,
    outcome: classifyKeptRecord(storedJob.record, record),
    repairedFileCount: await repairFiles(storage, storedJob.record, files),
  };
}
