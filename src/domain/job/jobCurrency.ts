import { isEqual } from 'es-toolkit';
import { type ChangeOrder, filterByStatus } from '../changeOrder/changeOrder';
import { calculateCosts } from '../changeOrder/changeOrderCosts';
import type { ChangeOrderTerms } from '../changeOrder/changeOrderTerms';
import { UserFacingError } from '../errors';
import { type CurrencyCode, getMinorDigitCount } from '../money/currency';
import { roundOffFloatError } from '../rounding';
import { translateMessage } from '../text/appTranslation';
import type { JobRecord } from './jobRecord';

export function canChangeCurrency({ signatures }: JobRecord): boolean {
  return signatures.length === 0;
}

/** Sets the job's currency. Each unsealed amount keeps its typed number, rounded to the new decimals. */
export function rescaleAmounts(record: JobRecord, currency: CurrencyCode): JobRecord {
  const { job } = record;
  if (currency === job.currency) return record;
  const factor = 10 ** (getMinorDigitCount(currency) - getMinorDigitCount(job.currency));
  const rescaleAmount = (amountMinor: number): number =>
    Math.round(roundOffFloatError(amountMinor * factor));

  function rescaleChangeOrder(changeOrder: ChangeOrder): ChangeOrder {
    const { flatPriceMinor, rateMinor, materials } = changeOrder.terms;
    const terms: ChangeOrderTerms = {
      ...changeOrder.terms,
      ...(flatPriceMinor !== undefined && { flatPriceMinor: rescaleAmount(flatPriceMinor) }),
      rateMinor: rescaleAmount(rateMinor),
      materials: materials.map((line) => ({
        ...line,
        unitCostMinor: rescaleAmount(line.unitCostMinor),
      })),
    };
    const { totalMinor } = calculateCosts(terms, currency);
    const note = changeOrder.approvalNote;
    const approvalNote = note && {
      ...note,
      totalMinor:
        note.totalMinor === changeOrder.totalMinor ? totalMinor : rescaleAmount(note.totalMinor),
    };
    return { ...changeOrder, terms, totalMinor, approvalNote };
  }

  return {
    ...record,
    job: {
      ...job,
      currency,
      originalPriceMinor: job.originalPriceMinor && rescaleAmount(job.originalPriceMinor),
    },
    changeOrders: record.changeOrders.map(rescaleChangeOrder),
    payments: record.payments.map((payment) => ({
      ...payment,
      amountMinor: rescaleAmount(payment.amountMinor),
    })),
  };
}

/** Whether `currency` has too few decimals for an amount that the user can still edit. */
function hasRoundedAmounts(record: JobRecord, currency: CurrencyCode): boolean {
  const listEditableValues = ({ changeOrders, payments }: JobRecord): unknown[] => [
    ...filterByStatus(changeOrders, 'pending').map(({ terms }) => terms),
    ...payments,
  ];
  const roundedRecord = rescaleAmounts(rescaleAmounts(record, currency), record.job.currency);
  return !isEqual(listEditableValues(record), listEditableValues(roundedRecord));
}

/** Corrects the job's currency. Throws once anything is signed, and when an amount would be rounded. */
export function changeJobCurrency(record: JobRecord, currency: CurrencyCode): JobRecord {
  const { job } = record;
  if (currency !== job.currency && !canChangeCurrency(record)) {
    throw new UserFacingError(`Job ${job.id} has signatures in ${job.currency}`, {
      userMessage: translateMessage(
        'Something in this job is signed, so its currency cannot change.',
      ),
    });
  }
  if (currency !== job.currency && hasRoundedAmounts(record, currency)) {
    throw new UserFacingError(`Job ${job.id} has amounts with more decimals than ${currency}`, {
      userMessage: translateMessage(
        '{currency} has fewer decimals than a price or payment in this job. Edit that amount first.',
        { currency },
      ),
    });
  }
  return rescaleAmounts(record, currency);
}
