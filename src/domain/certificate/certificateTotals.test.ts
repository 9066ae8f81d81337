import { buildContentOf } from '../../../test/builders/buildContentOf';
import { buildJob, buildJobRecord } from '../../../test/builders/buildJob';
import type { CertificateContent } from './certificate';
import { getHeadlineTotal, listBalanceTotals } from './certificateTotals';

function buildPricedContent(originalPriceMinor: number | null): CertificateContent {
  const record = buildJobRecord({ job: buildJob({ originalPriceMinor }) });
  return { ...buildContentOf(record), totalMinor: 55_750 };
}

it('leads with the original price plus the changes', () => {
  expect(getHeadlineTotal(buildPricedContent(480_000))).toEqual({
    name: 'finalPrice',
    amountMinor: 535_750,
  });
});

it('leads with the changes alone when the job has no price', () => {
  expect(getHeadlineTotal(buildPricedContent(null))).toEqual({
    name: 'authorizedChanges',
    amountMinor: 55_750,
  });
});

it('states a negative balance as a positive overpayment', () => {
  const balance = { paidMinor: 540_000, dueMinor: -4250, paymentInstructions: '' };

  expect(listBalanceTotals({ ...buildPricedContent(480_000), balance })).toEqual([
    { name: 'paid', amountMinor: 540_000 },
    { name: 'overpaid', amountMinor: 4250 },
  ]);
});
