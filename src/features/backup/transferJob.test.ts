import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  createBackupBytes,
  createPartBytes,
  createTransferParts,
  launchPhone,
  openBackupBytes,
  restoreBackupBytes,
  sendToSecondPhone,
} from '../../../test/scenarios/backups';
import { saveFirstJob, saveJob } from '../../../test/scenarios/JobScenario';
import { getById } from '../../domain/job/jobRecord';
import { loadJobRecord } from '../../store/jobRecordThunks';
import { deleteJob, updateJob } from '../../store/jobThunks';
import { checkPhotoSeal, deletePhoto } from '../../store/photoThunks';
import { selectKeyFingerprint } from '../../store/sessionSlice';

async function setUpJob() {
  const services = createFakeServices();
  return { services, job: await saveFirstJob(services, { title: 'First' }) };
}

it("keeps one phone's signature and the other's later edit", async () => {
  const { job } = await setUpJob();
  await job.addChangeOrder();
  const { clock, copy } = await sendToSecondPhone(job);
  await job.signPendingChangeOrders();
  clock.advanceTime(60_000);
  await copy.store.dispatch(updateJob(job.id, { notes: 'Gate code 4' }));

  await restoreBackupBytes(job, await createBackupBytes(copy));

  expect(await job.loadRecord()).toMatchObject({
    job: { notes: 'Gate code 4' },
    signatures: [{}],
  });
});

it('reports the typed text that the merge replaced', async () => {
  const { job } = await setUpJob();
  const { copy } = await sendToSecondPhone(job);
  await copy.store.dispatch(updateJob(job.id, { title: 'Second' }));

  const { jobs } = await restoreBackupBytes(job, ...(await createTransferParts(copy)));

  expect(jobs).toMatchObject([{ changes: [{ replacedText: 'First', currentText: 'Second' }] }]);
});

it("keeps a returned photo sealed under the second phone's key", async () => {
  const { job } = await setUpJob();
  const { copy } = await sendToSecondPhone(job);
  const { id } = await copy.addPhoto();

  await restoreBackupBytes(job, ...(await createTransferParts(copy)));

  const photo = getById((await job.loadRecord()).photos, id);
  expect(photo.stamp.keyFingerprint).not.toBe(selectKeyFingerprint(job.store.getState()));
  expect(await job.store.dispatch(checkPhotoSeal(photo))).toBe('intact');
});

it('sends neither the signing key, the settings nor another job', async () => {
  const { services, job } = await setUpJob();
  await saveJob(services, job.store);

  const transfer = await openBackupBytes(job, ...(await createTransferParts(job)));

  expect(transfer).toMatchObject({ signingKey: null, settings: null, jobs: [{ id: job.id }] });
});

it('takes back a job that was deleted after it was sent', async () => {
  const { job } = await setUpJob();
  const { copy } = await sendToSecondPhone(job);
  await job.store.dispatch(deleteJob(job.id));

  const { jobs } = await restoreBackupBytes(job, ...(await createTransferParts(copy)));

  expect(jobs).toMatchObject([{ outcome: 'added' }]);
});

it('reports a photo that the other phone deleted', async () => {
  const { job } = await setUpJob();
  const photo = await job.addPhoto();
  const { copy } = await sendToSecondPhone(job);
  await copy.store.dispatch(deletePhoto(job.id, photo.id));

  const { jobs } = await restoreBackupBytes(job, ...(await createTransferParts(copy)));

  expect(jobs).toMatchObject([{ changes: [{ type: 'deletedPhoto', photo: { id: photo.id } }] }]);
});

it('restores a Before that the other phone deleted and this phone went on with', async () => {
  const job = await saveFirstJob(createFakeServices());
  const before = await job.addPhoto({ kind: 'before' });
  const { copy } = await sendToSecondPhone(job);
  await copy.store.dispatch(deletePhoto(job.id, before.id));
  const after = await job.addPhoto({ kind: 'after', pairId: before.stamp.pairId });
  await restoreBackupBytes(job, ...(await createTransferParts(copy)));
  const firstPart = await createPartBytes(job);
  await job.store.dispatch(deletePhoto(job.id, after.id));
  const phone = await launchPhone();

  await restoreBackupBytes(phone, firstPart, await createPartBytes(job));

  expect((await phone.store.dispatch(loadJobRecord(job.id))).photos).toMatchObject([
    { id: before.id },
  ]);
});
