import { formatMoney } from '../../domain/money';
import { useJobRecord } from '../jobs/JobRecordContext';
import { useLocale } from '../locale/localeHooks';

/** Returns a function that formats minor units in the currency of the open job. */
export function useAmountFormatter(): (amountMinor: number) => string {
  const { job } = useJobRecord();
  const locale = useLocale();
  return (amountMinor) => formatMoney(amountMinor, job.currency, locale);
}
