import { countBy } from 'es-toolkit';
import type { JobRecord } from '../job/jobRecord';
import type { ChangeOrder } from './changeOrder';
import type { ChangeOrderContent } from './changeOrderContent';

/** Lists a content once for each client signature that covers it. Content that was only sent has none. */
export function listClientSignedContents({
  signatures,
  signedContents,
}: JobRecord): ChangeOrderContent[] {
  return signatures
    .filter(({ payload }) => payload.role === 'client')
    .flatMap(({ payload }) => payload.signedContentHashes.map((hash) => signedContents[hash]))
    .filter((content) => content?.type === 'changeOrder');
}

/** Lists the change orders that were signed on two phones, or on the phone and on paper. */
export function listTwiceSignedChangeOrders(record: JobRecord): ChangeOrder[] {
  const signatureCounts = countBy(
    listClientSignedContents(record),
    ({ changeOrderId }) => changeOrderId,
  );
  return record.changeOrders.filter(
    ({ id, signatureId }) => signatureId !== null && (signatureCounts[id] ?? 0) > 1,
  );
}
