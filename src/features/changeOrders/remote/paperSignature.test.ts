import { buildSignatureInput } from '../../../../test/builders/buildSignature';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { saveFirstJob } from '../../../../test/scenarios/JobScenario';
import { readStoredRecord } from '../../../../test/scenarios/readStoredRecord';
import {
  buildImageFile,
  PHONE_APPROVAL,
  repriceChangeOrder,
  sendChangeOrders,
  signOnPaper,
} from '../../../../test/scenarios/remoteApprovals';
import { saveJobWithSentChangeOrder } from '../../../../test/scenarios/saveJobWithSentChangeOrder';
import { buildChangeOrderReview } from '../../../domain/changeOrder/changeOrderReview';
import { listSignableReviews } from '../../../domain/changeOrder/sentContent';
import { findSignedReview } from '../../../domain/changeOrder/signedReview';
import { collectSignedPhotoIds } from '../../../domain/job/signedPhotoIds';
import { listJobSuggestions } from '../../../domain/suggestion/suggestion';
import { jobRecordSchema } from '../../../storage/backup/schemas/jobRecordSchema';
import { updateJobRecord } from '../../../store/jobRecordThunks';
import { updateJob } from '../../../store/jobThunks';
import { selectKeyFingerprint, selectProfile } from '../../../store/sessionSlice';
import { listChangeOrderTags } from '../changeOrderTags';
import { cancelChangeOrder, editChangeOrder } from '../changeOrderThunks';
import { signChangeOrders } from '../signing/signingThunks';
import { saveApprovalNotes } from './remoteApprovalThunks';

it('authorizes everything that was sent, and nothing else, with one page', async () => {
  const job = await saveFirstJob(createFakeServices());
  await sendChangeOrders(job, [await job.addChangeOrder(), await job.addChangeOrder()]);
  await job.addChangeOrder();

  const { id } = await signOnPaper(job);

  expect((await readStoredRecord(job.services, job.id)).changeOrders).toMatchObject([
    { status: 'authorized', signatureId: id },
    { status: 'authorized', signatureId: id },
    { status: 'pending', signatureId: null },
  ]);
});

it('binds the page to the sent content, and the signature to both', async () => {
  const { job } = await saveJobWithSentChangeOrder();

  const { payload } = await signOnPaper(job);

  const {
    attachments: [page],
    deliveries: [delivery],
  } = await job.loadRecord();
  expect(page?.payload.contentHashes).toEqual(payload.signedContentHashes);
  expect(payload).toMatchObject({
    method: 'paper',
    signedContentHashes: delivery?.contentHashes,
    paper: { signedOn: '2027-03-01', attachmentSealHashes: [page?.seal.sealHash] },
  });
});

it('keeps the sent totals after the price of the job has changed', async () => {
  const { job } = await saveJobWithSentChangeOrder();
  await job.store.dispatch(updateJob(job.id, { originalPriceMinor: 2_000_000 }));

  const { id } = await signOnPaper(job);

  expect(findSignedReview(await job.loadRecord(), id)?.review.summary.newTotalMinor).toBe(
    1_050_000,
  );
});

it('refuses content that was sent in another currency', async () => {
  const { job } = await saveJobWithSentChangeOrder();
  await job.store.dispatch(
    updateJobRecord(job.id, (record) => ({ ...record, job: { ...record.job, currency: 'CAD' } })),
  );

  await expect(signOnPaper(job)).rejects.toMatchObject({
    userMessage: 'Change order 1 was sent in USD, and the job is now in CAD. Send it again.',
  });
});

it('refuses a signature without a page', async () => {
  const { job } = await saveJobWithSentChangeOrder();

  await expect(signOnPaper(job, { pages: [] })).rejects.toThrow('pages must not be empty');
});

it('stores only one of two concurrent signatures', async () => {
  const { job } = await saveJobWithSentChangeOrder();

  await Promise.allSettled([signOnPaper(job), signOnPaper(job)]);

  expect((await job.loadRecord()).signatures).toHaveLength(1);
});

it('leaves a change order that was declined after sending declined', async () => {
  const job = await saveFirstJob(createFakeServices());
  const declined = await job.addChangeOrder();
  await sendChangeOrders(job, [declined, await job.addChangeOrder()]);
  await job.store.dispatch(cancelChangeOrder(job.id, declined.id, 'declined', ''));

  await signOnPaper(job);

  expect((await job.loadRecord()).changeOrders).toMatchObject([
    { status: 'declined' },
    { status: 'authorized' },
  ]);
});

