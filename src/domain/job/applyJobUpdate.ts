import { formatIsoTime } from '../time';
import { recordEdits } from './editClocks';
import type { JobRecord } from './jobRecord';
import { assertSignedContentUnchanged } from './signedContentGuard';

export type JobUpdate = (record: JobRecord) => JobRecord;

/** Applies `update` at `timeMs`, and throws when it would change sealed or signed content. */
export function applyJobUpdate(record: JobRecord, update: JobUpdate, timeMs: number): JobRecord {
  const updatedRecord = update(record);
  assertSignedContentUnchanged(record, updatedRecord);
  const job = { ...updatedRecord.job, updatedAt: formatIsoTime(timeMs) };
  return recordEdits(record, { ...updatedRecord, job }, timeMs);
}
