import { MS_PER_DAY } from '../../domain/time';
import { readEncryptedValue, writeEncryptedValue } from '../encryptedValues';
import { createCleanupErrorHandler } from '../errorLog';
import type { StorageContext } from '../StorageContext';
import { hashJsonEntry } from './jsonEntries';

const CHECKPOINT_KEY = 'backup/restore-checkpoint';
/** Later, a file that the interrupted restore checked may need repair again. */
const MAX_CHECKPOINT_AGE_MS = MS_PER_DAY;

/** The parts that an unfinished restore of one selection of jobs has completed. */
export interface RestoreCheckpoint {
  selectionHash: string;
  startedAtMs: number;
  partIds: string[];
}

/** Resolves an empty checkpoint unless a restore of the same `jobIds` was recently interrupted. */
export async function readCheckpoint(
  context: StorageContext,
  jobIds: ReadonlySet<string>,
): Promise<RestoreCheckpoint> {
  const selectionHash = await hashJsonEntry(context.services, [...jobIds].sort());
  const value = await readEncryptedValue(context, CHECKPOINT_KEY).catch(() => null);
  const checkpoint = value as RestoreCheckpoint | null;
  const { timeMs } = context.services.clock.getCurrentTime();
  const isCurrent =
    checkpoint?.selectionHash === selectionHash &&
    Math.abs(timeMs - checkpoint.startedAtMs) < MAX_CHECKPOINT_AGE_MS;
  return isCurrent ? checkpoint : { selectionHash, startedAtMs: timeMs, partIds: [] };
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
