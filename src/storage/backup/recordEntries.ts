import type { Bytes } from '../../domain/bytes';
import type { JobRecord } from '../../domain/job/jobRecord';
import { migrateJobRecord, type StoredJobRecord } from '../../domain/job/migrateJobRecord';
import type { Codecs } from '../../services/codecs';
import { yieldToUi } from '../../services/yieldToUi';
import { parseJsonEntry } from './jsonEntries';
import { belongsToJob } from './recordOwnership';
import { compileSchema } from './schemas/compileSchema';
import { jobRecordSchema } from './schemas/jobRecordSchema';

/** Whether `record` has the right shape, and names no other job and no file outside job `jobId`. */
export async function isRestorableRecord(record: JobRecord, jobId: string): Promise<boolean> {
  await yieldToUi();
  return compileSchema(jobRecordSchema)(record) && belongsToJob(record, jobId);
}

/** Resolves null unless `bytes` hold a restorable record of any released version. */
export async function decodeRecordEntry(
  codecs: Codecs,
  bytes: Bytes,
  jobId: string,
): Promise<JobRecord | null> {
  try {
    const record = migrateJobRecord(parseJsonEntry(codecs, bytes) as StoredJobRecord);
    return (await isRestorableRecord(record, jobId)) ? record : null;
  } catch {
    return null;
  }
}
