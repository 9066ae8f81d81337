import { formatMoney } from '../../domain/money/money';
import { useLocale } from '../../ui/LocaleContext';
import { useJobRecord } from './JobRecordContext';

/** Returns a function that formats minor units in the currency of the open job. */
export function useAmountFormatter(): (amountMinor: number) => string {
  const { job } = useJobRecord();
  const locale = useLocale();
  return (amountMinor) => formatMoney(amountMinor, job.currency, locale);
}
