import type { JobRecord } from '../../domain/job/jobRecord';
import type { Payment, PaymentDetails } from '../../domain/payment/payment';
import { applyPayment, removePayment } from '../../domain/payment/paymentChanges';
import type { AppThunk } from '../../store/createAppStore';
import { updateJobRecord } from '../../store/jobRecordThunks';

/** Adds a payment under a new id. Undoing a deletion uses it too, because the old id is a tombstone. */
export function recordPayment(jobId: string, details: PaymentDetails): AppThunk<Promise<Payment>> {
  return async (dispatch, _getState, { services }) => {
    const payment = { ...details, id: services.crypto.randomUUID() };
    await dispatch(savePayment(jobId, payment));
    return payment;
  };
}

export function savePayment(jobId: string, payment: Payment): AppThunk<Promise<JobRecord>> {
  return updateJobRecord(jobId, (record) => applyPayment(record, payment));
}

export function deletePayment(jobId: string, paymentId: string): AppThunk<Promise<JobRecord>> {
  return updateJobRecord(jobId, (record) => removePayment(record, paymentId));
}
