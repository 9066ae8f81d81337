import { readEncryptedValue, writeEncryptedValue } from '../encryptedValues';
import { createCleanupErrorHandler } from '../errorLog';
import type { StorageContext } from '../StorageContext';
import { hashJsonEntry } from './jsonEntries';

const CHECKPOINT_KEY = 'backup/restore-checkpoint';

/** The parts that an unfinished restore of one selection of jobs has completed. */
export interface RestoreCheckpoint {
  selectionHash: string;
  partIds: string[];
}

/** Resolves an empty checkpoint unless a restore of the same `jobIds` was interrupted. */
export async function readCheckpoint(
  context: StorageContext,
  jobIds: ReadonlySet<string>,
): Promise<RestoreCheckpoint> {
  const selectionHash = await hashJsonEntry(context.services, [...jobIds].sort());
  const value = await readEncryptedValue(context, CHECKPOINT_KEY).catch(() => null);
  const checkpoint = value as RestoreCheckpoint | null;
  return checkpoint?.selectionHash === selectionHash ? checkpoint : { selectionHash, partIds: [] };
}

/** Never rejects: without a checkpoint, the next restore only reads more. */
export function writeCheckpoint(
  context: StorageContext,
  checkpoint: RestoreCheckpoint,
): Promise<void> {
  return writeEncryptedValue(context, CHECKPOINT_KEY, checkpoint).catch(
    createCleanupErrorHandler(context.services),
  );
}

/** Never rejects. */
export function deleteCheckpoint({ services }: StorageContext): Promise<void> {
  return services.keyValueStore
    .removeItem(CHECKPOINT_KEY)
    .catch(createCleanupErrorHandler(services));
}
