import { randomUUID } from 'node:crypto';

import type { ChangeOrder } from '../../src/domain/changeOrder/changeOrder';
import { calculateCosts } from '../../src/domain/changeOrder/changeOrderCosts';
import type { ChangeOrderTerms } from '../../src/domain/changeOrder/changeOrderTerms';
import { TIME_UTC } from './constants';

/** By default 2 h at 85.00 plus 3 × 12.50, which is 207.50. */
export function buildTerms(overrides: Partial<ChangeOrderTerms> = {}): ChangeOrderTerms {
  return {
    description: 'Replace rotten roof sheathing',
    kind: 'charge',
    laborHours: 2,
    rateMinor: 8500,
    materials: [{ name: 'Plywood sheet', qty: 3, unitCostMinor: 1250 }],
    tax: null,
    scheduleChangeDays: 0,
    paymentChange: '',
    ...overrides,
  };
}

export function buildChangeOrder(overrides: Partial<ChangeOrder> = {}): ChangeOrder {
  const terms = overrides.terms ?? buildTerms();
  return {
    id: randomUUID(),
    number: 1,
    terms,
    photoIds: [],
    totalMinor: calculateCosts(terms, 'USD').totalMinor,
    status: 'pending',
    signatureId: null,
    contractorSignatureId: null,
    approvalNote: null,
    cancellation: null,
    createdAt: TIME_UTC,
    ...overrides,
  };
}
