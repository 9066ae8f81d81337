import { noop, partition } from 'es-toolkit';

import { type DateRange, isInDateRange } from '../../domain/backup/backupCoverage';
import type { JobSummary } from '../../domain/job/jobSummary';
import type { FileSystem } from '../../services/fileSystem';
import type { UnlockedStorage } from '../AppStorage';
import { getDocumentUri, getJobFilesPath, getRecordPath } from '../paths';
import { type BackupMonitor, reportStageProgress } from './BackupMonitor';

/** A tar header, and the most padding that an entry can need. */
const ENTRY_OVERHEAD_BYTE_COUNT = 1024;
/** The first four entries without their job ids, and the end-of-archive marker. */
const METADATA_BYTE_COUNT = 8192;
const FILES_PER_PHOTO = 3;
const FILES_PER_CERTIFICATE = 2;

export interface BackupPlan {
  range: DateRange | null;
  includedJobs: JobSummary[];
  excludedJobs: JobSummary[];
  /** Jobs without a summary, whose date is therefore unknown. */
  unreadableJobIds: string[];
  estimatedByteCount: number;
}

async function estimateJobSize(
  fileSystem: FileSystem,
  { id, revision, photoCount, certificates }: JobSummary,
): Promise<number> {
  const recordUri = getDocumentUri(fileSystem, getRecordPath(id, revision));
  const entryCount = 1 + photoCount * FILES_PER_PHOTO + certificates.length * FILES_PER_CERTIFICATE;
  return (
    ((await fileSystem.getFileSize(recordUri)) ?? 0) +
    (await fileSystem.getDirectorySize(getDocumentUri(fileSystem, getJobFilesPath(id)))) +
    entryCount * ENTRY_OVERHEAD_BYTE_COUNT
  );
}

/** Selects the jobs last changed in `range`, or all of them for null, without opening a record. */
export async function planBackup(
  { services: { fileSystem, clock }, jobs }: UnlockedStorage,
  range: DateRange | null,
  monitor?: BackupMonitor,
): Promise<BackupPlan> {
  // The job list can be incomplete after a failed launch, so the index is compared with the records.
  const { summaries, unreadableJobIds } = await jobs.repairIndex(noop);
  const [includedJobs, excludedJobs] = partition(
    summaries,
    ({ updatedAtMs }) =>
      range === null || isInDateRange(updatedAtMs, range, clock.getUtcOffsetMinutes(updatedAtMs)),
  );
  let estimatedByteCount = METADATA_BYTE_COUNT;
  for (const [index, summary] of includedJobs.entries()) {
    await reportStageProgress(monitor, 'preparing', index / includedJobs.length);
    estimatedByteCount += await estimateJobSize(fileSystem, summary);
  }
  return { range, includedJobs, excludedJobs, unreadableJobIds, estimatedByteCount };
}
