import type { ChangeOrder } from '../changeOrder/changeOrder';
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

/** Corrects the job's currency. Throws once anything is signed. */
export function changeJobCurrency(record: JobRecord, currency: CurrencyCode): JobRecord {
  const { job } = record;
  if (currency !== job.currency && !canChangeCurrency(record)) {
    throw new UserFacingError(`Job ${job.id} has signatures in ${job.currency}`, {
      userMessage: translateMessage(
        'Something in this job is signed, so its currency cannot change.',
      ),
    });
  }
  return rescaleAmounts(record, currency);
}
