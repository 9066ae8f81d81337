import type { JobRecord } from './jobRecord';

// The keys of `editClocks` are "<entry id>" for when an entry was added, "<entry id>.<field>" or
// "job.<field>" for when a field was last edited, and `BASE_KEY`.

/** The clock of every field of a migrated record that has not been edited since. */
const BASE_KEY = 'base';

export function initializeEditClocks(record: JobRecord): JobRecord {
  return { ...record, editClocks: { [BASE_KEY]: Date.parse(record.job.updatedAt) } };
}
