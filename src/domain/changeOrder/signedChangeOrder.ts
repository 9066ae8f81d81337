import { getById, type JobRecord } from '../job/jobRecord';
import type { Signature } from '../signature/signature';
import type { ChangeOrder } from './changeOrder';
import type { ChangeOrderContent, ChangeOrderSummaryContent } from './changeOrderContent';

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
  const contents = clientSignature.payload.signedContentHashes.map(
    (hash) => record.signedContents[hash],
  );
  const summary = contents.find((candidate) => candidate?.type === 'changeOrderSummary');
  const content = contents
    .filter((candidate) => candidate?.type === 'changeOrder')
    .find(({ changeOrderId }) => changeOrderId === id);
  if (!summary || !content) {
    throw new Error(`Signature ${signatureId} does not cover change order ${id}`);
  }

  const contractorSignature =
    contractorSignatureId === null ? null : getById(record.signatures, contractorSignatureId);
  return { content, summary, clientSignature, contractorSignature };
}
