import { buildChangeOrder, buildTerms } from '../../../test/builders/buildChangeOrder';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { type JobScenario, saveFirstJob } from '../../../test/scenarios/JobScenario';
import { readStoredRecord } from '../../../test/scenarios/readStoredRecord';
import { PHONE_APPROVAL } from '../../../test/scenarios/remoteApprovals';
import type { CancelledStatus } from '../../domain/changeOrder/changeOrderTransitions';
import { MAX_AMOUNT_MINOR } from '../../domain/limits';
import { updateJobRecord } from '../../store/jobRecordThunks';
import { cancelChangeOrder, createChangeOrder, editChangeOrder } from './changeOrderThunks';
import { saveApprovalNotes } from './remote/remoteApprovalThunks';

const THREE_HOUR_INPUT = { terms: buildTerms({ laborHours: 3 }), photoIds: [] };

async function savePendingChangeOrder() {
  const job = await saveFirstJob(createFakeServices());
  const { id } = await job.addChangeOrder();
  return { job, id };
}

async function saveAuthorizedChangeOrder() {
  const { job, id } = await savePendingChangeOrder();
  return { job, id, signature: await job.signPendingChangeOrders() };
}

async function saveCancelledChangeOrder(status: CancelledStatus) {
  const { job, id } = await savePendingChangeOrder();
  await job.store.dispatch(cancelChangeOrder(job.id, id, status, 'Not needed'));
  return { job, id };
}

async function readFirstChangeOrder(job: JobScenario) {
  return (await readStoredRecord(job.services, job.id)).changeOrders[0];
}

const CANCELLED_CHANGE_ORDERS = [
  { status: 'declined', saveChangeOrder: () => saveCancelledChangeOrder('declined') },
  { status: 'voided', saveChangeOrder: () => saveCancelledChangeOrder('voided') },
];
const NON_PENDING_CHANGE_ORDERS = [
  { status: 'authorized', saveChangeOrder: saveAuthorizedChangeOrder },
  ...CANCELLED_CHANGE_ORDERS,
];

describe('createChangeOrder', () => {
  it('does not reuse the number of a voided change order', async () => {
    const { job } = await saveCancelledChangeOrder('voided');

    expect(await job.addChangeOrder()).toMatchObject({ number: 2 });
  });

  it('follows the highest number when two change orders share one', async () => {
    const job = await saveFirstJob(createFakeServices());
    const changeOrders = [buildChangeOrder({ number: 1 }), buildChangeOrder({ number: 1 })];
    await job.store.dispatch(updateJobRecord(job.id, (record) => ({ ...record, changeOrders })));

    expect(await job.addChangeOrder()).toMatchObject({ number: 2 });
  });

  it('drops the ids of photos that are not stored', async () => {
    const job = await saveFirstJob(createFakeServices());
    const photo = await job.addPhoto({ kind: 'unexpected' });

    const changeOrder = await job.addChangeOrder({}, ['cancelled', photo.id]);

    expect(changeOrder.photoIds).toEqual([photo.id]);
  });

  it('refuses an id that is already stored', async () => {
    const { job, id } = await savePendingChangeOrder();

    const creation = job.store.dispatch(createChangeOrder(job.id, { ...THREE_HOUR_INPUT, id }));

    await expect(creation).rejects.toThrow('is already stored');
  });

  it('refuses a total above the limit', async () => {
    const job = await saveFirstJob(createFakeServices());

    await expect(job.addChangeOrder({ rateMinor: MAX_AMOUNT_MINOR })).rejects.toMatchObject({
      userMessage: 'The total can be at most $9,999,999,999.99.',
    });
  });

  it('refuses nine photos', async () => {
    const job = await saveFirstJob(createFakeServices());
    const photos = await Promise.all(Array.from({ length: 9 }, () => job.addPhoto()));
    const photoIds = photos.map(({ id }) => id);

    await expect(job.addChangeOrder({}, photoIds)).rejects.toMatchObject({
      userMessage: 'A change order holds at most 8 photos.',
    });
  });
});

