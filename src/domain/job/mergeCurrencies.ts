import type { CurrencyCode } from '../money/currency';
import type { JobRecord } from './jobRecord';
import { selectGreaterValue, selectLastEdited } from './mergeFields';

/** Ranks what fixes a copy's currency: a certificate, a client's signature, any signature, or nothing. */
function getCurrencyPriority({ certificates, signatures }: JobRecord): number {
  if (certificates.length > 0) return 3;
  if (signatures.some(({ payload }) => payload.role === 'client')) return 2;
  return signatures.length > 0 ? 1 : 0;
}

/** Returns the currency of the merged job. A correction wins only while neither copy has a signature. */
export function mergeCurrencies(left: JobRecord, right: JobRecord): CurrencyCode {
  const leftPriority = getCurrencyPriority(left);
  const rightPriority = getCurrencyPriority(right);
  if (leftPriority !== rightPriority) {
    return (leftPriority > rightPriority ? left : right).job.currency;
  }
  if (leftPriority > 0) return selectGreaterValue(left.job.currency, right.job.currency);
  return selectLastEdited(
    { owner: left.job, editClocks: left.editClocks },
    { owner: right.job, editClocks: right.editClocks },
    'currency',
  ).currency;
}
