import { isSubset } from 'es-toolkit';
import { addAttachments, type SealedAttachment } from '../approval/sealedAttachment';
import type { JobRecord } from '../job/jobRecord';
import { indexById } from '../job/recordEntries';
import type { Signature } from '../signature/signature';
import { authorizeChangeOrders } from './authorization';
import { type ChangeOrder, filterByStatus } from './changeOrder';
import type { ChangeOrderReview } from './changeOrderContent';
import { addChangeOrder } from './changeOrderTransitions';
import { buildRevision, needsRevision, type SentChangeOrder } from './revision';
import { assertJobCurrency, isEditedSince } from './sentContent';

export interface PaperAuthorization {
  /** Each exactly as it was sent. No two share a pending change order. */
  signedReviews: { review: ChangeOrderReview; signature: Signature }[];
  attachments: SealedAttachment[];
  /** Identifies the new change order that keeps each later edit. Null drops those edits. */
  createRevisionIdentity: (() => Pick<ChangeOrder, 'id' | 'createdAt'>) | null;
}

function listSentChangeOrders(
  { changeOrders }: JobRecord,
  review: ChangeOrderReview,
): SentChangeOrder[] {
  const pendingById = indexById(filterByStatus(changeOrders, 'pending'));
  return review.changeOrderContents.flatMap((sentContent) => {
    const changeOrder = pendingById.get(sentContent.changeOrderId);
    return changeOrder ? { changeOrder, sentContent } : [];
  });
}

/** Lists the pending change orders whose terms differ from those in `review`. */
export function listLaterEdits(record: JobRecord, review: ChangeOrderReview): SentChangeOrder[] {
  return listSentChangeOrders(record, review).filter(({ changeOrder, sentContent }) =>
    isEditedSince(changeOrder, sentContent),
  );
}

/** Lists the pending change orders with a photo that `review` lacks. Authorizing detaches it. */
export function listChangeOrdersWithLaterPhotos(
  record: JobRecord,
  review: ChangeOrderReview,
): ChangeOrder[] {
  return listSentChangeOrders(record, review).flatMap(({ changeOrder, sentContent }) => {
    const sentPhotoIds = sentContent.photos.map(({ stamp }) => stamp.photoId);
    return isSubset(sentPhotoIds, changeOrder.photoIds) ? [] : changeOrder;
  });
}

/** Authorizes what was sent, which replaces any later edit, and stores the returned pages. */
export function authorizeOnPaper(
  record: JobRecord,
  { signedReviews, attachments, createRevisionIdentity }: PaperAuthorization,
): JobRecord {
  let authorizedRecord = addAttachments(record, attachments);
  for (const { review, signature } of signedReviews) {
    for (const content of review.changeOrderContents) assertJobCurrency(record, content);
    authorizedRecord = authorizeChangeOrders(authorizedRecord, review, signature);
  }
  if (!createRevisionIdentity) return authorizedRecord;
  return signedReviews
    .flatMap(({ review }) => listLaterEdits(record, review))
    .filter(needsRevision)
    .map((laterEdit) => ({
      ...buildRevision(laterEdit, record.job),
      ...createRevisionIdentity(),
    }))
    .reduce(addChangeOrder, authorizedRecord);
}
