import { ENCRYPTION_OVERHEAD_BYTE_COUNT } from '../../crypto/encryption';
import {
  describeUnreadableFiles,
  describeUnreadableJob,
  describeUnreadableRevision,
  type ReportItem,
} from '../../domain/backup/backupReport';
import type { Bytes } from '../../domain/bytes';
import type { JobSummary } from '../../domain/job/jobSummary';
import type { UnlockedStorage } from '../AppStorage';
import { readEncryptedFile } from '../encryptedFiles';
import type { StoredJob } from '../JobRepository';
import { UnreadableJobError } from '../storageErrors';
import { getRecordEntryName, listFileEntryNames, MAX_ENTRY_BYTE_COUNT } from './backupFormat';
import { encodeJsonEntry } from './jsonEntries';
import { belongsToJob } from './recordOwnership';
import { jobRecordSchema } from './schemas/jobRecordSchema';
import type { TarEntry } from './writeTarFile';

/** The plaintext of an entry whose record or file is unreadable. */
const OMITTED_BYTES = new Uint8Array(0);

/** Resolves null for a job that is unreadable, or for which restore would refuse the backup. */
async function readRestorableJob(
  { jobs }: UnlockedStorage,
  jobId: string,
): Promise<StoredJob | null> {
  try {
    const storedJob = await jobs.readJob(jobId);
    const hasValidShape = jobRecordSchema.isValidSync(storedJob.record, { strict: true });
    return hasValidShape && belongsToJob(storedJob.record, jobId) ? storedJob : null;
  } catch (error) {
    if (error instanceof UnreadableJobError) return null;
    throw error;
  }
}

/** Resolves null for a file that is unreadable, or for which restore would refuse the backup. */
async function readRestorableFile(storage: UnlockedStorage, path: string): Promise<Bytes | null> {
  const bytes = await readEncryptedFile(storage, path).catch(() => null);
  const maxByteCount = MAX_ENTRY_BYTE_COUNT - ENCRYPTION_OVERHEAD_BYTE_COUNT;
  return bytes && bytes.length <= maxByteCount ? bytes : null;
}

/** Yields the plaintext entries of one job, and returns what they omit. */
export async function* readJobEntries(
  storage: UnlockedStorage,
  { id, clientName }: JobSummary,
): AsyncGenerator<TarEntry, ReportItem[]> {
  const storedJob = await readRestorableJob(storage, id);
  if (!storedJob) {
    yield { name: getRecordEntryName(id), bytes: OMITTED_BYTES };
    return [describeUnreadableJob(id, clientName)];
  }

  const { record, isFallback } = storedJob;
  yield { name: getRecordEntryName(id), bytes: encodeJsonEntry(storage.services.codecs, record) };
  const unreadablePaths = new Set<string>();
  for (const path of listFileEntryNames(record)) {
    const bytes = await readRestorableFile(storage, path);
    if (!bytes) unreadablePaths.add(path);
    yield { name: path, bytes: bytes ?? OMITTED_BYTES };
  }
  const omittedFiles = describeUnreadableFiles(record, unreadablePaths);
  return isFallback ? [describeUnreadableRevision(record), ...omittedFiles] : omittedFiles;
}
