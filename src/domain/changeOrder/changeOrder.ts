import type { IsoDate } from '../time';
import type { ChangeOrderTerms } from './changeOrderTerms';

export const CHANGE_ORDER_STATUS_LABELS = {
  pending: 'Pending',
  authorized: 'Authorized',
  declined: 'Declined',
  voided: 'Voided',
} as const;

export type ChangeOrderStatus = keyof typeof CHANGE_ORDER_STATUS_LABELS;

export const APPROVAL_METHOD_LABELS = { text: 'Text', email: 'E-mail', phone: 'Phone' } as const;

export type ApprovalMethod = keyof typeof APPROVAL_METHOD_LABELS;

/** An approval that was given without a signature. It does not authorize the change order. */
export interface ApprovalNote {
  approverName: string;
  method: ApprovalMethod;
  approvedOn: IsoDate;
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
  createdAt: string;
}

export function filterByStatus(
  changeOrders: readonly ChangeOrder[],
  status: ChangeOrderStatus,
): ChangeOrder[] {
  return changeOrders.filter((changeOrder) => changeOrder.status === status);
}
