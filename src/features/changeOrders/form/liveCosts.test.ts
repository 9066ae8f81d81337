import { buildChangeOrderFormInput } from '../../../../test/builders/buildChangeOrderFormInput';
import { BLANK_MATERIAL_LINE, type ChangeOrderFormInput } from './changeOrderFormInput';
import { calculateLiveCosts } from './liveCosts';

const MAX_AMOUNT_TEXT = '9999999999.99';
const MAX_TOTAL_INPUT = { laborHours: '1', hourlyRate: MAX_AMOUNT_TEXT, materials: [] };

function calculateUsdCosts(overrides: Partial<ChangeOrderFormInput>) {
  return calculateLiveCosts(buildChangeOrderFormInput(overrides), 'USD', 'en-US');
}

it.each<[string, Partial<ChangeOrderFormInput>, number]>([
  ['a form without a description', { description: '' }, 20_750],
  ['hours without a rate', { hourlyRate: '' }, 3750],
  ['a half-filled line', { materials: [{ ...BLANK_MATERIAL_LINE, qty: '3' }] }, 17_000],
  [
    'a line without a quantity',
    { materials: [{ ...BLANK_MATERIAL_LINE, unitCost: '75' }] },
    24_500,
  ],
  ['a flat price', { flatPrice: '350' }, 55_750],
  ['1:20 at 300.00', { laborHours: '1:20', hourlyRate: '300', materials: [] }, 40_000],
  ['tax on materials', { taxBase: 'materials', taxRatePct: '8.875' }, 21_083],
  ['tax on everything', { taxBase: 'all', taxRatePct: '8.875' }, 22_592],
  ['a credit', { kind: 'credit' }, -20_750],
  ['the largest item', MAX_TOTAL_INPUT, 999_999_999_999],
])('totals %s', (_name, input, totalMinor) => {
  expect(calculateUsdCosts(input)).toMatchObject({ costs: { totalMinor } });
});

it('has no total while a number is invalid', () => {
  expect(calculateUsdCosts({ laborHours: 'two' })).toEqual({ status: 'invalidNumber' });
});

it.each<[string, Partial<ChangeOrderFormInput>]>([
  ['a charge', { hourlyRate: MAX_AMOUNT_TEXT }],
  ['a credit', { kind: 'credit', laborHours: '1', hourlyRate: MAX_AMOUNT_TEXT }],
  ['tax on the largest item', { ...MAX_TOTAL_INPUT, taxBase: 'all', taxRatePct: '1' }],
  ['a product beyond 2^53', { laborHours: '10000', hourlyRate: MAX_AMOUNT_TEXT }],
])('reports that %s exceeds the limit', (_name, input) => {
  expect(calculateUsdCosts(input)).toEqual({ status: 'tooLarge' });
});
