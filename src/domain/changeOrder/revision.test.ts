import { buildChangeOrder, buildTerms } from '../../../test/builders/buildChangeOrder';
import { buildJob, buildJobRecord } from '../../../test/builders/buildJob';
import { calculateCosts } from './changeOrderCosts';
import { buildChangeOrderContent } from './changeOrderReview';
import type { ChangeOrderTerms } from './changeOrderTerms';
import { buildRevision, needsRevision } from './revision';

function buildEdit(sentTerms: Partial<ChangeOrderTerms>, editedTerms: Partial<ChangeOrderTerms>) {
  const buildPriced = (overrides: Partial<ChangeOrderTerms>) => {
    const terms = buildTerms({ laborHours: 0, materials: [], ...overrides });
    return buildChangeOrder({ terms, totalMinor: calculateCosts(terms, 'USD').totalMinor });
  };
  return {
    changeOrder: buildPriced({ ...sentTerms, ...editedTerms }),
    sentContent: buildChangeOrderContent(buildJobRecord(), buildPriced(sentTerms), ''),
  };
}

it('keeps the tax of a difference separate from its price', () => {
  const tax = { ratePct: 10, base: 'all' } as const;
  const edit = buildEdit({ flatPriceMinor: 50_000, tax }, { flatPriceMinor: 90_000 });

  expect(buildRevision(edit, buildJob())).toMatchObject({
    totalMinor: 44_000,
    terms: { flatPriceMinor: 40_000, tax },
  });
});

it('taxes only the added materials when the tax is on materials', () => {
  const edit = buildEdit(
    { flatPriceMinor: 50_000, tax: { ratePct: 10, base: 'materials' } },
    { flatPriceMinor: 60_000, materials: [{ name: 'Decking', qty: 2, unitCostMinor: 2_500 }] },
  );

  expect(buildRevision(edit, buildJob())).toMatchObject({
    totalMinor: 15_500,
    terms: { flatPriceMinor: 10_000, materials: [{ unitCostMinor: 5_000 }] },
  });
});

it('states a difference as one amount when the tax itself changed', () => {
  const edit = buildEdit({ flatPriceMinor: 50_000 }, { tax: { ratePct: 10, base: 'all' } });

  expect(buildRevision(edit, buildJob())).toMatchObject({
    totalMinor: 5_000,
    terms: { flatPriceMinor: 5_000, tax: null },
  });
});

it.each([
  [{ description: 'Reworded' }, false],
  [{ flatPriceMinor: 1 }, true],
  [{ scheduleChangeDays: 3 }, true],
  [{ paymentChange: 'Half up front' }, true],
])('needsRevision after the edit %j is %s', (editedTerms, expected) => {
  expect(needsRevision(buildEdit({ flatPriceMinor: 50_000 }, editedTerms))).toBe(expected);
});
