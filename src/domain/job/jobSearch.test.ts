import { buildChangeOrder } from '../../../test/builders/buildChangeOrder';
import { buildJob, buildJobRecord } from '../../../test/builders/buildJob';
import { buildPhoto } from '../../../test/builders/buildPhoto';
import type { Job } from './job';
import type { JobRecord } from './jobRecord';
import { filterJobs, type JobCategory, type JobFilter } from './jobSearch';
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

function countMatches(job: Partial<Job>, query: string) {
  return filterJobs([buildSummary(job)], { query, status: 'all' }).length;
}

it.each<[Partial<Job>, string]>([
  [{ clientName: 'Pat Van Kirk' }, 'vankirk'],
  [{ clientName: 'Pat VanKirk' }, 'van kirk'],
  [{ clientName: "Pat O'Brien" }, 'O‘Brien'],
  [{ clientName: 'Pat OʼBrien' }, 'obrien'],
  [{ reference: 'CLM-0042' }, 'clm0042'],
  [{ reference: 'CLM-0042' }, '42'],
  [{ address: '9 Elm St' }, '9 Elm Street'],
  [{ address: '9 Elm St' }, '9 Elm Stre'],
  [{ address: 'Apt 4B, Saint Paul' }, 'unit 4b st paul'],
  [{ clientName: 'Smith & Sons' }, 'smith and sons'],
  [{ id: 'd52b04b7-0000-4000-8000-000000000000' }, '2027-D52B04B7'],
  [{ address: '14 North Ridge Road' }, '14 n. ridge rd'],
  [{ clientPhone: '(303) 555-0142' }, '303.555.0142'],
  [{ clientPhone: '3035550142' }, '+1 (303) 555-0142'],
  [{ clientPhone: '+44 20 7946 0958' }, '020 7946 0958'],
  [{ clientPhone: '(303) 555-0142' }, '0142'],
  [{ clientEmail: 'pat.doe@example.com' }, 'pat.doe@example.com'],
  [{ clientName: '山田太郎' }, '太郎'],
])('finds %j by %p', (job, query) => {
  expect(countMatches(job, query)).toBe(1);
});

it.each<[Partial<Job>, string]>([
  [{ clientName: 'Michael Morris' }, 'elm'],
  [{ address: '19 Elm St', clientPhone: '303-555-0199' }, '9 Elm'],
  [{ notes: 'Gate code' }, 'gate'],
])('does not find %j by %p', (job, query) => {
  expect(countMatches(job, query)).toBe(0);
});

it.each(['chimney', 'sheathing', 'plywood'])('finds %p in a caption or a change order', (query) => {
  const record = buildJobRecord({
    photos: [buildPhoto({ caption: 'Chimney flashing' })],
    changeOrders: [buildChangeOrder()],
  });

  expect(filterJobs([createJobSummary(record, 1)], { query, status: 'all' })).toHaveLength(1);
});

it.each<[JobFilter, number]>([
  [{ query: '', status: 'all' }, 0],
  [{ query: 'dana', status: 'all' }, 1],
  [{ query: '', status: 'archived' }, 1],
])('with the filter %j shows %i of one archived job', (filter, expectedCount) => {
  expect(filterJobs([buildSummary({ isArchived: true })], filter)).toHaveLength(expectedCount);
});

it.each<[JobCategory, Partial<JobRecord>]>([
  ['aftersMissing', { photos: [buildPhoto({ kind: 'before', pairId: 'pair' })] }],
  ['signaturesPending', { changeOrders: [buildChangeOrder()] }],
  ['balanceDue', { job: buildJob({ originalPriceMinor: 100 }) }],
])('keeps only the job with %s', (status, overrides) => {
  const summary = createJobSummary(buildJobRecord(overrides), 1);

  expect(filterJobs([garageJob, summary], { query: '', status })).toEqual([summary]);
});

it('lists an archived job under its balance due', () => {
  const summary = buildSummary({ isArchived: true, originalPriceMinor: 500_000 });

  expect(filterJobs([summary], { query: '', status: 'balanceDue' })).toEqual([summary]);
});
