import { getById, type JobRecord } from '../job/jobRecord';
import type { Signature } from '../signature/signature';
import type { ChangeOrder } from './changeOrder';
import type { ChangeOrderContent, ChangeOrderSummaryContent } from './changeOrderContent';
import { findStoredReview } from './changeOrderReview';

/** A change order exactly as it was signed. */
export interface SignedChangeOrder {
  content: ChangeOrderContent;
  summary: ChangeOrderSummaryContent;
  clientSignature: Signature;
  contractorSignature: Signature | null;
}

/** Throws when the client has not signed `changeOrder`. */
export function getSignedChangeOrder(
  record: JobRecord,
  changeOrder: ChangeOrder,
): SignedChangeOrder {
  const { id, signatureId, contractorSignatureId } = changeOrder;
  if (signatureId === null) throw new Error(`Change order ${id} has no signatureId`);

  const clientSignature = getById(record.signatures, signatureId);
  const review = findStoredReview(record, clientSignature.payload.signedContentHashes);
  const content = review?.changeOrderContents.find(({ changeOrderId }) => changeOrderId === id);
  if (!review || !content) {
    throw new Error(`Signature ${signatureId} does not cover change order ${id}`);
  }

  const contractorSignature =
    contractorSignatureId === null ? null : getById(record.signatures, contractorSignatureId);
  return { content, summary: review.summary, clientSignature, contractorSignature };
}

/**
 * Lists the client's other signatures that cover `changeOrder`, with the amount that each signed.
 * They come from a second phone, or from a page that was returned after signing on the phone.
 */
export function listExtraSignatures(
  record: JobRecord,
  { id, signatureId }: ChangeOrder,
): { signature: Signature; totalMinor: number }[] {
  if (signatureId === null) return [];
  return record.signatures.flatMap((signature) => {
    const { role, signedContentHashes } = signature.payload;
    if (role !== 'client' || signature.id === signatureId) return [];
    const contents = findStoredReview(record, signedContentHashes)?.changeOrderContents;
    const content = contents?.find(({ changeOrderId }) => changeOrderId === id);
    return content ? { signature, totalMinor: content.costs.totalMinor } : [];
  });
}
