import { isSubset } from 'es-toolkit';
import { addAttachments, type SealedAttachment } from '../approval/sealedAttachment';
import type { JobRecord } from '../job/jobRecord';
import { indexById } from '../job/recordEntries';
import type { Signature } from '../signature/signature';
import type { Language } from '../text/language';
import { getTranslator } from '../text/translation';
import { authorizeChangeOrders } from './authorization';
import { type ChangeOrder, filterByStatus } from './changeOrder';
import type { ChangeOrderContent, ChangeOrderReview } from './changeOrderContent';
import { addChangeOrder, type ChangeOrderEdit } from './changeOrderTransitions';
import { assertJobCurrency, isEditedSince } from './sentContent';

/** A pending change order, and the content with which it was sent. */
export interface SentChangeOrder {
  changeOrder: ChangeOrder;
  sentContent: ChangeOrderContent;
}

export interface PaperAuthorization {
  /** Exactly as it was sent. */
  review: ChangeOrderReview;
  signature: Signature;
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

/** Prices only the difference, tax included, so that the signed part is never charged twice. */
function buildRevision(
  { changeOrder, sentContent }: SentChangeOrder,
  language: Language,
): ChangeOrderEdit {
  const t = getTranslator(language);
  const { number, terms, photoIds } = changeOrder;
  const totalMinor = changeOrder.totalMinor - sentContent.costs.totalMinor;
  return {
    photoIds,
    totalMinor,
    terms: {
      description: t('Revision of change order {number}: {description}', {
        number,
        description: terms.description,
      }),
      kind: totalMinor < 0 ? 'credit' : 'charge',
      ...(totalMinor !== 0 && { flatPriceMinor: Math.abs(totalMinor) }),
      laborHours: 0,
      rateMinor: terms.rateMinor,
      materials: [],
      tax: null,
      scheduleChangeDays: terms.scheduleChangeDays - sentContent.terms.scheduleChangeDays,
      paymentChange:
        terms.paymentChange === sentContent.terms.paymentChange ? '' : terms.paymentChange,
    },
  };
}

/** Authorizes what was sent, which replaces any later edit, and stores the returned pages. */
export function authorizeOnPaper(
  record: JobRecord,
  { review, signature, attachments, createRevisionIdentity }: PaperAuthorization,
): JobRecord {
  for (const content of review.changeOrderContents) assertJobCurrency(record, content);
  const authorizedRecord = addAttachments(
    authorizeChangeOrders(record, review, signature),
    attachments,
  );
  if (!createRevisionIdentity) return authorizedRecord;
  return listLaterEdits(record, review)
    .map((laterEdit) => ({
      ...buildRevision(laterEdit, record.job.clientLanguage),
      ...createRevisionIdentity(),
    }))
    .reduce(addChangeOrder, authorizedRecord);
}
