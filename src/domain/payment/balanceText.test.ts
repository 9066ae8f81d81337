import { createBalanceTotalRow, listBalanceRows } from './balanceText';

const UNPAID_BALANCE = {
  originalPriceMinor: 100_000,
  changesMinor: 20_750,
  paidMinor: 0,
  balanceMinor: 120_750,
};

it('lists the price, the changes, the payments and the balance', () => {
  expect(listBalanceRows(UNPAID_BALANCE, 'USD', 'en-US')).toEqual([
    { label: 'Original price', amount: '$1,000.00' },
    { label: 'Authorized changes', amount: '$207.50' },
    { label: 'Payments received', amount: '$0.00' },
    { label: 'Balance due', amount: '$1,207.50' },
  ]);
});

it('labels a negative balance as overpaid', () => {
  const balance = { ...UNPAID_BALANCE, paidMinor: 130_000, balanceMinor: -9250 };

  expect(createBalanceTotalRow(balance, 'USD', 'en-US')).toEqual({
    label: 'Overpaid',
    amount: '$92.50',
  });
});

it('lists only the payments of a job without a price', () => {
  const balance = {
    originalPriceMinor: null,
    changesMinor: 0,
    paidMinor: 5000,
    balanceMinor: null,
  };

  expect(listBalanceRows(balance, 'USD', 'en-US')).toEqual([
    { label: 'Payments received', amount: '$50.00' },
  ]);
});
