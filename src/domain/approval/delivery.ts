import { compact, zipObject } from 'es-toolkit';
import type { JobRecord } from '../job/jobRecord';
import { getLocalDate, type IsoDate } from '../time';

export const DELIVERY_ROUTES = ['text', 'email', 'shareSheet'] as const;
export const DELIVERY_PURPOSES = ['approval', 'copy'] as const;

export type DeliveryRoute = (typeof DELIVERY_ROUTES)[number];

/** One send of a document to the client. It never changes, but an unconfirmed one can be removed. */
export interface Delivery {
  id: string;
  /** "approval" asks for a signature, and "copy" sends what is already signed. */
  purpose: (typeof DELIVERY_PURPOSES)[number];
  route: DeliveryRoute;
  /** False when the phone did not report the outcome, as Android and share sheets never do. */
  isConfirmed: boolean;
  /** For an approval, these are keys of `signedContents`. */
  contentHashes: string[];
  /** Null when the document states no amount. */
  totalMinor: number | null;
  sentAtUtc: string;
  utcOffsetMinutes: number;
}

/** What a document puts before the client. */
export type DeliverySubject = Pick<Delivery, 'totalMinor'> &
  (
    | { purpose: 'approval'; contents: JobRecord['signedContents'][string][] }
    | { purpose: 'copy'; contents: object[] }
  );

/** Content that is sent for approval is stored too, so that a reply can be bound to it later. */
export function addDelivery(
  record: JobRecord,
  delivery: Delivery,
  subject: DeliverySubject,
): JobRecord {
  const sentContents =
    subject.purpose === 'approval' ? zipObject(delivery.contentHashes, subject.contents) : {};
  return {
    ...record,
    deliveries: [...record.deliveries, delivery],
    signedContents: { ...sentContents, ...record.signedContents },
  };
}

/** False for a send that the phone confirmed, or the first one of content that has a noted yes. */
export function isDeliveryRemovable(
  { changeOrders, deliveries }: JobRecord,
  { id, isConfirmed }: Delivery,
): boolean {
  const requests = deliveries.filter(({ purpose }) => purpose === 'approval');
  const isAnswered = compact(
    changeOrders.map(({ approvalNote }) => approvalNote?.contentHash),
  ).some((hash) => requests.find(({ contentHashes }) => contentHashes.includes(hash))?.id === id);
  return !isConfirmed && !isAnswered;
}

/** Removes sends that the user abandoned in the other app. */
export function removeDeliveries(record: JobRecord, deliveryIds: readonly string[]): JobRecord {
  return { ...record, deliveries: record.deliveries.filter(({ id }) => !deliveryIds.includes(id)) };
}

export function findLastDelivery(
  { deliveries }: JobRecord,
  contentHash: string,
): Delivery | undefined {
  return deliveries.findLast(({ contentHashes }) => contentHashes.includes(contentHash));
}

export function getSentDate({ sentAtUtc, utcOffsetMinutes }: Delivery): IsoDate {
  return getLocalDate(sentAtUtc, utcOffsetMinutes);
}
