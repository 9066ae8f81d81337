import { noop } from 'es-toolkit';
import type { JobRecord } from '../../domain/job/jobRecord';
import { yieldToUi } from '../../services/yieldToUi';
import type { AppStorage, UnlockedStorage } from '../AppStorage';
import { readDeletedJobIds } from '../deletedJobs';

function hasSealBy(record: JobRecord, publicKey: string): boolean {
  // Seals occur at several depths of a record, and each one holds its public key.
  return JSON.stringify(record).includes(publicKey);
}

/** Whether the phone's key sealed any stored job. An unreadable job counts. */
async function hasSealedJobs({ jobs, signingKey }: UnlockedStorage): Promise<boolean> {
  const { summaries, unreadableJobIds } = await jobs.repairIndex(noop);
  if (unreadableJobIds.length > 0) return true;
  for (const { id } of summaries) {
    await yieldToUi();
    const storedJob = await jobs.readJob(id).catch(() => null);
    if (!storedJob || storedJob.isFallback) return true;
    if (hasSealBy(storedJob.record, signingKey.publicKey)) return true;
  }
  return false;
}

/** A job that was backed up and then deleted may have been sealed. */
async function hasDeletedBackedUpJobs(storage: AppStorage): Promise<boolean> {
  const { backupSet } = await storage.loadLedger();
  return Boolean(backupSet?.metadata) && (await readDeletedJobIds(storage.unlocked)).length > 0;
}

/**
 * Whether the phone's key has sealed nothing, and so can be replaced. Restored seals count: otherwise
 * someone else's backup would replace the owner's key on a new phone.
 */
export async function canAdoptKey(storage: AppStorage): Promise<boolean> {
  return !(await hasDeletedBackedUpJobs(storage)) && !(await hasSealedJobs(storage.unlocked));
}
