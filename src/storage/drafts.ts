import { readEncryptedValue, writeEncryptedValue } from './encryptedValues';
import type { StorageContext } from './StorageContext';

/** Identifies the unsaved input of one form. */
export interface DraftId {
  jobId: string;
  formName: string;
}

/** The values of each draft of one job, by form name. */
export type JobDrafts = Record<string, unknown>;

const DRAFT_KEY_PATTERN = /^drafts\/([^/]+)\/(.+)$/;

function getDraftKey({ jobId, formName }: DraftId): string {
  return `drafts/${jobId}/${formName}`;
}

/** Resolves null when there is no draft. */
export function readDraft(context: StorageContext, draftId: DraftId): Promise<unknown> {
  return readEncryptedValue(context, getDraftKey(draftId));
}

/** Resolves the drafts of each job that has any, by job id. */
export async function readAllDrafts(context: StorageContext): Promise<Map<string, JobDrafts>> {
  const draftsByJobId = new Map<string, JobDrafts>();
  for (const key of await context.services.keyValueStore.getAllKeys()) {
    const [, jobId, formName] = DRAFT_KEY_PATTERN.exec(key) ?? [];
    if (jobId === undefined || formName === undefined) continue;
    const values = await readDraft(context, { jobId, formName });
    if (values !== null) {
      draftsByJobId.set(jobId, { ...draftsByJobId.get(jobId), [formName]: values });
    }
  }
  return draftsByJobId;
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
