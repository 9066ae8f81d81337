import { noop } from 'es-toolkit';
import type { JobRecord } from '../../domain/job/jobRecord';
import { yieldToUi } from '../../services/yieldToUi';
import type { UnlockedStorage } from '../AppStorage';

function hasSealBy(record: JobRecord, publicKey: string): boolean {
  // Seals occur at several depths of a record, and each one holds its public key.
  return JSON.stringify(record).includes(publicKey);
}

/** Whether the phone's key sealed anything that is stored. An unreadable job counts as sealed. */
export async function hasOwnSeals({ jobs, signingKey }: UnlockedStorage): Promise<boolean> {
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