describe('editChangeOrder', () => {
  it('recalculates the total', async () => {
    const { job, id } = await savePendingChangeOrder();

    await job.store.dispatch(editChangeOrder(job.id, id, THREE_HOUR_INPUT));

    expect(await readFirstChangeOrder(job)).toMatchObject({ number: 1, totalMinor: 29_250 });
  });

  it('removes the approval note when the terms change', async () => {
    const { job, id } = await savePendingChangeOrder();
    await job.store.dispatch(saveApprovalNotes(job.id, [id], PHONE_APPROVAL));

    await job.store.dispatch(editChangeOrder(job.id, id, THREE_HOUR_INPUT));

    expect(await readFirstChangeOrder(job)).toMatchObject({ approvalNote: null });
  });

  it('keeps the approval note when only a photo is added', async () => {
    const { job, id } = await savePendingChangeOrder();
    await job.store.dispatch(saveApprovalNotes(job.id, [id], PHONE_APPROVAL));
    const input = { terms: buildTerms(), photoIds: [(await job.addPhoto()).id] };

    await job.store.dispatch(editChangeOrder(job.id, id, input));

    expect(await readFirstChangeOrder(job)).toMatchObject({ approvalNote: PHONE_APPROVAL });
  });

  it.each(NON_PENDING_CHANGE_ORDERS)(
    'refuses an item that is $status',
    async ({ saveChangeOrder }) => {
      const { job, id } = await saveChangeOrder();

      const edit = job.store.dispatch(editChangeOrder(job.id, id, THREE_HOUR_INPUT));

      await expect(edit).rejects.toThrow('must be pending');
    },
  );
});

describe('saveApprovalNotes', () => {
  it('leaves the change order pending', async () => {
    const { job, id } = await savePendingChangeOrder();

    await job.store.dispatch(saveApprovalNotes(job.id, [id], PHONE_APPROVAL));

    expect(await readFirstChangeOrder(job)).toMatchObject({
      status: 'pending',
      approvalNote: PHONE_APPROVAL,
    });
  });

  it.each(NON_PENDING_CHANGE_ORDERS)(
    'refuses an item that is $status',
    async ({ saveChangeOrder }) => {
      const { job, id } = await saveChangeOrder();

      const save = job.store.dispatch(saveApprovalNotes(job.id, [id], PHONE_APPROVAL));

      await expect(save).rejects.toThrow('must be pending');
    },
  );
});

describe('cancelChangeOrder', () => {
  it('declines a pending change order without a reason', async () => {
    const { job, id } = await savePendingChangeOrder();

    await job.store.dispatch(cancelChangeOrder(job.id, id, 'declined', ''));

    expect(await readFirstChangeOrder(job)).toMatchObject({ status: 'declined' });
  });

  it('keeps a voided change order on record with its signature, reason and time', async () => {
    const { job, id, signature } = await saveAuthorizedChangeOrder();

    await job.store.dispatch(cancelChangeOrder(job.id, id, 'voided', 'Counted twice'));

    expect(await readFirstChangeOrder(job)).toMatchObject({
      status: 'voided',
      signatureId: signature.id,
      cancellation: { reason: 'Counted twice', cancelledAtUtc: '2027-03-01T15:00:00.000Z' },
    });
  });

  it('refuses to void with a blank reason', async () => {
    const { job, id } = await saveAuthorizedChangeOrder();

    const cancellation = job.store.dispatch(cancelChangeOrder(job.id, id, 'voided', ' '));

    await expect(cancellation).rejects.toThrow('cancellation.reason is required');
  });

  it.each(NON_PENDING_CHANGE_ORDERS)(
    'refuses to decline an item that is $status',
    async ({ saveChangeOrder }) => {
      const { job, id } = await saveChangeOrder();

      const cancellation = job.store.dispatch(cancelChangeOrder(job.id, id, 'declined', ''));

      await expect(cancellation).rejects.toThrow('must be pending');
    },
  );

  it.each(CANCELLED_CHANGE_ORDERS)(
    'refuses to void an item that is $status',
    async ({ saveChangeOrder }) => {
      const { job, id } = await saveChangeOrder();

      const cancellation = job.store.dispatch(cancelChangeOrder(job.id, id, 'voided', 'Mistake'));

      await expect(cancellation).rejects.toThrow('must be pending or authorized');
    },
  );
});
