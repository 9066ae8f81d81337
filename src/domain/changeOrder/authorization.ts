import { isEqual, zipObject } from 'es-toolkit';
import { UserFacingError } from '../errors';
import type { JobRecord } from '../job/jobRecord';
import { indexById } from '../job/recordEntries';
import type { Profile } from '../profile/profile';
import { assertSignerRole, type Signature } from '../signature/signature';
import { translateMessage } from '../text/appTranslation';
import { type ChangeOrder, filterByStatus, filterPendingByIds } from './changeOrder';
import { type ChangeOrderReview, listReviewContents } from './changeOrderContent';
import { buildChangeOrderReview } from './changeOrderReview';
import { replaceChangeOrders } from './changeOrderTransitions';
import { canCountersign, findSignedReview } from './signedReview';

/** Throws unless `review` is what `record` and `profile` would show the client now. */
export function assertReviewIsCurrent(
  record: JobRecord,
  review: ChangeOrderReview,
  profile: Profile,
  keyFingerprint: string,
): void {
  const changeOrderIds = review.changeOrderContents.map(({ changeOrderId }) => changeOrderId);
  const changeOrders = filterPendingByIds(record.changeOrders, changeOrderIds);
  if (isEqual(review, buildChangeOrderReview(record, changeOrders, profile, keyFingerprint))) {
    return;
  }
  throw new UserFacingError(`review differs from the current record of job ${record.job.id}`, {
    userMessage: translateMessage(
      'These change orders were edited after they were shown. Review them again before signing.',
    ),
  });
}

/**
 * Stores the client's `signature` of `review`. Each change order of `review` that is still pending
 * becomes authorized with exactly the reviewed terms and photos.
 */
export function authorizeChangeOrders(
  record: JobRecord,
  review: ChangeOrderReview,
  signature: Signature,
): JobRecord {
  assertSignerRole(signature.payload, 'client');
  const pendingById = indexById(filterByStatus(record.changeOrders, 'pending'));
  const authorizedChangeOrders = review.changeOrderContents.flatMap(
    ({ changeOrderId, terms, costs, photos }): ChangeOrder | [] => {
      const changeOrder = pendingById.get(changeOrderId);
      if (!changeOrder) return [];
      return {
        ...changeOrder,
        terms,
        photoIds: photos.map(({ stamp }) => stamp.photoId),
        totalMinor: costs.totalMinor,
        status: 'authorized',
        signatureId: signature.id,
      };
    },
  );
  if (authorizedChangeOrders.length === 0) {
    throw new UserFacingError(`review has no pending change order of job ${record.job.id}`, {
      userMessage: translateMessage(
        'These change orders are no longer pending, so this was not saved.',
      ),
    });
  }
  const contentsByHash = zipObject(
    signature.payload.signedContentHashes,
    listReviewContents(review),
  );
  return {
    ...replaceChangeOrders(record, authorizedChangeOrders),
    signatures: [...record.signatures, signature],
    signedContents: { ...contentsByHash, ...record.signedContents },
  };
}

/** Stores the contractor's `signature` on the change orders that one client signature covers. */
export function addCountersignature(
  record: JobRecord,
  clientSignatureId: string,
  signature: Signature,
): JobRecord {
  assertSignerRole(signature.payload, 'contractor');
  const signedReview = findSignedReview(record, clientSignatureId);
  if (!signedReview || !canCountersign(signedReview)) {
    throw new UserFacingError(`Signature ${clientSignatureId} cannot be countersigned`, {
      userMessage: translateMessage(
        'These change orders are already countersigned, or are no longer authorized.',
      ),
    });
  }
  const countersignedChangeOrders = signedReview.changeOrders.map((changeOrder) => ({
    ...changeOrder,
    contractorSignatureId: signature.id,
  }));
  return {
    ...replaceChangeOrders(record, countersignedChangeOrders),
    signatures: [...record.signatures, signature],
  };
}
