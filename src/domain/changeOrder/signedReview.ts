import type { JobRecord } from '../job/jobRecord';
import type { Signature } from '../signature/signature';
import type { ChangeOrder } from './changeOrder';
import type { ChangeOrderReview } from './changeOrderContent';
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

  const { summary, clientSignature, contractorSignature } = getSignedChangeOrder(
    record,
    firstChangeOrder,
  );
  const changeOrderContents = clientSignature.payload.signedContentHashes
    .map((hash) => record.signedContents[hash])
    .filter((content) => content?.type === 'changeOrder');
  return {
    review: { summary, changeOrderContents },
    changeOrders,
    clientSignature,
    contractorSignature,
  };
}

export function canCountersign({ changeOrders, contractorSignature }: SignedReview): boolean {
  return contractorSignature === null && changeOrders.some(({ status }) => status === 'authorized');
}
