import { sumBy } from 'es-toolkit';

import { type ChangeOrder, filterByIds, filterByStatus } from '../changeOrder/changeOrder';
import { sumAuthorizedMinor, sumTotalsMinor } from '../changeOrder/changeOrderCosts';
import type { JobRecord } from '../job/jobRecord';
import type { DocumentSummary, NamedTotal } from './documentSummary';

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

export function listUncancelledChangeOrders(changeOrders: readonly ChangeOrder[]): ChangeOrder[] {
  return changeOrders.filter(({ status }) => status === 'pending' || status === 'authorized');
}

/** Whether a total of `summary` no longer holds. A signature on what a PDF requested changes none. */
export function areTotalsOutdated(
  { changeOrders }: JobRecord,
  { job, totals }: DocumentSummary,
): boolean {
  if (!job?.changeOrderIds) return job?.authorizedMinor !== sumAuthorizedMinor(changeOrders);
  const remaining = listUncancelledChangeOrders(filterByIds(changeOrders, job.changeOrderIds));
  const printedTotals = totals.filter(({ name }) => name !== 'voidedChanges');
  return (
    remaining.length < job.changeOrderIds.length ||
    sumTotalsMinor(remaining) !== sumBy(printedTotals, ({ amountMinor }) => amountMinor)
  );
}
