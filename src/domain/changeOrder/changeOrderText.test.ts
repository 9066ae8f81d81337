import { buildTerms } from '../../../test/builders/buildChangeOrder';
import { calculateCosts } from './changeOrderCosts';
import type { ChangeOrderTerms } from './changeOrderTerms';
import { type AmountRow, buildPriceTable } from './changeOrderText';

const PERMIT_LINE = { name: 'Permit', qty: 1, unitCostMinor: 7500, isUntaxed: true };

function buildUsdTable(overrides: Partial<ChangeOrderTerms>) {
  const terms = buildTerms({ laborHours: 0, materials: [], ...overrides });
  return buildPriceTable({ terms, costs: calculateCosts(terms, 'USD'), currency: 'USD' }, 'en-US');
}

it.each<[string, Partial<ChangeOrderTerms>, AmountRow]>([
  ['a flat price', { flatPriceMinor: 35_000 }, { label: 'Flat price', amount: '$350.00' }],
  [
    'hours with minutes',
    { laborHours: 80 / 60, rateMinor: 30_000 },
    { label: 'Labor', detail: '1:20 h × $300.00', amount: '$400.00' },
  ],
  [
    'a material with a unit',
    { materials: [{ name: 'Tile', qty: 12.5, unit: 'sq ft', unitCostMinor: 400 }] },
    { label: 'Tile', detail: '12.5 sq ft × $4.00', amount: '$50.00' },
  ],
  [
    'an untaxed line in terms without tax',
    { materials: [PERMIT_LINE] },
    { label: 'Permit', detail: '1 × $75.00', amount: '$75.00' },
  ],
])('builds the row of %s', (_name, terms, expectedRow) => {
  expect(buildUsdTable(terms).costRows).toEqual([expectedRow]);
});

it('marks an untaxed line and names the taxed amount', () => {
  const { costRows } = buildUsdTable({
    flatPriceMinor: 35_000,
    materials: [PERMIT_LINE],
    tax: { base: 'all', ratePct: 8 },
  });

  expect(costRows.slice(1)).toEqual([
    { label: 'Permit', detail: '1 × $75.00, not taxed', amount: '$75.00' },
    { label: 'Tax', detail: '8% on $350.00', amount: '$28.00' },
  ]);
});

it.each([
  ['charge', { label: 'Total', amount: '$350.00' }],
  ['credit', { label: 'Credit', amount: '-$350.00' }],
] as const)('labels the total of a %s', (kind, expectedRow) => {
  expect(buildUsdTable({ kind, flatPriceMinor: 35_000 }).totalRow).toEqual(expectedRow);
});
