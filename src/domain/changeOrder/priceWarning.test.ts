import { buildChangeOrder, buildTerms } from '../../../test/builders/buildChangeOrder';
import { buildJob, buildJobRecord } from '../../../test/builders/buildJob';
import { buildProfile } from '../../../test/builders/buildProfile';
import type { JobRecord } from '../job/jobRecord';
import type { ChangeOrderTerms } from './changeOrderTerms';
import { findPriceWarning, type PriceWarning } from './priceWarning';

const NO_PRICE = { laborHours: 0, materials: [] };

function buildCreditTerms(flatPriceMinor: number) {
  return buildTerms({ ...NO_PRICE, kind: 'credit', flatPriceMinor });
}

/** Checks `terms` on a job of 1,000.00, with a default rate of 85.00. */
function findWarning(terms: Partial<ChangeOrderTerms>, overrides: Partial<JobRecord> = {}) {
  const record = buildJobRecord({ job: buildJob({ originalPriceMinor: 100_000 }), ...overrides });
  return findPriceWarning(
    { id: 'edited', terms: buildTerms(terms) },
    record,
    buildProfile({ defaultRate: 8500 }),
  );
}

it.each<[string, Partial<ChangeOrderTerms>, PriceWarning['type']]>([
  ['a typed rate alone', { ...NO_PRICE, rateMinor: 45_000 }, 'rateWithoutHours'],
  ['a typed rate with only materials', { laborHours: 0, rateMinor: 45_000 }, 'rateWithoutHours'],
  ['the prefilled rate alone', NO_PRICE, 'zeroTotal'],
  ['a credit one cent above the job', buildCreditTerms(100_001), 'excessCredit'],
])('warns about %s', (_name, terms, expectedType) => {
  expect(findWarning(terms)?.type).toBe(expectedType);
});

it.each<[string, Partial<ChangeOrderTerms>]>([
  ['hours and materials', {}],
  ['a flat price beside the prefilled rate', { ...NO_PRICE, flatPriceMinor: 35_000 }],
  ['a credit of the whole job', buildCreditTerms(100_000)],
])('returns null for %s', (_name, terms) => {
  expect(findWarning(terms)).toBeNull();
});

it('counts other pending credits against the job', () => {
  const changeOrders = [buildChangeOrder({ terms: buildCreditTerms(60_000) })];

  expect(findWarning(buildCreditTerms(60_000), { changeOrders })).toEqual({
    type: 'excessCredit',
    creditMinor: 60_000,
    jobTotalMinor: 40_000,
  });
});

it('does not count an edited credit twice', () => {
  const changeOrders = [buildChangeOrder({ id: 'edited', terms: buildCreditTerms(60_000) })];

  expect(findWarning(buildCreditTerms(60_000), { changeOrders })).toBeNull();
});

it('returns null for a credit on a job without a price', () => {
  expect(
    findWarning(buildCreditTerms(60_000), { job: buildJob({ originalPriceMinor: null }) }),
  ).toBeNull();
});
