import { readEncryptedValue, writeEncryptedValue } from './encryptedValues';
import type { StorageContext } from './StorageContext';

/** Identifies the unsaved input of one form. */
export interface DraftId {
  jobId: string;
  formName: string;
}

function getDraftKey({ jobId, formName }: DraftId): string {
  return `drafts/${jobId}/${formName}`;
}

/** Resolves null when there is no draft. */
export function readDraft(context: StorageContext, draftId: DraftId): Promise<unknown> {
  return readEncryptedValue(context, getDraftKey(draftId));
}

export function writeDraft(
  context: StorageContext,
  draftId: DraftId,
  values: unknown,
): Promise<void> {
  return writeEncryptedValue(context, getDraftKey(draftId), values);
}

export function deleteDraft({ services }: StorageContext, draftId: DraftId): Promise<void> {
  return services.keyValueStore.removeItem(getDraftKey(draftId));
}

export async function deleteJobDrafts({ services }: StorageContext, jobId: string): Promise<void> {
  const keyPrefix = getDraftKey({ jobId, formName: '' });
  for (const key of await services.keyValueStore.getAllKeys()) {
    if (key.startsWith(keyPrefix)) await services.keyValueStore.removeItem(key);
  }
}
