import { isEqual } from 'es-toolkit';

import { UserFacingError } from '../errors';
import {
  type ApprovalNote,
  CHANGE_ORDER_STATUS_LABELS,
  type ChangeOrder,
  type ChangeOrderStatus,
  type Cancellation,
} from './changeOrder';

export const VOID_REASON_MESSAGE = 'Enter the reason for voiding this change order.';

export type CancelledStatus = Extract<ChangeOrderStatus, 'declined' | 'voided'>;

/** The fields that the change order form sets. */
export type ChangeOrderEdit = Pick<ChangeOrder, 'terms' | 'photoIds' | 'totalMinor'>;

const STATUSES_BEFORE_CANCELLATION: Record<CancelledStatus, ChangeOrderStatus[]> = {
  declined: ['pending'],
  voided: ['pending', 'authorized'],
};

function assertStatus(
  { id, number, status }: ChangeOrder,
  allowedStatuses: readonly ChangeOrderStatus[],
): void {
  if (allowedStatuses.includes(status)) return;
  const statusText = CHANGE_ORDER_STATUS_LABELS[status].toLowerCase();
  throw new UserFacingError(
    `Change order ${id} must be ${allowedStatuses.join(' or ')}, received ${status}`,
    { userMessage: `Change order ${number} is already ${statusText}, so this was not saved.` },
  );
}

/** Edits a pending change order. A noted approval was given for the earlier terms, so new terms remove it. */
export function applyEdit(changeOrder: ChangeOrder, revision: ChangeOrderEdit): ChangeOrder {
  assertStatus(changeOrder, ['pending']);
  const approvalNote = isEqual(revision.terms, changeOrder.terms) ? changeOrder.approvalNote : null;
  return { ...changeOrder, ...revision, approvalNote };
}

/** Sets or, with null, removes the approval note of a pending change order. The change order stays pending. */
export function applyApprovalNote(
  changeOrder: ChangeOrder,
  approvalNote: ApprovalNote | null,
): ChangeOrder {
  assertStatus(changeOrder, ['pending']);
  return { ...changeOrder, approvalNote };
}

/** Declines or voids a change order permanently. Its terms and signatures stay on record. */
export function applyCancellation(
  changeOrder: ChangeOrder,
  status: CancelledStatus,
  cancellation: Cancellation,
): ChangeOrder {
  assertStatus(changeOrder, STATUSES_BEFORE_CANCELLATION[status]);
  if (status === 'voided' && cancellation.reason.trim() === '') {
    throw new UserFacingError(
      `cancellation.reason is required to void change order ${changeOrder.id}`,
      {
        userMessage: VOID_REASON_MESSAGE,
      },
    );
  }
  return { ...changeOrder, status, cancellation };
}
