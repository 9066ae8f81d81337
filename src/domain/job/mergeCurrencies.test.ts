import { buildPayment } from '../../../test/builders/buildPayment';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { copyToNewPhone, mergeCopies } from '../../../test/scenarios/jobCopies';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { buildFlatTerms } from '../../../test/scenarios/remoteApprovals';
import { signCopyOf } from '../../../test/scenarios/saveJobWithSigningCopy';
import { savePayment } from '../../features/payments/paymentThunks';
import { updateJob } from '../../store/jobThunks';

/** Two copies of a job of 4,800.00 USD, of which `right` was corrected to JPY. */
async function saveCorrectedCopies() {
  const left = await saveFirstJob(createFakeServices(), { originalPriceMinor: 480_000 });
  await left.addPhotoPair();
  const right = await copyToNewPhone(left);
  await right.store.dispatch(updateJob(right.id, { currency: 'JPY' }));
  return { left, right };
}

it('keeps the typed numbers of entries that were added in the earlier currency', async () => {
  const { left, right } = await saveCorrectedCopies();
  await left.addChangeOrder(buildFlatTerms(50_000));
  await left.store.dispatch(savePayment(left.id, buildPayment({ amountMinor: 20_000 })));

  expect(await mergeCopies(left, right)).toMatchObject({
    job: { currency: 'JPY', originalPriceMinor: 4800 },
    changeOrders: [{ totalMinor: 500 }],
    payments: [{ amountMinor: 200 }],
  });
});

it('undoes a correction when the other copy has a signed change order', async () => {
  const { left, right } = await saveCorrectedCopies();
  await left.addChangeOrder(buildFlatTerms(50_000));
  await left.signPendingChangeOrders();
  await right.store.dispatch(savePayment(right.id, buildPayment({ amountMinor: 200 })));

  expect(await mergeCopies(left, right)).toMatchObject({
    job: { currency: 'USD', originalPriceMinor: 480_000 },
    changeOrders: [{ totalMinor: 50_000 }],
    payments: [{ amountMinor: 20_000 }],
  });
});

it('undoes a correction when the other copy has sent a certificate for signing', async () => {
  const { left, right } = await saveCorrectedCopies();
  await signCopyOf(left);

  expect((await mergeCopies(left, right)).job.currency).toBe('USD');
});
