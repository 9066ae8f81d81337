import { sumBy } from 'es-toolkit';
import { sumAuthorizedMinor } from '../changeOrder/changeOrderCosts';
import type { JobRecord } from '../job/jobRecord';

export interface Balance {
  originalPriceMinor: number | null;
  /** The sum of the authorized change orders. */
  changesMinor: number;
  paidMinor: number;
  /** Price + changes − payments. Negative when overpaid, and null when the job has no price. */
  balanceMinor: number | null;
}

export function calculateBalance({
  job: { originalPriceMinor },
  changeOrders,
  payments,
}: Pick<JobRecord, 'job' | 'changeOrders' | 'payments'>): Balance {
  const changesMinor = sumAuthorizedMinor(changeOrders);
  const paidMinor = sumBy(payments, ({ amountMinor }) => amountMinor);
  const balanceMinor =
    originalPriceMinor === null ? null : originalPriceMinor + changesMinor - paidMinor;
  return { originalPriceMinor, changesMinor, paidMinor, balanceMinor };
}
