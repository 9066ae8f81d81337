import { listUncopiedPaths } from '../../domain/backup/backupCoverage';
import type { BackupStatus, PendingJob } from '../../domain/backup/backupStatus';
import type { JobSummary } from '../../domain/job/jobSummary';
import type { Services } from '../../services/Services';
import { yieldToUi } from '../../services/yieldToUi';
import type { UnlockedStorage } from '../AppStorage';
import { type JobDrafts, readAllDrafts } from '../drafts';
import { type BackupLedger } from './BackupLedger';
import { hashDrafts } from './jobContent';

/** Selects the jobs of which something is in no backup. It opens no record. */
async function filterPendingSummaries(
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
  summary: JobSummary,
): Promise<number> {
  const { photoCountCache } = ledger;
  const cachedCount = photoCountCache.get(summary);
  if (cachedCount !== undefined) return cachedCount;
  await yieldToUi();
  const storedJob = await jobs.readJob(summary.id).catch(() => null);
  if (!storedJob) return summary.photoCount;
  const originalPaths = storedJob.record.photos.map(({ filePath }) => filePath);
  const uncopiedPaths = listUncopiedPaths(
    originalPaths,
    await ledger.readPresentCopies(summary.id),
  );
  photoCountCache.set(summary, uncopiedPaths.length);
  return uncopiedPaths.length;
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
  const pendingJobs: PendingJob[] = [];
  for (const summary of pendingSummaries) {
    const { id, updatedAtMs } = summary;
    const photoCount = ledger.hasCopies(id)
      ? await countUncopiedPhotos(storage, ledger, summary)
      : summary.photoCount;
    pendingJobs.push({ id, updatedAtMs, photoCount });
  }
  return { backupSet, pendingJobs };
}
