import { countBy } from 'es-toolkit';
import type { JobRecord } from '../job/jobRecord';
import type { ChangeOrder } from './changeOrder';

/** Lists the change orders that were signed separately on two phones before a merge. */
export function listTwiceSignedChangeOrders({
  changeOrders,
  signatures,
  signedContents,
}: JobRecord): ChangeOrder[] {
  const contents = signatures
    .filter(({ payload }) => payload.role === 'client')
    .flatMap(({ payload }) => payload.signedContentHashes.map((hash) => signedContents[hash]))
    .filter((content) => content?.type === 'changeOrder');
  const signatureCounts = countBy(contents, ({ changeOrderId }) => changeOrderId);
  return changeOrders.filter(({ id }) => (signatureCounts[id] ?? 0) > 1);
}
