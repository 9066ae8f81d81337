import type { JobRecord } from './jobRecord';

/** An element of one of a record's lists. */
export interface RecordEntry {
  id: string;
}

export type EntryListName = {
  [Name in keyof JobRecord]: JobRecord[Name] extends RecordEntry[] ? Name : never;
}[keyof JobRecord];

export const ENTRY_LIST_NAMES = Object.keys({
  photos: true,
  readings: true,
  changeOrders: true,
  signatures: true,
  certificates: true,
  attachments: true,
  deliveries: true,
  payments: true,
} satisfies Record<EntryListName, true>) as EntryListName[];

export function indexById<Entry extends RecordEntry>(
  entries: readonly Entry[],
): Map<string, Entry> {
  return new Map(entries.map((entry) => [entry.id, entry]));
}
