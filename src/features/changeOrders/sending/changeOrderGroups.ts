import { compact } from 'es-toolkit';

import type { ChangeOrderGroup } from '../../../documents/documentInputs';
import {
  type ChangeOrder,
  filterByIds,
  filterByStatus,
} from '../../../domain/changeOrder/changeOrder';
import { buildChangeOrderReview } from '../../../domain/changeOrder/changeOrderReview';
import {
  groupSentVersions,
  isEditedSince,
  listSentOffers,
} from '../../../domain/changeOrder/sentContent';
import { getSignedChangeOrder } from '../../../domain/changeOrder/signedChangeOrder';
import { getById, type JobRecord } from '../../../domain/job/jobRecord';
import type { Profile } from '../../../domain/profile/profile';

function listSignedGroups(
  record: JobRecord,
  changeOrders: readonly ChangeOrder[],
): ChangeOrderGroup[] {
  const groupsBySignatureId = new Map<string, ChangeOrderGroup>();
  for (const changeOrder of changeOrders) {
    if (changeOrder.signatureId === null) continue;
    const { content, ...signed } = getSignedChangeOrder(record, changeOrder);
    const group: ChangeOrderGroup = groupsBySignatureId.get(changeOrder.signatureId) ?? {
      ...signed,
      entries: [],
    };
    group.entries.push({ content, changeOrder });
    group.contractorSignature ??= signed.contractorSignature;
    groupsBySignatureId.set(changeOrder.signatureId, group);
  }
  return [...groupsBySignatureId.values()];
}

function listVoidedOfferGroups(
  record: JobRecord,
  changeOrderIds: readonly string[],
): ChangeOrderGroup[] {
  return listSentOffers(record, 'voided')
    .filter(({ changeOrder }) => changeOrderIds.includes(changeOrder.id))
    .map(({ summary, ...entry }) => ({
      summary,
      entries: [entry],
      clientSignature: null,
      contractorSignature: null,
    }));
}

/**
 * Groups the change orders that `changeOrderIds` names: the pending ones for approval, then the signed
 * ones by signature, exactly as they were signed, then each one that was sent and voided unsigned.
 * Any other closed change order is left out.
 */
export function listChangeOrderGroups(
  record: JobRecord,
  changeOrderIds: readonly string[],
  profile: Profile,
  keyFingerprint: string,
): ChangeOrderGroup[] {
  const selectedChangeOrders = filterByIds(record.changeOrders, changeOrderIds);
  const signatureIds = compact(selectedChangeOrders.map(({ signatureId }) => signatureId));
  // A signature's totals include its voided change orders, so a copy must always show those.
  const changeOrders = record.changeOrders.filter(
    ({ id, status, signatureId }) =>
      changeOrderIds.includes(id) ||
      (status === 'voided' && signatureIds.includes(signatureId ?? '')),
  );
  const closedGroups = [
    ...listSignedGroups(record, changeOrders),
    ...listVoidedOfferGroups(record, changeOrderIds),
  ];
  const pendingChangeOrders = filterByStatus(changeOrders, 'pending');
  if (pendingChangeOrders.length === 0) return closedGroups;

  const { summary, changeOrderContents } = buildChangeOrderReview(
    record,
    pendingChangeOrders,
    profile,
    keyFingerprint,
  );
  const sentVersions = groupSentVersions(record);
  const pendingGroup: ChangeOrderGroup = {
    summary,
    entries: changeOrderContents.map((content) => {
      const changeOrder = getById(pendingChangeOrders, content.changeOrderId);
      const replacedVersion = sentVersions[changeOrder.id]?.findLast((version) =>
        isEditedSince(changeOrder, version.content),
      );
      return { content, changeOrder, replacedVersion };
    }),
    clientSignature: null,
    contractorSignature: null,
  };
  return [pendingGroup, ...closedGroups];
}
