import { difference, union } from 'es-toolkit';
import { type AppStorage } from '../AppStorage';
import { readEncryptedValue, writeEncryptedValue } from '../encryptedValues';
import { createCleanupErrorHandler } from '../errorLog';
import type { StorageContext } from '../StorageContext';

/** Holds the ids of the jobs that a restore has selected and not completed. */
const UNRESTORED_JOBS_KEY = 'backup/unrestored-jobs';

export async function readUnrestoredJobIds(context: StorageContext): Promise<string[]> {
  return ((await readEncryptedValue(context, UNRESTORED_JOBS_KEY)) as string[] | null) ?? [];
}

export function deleteUnrestoredJobIds({ services }: StorageContext): Promise<void> {
  return services.keyValueStore.removeItem(UNRESTORED_JOBS_KEY);
}

/** Never rejects: the ids serve only a notice, so the restore goes on without them. */
function updateUnrestoredJobIds(
  storage: AppStorage,
  update: (storedIds: string[]) => string[],
): Promise<void> {
  const { unlocked } = storage;
  return storage
    .enqueueTask(async () => {
      const jobIds = update(await readUnrestoredJobIds(unlocked));
      await writeEncryptedValue(unlocked, UNRESTORED_JOBS_KEY, jobIds);
    })
    .catch(createCleanupErrorHandler(unlocked.services));
}

export function recordRestoreStart(storage: AppStorage, jobIds: readonly string[]): Promise<void> {
  return updateUnrestoredJobIds(storage, (storedIds) => union(storedIds, jobIds));
}

/** The jobs of another interrupted restore stay listed. */
export function recordRestoreEnd(storage: AppStorage, jobIds: readonly string[]): Promise<void> {
  return updateUnrestoredJobIds(storage, (storedIds) => difference(storedIds, jobIds));
}
