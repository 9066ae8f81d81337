import { defineMessage } from '../text/translation';
import type { IsoDate } from '../time';
import type { ChangeOrderTerms } from './changeOrderTerms';

export const CHANGE_ORDER_STATUS_LABELS = {
  pending: defineMessage('Pending'),
  authorized: defineMessage('Authorized'),
  declined: defineMessage('Declined'),
  voided: defineMessage('Voided'),
};

export type ChangeOrderStatus = keyof typeof CHANGE_ORDER_STATUS_LABELS;

export const APPROVAL_METHOD_LABELS = {
  text: defineMessage('[method] Text'),
  email: defineMessage('E-mail'),
  phone: defineMessage('Phone'),
};

export type ApprovalMethod = keyof typeof APPROVAL_METHOD_LABELS;

/** An approval that was given without a signature. It does not authorize the change order. */
export interface ApprovalNote {
  approverName: string;
  method: ApprovalMethod;
  approvedOn: IsoDate;
  /** The sent content that was approved, as a key of `signedContents`. Null when none was sent. */
  contentHash: string | null;
  /** The amount that was approved. */
  totalMinor: number;
  /** Screenshots of the approval. */
  attachmentIds: string[];
}

/** Why and when a change order was declined or voided. */
export interface Cancellation {
  reason: string;
  cancelledAtUtc: string;
  utcOffsetMinutes: number;
}

export interface ChangeOrder {
  id: string;
  /** Counts from 1 within the job. */
  number: number;
  terms: ChangeOrderTerms;
  photoIds: string[];
  /** Negative for a credit. */
  totalMinor: number;
  status: ChangeOrderStatus;
  /** The client's signature. It stays when an authorized change order is voided. */
  signatureId: string | null;
  contractorSignatureId: string | null;
  approvalNote: ApprovalNote | null;
  cancellation: Cancellation | null;
  /** Set on one that holds only the difference from a price that was signed on paper. */
  isRevision?: boolean;
  createdAt: string;
}

export function filterByStatus(
  changeOrders: readonly ChangeOrder[],
  status: ChangeOrderStatus,
): ChangeOrder[] {
  return changeOrders.filter((changeOrder) => changeOrder.status === status);
}

export function filterPendingByIds(
  changeOrders: readonly ChangeOrder[],
  ids: readonly string[],
): ChangeOrder[] {
  return filterByStatus(filterByIds(changeOrders, ids), 'pending');
}

/** Keeps the order of `entries`, and ignores unknown ids. */
export function filterByIds<Entry extends { id: string }>(
  entries: readonly Entry[],
  ids: readonly string[],
): Entry[] {
  const idSet = new Set(ids);
  return entries.filter(({ id }) => idSet.has(id));
}
