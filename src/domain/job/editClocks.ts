import { isEqual, pickBy, union } from 'es-toolkit';
import type { JobRecord } from './jobRecord';
import { ENTRY_LIST_NAMES, indexById, type RecordEntry } from './recordEntries';

// The keys of `JobRecord.editClocks`. An owner is the job or an entry of one of its lists.
//   <entry id>          when the entry was added, which decides its index after a merge
//   <owner id>.<field>  when the field was last edited
//   <owner id>.*        each field that format version 1 stored of an owner
//   <entry id>.deleted  when the entry got its tombstone
//   <entry id>.retained when a phone went on with an entry that a merge had kept despite its tombstone

export type EditClocks = JobRecord['editClocks'];

/** Migration gives these a default, which must lose to any edit. */
const VERSION_2_FIELDS = new Set([
  'clientLanguage',
  'isArchived',
  'markup',
  'currentAfterId',
  'isInvalid',
]);

function getOwnerId(key: string): string {
  return key.split('.')[0] ?? key;
}

/** These keys outlive their entry. */
function isTombstoneKey(key: string): boolean {
  return key.endsWith('.deleted') || key.endsWith('.retained');
}

/** Returns the tombstones of two copies, less those of entries that were retained since. */
export function mergeDeletedIds(left: JobRecord, right: JobRecord): string[] {
  const getClock = (key: string): number =>
    Math.max(left.editClocks[key] ?? 0, right.editClocks[key] ?? 0);
  return union(left.deletedIds, right.deletedIds)
    .filter((id) => getClock(`${id}.deleted`) >= getClock(`${id}.retained`))
    .sort();
}

/** Returns 0 for a field that has its initial value. */
export function getFieldClock(editClocks: EditClocks, ownerId: string, field: string): number {
  const migrationClock = VERSION_2_FIELDS.has(field) ? 0 : (editClocks[`${ownerId}.*`] ?? 0);
  return Math.max(editClocks[`${ownerId}.${field}`] ?? 0, migrationClock);
}

/** Combines the clocks of two copies, and drops those of owners outside `ownerIds`. */
export function mergeEditClocks(
  left: EditClocks,
  right: EditClocks,
  ownerIds: ReadonlySet<string>,
): EditClocks {
  const editClocks: EditClocks = {};
  for (const [key, clock] of [...Object.entries(left), ...Object.entries(right)]) {
    const ownerId = getOwnerId(key);
    // The minimum keeps an entry ahead of every entry that followed it in either copy.
    const selectClock = key === ownerId ? Math.min : Math.max;
    if (ownerIds.has(ownerId) || isTombstoneKey(key)) {
      editClocks[key] = selectClock(editClocks[key] ?? clock, clock);
    }
  }
  return editClocks;
}

/** Gives a version 1 record its clocks: `updatedAt` for each field, and a rising time for each list. */
export function initializeEditClocks(record: JobRecord): JobRecord {
  const { job, photos, readings, changeOrders, signatures, certificates } = record;
  const timedLists = [
    photos.map(({ id, stamp }) => ({ id, timeUtc: stamp.capturedAtUtc })),
    readings.map(({ id, takenAtUtc }) => ({ id, timeUtc: takenAtUtc })),
    changeOrders.map(({ id, createdAt }) => ({ id, timeUtc: createdAt })),
    signatures.map(({ id, payload }) => ({ id, timeUtc: payload.signedAtUtc })),
    certificates.map(({ id, payload }) => ({ id, timeUtc: payload.issuedAtUtc })),
  ];
  const updatedAtMs = Date.parse(job.updatedAt);
  const editClocks = { [`${job.id}.*`]: updatedAtMs };
  for (const entries of timedLists) {
    let clock = 0;
    for (const { id, timeUtc } of entries) {
      clock = Math.max(clock + 1, Date.parse(timeUtc));
      editClocks[id] = clock;
      editClocks[`${id}.*`] = updatedAtMs;
    }
  }
  return { ...record, editClocks };
}

function listEditedKeys(previousOwner: RecordEntry, owner: RecordEntry): string[] {
  if (previousOwner === owner) return [];
  return (Object.keys(owner) as (keyof RecordEntry)[])
    .filter((field) => !isEqual(previousOwner[field], owner[field]))
    .map((field) => `${owner.id}.${field}`);
}

/**
 * Gives each difference from `previousRecord` its edit clock or its tombstone. The clock is a hybrid
 * logical clock: `timeMs`, unless the record already holds a later value.
 */
export function recordEdits(
  previousRecord: JobRecord,
  record: JobRecord,
  timeMs: number,
): JobRecord {
  const editedKeys = listEditedKeys(previousRecord.job, record.job);
  const deletedIds = new Set(previousRecord.deletedIds);
  for (const listName of ENTRY_LIST_NAMES) {
    const removedEntries = indexById<RecordEntry>(previousRecord[listName]);
    for (const entry of record[listName]) {
      const previousEntry = removedEntries.get(entry.id);
      editedKeys.push(...(previousEntry ? listEditedKeys(previousEntry, entry) : [entry.id]));
      removedEntries.delete(entry.id);
      // A merge can keep an entry despite its tombstone. From the next edit it counts as present.
      if (deletedIds.delete(entry.id)) editedKeys.push(`${entry.id}.retained`);
    }
    for (const id of removedEntries.keys()) {
      deletedIds.add(id);
      editedKeys.push(`${id}.deleted`);
    }
  }

  const editClocks = pickBy(
    previousRecord.editClocks,
    (_clock, key) => !deletedIds.has(getOwnerId(key)) || isTombstoneKey(key),
  ) as EditClocks;
  const firstClock = Object.values(editClocks).reduce(
    (highest, clock) => Math.max(highest, clock + 1),
    timeMs,
  );
  editedKeys.forEach((key, index) => (editClocks[key] = firstClock + index));
  return { ...record, deletedIds: [...deletedIds].sort(), editClocks };
}
