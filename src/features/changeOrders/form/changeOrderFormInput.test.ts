import { buildChangeOrder, buildTerms } from '../../../../test/builders/buildChangeOrder';
import { buildJob, buildJobRecord } from '../../../../test/builders/buildJob';
import { buildProfile } from '../../../../test/builders/buildProfile';
import type { Tax } from '../../../domain/changeOrder/changeOrderTerms';
import type { JobRecord } from '../../../domain/job/jobRecord';
import { createEmptyChangeOrderInput } from './changeOrderFormInput';

function createInput(recordOverrides: Partial<JobRecord>, defaultTax: Tax | null = null) {
  const profile = buildProfile({ currency: 'USD', defaultRate: 8500 });
  return createEmptyChangeOrderInput(
    'id',
    buildJobRecord(recordOverrides),
    { profile, defaultTax },
    'en-US',
  );
}

it("prefills the default rate for a job in the profile's currency", () => {
  expect(createInput({ job: buildJob({ currency: 'USD' }) }).hourlyRate).toBe('85.00');
});

it('leaves the rate empty for a job in another currency', () => {
  expect(createInput({ job: buildJob({ currency: 'JPY' }) }).hourlyRate).toBe('');
});

it("prefills the rate of the job's last change order that has labor", () => {
  const changeOrders = [
    buildChangeOrder({ terms: buildTerms({ laborHours: 2, rateMinor: 9500 }) }),
    buildChangeOrder({ terms: buildTerms({ laborHours: 0, rateMinor: 0 }) }),
  ];

  expect(createInput({ changeOrders }).hourlyRate).toBe('95.00');
});

it('leaves tax off without a default tax', () => {
  expect(createInput({ changeOrders: [] })).toMatchObject({ taxBase: 'none', taxRatePct: '' });
});

it("prefills the tax of the job's last change order", () => {
  const changeOrders = [
    buildChangeOrder({ terms: buildTerms({ tax: { base: 'all', ratePct: 5 } }) }),
    buildChangeOrder({ terms: buildTerms({ tax: { base: 'materials', ratePct: 8.25 } }) }),
  ];

  expect(createInput({ changeOrders })).toMatchObject({ taxBase: 'materials', taxRatePct: '8.25' });
});

it("prefills the default tax on a job's first change order", () => {
  expect(createInput({}, { base: 'all', ratePct: 6.625 })).toMatchObject({
    taxBase: 'all',
    taxRatePct: '6.625',
  });
});

it('keeps tax on after an untaxed change order', () => {
  const changeOrders = [
    buildChangeOrder({ terms: buildTerms({ tax: { base: 'all', ratePct: 5 } }) }),
    buildChangeOrder({ terms: buildTerms({ tax: null }) }),
  ];

  expect(createInput({ changeOrders })).toMatchObject({ taxBase: 'all', taxRatePct: '5' });
});

it('ignores the rate of a voided change order', () => {
  const changeOrders = [
    buildChangeOrder({ status: 'voided', terms: buildTerms({ rateMinor: 85_000 }) }),
  ];

  expect(createInput({ changeOrders }).hourlyRate).toBe('85.00');
});
