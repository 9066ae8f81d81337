import type { PairAlignment } from '../domain/photo/pairAlignment';
import { readEncryptedValue, writeEncryptedValue } from './encryptedValues';
import type { StorageContext } from './StorageContext';

/** About 200 KB. A pair that has been dropped is estimated again. */
const MAX_ENTRY_COUNT = 400;

export interface AlignmentId {
  jobId: string;
  beforeId: string;
  afterId: string;
}

export interface AlignmentEntry extends Omit<AlignmentId, 'jobId'> {
  /** Null when the photos have too little in common, which is not worth finding out twice. */
  alignment: PairAlignment | null;
}

/** A job's alignments are derived data, so they are outside its record and its backups. */
function getAlignmentsKey(jobId: string): string {
  return `alignments/${jobId}`;
}

async function readEntries(context: StorageContext, jobId: string): Promise<AlignmentEntry[]> {
  const entries = await readEncryptedValue(context, getAlignmentsKey(jobId));
  // The value is authenticated under its key, so writeAlignment wrote it.
  return (entries ?? []) as AlignmentEntry[];
}

/** Resolves null when the pair has not been estimated. */
export async function readAlignmentEntry(
  context: StorageContext,
  { jobId, beforeId, afterId }: AlignmentId,
): Promise<AlignmentEntry | null> {
  const entries = await readEntries(context, jobId);
  return entries.find((entry) => entry.beforeId === beforeId && entry.afterId === afterId) ?? null;
}

/** Must run in the write queue. */
export async function writeAlignment(
  context: StorageContext,
  { jobId, ...photoIds }: AlignmentId,
  alignment: PairAlignment | null,
): Promise<void> {
  const entries = [...(await readEntries(context, jobId)), { ...photoIds, alignment }];
  await writeEncryptedValue(context, getAlignmentsKey(jobId), entries.slice(-MAX_ENTRY_COUNT));
}

export function deleteJobAlignments({ services }: StorageContext, jobId: string): Promise<void> {
  return services.keyValueStore.removeItem(getAlignmentsKey(jobId));
}
