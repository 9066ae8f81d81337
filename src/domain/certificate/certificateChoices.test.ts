import { buildProfile } from '../../../test/builders/buildProfile';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { cancelChangeOrder } from '../../features/changeOrders/changeOrderThunks';
import { updateJob } from '../../store/jobThunks';
import { saveCaption } from '../../store/photoThunks';
import { listChangedParts } from './certificateChoices';

async function saveCertifiedJob() {
  const job = await saveFirstJob(createFakeServices());
  const pair = await job.addPhotoPair();
  const changeOrder = await job.addChangeOrder();
  await job.signPendingChangeOrders();
  const { content } = (await job.issueCertificate()).payload;
  return { job, pair, item: changeOrder, content };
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
    name: 'a voided item',
    editJob: ({ job, item }) =>
      job.store.dispatch(cancelChangeOrder(job.id, item.id, 'voided', 'Not needed')),
    expectedParts: ['items'],
  },
  {
    name: 'new notes and a new phone number',
    editJob: ({ job }) =>
      job.store.dispatch(updateJob(job.id, { notes: 'Paid', clientPhone: '555-0100' })),
    expectedParts: [],
  },
  { name: 'a pending item', editJob: ({ job }) => job.addChangeOrder(), expectedParts: [] },
  { name: 'another pair', editJob: ({ job }) => job.addPhotoPair(), expectedParts: [] },
  { name: 'a reading', editJob: ({ job }) => job.addReading(), expectedParts: [] },
])('lists $expectedParts after $name', async ({ editJob, expectedParts }) => {
  const certifiedJob = await saveCertifiedJob();

  await editJob(certifiedJob);

  const record = await certifiedJob.job.loadRecord();
  expect(listChangedParts(record, certifiedJob.content, buildProfile())).toEqual(expectedParts);
});

it('lists nothing after a change of the business details', async () => {
  const { job, content } = await saveCertifiedJob();
  const profile = buildProfile({ businessName: 'Summit Roofing' });

  expect(listChangedParts(await job.loadRecord(), content, profile)).toEqual([]);
});
