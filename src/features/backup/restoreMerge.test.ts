import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  createBackupBytes,
  launchPhone,
  restoreBackupBytes,
  sendToSecondPhone,
} from '../../../test/scenarios/backups';
import { corruptRevision } from '../../../test/scenarios/corruptRevisions';
import { JobScenario, saveFirstJob } from '../../../test/scenarios/JobScenario';
import { launchStore } from '../../../test/scenarios/launchStore';
import { updateJob } from '../../store/jobThunks';
import { selectLoadedJob } from '../../store/loadedJobsSlice';
import { deletePhoto } from '../../store/photoThunks';
import { verifyQrText } from '../verify/verifyQrText';

async function setUpJob() {
  const services = createFakeServices();
  const job = await saveFirstJob(services, { title: 'First' });
  async function renameJob(title: string) {
    services.clock.advanceTime(1000);
    await job.store.dispatch(updateJob(job.id, { title }));
  }
  async function relaunchWithCorruptRevision() {
    await corruptRevision(services, job);
    return new JobScenario(services, await launchStore(services), job.id);
  }
  return { services, job, renameJob, relaunchWithCorruptRevision };
}

describe('an older backup, then a newer one', () => {
  async function restoreOlderBackup() {
    const { job } = await setUpJob();
    const olderBackup = await createBackupBytes(job);
    await job.addPhotoPair();
    const { qrText } = await job.issueCertificate();
    const { services, store } = await launchPhone();
    const copy = new JobScenario(services, store, job.id);
    await restoreBackupBytes(copy, olderBackup);
    return { job, copy, qrText, newerBackup: await createBackupBytes(job) };
  }

  it('gives the latest record', async () => {
    const { job, copy, newerBackup } = await restoreOlderBackup();

    await restoreBackupBytes(copy, newerBackup);

    expect(await copy.loadRecord()).toEqual(await job.loadRecord());
  });

  it('verifies the current certificate', async () => {
    const { copy, qrText, newerBackup } = await restoreOlderBackup();

    await restoreBackupBytes(copy, newerBackup);

    expect(await copy.store.dispatch(verifyQrText(qrText))).toMatchObject({ status: 'matched' });
  });

  it("keeps an edit in between beside the newer backup's photos", async () => {
    const { copy, newerBackup } = await restoreOlderBackup();
    await copy.addReading();

    await restoreBackupBytes(copy, newerBackup);

    expect(await copy.loadRecord()).toMatchObject({ readings: [{}], photos: [{}, {}] });
  });

  it('reports the job as merged', async () => {
    const { copy, newerBackup } = await restoreOlderBackup();
    await copy.addReading();

    expect((await restoreBackupBytes(copy, newerBackup)).jobs).toMatchObject([
      { outcome: 'merged' },
    ]);
  });
});

it('leaves a job that changed after the backup unchanged', async () => {
  const { job, renameJob } = await setUpJob();
  const backup = await createBackupBytes(job);
  await renameJob('Second');

  expect((await restoreBackupBytes(job, backup)).jobs).toMatchObject([{ outcome: 'unchanged' }]);
});

it('does not write the files of a photo that was deleted after the backup', async () => {
  const { services, job } = await setUpJob();
  const photo = await job.addPhoto();
  const backup = await createBackupBytes(job);
  await job.store.dispatch(deletePhoto(job.id, photo.id));

  await restoreBackupBytes(job, backup);

  expect(services.fileSystem.listUris('file:///documents/files/')).toEqual([]);
});

describe('a corrupt newest revision', () => {
  it('loses only the last edit to a stale copy with a later time', async () => {
    const { job, renameJob, relaunchWithCorruptRevision } = await setUpJob();
    const { clock, copy } = await sendToSecondPhone(job);
    clock.advanceTime(86_400_000);
    await copy.addReading();
    await job.addPhotoPair();
    await job.issueCertificate();
    await renameJob('Second');
    const relaunchedJob = await relaunchWithCorruptRevision();

    await restoreBackupBytes(relaunchedJob, await createBackupBytes(copy));

    expect(await relaunchedJob.loadRecord()).toMatchObject({
      job: { title: 'First' },
      photos: [{}, {}],
      certificates: [{}],
      readings: [{}],
    });
  });

  it('regains its signature beside a photo that was added since', async () => {
    const { job, relaunchWithCorruptRevision } = await setUpJob();
    await job.addChangeOrder();
    await job.signPendingChangeOrders();
    const backup = await createBackupBytes(job);
    const relaunchedJob = await relaunchWithCorruptRevision();
    await relaunchedJob.loadRecord();
    await relaunchedJob.addPhoto();

    await restoreBackupBytes(relaunchedJob, backup);

    expect(await relaunchedJob.loadRecord()).toMatchObject({ signatures: [{}], photos: [{}] });
  });

  it('is no longer a fallback in the open job after the repair', async () => {
    const { job, renameJob, relaunchWithCorruptRevision } = await setUpJob();
    await renameJob('Second');
    const backup = await createBackupBytes(job);
    const relaunchedJob = await relaunchWithCorruptRevision();
    await relaunchedJob.loadRecord();

    await restoreBackupBytes(relaunchedJob, backup);

    expect(selectLoadedJob(relaunchedJob.store.getState(), job.id)?.isFallback).toBe(false);
  });

  it("no longer keeps a deleted photo's files after the repair", async () => {
    const { services, job, relaunchWithCorruptRevision } = await setUpJob();
    const photo = await job.addPhoto();
    const backup = await createBackupBytes(job);
    const relaunchedJob = await relaunchWithCorruptRevision();
    await restoreBackupBytes(relaunchedJob, backup);

    await relaunchedJob.store.dispatch(deletePhoto(job.id, photo.id));

    expect(services.fileSystem.listUris('file:///documents/files/')).toEqual([]);
  });

  it('is repaired when it was the only revision', async () => {
    const { job, relaunchWithCorruptRevision } = await setUpJob();
    const backup = await createBackupBytes(job);

    const { jobs } = await restoreBackupBytes(await relaunchWithCorruptRevision(), backup);

    expect(jobs).toMatchObject([{ outcome: 'repaired' }]);
  });
});
