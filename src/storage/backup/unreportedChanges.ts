import { omit } from 'es-toolkit';
import type { MergeChange } from '../../domain/job/mergeChanges';
import { readEncryptedValue, writeEncryptedValue } from '../encryptedValues';
import { createCleanupErrorHandler } from '../errorLog';
import type { StorageContext } from '../StorageContext';

/** An interrupted restore shows no report, so its changes wait here for the next one. */
const UNREPORTED_CHANGES_KEY = 'backup/unreported-changes';

type ChangesByJobId = Record<string, MergeChange[]>;

export async function readUnreportedChanges(context: StorageContext): Promise<ChangesByJobId> {
  const value = await readEncryptedValue(context, UNREPORTED_CHANGES_KEY);
  return (value as ChangesByJobId | null) ?? {};
}

/** Never rejects: the changes serve only a report, so the restore goes on without them. */
function updateUnreportedChanges(
  context: StorageContext,
  update: (storedChanges: ChangesByJobId) => ChangesByJobId,
): Promise<void> {
  return readUnreportedChanges(context)
    .then((storedChanges) =>
      writeEncryptedValue(context, UNREPORTED_CHANGES_KEY, update(storedChanges)),
    )
    .catch(createCleanupErrorHandler(context.services));
}

export function addUnreportedChanges(
  context: StorageContext,
  jobId: string,
  changes: readonly MergeChange[],
): Promise<void> {
  return updateUnreportedChanges(context, (storedChanges) => ({
    ...storedChanges,
    [jobId]: [...(storedChanges[jobId] ?? []), ...changes],
  }));
}

export function deleteUnreportedChanges(
  context: StorageContext,
  jobIds: readonly string[],
): Promise<void> {
  return updateUnreportedChanges(context, (storedChanges) => omit(storedChanges, jobIds));
}
