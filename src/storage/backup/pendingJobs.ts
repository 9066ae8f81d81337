import { listUncopiedPaths } from '../../domain/backup/backupCoverage';
import type { BackupStatus, PendingJob } from '../../domain/backup/backupStatus';
import type { JobSummary } from '../../domain/job/jobSummary';
import type { Services } from '../../services/Services';
import { yieldToUi } from '../../services/yieldToUi';
import type { UnlockedStorage } from '../AppStorage';
import { type JobDrafts, readAllDrafts } from '../drafts';
import { BackupLedger } from './BackupLedger';
import { hashDrafts } from './jobContent';

/** Selects the jobs of which something is in no backup. It opens no record. */
export async function filterPendingSummaries(
  services: Services,
  ledger: BackupLedger,
  summaries: readonly JobSummary[],
  draftsByJobId: ReadonlyMap<string, JobDrafts>,
): Promise<JobSummary[]> {
  const draftsHashes = new Map<string, string>();
  for (const [jobId, drafts] of draftsByJobId) {
    draftsHashes.set(jobId, await hashDrafts(services, drafts));
  }
  return summaries.filter(
    (summary) => !ledger.isBackedUp(summary, draftsHashes.get(summary.id) ?? ''),
  );
}

async function countUncopiedPhotos(
  { jobs }: UnlockedStorage,
  ledger: BackupLedger,
  { id, photoCount }: PendingJob,
): Promise<number> {
  const storedJob = await jobs.readJob(id).catch(() => null);
  if (!storedJob) return photoCount;
  const originalPaths = storedJob.record.photos.map(({ filePath }) => filePath);
  return listUncopiedPaths(originalPaths, await ledger.readPresentCopies(id)).length;
}

/** Opens only the jobs that are partly backed up, which are those edited since the last backup. */
export async function readBackupStatus(
  storage: UnlockedStorage,
  ledger: BackupLedger,
  summaries: readonly JobSummary[],
): Promise<BackupStatus> {
  const { backupSet } = ledger;
  const pendingSummaries = backupSet
    ? await filterPendingSummaries(
        storage.services,
        ledger,
        summaries,
        await readAllDrafts(storage),
      )
    : summaries;
  const pendingJobs = pendingSummaries.map(({ id, updatedAtMs, photoCount }) => ({
    id,
    updatedAtMs,
    photoCount,
  }));
  for (const job of pendingJobs.filter(({ id }) => ledger.hasCopies(id))) {
    await yieldToUi();
    job.photoCount = await countUncopiedPhotos(storage, ledger, job);
  }
  return { backupSet, pendingJobs };
}
