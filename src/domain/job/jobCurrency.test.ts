import { buildChangeOrder } from '../../../test/builders/buildChangeOrder';
import { buildJobRecord } from '../../../test/builders/buildJob';
import { buildSignature } from '../../../test/builders/buildSignature';
import { changeJobCurrency } from './jobCurrency';

it.each([
  ['CAD', 20_750],
  ['KWD', 207_500],
] as const)('keeps the typed prices of a change order in %s', (currency, expectedTotalMinor) => {
  const record = buildJobRecord({ changeOrders: [buildChangeOrder()] });

  expect(changeJobCurrency(record, currency).changeOrders).toMatchObject([
    { totalMinor: expectedTotalMinor },
  ]);
});

it('keeps the typed amount of a payment', () => {
  const record = buildJobRecord({
    payments: [{ id: 'payment', paidOn: '2027-03-01', amountMinor: 850_000, note: '' }],
  });

  expect(changeJobCurrency(record, 'JPY').payments).toMatchObject([{ amountMinor: 8500 }]);
});

it('throws when a price would be rounded', () => {
  const record = buildJobRecord({ changeOrders: [buildChangeOrder()] });

  expect(() => changeJobCurrency(record, 'JPY')).toThrow('more decimals than JPY');
});

it('throws once the job has a signature', () => {
  const record = buildJobRecord({ signatures: [buildSignature()] });

  expect(() => changeJobCurrency(record, 'CAD')).toThrow('has signatures in USD');
});
