import { buildChangeOrder } from '../../../test/builders/buildChangeOrder';
import { buildJob, buildJobRecord } from '../../../test/builders/buildJob';
import { buildPayment } from '../../../test/builders/buildPayment';
import { calculateBalance } from './balance';

it('adds only authorized changes to the price and subtracts every payment', () => {
  const record = buildJobRecord({
    job: buildJob({ originalPriceMinor: 1_000_000 }),
    changeOrders: [
      buildChangeOrder({ status: 'authorized' }),
      buildChangeOrder({ status: 'pending' }),
      buildChangeOrder({ status: 'voided' }),
    ],
    payments: [buildPayment({ amountMinor: 300_000 }), buildPayment({ amountMinor: 50_000 })],
  });

  expect(calculateBalance(record)).toEqual({
    originalPriceMinor: 1_000_000,
    changesMinor: 20_750,
    paidMinor: 350_000,
    balanceMinor: 670_750,
  });
});

it('has a null balance for a job without a price', () => {
  const record = buildJobRecord({
    job: buildJob({ originalPriceMinor: null }),
    payments: [buildPayment()],
  });

  expect(calculateBalance(record).balanceMinor).toBeNull();
});
