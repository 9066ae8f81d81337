import type { JobRecord } from '../job/jobRecord';
import type { Signature } from '../signature/signature';
import type { ChangeOrder } from './changeOrder';
import type { ChangeOrderReview } from './changeOrderContent';
import { findStoredReview } from './changeOrderReview';
import { getSignedChangeOrder } from './signedChangeOrder';

/** Everything that one client signature covers. */
export interface SignedReview {
  /** Exactly as the client saw it. */
  review: ChangeOrderReview;
  /** The current state of the change orders of `review`. */
  changeOrders: ChangeOrder[];
  clientSignature: Signature;
  contractorSignature: Signature | null;
}

/** Returns null when no change order has `clientSignatureId` as its `signatureId`. */
export function findSignedReview(
  record: JobRecord,
  clientSignatureId: string,
): SignedReview | null {
  const changeOrders = record.changeOrders.filter(
    ({ signatureId }) => signatureId === clientSignatureId,
  );
  const [firstChangeOrder] = changeOrders;
  if (!firstChangeOrder) return null;

  const { clientSignature, contractorSignature } = getSignedChangeOrder(record, firstChangeOrder);
  const review = findStoredReview(record, clientSignature.payload.signedContentHashes);
  return review && { review, changeOrders, clientSignature, contractorSignature };
}

export function canCountersign({ changeOrders, contractorSignature }: SignedReview): boolean {
  return contractorSignature === null && changeOrders.some(({ status }) => status === 'authorized');
}
