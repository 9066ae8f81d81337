import { type JobRecord, replaceById } from '../job/jobRecord';
import { MAX_AMOUNT_MINOR } from '../limits';
import type { Payment } from './payment';

/** Adds `payment`, or corrects the payment that has its id. */
export function applyPayment(record: JobRecord, payment: Payment): JobRecord {
  const { id, amountMinor } = payment;
  if (!Number.isInteger(amountMinor) || amountMinor < 1 || amountMinor > MAX_AMOUNT_MINOR) {
    throw new RangeError(
      `amountMinor must be an integer from 1 to ${MAX_AMOUNT_MINOR}, received ${amountMinor}`,
    );
  }
  const payments = record.payments.some((storedPayment) => storedPayment.id === id)
    ? replaceById(record.payments, payment)
    : [...record.payments, payment];
  return { ...record, payments };
}

export function removePayment(record: JobRecord, paymentId: string): JobRecord {
  return { ...record, payments: record.payments.filter(({ id }) => id !== paymentId) };
}
