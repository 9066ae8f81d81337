import type { IsoDate } from '../time';

export const CHANGE_ORDER_STATUS_LABELS = {
  pending: 'Pending',
  authorized: 'Authorized',
  declined: 'Declined',
  voided: 'Voided',
} as const;

export type ChangeOrderStatus = keyof typeof CHANGE_ORDER_STATUS_LABELS;

export const APPROVAL_METHOD_LABELS = { text: 'Text', email: 'E-mail', phone: 'Phone' } as const;

export type ApprovalMethod = keyof typeof APPROVAL_METHOD_LABELS;

export interface MaterialLine {
  name: string;
  qty: number;
  unitCostMinor: number;
}

export interface Tax {
  ratePct: number;
  base: 'materials' | 'all';
}

/** What the client is asked to agree to. Amounts are never negative: `kind` gives the sign. */
export interface ChangeOrderTerms {
  description: string;
  kind: 'charge' | 'credit';
  laborHours: number;
  rateMinor: number;
  materials: MaterialLine[];
  tax: Tax | null;
  /** Days by which completion moves: positive is later, 0 is no change. */
  scheduleChangeDays: number;
  /** The effect on payments. Empty when there is none. */
  paymentChange: string;
}

/** An approval that was given without a signature. It does not authorize the change order. */
export interface ApprovalNote {
  approverName: string;
  method: ApprovalMethod;
  approvedOn: IsoDate;
}

/** Why and when a change order was declined or voided. */
export interface Closure {
  reason: string;
  closedAtUtc: string;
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
  closure: Closure | null;
  createdAt: string;
}

export function filterByStatus(
  changeOrders: readonly ChangeOrder[],
  status: ChangeOrderStatus,
): ChangeOrder[] {
  return changeOrders.filter((changeOrder) => changeOrder.status === status);
}
