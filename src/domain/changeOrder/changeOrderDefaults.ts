import { isEqual } from 'es-toolkit';

import type { Job } from '../job/job';
import type { JobRecord } from '../job/jobRecord';
import type { Profile } from '../profile/profile';
import type { Settings } from '../profile/settings';
import type { ChangeOrderTerms, Tax } from './changeOrderTerms';

export type PricingSettings = Pick<Settings, 'profile' | 'defaultTax'>;

/** The default rate is in the profile's currency, so a job in another currency has none. */
export function findDefaultRateMinor(job: Job, profile: Profile): number | null {
  return profile.currency === job.currency ? profile.defaultRate : null;
}

/** The terms of a voided change order may be the reason why it was voided. */
function listUnvoidedTerms({ changeOrders }: JobRecord): ChangeOrderTerms[] {
  return changeOrders.filter(({ status }) => status !== 'voided').map(({ terms }) => terms);
}

/** A job keeps the rate that it last charged. */
export function findInitialRateMinor(record: JobRecord, profile: Profile): number | null {
  const laborTerms = listUnvoidedTerms(record).findLast(({ laborHours }) => laborHours > 0);
  return laborTerms?.rateMinor ?? findDefaultRateMinor(record.job, profile);
}

/** A job keeps the tax that it last charged. An untaxed change order does not turn tax off. */
export function findInitialTax(record: JobRecord, defaultTax: Tax | null): Tax | null {
  return listUnvoidedTerms(record).findLast(({ tax }) => tax !== null)?.tax ?? defaultTax;
}

/** Whether the user entered `tax` as a rate to charge, and it was not prefilled from the job. */
export function isNewTax(tax: Tax | null, { changeOrders }: JobRecord): boolean {
  return (
    tax !== null && tax.ratePct > 0 && !changeOrders.some(({ terms }) => isEqual(terms.tax, tax))
  );
}
