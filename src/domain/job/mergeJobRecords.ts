import { sortBy, union } from 'es-toolkit';
import { mergeDeletedIds, mergeEditClocks } from './editClocks';
import type { Job } from './job';
import { rescaleAmounts } from './jobCurrency';
import type { JobRecord } from './jobRecord';
import { mergeChangeOrders } from './mergeChangeOrders';
import { mergeCurrencies } from './mergeCurrencies';
import { mergeFields } from './mergeFields';
import { ENTRY_LIST_NAMES, type EntryListName, indexById, type RecordEntry } from './recordEntries';
import { collectSignedPhotoIds } from './signedPhotoIds';

type EntryOf<ListName extends EntryListName> = JobRecord[ListName][number];

/** Returns the union by id, in the order in which the entries were added. */
function mergeList<ListName extends EntryListName>(
  left: JobRecord,
  right: JobRecord,
  listName: ListName,
  mergeEntry: typeof mergeFields<EntryOf<ListName>> = mergeFields,
): EntryOf<ListName>[] {
  const entriesById = indexById<EntryOf<ListName>>(left[listName]);
  for (const rightEntry of right[listName]) {
    const leftEntry = entriesById.get(rightEntry.id);
    entriesById.set(
      rightEntry.id,
      leftEntry
        ? mergeEntry(
            { owner: leftEntry, editClocks: left.editClocks },
            { owner: rightEntry, editClocks: right.editClocks },
          )
        : rightEntry,
    );
  }
  return sortBy(
    [...entriesById.values()],
    [
      ({ id }) => Math.min(left.editClocks[id] ?? Infinity, right.editClocks[id] ?? Infinity),
      ({ id }) => id,
    ],
  );
}

/** A tombstone wins, except over a photo that signed content or a remaining After photo needs. */
function removeDeletedEntries(record: JobRecord): JobRecord {
  if (record.deletedIds.length === 0) return record;
  const deletedIds = new Set(record.deletedIds);
  const signedPhotoIds = collectSignedPhotoIds(record);
  const isRetained = ({ id }: RecordEntry): boolean =>
    !deletedIds.has(id) || signedPhotoIds.has(id);
  const retainedPairIds = new Set(
    record.photos.filter(isRetained).map(({ stamp }) => stamp.pairId),
  );
  const photos = record.photos.filter(
    (photo) =>
      isRetained(photo) ||
      (photo.stamp.kind === 'before' && retainedPairIds.has(photo.stamp.pairId)),
  );
  const photosById = indexById(photos);
  const changeOrders = record.changeOrders.map((changeOrder) => ({
    ...changeOrder,
    photoIds: changeOrder.photoIds.filter((photoId) => photosById.has(photoId)),
  }));
  return {
    ...record,
    photos,
    changeOrders,
    deliveries: record.deliveries.filter(isRetained),
    payments: record.payments.filter(isRetained),
  };
}

/** Sets the fields of the job that follow from the merged content. */
function deriveJob({ job, certificates }: JobRecord): Job {
  const certified = certificates.at(-1)?.payload.content;
  if (certified) return { ...job, status: 'certified', completedOn: certified.completedOn };
  return { ...job, status: job.completedOn === null ? 'open' : 'completed' };
}

function mergeSameCurrencyRecords(left: JobRecord, right: JobRecord): JobRecord {
  const signatures = mergeList(left, right, 'signatures');
  const signaturesById = indexById(signatures);
  const changeOrders = mergeList(left, right, 'changeOrders', (leftReplica, rightReplica) =>
    mergeChangeOrders(leftReplica, rightReplica, signaturesById),
  );
  const record = removeDeletedEntries({
    job: mergeFields(
      { owner: left.job, editClocks: left.editClocks },
      { owner: right.job, editClocks: right.editClocks },
    ),
    photos: mergeList(left, right, 'photos'),
    readings: mergeList(left, right, 'readings'),
    changeOrders: sortBy(changeOrders, ['number']),
    signatures,
    signedContents: { ...left.signedContents, ...right.signedContents },
    certificates: sortBy(mergeList(left, right, 'certificates'), [
      ({ payload }) => payload.content.version,
    ]),
    attachments: mergeList(left, right, 'attachments'),
    deliveries: mergeList(left, right, 'deliveries'),
    payments: mergeList(left, right, 'payments'),
    cancelledSignatureIds: union(left.cancelledSignatureIds, right.cancelledSignatureIds).sort(),
    deletedIds: mergeDeletedIds(left, right),
    editClocks: {},
  });
  const entryIds = ENTRY_LIST_NAMES.flatMap((listName) => record[listName].map(({ id }) => id));
  return {
    ...record,
    job: deriveJob(record),
    editClocks: mergeEditClocks(
      left.editClocks,
      right.editClocks,
      new Set([record.job.id, ...entryIds]),
    ),
  };
}

/**
 * Combines two copies of one job. It is commutative and idempotent, and the order of several merges
 * does not change which entries are kept.
 */
export function mergeJobRecords(left: JobRecord, right: JobRecord): JobRecord {
  if (left.job.id !== right.job.id) {
    throw new RangeError(
      `left and right must have one job id, received ${left.job.id} and ${right.job.id}`,
    );
  }
  // Amounts are in minor units, so 500.00 USD would otherwise be read as 50,000 JPY.
  const currency = mergeCurrencies(left, right);
  return mergeSameCurrencyRecords(rescaleAmounts(left, currency), rescaleAmounts(right, currency));
}
