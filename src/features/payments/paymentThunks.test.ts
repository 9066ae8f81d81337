import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { type JobScenario, saveFirstJob } from '../../../test/scenarios/JobScenario';
import { readStoredRecord } from '../../../test/scenarios/readStoredRecord';
import { deletePayment, recordPayment, savePayment } from './paymentThunks';

const DEPOSIT = { paidOn: '2027-02-20', amountMinor: 300_000, note: 'Deposit' };

async function saveJobWithDeposit() {
  const job = await saveFirstJob(createFakeServices());
  return { job, payment: await job.store.dispatch(recordPayment(job.id, DEPOSIT)) };
}

async function readPayments({ services, id }: JobScenario) {
  return (await readStoredRecord(services, id)).payments;
}

it('stores a payment', async () => {
  const { job } = await saveJobWithDeposit();

  expect(await readPayments(job)).toMatchObject([DEPOSIT]);
});

it('corrects a payment under the same id', async () => {
  const { job, payment } = await saveJobWithDeposit();

  await job.store.dispatch(savePayment(job.id, { ...payment, amountMinor: 30_000 }));

  expect(await readPayments(job)).toEqual([{ ...payment, amountMinor: 30_000 }]);
});

it('deletes only the named payment', async () => {
  const { job, payment } = await saveJobWithDeposit();
  const otherPayment = await job.store.dispatch(recordPayment(job.id, DEPOSIT));

  await job.store.dispatch(deletePayment(job.id, payment.id));

  expect(await readPayments(job)).toEqual([otherPayment]);
});

it('records a deleted payment again under a new id', async () => {
  const { job, payment } = await saveJobWithDeposit();
  await job.store.dispatch(deletePayment(job.id, payment.id));

  const restoredPayment = await job.store.dispatch(recordPayment(job.id, payment));

  expect(restoredPayment.id).not.toBe(payment.id);
});

it.each([0, -100, 1.5, 1e12])('refuses an amountMinor of %p', async (amountMinor) => {
  const job = await saveFirstJob(createFakeServices());

  await expect(
    job.store.dispatch(recordPayment(job.id, { ...DEPOSIT, amountMinor })),
  ).rejects.toThrow(RangeError);
});
