import type { ApprovalDetails } from '../changeOrder/approvalNotes';
import type { ChangeOrder } from '../changeOrder/changeOrder';
import type { Photo } from '../photo/photo';
import { assignPairNumbers } from '../photo/photoPair';
import type { EnvReading } from '../reading/reading';
import { replaceLoneSurrogates, replaceNestedLoneSurrogates } from '../text/typedText';
import { initializeEditClocks } from './editClocks';
import type { Job } from './job';
import type { JobRecord } from './jobRecord';

interface Version1ChangeOrder extends Omit<ChangeOrder, 'cancellation' | 'approvalNote'> {
  approvalNote: ApprovalDetails | null;
  closure: { reason: string; closedAtUtc: string; utcOffsetMinutes: number } | null;
}

type Version1Photo = Omit<Photo, 'markup' | 'pairNumber' | 'currentAfterId'>;

interface Version1JobRecord extends Pick<
  JobRecord,
  'signatures' | 'signedContents' | 'certificates'
> {
  job: Omit<Job, 'clientLanguage' | 'isArchived'>;
  readings: EnvReading[];
  photos: Version1Photo[];
  changeOrders: Version1ChangeOrder[];
}

/** A record as storage or a backup holds it. */
export type StoredJobRecord = Version1JobRecord | JobRecord;

function migratePhoto(photo: Version1Photo): Photo {
  return {
    ...photo,
    caption: replaceLoneSurrogates(photo.caption),
    markup: [],
    pairNumber: null,
    currentAfterId: null,
  };
}

function migrateChangeOrder({ closure, ...changeOrder }: Version1ChangeOrder): ChangeOrder {
  const cancellation = closure && {
    reason: closure.reason,
    cancelledAtUtc: closure.closedAtUtc,
    utcOffsetMinutes: closure.utcOffsetMinutes,
  };
  const approvalNote = changeOrder.approvalNote && {
    ...changeOrder.approvalNote,
    contentHash: null,
    totalMinor: changeOrder.totalMinor,
    attachmentIds: [],
  };
  const isSigned = changeOrder.signatureId !== null;
  const terms = isSigned ? changeOrder.terms : replaceNestedLoneSurrogates(changeOrder.terms);
  return { ...changeOrder, terms, cancellation, approvalNote };
}

/** Converts a record of any released version to the current shape. No sealed payload changes. */
export function migrateJobRecord(record: StoredJobRecord): JobRecord {
  if ('editClocks' in record) return record;
  return initializeEditClocks({
    ...record,
    job: { ...replaceNestedLoneSurrogates(record.job), clientLanguage: 'en', isArchived: false },
    readings: record.readings.map((reading) => ({
      ...replaceNestedLoneSurrogates(reading),
      isInvalid: false,
    })),
    photos: assignPairNumbers(record.photos.map(migratePhoto)),
    changeOrders: record.changeOrders.map(migrateChangeOrder),
    attachments: [],
    deliveries: [],
    payments: [],
    cancelledSignatureIds: [],
    deletedIds: [],
    editClocks: {},
  });
}
