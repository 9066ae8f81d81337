import type { ChangeOrder } from '../changeOrder/changeOrder';
import type { EnvReading } from '../reading/reading';
import { initializeEditClocks } from './editClocks';
import type { Job } from './job';
import type { JobRecord } from './jobRecord';

interface Version1ChangeOrder extends Omit<ChangeOrder, 'cancellation'> {
  closure: { reason: string; closedAtUtc: string; utcOffsetMinutes: number } | null;
}

interface Version1JobRecord extends Pick<
  JobRecord,
  'photos' | 'signatures' | 'signedContents' | 'certificates'
> {
  job: Omit<Job, 'clientLanguage' | 'isArchived'>;
  readings: EnvReading[];
  changeOrders: Version1ChangeOrder[];
}

/** A record as storage or a backup holds it. */
export type StoredJobRecord = Version1JobRecord | JobRecord;

function migrateChangeOrder({ closure, ...changeOrder }: Version1ChangeOrder): ChangeOrder {
  const cancellation = closure && {
    reason: closure.reason,
    cancelledAtUtc: closure.closedAtUtc,
    utcOffsetMinutes: closure.utcOffsetMinutes,
  };
  return { ...changeOrder, cancellation };
}

/** Converts a record of any released version to the current shape. No sealed payload changes. */
export function migrateJobRecord(record: StoredJobRecord): JobRecord {
  if ('editClocks' in record) return record;
  return initializeEditClocks({
    ...record,
    job: { ...record.job, clientLanguage: 'en', isArchived: false },
    readings: record.readings.map((reading) => ({ ...reading, isInvalid: false })),
    changeOrders: record.changeOrders.map(migrateChangeOrder),
    attachments: [],
    deliveries: [],
    payments: [],
    deletedIds: [],
    editClocks: {},
  });
}