it('offers content that was sent twice once', async () => {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();

  await sendChangeOrders(job, [changeOrder]);

  expect(listSignableReviews(await job.loadRecord())).toHaveLength(1);
});

it('keeps a record that passes the backup schema', async () => {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();
  await job.store.dispatch(
    saveApprovalNotes(job.id, [changeOrder.id], PHONE_APPROVAL, [buildImageFile()]),
  );

  await signOnPaper(job);

  expect(jobRecordSchema.isValidSync(await job.loadRecord(), { strict: true })).toBe(true);
});

it('flags a change order that was signed on the phone and then on paper', async () => {
  const job = await saveFirstJob(createFakeServices());
  const changeOrder = await job.addChangeOrder();
  await sendChangeOrders(job, [changeOrder, await job.addChangeOrder()]);
  const state = job.store.getState();
  const review = buildChangeOrderReview(
    await job.loadRecord(),
    [changeOrder],
    selectProfile(state),
    selectKeyFingerprint(state),
  );
  await job.store.dispatch(signChangeOrders(review, buildSignatureInput()));

  await signOnPaper(job);

  const record = await job.loadRecord();
  expect(record.changeOrders.map((signed) => listChangeOrderTags(record, signed, 'en-US'))).toEqual(
    [['Signed twice'], ['Signed on paper']],
  );
});

describe('after a later edit', () => {
  it.each([
    {
      editedMinor: 90_000,
      expectedRevision: { totalMinor: 40_000, terms: { kind: 'charge', flatPriceMinor: 40_000 } },
    },
    {
      editedMinor: 30_000,
      expectedRevision: { totalMinor: -20_000, terms: { kind: 'credit', flatPriceMinor: 20_000 } },
    },
  ])(
    'to $editedMinor, authorizes the sent price and leaves the difference pending',
    async ({ editedMinor, expectedRevision }) => {
      const { job, changeOrder } = await saveJobWithSentChangeOrder();
      await repriceChangeOrder(job, changeOrder, editedMinor);

      await signOnPaper(job);

      expect((await job.loadRecord()).changeOrders).toMatchObject([
        { status: 'authorized', totalMinor: 50_000, terms: changeOrder.terms },
        { status: 'pending', number: 2, ...expectedRevision },
      ]);
    },
  );

  it('does not suggest the difference as work', async () => {
    const { job, changeOrder } = await saveJobWithSentChangeOrder();
    await repriceChangeOrder(job, changeOrder, 90_000);

    await signOnPaper(job);

    expect(listJobSuggestions(await job.loadRecord())).toMatchObject([
      { terms: { flatPriceMinor: 50_000 } },
    ]);
  });

  it('adds no change order when shouldKeepEdits is false', async () => {
    const { job, changeOrder } = await saveJobWithSentChangeOrder();
    await repriceChangeOrder(job, changeOrder, 90_000);

    await signOnPaper(job, { shouldKeepEdits: false });

    expect((await job.loadRecord()).changeOrders).toMatchObject([{ totalMinor: 50_000 }]);
  });
});

describe('a sent photo that was then taken off its change order', () => {
  async function saveJobWithDetachedPhoto() {
    const job = await saveFirstJob(createFakeServices());
    const photo = await job.addPhoto({ kind: 'unexpected' });
    const changeOrder = await job.addChangeOrder({}, [photo.id]);
    await sendChangeOrders(job, [changeOrder]);
    await job.store.dispatch(
      editChangeOrder(job.id, changeOrder.id, { terms: changeOrder.terms, photoIds: [] }),
    );
    return { job, photo };
  }

  it('is protected from deletion', async () => {
    const { job, photo } = await saveJobWithDetachedPhoto();

    expect(collectSignedPhotoIds(await job.loadRecord())).toContain(photo.id);
  });

  it('is part of the authorized change order', async () => {
    const { job, photo } = await saveJobWithDetachedPhoto();

    await signOnPaper(job);

    expect((await job.loadRecord()).changeOrders).toMatchObject([{ photoIds: [photo.id] }]);
  });
});
