import { buildChangeOrderFormInput } from '../../../../test/builders/buildChangeOrderFormInput';
import { convertOutputToTerms, createChangeOrderSchema } from './changeOrderSchema';
import { migrateChangeOrderDraft } from './migrateChangeOrderDraft';

it('keeps the price of a version 1 draft', () => {
  const input = migrateChangeOrderDraft({
    id: 'id',
    photoIds: [],
    description: 'Rotten sheet',
    kind: 'charge',
    laborHours: '2',
    rateMinor: '85',
    materials: [{ name: 'Plywood', qty: '3', unitCostMinor: '12.50' }],
    taxBase: 'none',
    taxRatePct: '',
    scheduleDirection: 'none',
    scheduleDays: '',
    paymentChange: '',
  });

  expect(
    convertOutputToTerms(createChangeOrderSchema('USD', 'en-US').validateSync(input)),
  ).toMatchObject({
    laborHours: 2,
    rateMinor: 8500,
    materials: [{ name: 'Plywood', qty: 3, unitCostMinor: 1250 }],
  });
});

it('returns a current draft unchanged', () => {
  const draft = buildChangeOrderFormInput({ flatPrice: '350' });

  expect(migrateChangeOrderDraft(draft)).toBe(draft);
});
