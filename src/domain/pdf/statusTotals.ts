import { type ChangeOrder, filterByStatus } from '../changeOrder/changeOrder';
import { sumTotalsMinor } from '../changeOrder/changeOrderCosts';
import type { NamedTotal } from './documentSummary';

const STATUS_TOTALS = [
  { status: 'pending', name: 'pendingChanges' },
  { status: 'authorized', name: 'authorizedChanges' },
  { status: 'voided', name: 'voidedChanges' },
] as const;

/** Sums `changeOrders` by status, for the seal of the PDF that prints them. */
export function listStatusTotals(changeOrders: readonly ChangeOrder[]): NamedTotal[] {
  return STATUS_TOTALS.flatMap(({ status, name }) => {
    const matches = filterByStatus(changeOrders, status);
    return matches.length > 0 ? { name, amountMinor: sumTotalsMinor(matches) } : [];
  });
}
