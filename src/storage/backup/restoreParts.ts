import { InvalidBackupError } from '../../domain/backup/backupErrors';
import { createRestoredJob, type RestoredJob } from '../../domain/backup/restoreReport';
import type { TaskMonitor } from '../../services/TaskMonitor';
import type { AppStorage } from '../AppStorage';
import { readAllDrafts } from '../drafts';
import { assignPartMonitors } from './BackupMonitor';
import type { OpenedPart } from './openPart';
import { PartRestorer, type RestoreOptions } from './PartRestorer';
import { deleteCheckpoint, readCheckpoint, writeCheckpoint } from './restoreCheckpoint';
import { recordRestoreEnd, recordRestoreStart } from './unfinishedRestore';
import { deleteUnreportedChanges, readUnreportedChanges } from './unreportedChanges';

export interface PartsRestoration {
  jobs: RestoredJob[];
  /** The parts whose reading failed partway. */
  failedPartCount: number;
}

/**
 * Restores the selected jobs from `parts`, one job of one part in each task of the write queue.
 * A call after an interruption skips the parts that were completed.
 */
export async function restoreParts(
  storage: AppStorage,
  parts: readonly OpenedPart[],
  options: RestoreOptions,
  monitor: TaskMonitor,
): Promise<PartsRestoration> {
  const { unlocked } = storage;
  const restorer = new PartRestorer(storage, options, await readAllDrafts(unlocked));
  const selectedIds = options.jobs.map(({ id }) => id);
  const checkpoint = await readCheckpoint(unlocked, new Set(selectedIds));
  const earlierChanges = await readUnreportedChanges(unlocked);
  const skippableIds = new Set(checkpoint.partIds);
  const neededParts = parts.filter((part) => restorer.listSelectedJobs(part).length > 0);
  const damagedJobIdsByPart = new Map<OpenedPart, string[]>();
  const readErrors: InvalidBackupError[] = [];

  /** One part on a bad sector must not keep the others from being restored. */
  function collectReadError(error: unknown): null {
    if (!(error instanceof InvalidBackupError)) throw error;
    readErrors.push(error);
    return null;
  }

  await recordRestoreStart(storage, selectedIds);
  for (const [part, partMonitor] of assignPartMonitors(neededParts, monitor)) {
    if (skippableIds.has(part.id) && (await restorer.skipPart(part))) continue;
    const damagedJobIds = await restorer.restorePart(part, partMonitor).catch(collectReadError);
    if (damagedJobIds === null) continue;
    if (damagedJobIds.length > 0) {
      damagedJobIdsByPart.set(part, damagedJobIds);
      continue;
    }
    checkpoint.partIds.push(part.id);
    await storage.enqueueTask(() => writeCheckpoint(unlocked, checkpoint));
  }
  const [firstError] = readErrors;
  if (firstError && readErrors.length === neededParts.length) throw firstError;
  if (!firstError) await storage.enqueueTask(() => deleteCheckpoint(unlocked));

  // This comes last, because an older part may have supplied the record that the files belong to.
  for (const [part, jobIds] of damagedJobIdsByPart) {
    await restorer.restoreFiles(part, jobIds, { signal: monitor.signal }).catch(collectReadError);
  }
  if (readErrors.length === 0) await recordRestoreEnd(storage, selectedIds);
  await storage.enqueueTask(() => deleteUnreportedChanges(unlocked, selectedIds));
  const jobs = options.jobs.map((job) => {
    const result = restorer.resultsByJobId.get(job.id) ?? createRestoredJob(job, 'damaged');
    return { ...result, changes: [...(earlierChanges[job.id] ?? []), ...result.changes] };
  });
  return { jobs, failedPartCount: readErrors.length };
}
