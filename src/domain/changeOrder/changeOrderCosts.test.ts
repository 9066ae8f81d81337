import fc from 'fast-check';

import { buildChangeOrder, buildTerms } from '../../../test/builders/buildChangeOrder';
import { calculateCosts, type CostTerms, sumAuthorizedMinor } from './changeOrderCosts';

const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 200 };

const quantityArbitrary = fc.nat(99_999_999).map((tenThousandths) => tenThousandths / 10_000);
const chargeArbitrary: fc.Arbitrary<CostTerms> = fc.record({
  kind: fc.constant('charge'),
  laborHours: quantityArbitrary,
  rateMinor: fc.nat(1_000_000_000),
  materials: fc.array(
    fc.record({ name: fc.constant('Part'), qty: quantityArbitrary, unitCostMinor: fc.nat() }),
  ),
  tax: fc.option(
    fc.record({
      ratePct: fc.nat(1_000_000).map((tenThousandths) => tenThousandths / 10_000),
      base: fc.constantFrom('materials', 'all'),
    }),
  ),
});

function multiplyWithBigInt(amountMinor: bigint, factor: number, divisor: bigint) {
  const tenThousandths = BigInt(factor.toFixed(4).replace('.', ''));
  return (amountMinor * tenThousandths + divisor * 5_000n) / (divisor * 10_000n);
}

function calculateTotalWithBigInt({ laborHours, rateMinor, materials, tax }: CostTerms) {
  const laborMinor = multiplyWithBigInt(BigInt(rateMinor), laborHours, 1n);
  const materialsMinor = materials.reduce(
    (total, line) => total + multiplyWithBigInt(BigInt(line.unitCostMinor), line.qty, 1n),
    0n,
  );
  const taxableMinor = tax?.base === 'all' ? laborMinor + materialsMinor : materialsMinor;
  return Number(
    laborMinor + materialsMinor + multiplyWithBigInt(taxableMinor, tax?.ratePct ?? 0, 100n),
  );
}

it('totals 2 h at 85.00 plus 3 × 12.50 as 207.50', () => {
  expect(calculateCosts(buildTerms(), 'USD').totalMinor).toBe(20_750);
});

it.each([
  ['materials', 333],
  ['all', 1842],
] as const)('calculates tax at 8.875 percent with base %s as %p', (base, expectedTaxMinor) => {
  const terms = buildTerms({ tax: { ratePct: 8.875, base } });

  expect(calculateCosts(terms, 'USD').taxMinor).toBe(expectedTaxMinor);
});

it.each([
  ['materials', 375],
  ['all', 5575],
] as const)('taxes a flat price as labor with base %s', (base, expectedTaxMinor) => {
  const terms = buildTerms({ flatPriceMinor: 35_000, tax: { ratePct: 10, base } });

  expect(calculateCosts(terms, 'USD').taxMinor).toBe(expectedTaxMinor);
});

it('counts an untaxed line in the total but not in the tax', () => {
  const terms = buildTerms({
    materials: [{ name: 'Permit', qty: 1, unitCostMinor: 7500, isUntaxed: true }],
    tax: { ratePct: 10, base: 'all' },
  });

  expect(calculateCosts(terms, 'USD')).toMatchObject({ taxMinor: 1700, totalMinor: 26_200 });
});

it('has only the version 1 fields for terms without a flat price', () => {
  expect(calculateCosts(buildTerms(), 'USD')).toStrictEqual({
    laborMinor: 17_000,
    materialLinesMinor: [3750],
    taxMinor: 0,
    totalMinor: 20_750,
  });
});

it('sums only authorized change orders', () => {
  const changeOrders = [
    buildChangeOrder({ status: 'authorized' }),
    buildChangeOrder({ status: 'pending' }),
    buildChangeOrder({ status: 'declined' }),
    buildChangeOrder({ status: 'voided' }),
  ];

  expect(sumAuthorizedMinor(changeOrders)).toBe(20_750);
});

describe.each(['USD', 'JPY', 'KWD'] as const)('in %s', (currencyCode) => {
  it('equals BigInt arithmetic', () => {
    const property = fc.property(chargeArbitrary, (terms) => {
      expect(calculateCosts(terms, currencyCode).totalMinor).toBe(calculateTotalWithBigInt(terms));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('cancels a charge with its credit', () => {
    const property = fc.property(chargeArbitrary, (terms) => {
      const charge = calculateCosts(terms, currencyCode);
      const credit = calculateCosts({ ...terms, kind: 'credit' }, currencyCode);

      expect(charge.totalMinor + credit.totalMinor).toBe(0);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
