import { randomUUID } from 'node:crypto';
import type { Payment } from '../../src/domain/payment/payment';

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return { id: randomUUID(), paidOn: '2027-02-20', amountMinor: 50_000, note: '', ...overrides };
}
