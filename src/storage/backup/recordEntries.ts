import { attemptAsync, isPlainObject } from 'es-toolkit';
import type { Bytes } from '../../domain/bytes';
import type { JobRecord } from '../../domain/job/jobRecord';
import { migrateJobRecord, type StoredJobRecord } from '../../domain/job/migrateJobRecord';
import { ENTRY_LIST_NAMES } from '../../domain/job/recordEntries';
import type { Codecs } from '../../services/codecs';
import { yieldToUi } from '../../services/yieldToUi';
import { parseJsonEntry } from './jsonEntries';
import { belongsToJob } from './recordOwnership';
import { jobRecordSchema } from './schemas/jobRecordSchema';

/** Strict validation casts nothing, so seals still verify. */
const VALIDATION_OPTIONS = { strict: true };

const EMPTY_COLLECTIONS = {
  ...Object.fromEntries(ENTRY_LIST_NAMES.map((listName) => [listName, []])),
  signedContents: {},
};

/** Validates one entry at a time: a single call for a large record would block the UI for seconds. */
async function validateRecordShape(record: JobRecord): Promise<void> {
  if (!isPlainObject(record.signedContents)) throw new TypeError('signedContents is not an object');
  jobRecordSchema.validateSync({ ...record, ...EMPTY_COLLECTIONS }, VALIDATION_OPTIONS);
  const slices = [
    ...ENTRY_LIST_NAMES.flatMap((field) =>
      record[field].map((entry) => ({ field, value: [entry] })),
    ),
    ...Object.entries(record.signedContents).map(([hash, content]) => ({
      field: 'signedContents',
      value: { [hash]: content },
    })),
  ];
  for (const { field, value } of slices) {
    await yieldToUi();
    jobRecordSchema.validateSyncAt(field, { [field]: value }, VALIDATION_OPTIONS);
  }
}

/** Whether `record` has the right shape, and names no other job and no file outside job `jobId`. */
export async function isRestorableRecord(record: JobRecord, jobId: string): Promise<boolean> {
  const [error] = await attemptAsync(() => validateRecordShape(record));
  return error === null && belongsToJob(record, jobId);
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
