import { isEqual, pick } from 'es-toolkit';
import type { ApprovalNote, ChangeOrder } from '../changeOrder/changeOrder';
import { isNoteRemovedByEdit } from '../changeOrder/changeOrderTransitions';
import type { Signature } from '../signature/signature';
import { mergeFields, type Replica, selectGreaterValue, selectLastEdited } from './mergeFields';

/** A cancellation is permanent, so it wins whatever the clocks say. */
function mergeStatuses(
  left: ChangeOrder,
  right: ChangeOrder,
): Pick<ChangeOrder, 'status' | 'cancellation'> {
  const leftStatus = pick(left, ['status', 'cancellation']);
  const rightStatus = pick(right, ['status', 'cancellation']);
  if (!left.cancellation) return rightStatus;
  if (!right.cancellation) return leftStatus;
  return selectGreaterValue(leftStatus, rightStatus);
}

/** As on one phone, other terms remove a note that is bound to no sent content. */
function mergeApprovalNotes(
  left: Replica<ChangeOrder>,
  right: Replica<ChangeOrder>,
): ApprovalNote | null {
  const noteOwner = selectLastEdited(left, right, 'approvalNote');
  const { terms } = selectLastEdited(left, right, 'terms');
  const isRemoved = isNoteRemovedByEdit(noteOwner) && !isEqual(noteOwner.terms, terms);
  return isRemoved ? null : noteOwner.approvalNote;
}

/** Sorts unsigned first, then by signing time. */
function getSignatureSortKey(
  { signatureId }: ChangeOrder,
  signaturesById: ReadonlyMap<string, Signature>,
): string {
  if (signatureId === null) return '';
  return `${signaturesById.get(signatureId)?.payload.signedAtUtc ?? ''}${signatureId}`;
}

/** Merges two copies of one change order. A signed copy wins whole, and of two the later one. */
export function mergeChangeOrders(
  left: Replica<ChangeOrder>,
  right: Replica<ChangeOrder>,
  signaturesById: ReadonlyMap<string, Signature>,
): ChangeOrder {
  const leftKey = getSignatureSortKey(left.owner, signaturesById);
  const rightKey = getSignatureSortKey(right.owner, signaturesById);
  if (leftKey !== rightKey) return leftKey > rightKey ? left.owner : right.owner;

  const leftCountersignatureId = left.owner.contractorSignatureId;
  const rightCountersignatureId = right.owner.contractorSignatureId;
  return {
    ...mergeFields(left, right),
    ...mergeStatuses(left.owner, right.owner),
    approvalNote: mergeApprovalNotes(left, right),
    totalMinor: selectLastEdited(left, right, 'terms').totalMinor,
    contractorSignatureId: selectGreaterValue(
      leftCountersignatureId ?? rightCountersignatureId,
      rightCountersignatureId ?? leftCountersignatureId,
    ),
  };
}
