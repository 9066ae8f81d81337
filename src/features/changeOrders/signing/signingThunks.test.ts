import { buildSignatureInput } from '../../../../test/builders/buildSignature';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { type JobScenario, saveFirstJob } from '../../../../test/scenarios/JobScenario';
import { hashPayload } from '../../../crypto/hash';
import { verifySeal } from '../../../crypto/seal';
import { getReviewLocale } from '../../../domain/changeOrder/changeOrderContent';
import { buildChangeOrderReview } from '../../../domain/changeOrder/changeOrderReview';
import { getSignedChangeOrder } from '../../../domain/changeOrder/signedChangeOrder';
import { getById } from '../../../domain/job/jobRecord';
import { updateJob } from '../../../store/jobThunks';
import { saveCaption } from '../../../store/photoThunks';
import { selectKeyFingerprint, selectProfile } from '../../../store/sessionSlice';
import { cancelChangeOrder } from '../changeOrderThunks';
import { countersignChangeOrders, signChangeOrders } from './signingThunks';

const CLIENT_INPUT = buildSignatureInput({ role: 'client' });
const CONTRACTOR_INPUT = buildSignatureInput({ role: 'contractor' });

async function saveReviewedJob() {
  const job = await saveFirstJob(createFakeServices());
  const photo = await job.addPhoto({ kind: 'unexpected' });
  const changeOrders = [await job.addChangeOrder({}, [photo.id]), await job.addChangeOrder()];
  const state = job.store.getState();
  const record = await job.loadRecord();
  const review = buildChangeOrderReview(
    record,
    changeOrders,
    selectProfile(state),
    selectKeyFingerprint(state),
  );
  return { job, photo, review };
}

async function saveSignedJob() {
  const job = await saveFirstJob(createFakeServices());
  const changeOrder = await job.addChangeOrder();
  return { job, changeOrder, clientSignature: await job.signPendingChangeOrders() };
}

function countersignAsContractor(job: JobScenario, clientSignatureId: string) {
  return job.store.dispatch(countersignChangeOrders(job.id, clientSignatureId, CONTRACTOR_INPUT));
}

describe('signChangeOrders', () => {
  it('authorizes only the reviewed change orders', async () => {
    const { job, review } = await saveReviewedJob();
    await job.addChangeOrder();

    const { id } = await job.store.dispatch(signChangeOrders(review, CLIENT_INPUT));

    expect((await job.loadRecord()).changeOrders).toMatchObject([
      { status: 'authorized', signatureId: id },
      { status: 'authorized', signatureId: id },
      { status: 'pending', signatureId: null },
    ]);
  });

  it('seals the hashes of the summary and of each change order', async () => {
    const { job, review } = await saveReviewedJob();
    const expectedHashes = await Promise.all(
      [review.summary, ...review.changeOrderContents].map((content) =>
        hashPayload(job.services, content),
      ),
    );

    const { payload } = await job.store.dispatch(signChangeOrders(review, CLIENT_INPUT));

    expect(payload.signedContentHashes).toEqual(expectedHashes);
  });

  it.each([
    { clientLanguage: 'es', laterLanguage: 'en', expectedLocale: 'es-US' },
    { clientLanguage: 'en', laterLanguage: 'es', expectedLocale: 'en-US' },
  ] as const)(
    'keeps the language $clientLanguage after the job changes to $laterLanguage',
    async ({ clientLanguage, laterLanguage, expectedLocale }) => {
      const job = await saveFirstJob(createFakeServices(), { clientLanguage });
      const { id } = await job.addChangeOrder();
      await job.signPendingChangeOrders();

      await job.store.dispatch(updateJob(job.id, { clientLanguage: laterLanguage }));

      const record = await job.loadRecord();
      const { summary } = getSignedChangeOrder(record, getById(record.changeOrders, id));
      expect(getReviewLocale(summary, `${laterLanguage}-US`)).toBe(expectedLocale);
    },
  );

  it('rejects when the job changed after the review', async () => {
    const { job, photo, review } = await saveReviewedJob();
    await job.store.dispatch(saveCaption(job.id, photo.id, 'Added later'));

    await expect(job.store.dispatch(signChangeOrders(review, CLIENT_INPUT))).rejects.toThrow(
      'review differs from the current record',
    );
  });

  it('rejects a second signature for the same review', async () => {
    const { job, review } = await saveReviewedJob();
    await job.store.dispatch(signChangeOrders(review, CLIENT_INPUT));

    await expect(job.store.dispatch(signChangeOrders(review, CLIENT_INPUT))).rejects.toThrow(
      'review differs from the current record',
    );
  });

  it("rejects the contractor's signature", async () => {
    const { job, review } = await saveReviewedJob();

    await expect(job.store.dispatch(signChangeOrders(review, CONTRACTOR_INPUT))).rejects.toThrow(
      'role must be client, received contractor',
    );
  });
});

describe('countersignChangeOrders', () => {
  it('covers the hashes that the client signed', async () => {
    const { job, clientSignature } = await saveSignedJob();

    const { payload } = await countersignAsContractor(job, clientSignature.id);

    expect(payload.signedContentHashes).toEqual(clientSignature.payload.signedContentHashes);
  });

  it('has a seal that verifies', async () => {
    const { job, clientSignature } = await saveSignedJob();

    const { seal, payload } = await countersignAsContractor(job, clientSignature.id);

    expect(await verifySeal(job.services, seal, payload)).toBe(true);
  });

  it('leaves a change order that the client has not signed pending', async () => {
    const { job, clientSignature } = await saveSignedJob();
    await job.addChangeOrder();

    const { id } = await countersignAsContractor(job, clientSignature.id);

    expect((await job.loadRecord()).changeOrders).toMatchObject([
      { status: 'authorized', contractorSignatureId: id },
      { status: 'pending', contractorSignatureId: null },
    ]);
  });

  it('does not apply to a change order that another client signature covers', async () => {
    const { job, clientSignature } = await saveSignedJob();
    await job.addChangeOrder();
    await job.signPendingChangeOrders();

    const { id } = await countersignAsContractor(job, clientSignature.id);

    expect((await job.loadRecord()).changeOrders).toMatchObject([
      { status: 'authorized', contractorSignatureId: id },
      { status: 'authorized', contractorSignatureId: null },
    ]);
  });

  it('rejects a second countersignature', async () => {
    const { job, clientSignature } = await saveSignedJob();
    await countersignAsContractor(job, clientSignature.id);

    await expect(countersignAsContractor(job, clientSignature.id)).rejects.toThrow(
      'cannot be countersigned',
    );
  });

  it('rejects when every signed change order is voided', async () => {
    const { job, changeOrder, clientSignature } = await saveSignedJob();
    await job.store.dispatch(cancelChangeOrder(job.id, changeOrder.id, 'voided', 'Not needed'));

    await expect(countersignAsContractor(job, clientSignature.id)).rejects.toThrow(
      'cannot be countersigned',
    );
  });
});
