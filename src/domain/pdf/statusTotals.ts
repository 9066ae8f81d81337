import { type ChangeOrder, filterByStatus } from '../changeOrder/changeOrder';
import { sumTotalsMinor } from '../changeOrder/changeOrderCosts';
import type { NamedTotal } from './documentSummary';

const PRINTED_STATUSES = ['pending', 'authorized', 'voided'] as const;

/** Sums `changeOrders` by status, for the seal of the PDF that prints them. */
export function listStatusTotals(changeOrders: readonly ChangeOrder[]): NamedTotal[] {
  return PRINTED_STATUSES.flatMap((status) => {
    const matches = filterByStatus(changeOrders, status);
    return matches.length > 0
      ? { name: `${status}Changes` as const, amountMinor: sumTotalsMinor(matches) }
      : [];
  });
}
