import { buildJob, buildJobRecord } from '../../../test/builders/buildJob';
import type { Job } from './job';
import { filterJobs } from './jobSearch';
import { createJobSummary } from './jobSummary';

function buildSummary(overrides: Partial<Job>) {
  return createJobSummary(buildJobRecord({ job: buildJob(overrides) }), 1);
}

const garageJob = buildSummary({
  clientName: 'José O’Brien',
  siteLabel: 'Garage',
  address: '12 Elm St.',
  reference: 'CLM-881',
});
const certifiedJob = buildSummary({ clientName: 'Иван Петров', status: 'certified' });

it.each(['jose', " O'BRIEN ", 'obrien, jose', 'garage elm', 'clm-881'])(
  'finds a job by %p',
  (query) => {
    expect(filterJobs([garageJob, certifiedJob], { query, status: 'all' })).toEqual([garageJob]);
  },
);

it('ignores case in non-Latin text', () => {
  expect(filterJobs([garageJob, certifiedJob], { query: 'петров', status: 'all' })).toEqual([
    certifiedJob,
  ]);
});

it('filters by status', () => {
  expect(filterJobs([garageJob, certifiedJob], { query: '', status: 'certified' })).toEqual([
    certifiedJob,
  ]);
});

it('requires both the query and the status to match', () => {
  expect(filterJobs([garageJob, certifiedJob], { query: 'jose', status: 'certified' })).toEqual([]);
});
