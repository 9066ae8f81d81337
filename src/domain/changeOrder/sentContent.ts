import { groupBy, intersection, isEqual, uniqBy } from 'es-toolkit';
import type { Delivery } from '../approval/delivery';
import { UserFacingError } from '../errors';
import type { JobRecord } from '../job/jobRecord';
import { indexById } from '../job/recordEntries';
import { translateMessage } from '../text/appTranslation';
import { type ChangeOrder, type ChangeOrderStatus, filterByStatus } from './changeOrder';
import type {
  ChangeOrderContent,
  ChangeOrderReview,
  ChangeOrderSummaryContent,
} from './changeOrderContent';
import { findStoredReview } from './changeOrderReview';

/** One change order as one delivery showed it. */
export interface SentVersion {
  delivery: Delivery;
  contentHash: string;
  content: ChangeOrderContent;
}

/** Change orders that were sent together for approval, exactly as they were sent. */
export interface SentReview {
  delivery: Delivery;
  review: ChangeOrderReview;
}

/** Lists every send of each change order, oldest first, by change order id. */
export function groupSentVersions({
  deliveries,
  signedContents,
}: JobRecord): Partial<Record<string, SentVersion[]>> {
  const versions = deliveries.flatMap((delivery) =>
    delivery.contentHashes.flatMap((contentHash) => {
      const content = signedContents[contentHash];
      return content?.type === 'changeOrder' ? { delivery, contentHash, content } : [];
    }),
  );
  return groupBy(versions, ({ content }) => content.changeOrderId);
}

export function findLastSentVersion(
  record: JobRecord,
  changeOrderId: string,
): SentVersion | undefined {
  return groupSentVersions(record)[changeOrderId]?.at(-1);
}

export function isEditedSince(changeOrder: ChangeOrder, content: ChangeOrderContent): boolean {
  return !isEqual(changeOrder.terms, content.terms);
}

/**
 * Lists what the client can still sign on paper, newest first. Content that was sent several times
 * appears once, with its first delivery.
 */
export function listSignableReviews(record: JobRecord): SentReview[] {
  const pendingById = indexById(filterByStatus(record.changeOrders, 'pending'));
  const deliveries = record.deliveries.filter(({ purpose }) => purpose === 'approval');
  return uniqBy(deliveries, ({ contentHashes }) => contentHashes.join())
    .flatMap((delivery) => {
      const review = findStoredReview(record, delivery.contentHashes);
      return review?.changeOrderContents.some(({ changeOrderId }) => pendingById.has(changeOrderId))
        ? { delivery, review }
        : [];
    })
    .toReversed();
}

export function listSentIds({ review }: SentReview): string[] {
  return review.changeOrderContents.map(({ changeOrderId }) => changeOrderId);
}

/** Adds or removes `sentReview`. Adding it removes each other send of any of its change orders. */
export function toggleSentReview(
  selectedReviews: readonly SentReview[],
  sentReview: SentReview,
): SentReview[] {
  const otherReviews = selectedReviews.filter(
    (selectedReview) =>
      intersection(listSentIds(selectedReview), listSentIds(sentReview)).length === 0,
  );
  return selectedReviews.includes(sentReview) ? otherReviews : [...otherReviews, sentReview];
}

/** A job's currency can change until something is signed, so sent content can have another. */
export function assertJobCurrency(
  { job }: JobRecord,
  { number, currency }: ChangeOrderContent,
): void {
  if (currency === job.currency) return;
  throw new UserFacingError(`content.currency must be ${job.currency}, received ${currency}`, {
    userMessage: translateMessage(
      'Change order {number} was sent in {sentCurrency}, and the job is now in {currency}. Send it again.',
      { number, sentCurrency: currency, currency: job.currency },
    ),
  });
}

/** An unsigned change order as the client last received it for approval. */
export interface SentOffer {
  /** Its `totalMinor` is the sent one, unless the job's currency has changed since. */
  changeOrder: ChangeOrder;
  content: ChangeOrderContent;
  summary: ChangeOrderSummaryContent;
}

/** Lists the change orders of `status` that were sent for approval and not signed. */
export function listSentOffers(record: JobRecord, status: ChangeOrderStatus): SentOffer[] {
  const sentVersions = groupSentVersions(record);
  return filterByStatus(record.changeOrders, status).flatMap((changeOrder) => {
    const version = sentVersions[changeOrder.id]?.findLast(
      ({ delivery }) => delivery.purpose === 'approval',
    );
    const summary = version && findStoredReview(record, version.delivery.contentHashes)?.summary;
    if (!summary || changeOrder.signatureId !== null) return [];
    const { content } = version;
    const { totalMinor } = content.currency === record.job.currency ? content.costs : changeOrder;
    return { changeOrder: { ...changeOrder, totalMinor }, content, summary };
  });
}

/** Whether the client has signed `changeOrder` or was sent it, and so must be told of its void. */
export function isKnownToClient(record: JobRecord, { id, signatureId }: ChangeOrder): boolean {
  return signatureId !== null || findLastSentVersion(record, id) !== undefined;
}
