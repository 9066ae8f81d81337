import type { JobRecord } from '../job/jobRecord';
import type { Profile } from '../profile/profile';
import { type ChangeOrder, filterByStatus } from './changeOrder';
import { calculateCosts, sumAuthorizedMinor, sumTotalsMinor } from './changeOrderCosts';
import { findDefaultRateMinor } from './changeOrderDefaults';

/** A price that is valid but probably a mistake. */
export type PriceWarning =
  | { type: 'excessCredit'; creditMinor: number; jobTotalMinor: number }
  | { type: 'rateWithoutHours'; rateMinor: number; totalMinor: number }
  | { type: 'zeroTotal' };

/** The job's total without `changeOrderId`, if its other pending credits are signed too. */
function calculateLowestJobTotalMinor(
  { job, changeOrders }: JobRecord,
  changeOrderId: string,
): number | null {
  if (job.originalPriceMinor === null) return null;
  const otherCredits = filterByStatus(changeOrders, 'pending').filter(
    ({ id, totalMinor }) => id !== changeOrderId && totalMinor < 0,
  );
  return job.originalPriceMinor + sumAuthorizedMinor(changeOrders) + sumTotalsMinor(otherCredits);
}

/** A prefilled rate stays in the form of a change order that has no labor, so it is no mistake. */
function isNewRate(rateMinor: number, { job, changeOrders }: JobRecord, profile: Profile): boolean {
  const knownRatesMinor = [
    0,
    findDefaultRateMinor(job, profile),
    ...changeOrders.map(({ terms }) => terms.rateMinor),
  ];
  return !knownRatesMinor.includes(rateMinor);
}

/** Checks a new or edited change order against `record`, the job before it is saved. */
export function findPriceWarning(
  { id, terms }: Pick<ChangeOrder, 'id' | 'terms'>,
  record: JobRecord,
  profile: Profile,
): PriceWarning | null {
  const { totalMinor } = calculateCosts(terms, record.job.currency);
  const jobTotalMinor = calculateLowestJobTotalMinor(record, id);
  if (totalMinor < 0 && jobTotalMinor !== null && -totalMinor > jobTotalMinor) {
    return { type: 'excessCredit', creditMinor: -totalMinor, jobTotalMinor };
  }
  if (terms.laborHours === 0 && isNewRate(terms.rateMinor, record, profile)) {
    return { type: 'rateWithoutHours', rateMinor: terms.rateMinor, totalMinor };
  }
  return totalMinor === 0 ? { type: 'zeroTotal' } : null;
}
