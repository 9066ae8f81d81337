import type { IsoDate } from '../time';

/** A deposit or payment that the contractor received. */
export interface Payment {
  id: string;
  paidOn: IsoDate;
  amountMinor: number;
  /** Private to the contractor. Empty when omitted. */
  note: string;
}

/** The fields of the payment form. */
export type PaymentDetails = Omit<Payment, 'id'>;
