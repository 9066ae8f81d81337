import { noop } from 'es-toolkit';
import type { JobRecord } from '../../domain/job/jobRecord';
import { yieldToUi } from '../../services/yieldToUi';
import { type AppStorage, type UnlockedStorage } from '../AppStorage';
import { readDeletedJobIds } from '../deletedJobs';
import { readEncryptedValue, writeEncryptedValue } from '../encryptedValues';
import { createCleanupErrorHandler } from '../errorLog';
import type { StorageContext } from '../StorageContext';

const KEY_ADOPTION_KEY = 'backup/key-adoption';

/** When the signing key came from a backup. */
interface KeyAdoption {
  adoptedAtMs: number;
  /** That of the part that the key came from. */
  logicalTimeMs: number;
}

export async function readKeyAdoption(context: StorageContext): Promise<KeyAdoption | null> {
  return (await readEncryptedValue(context, KEY_ADOPTION_KEY)) as KeyAdoption | null;
}

/** Never rejects: without this value, a later restore only keeps the key. */
export function recordKeyAdoption(context: StorageContext, logicalTimeMs: number): Promise<void> {
  const { services } = context;
  const adoption: KeyAdoption = {
    adoptedAtMs: services.clock.getCurrentTime().timeMs,
    logicalTimeMs,
  };
  return writeEncryptedValue(context, KEY_ADOPTION_KEY, adoption).catch(
    createCleanupErrorHandler(services),
  );
}

function hasSealBy(record: JobRecord, publicKey: string): boolean {
  // Seals occur at several depths of a record, and each one holds its public key.
  return JSON.stringify(record).includes(publicKey);
}

/** Whether the phone's key sealed any job that was edited since `timeMs`. An unreadable job counts. */
async function hasSealedSince(
  { jobs, signingKey }: UnlockedStorage,
  timeMs: number,
): Promise<boolean> {
  const { summaries, unreadableJobIds } = await jobs.repairIndex(noop);
  if (unreadableJobIds.length > 0) return true;
  for (const { id } of summaries.filter(({ updatedAtMs }) => updatedAtMs >= timeMs)) {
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
 * Whether this phone has sealed nothing, and so can take the key of a part of `logicalTimeMs`.
 * Seals that were restored together with an older key are not its own.
 */
export async function canAdoptKey(storage: AppStorage, logicalTimeMs: number): Promise<boolean> {
  if (await hasDeletedBackedUpJobs(storage)) return false;
  const adoption = await readKeyAdoption(storage.unlocked);
  const isKeyOlder = adoption !== null && adoption.logicalTimeMs < logicalTimeMs;
  return !(await hasSealedSince(storage.unlocked, isKeyOlder ? adoption.adoptedAtMs : -Infinity));
}
