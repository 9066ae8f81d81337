import { buildChangeOrder, buildTerms } from '../../../../test/builders/buildChangeOrder';
import { buildJob, buildJobRecord } from '../../../../test/builders/buildJob';
import { buildProfile } from '../../../../test/builders/buildProfile';
import type { JobRecord } from '../../../domain/job/jobRecord';
import { createEmptyChangeOrderInput } from './changeOrderFormInput';

function createInput(recordOverrides: Partial<JobRecord>) {
  const profile = buildProfile({ currency: 'USD', defaultRate: 8500 });
  return createEmptyChangeOrderInput('item', buildJobRecord(recordOverrides), profile, 'en-US');
}

it("prefills the default rate for a job in the profile's currency", () => {
  expect(createInput({ job: buildJob({ currency: 'USD' }) }).rateMinor).toBe('85.00');
});

it('leaves the rate empty for a job in another currency', () => {
  expect(createInput({ job: buildJob({ currency: 'JPY' }) }).rateMinor).toBe('');
});

it("prefills the rate of the job's last item that has labor", () => {
  const changeOrders = [
    buildChangeOrder({ terms: buildTerms({ laborHours: 2, rateMinor: 9500 }) }),
    buildChangeOrder({ terms: buildTerms({ laborHours: 0, rateMinor: 0 }) }),
  ];

  expect(createInput({ changeOrders }).rateMinor).toBe('95.00');
});

it("leaves tax off for a job's first item", () => {
  expect(createInput({ changeOrders: [] })).toMatchObject({ taxBase: 'none', taxRatePct: '' });
});

it("prefills the tax of the job's last item", () => {
  const changeOrders = [
    buildChangeOrder({ terms: buildTerms({ tax: { base: 'all', ratePct: 5 } }) }),
    buildChangeOrder({ terms: buildTerms({ tax: { base: 'materials', ratePct: 8.25 } }) }),
  ];

  expect(createInput({ changeOrders })).toMatchObject({ taxBase: 'materials', taxRatePct: '8.25' });
});
