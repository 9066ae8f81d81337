import { readFileSync } from 'node:fs';

import { buildContentOf } from '../../../test/builders/buildContentOf';
import { buildJobRecord } from '../../../test/builders/buildJob';
import { buildPayment } from '../../../test/builders/buildPayment';
import { buildProfile } from '../../../test/builders/buildProfile';
import { buildReading } from '../../../test/builders/buildReading';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { cancelChangeOrder } from '../../features/changeOrders/changeOrderThunks';
import { updateJob } from '../../store/jobThunks';
import { saveCaption } from '../../store/photoThunks';
import { updateSettings } from '../../store/settingsThunks';
import { migrateJobRecord, type StoredJobRecord } from '../job/migrateJobRecord';
import { hasChangedSinceIssue, listChangedParts } from './certificateChanges';

async function saveCertifiedJob() {
  const job = await saveFirstJob(createFakeServices());
  const pair = await job.addPhotoPair();
  const changeOrder = await job.addChangeOrder();
  await job.signPendingChangeOrders();
  const { content } = (await job.issueCertificate()).payload;
  return { job, pair, changeOrder, content };
}

interface EditCase {
  name: string;
  editJob: (certifiedJob: Awaited<ReturnType<typeof saveCertifiedJob>>) => Promise<unknown>;
  expectedParts: string[];
}

it.each<EditCase>([
  {
    name: 'a new client name',
    editJob: ({ job }) => job.store.dispatch(updateJob(job.id, { clientName: 'Dana Reyes' })),
    expectedParts: ['jobDetails'],
  },
  {
    name: 'a reshot After photo',
    editJob: ({ job, pair }) => job.addPhoto({ kind: 'after', pairId: pair.pairId }),
    expectedParts: ['photos'],
  },
  {
    name: 'a caption on the printed pair',
    editJob: ({ job, pair }) => job.store.dispatch(saveCaption(job.id, pair.before.id, 'Ridge')),
    expectedParts: ['photos'],
  },
  {
    name: 'a voided change order',
    editJob: ({ job, changeOrder }) =>
      job.store.dispatch(cancelChangeOrder(job.id, changeOrder.id, 'voided', 'Not needed')),
    expectedParts: ['changeOrders'],
  },
  {
    name: 'new notes and a new phone number',
    editJob: ({ job }) =>
      job.store.dispatch(updateJob(job.id, { notes: 'Paid', clientPhone: '555-0100' })),
    expectedParts: [],
  },
  { name: 'a pending change order', editJob: ({ job }) => job.addChangeOrder(), expectedParts: [] },
  { name: 'another pair', editJob: ({ job }) => job.addPhotoPair(), expectedParts: [] },
  { name: 'a reading', editJob: ({ job }) => job.addReading(), expectedParts: [] },
])('lists $expectedParts after $name', async ({ editJob, expectedParts }) => {
  const certifiedJob = await saveCertifiedJob();

  await editJob(certifiedJob);

  const record = await certifiedJob.job.loadRecord();
  expect(listChangedParts(record, certifiedJob.content)).toEqual(expectedParts);
});

it('lists nothing after a change of the business details', async () => {
  const { job, content } = await saveCertifiedJob();
  const profile = buildProfile({ businessName: 'Summit Roofing' });

  await job.store.dispatch(updateSettings({ profile }));

  expect(listChangedParts(await job.loadRecord(), content)).toEqual([]);
});

it('lists the change orders after a further one is signed', async () => {
  const { job, content } = await saveCertifiedJob();

  await job.addChangeOrder();
  await job.signPendingChangeOrders();

  expect(listChangedParts(await job.loadRecord(), content)).toEqual(['changeOrders']);
});

it('lists nothing after a later payment', () => {
  const balance = { paidMinor: 0, dueMinor: 50_000, paymentInstructions: '' };
  const content = buildContentOf(buildJobRecord(), { balance });
  const payments = [{ id: 'payment', paidOn: '2027-03-02', amountMinor: 50_000, note: '' }];

  expect(listChangedParts(buildJobRecord({ payments }), content)).toEqual([]);
});

it('lists the readings when a printed one is marked as entered in error', () => {
  const reading = buildReading();
  const content = buildContentOf(buildJobRecord({ readings: [reading] }), { hasReadingsLog: true });

  const record = buildJobRecord({ readings: [{ ...reading, isInvalid: true }] });

  expect(listChangedParts(record, content)).toEqual(['readings']);
});

it('finds an untouched job of format version 1 unchanged', () => {
  const json = readFileSync('test/fixtures/version1/expected-record.json', 'utf8');
  const record = migrateJobRecord(JSON.parse(json) as StoredJobRecord);

  expect(record.certificates).toHaveLength(1);
  expect(hasChangedSinceIssue(record)).toBe(false);
});

it.each([
  { amountMinor: 30_000, expectedParts: ['payments'] },
  { amountMinor: 400_000, expectedParts: [] },
])(
  'lists $expectedParts when payments of 300000 have become $amountMinor',
  async ({ amountMinor, expectedParts }) => {
    const { job, content } = await saveCertifiedJob();
    const record = { ...(await job.loadRecord()), payments: [buildPayment({ amountMinor })] };
    const balance = { paidMinor: 300_000, dueMinor: 100_000, paymentInstructions: '' };

    expect(listChangedParts(record, { ...content, balance })).toEqual(expectedParts);
  },
);
