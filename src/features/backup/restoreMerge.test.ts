import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  createBackupBytes,
  createTransferParts,
  launchPhone,
  openBackupBytes,
  restoreBackupBytes,
} from '../../../test/scenarios/backups';
import { corruptRevision } from '../../../test/scenarios/corruptRevisions';
import { JobScenario, saveFirstJob, saveJob } from '../../../test/scenarios/JobScenario';
import { launchStore, setUpStore } from '../../../test/scenarios/launchStore';
import { getById } from '../../domain/job/jobRecord';
import { deleteJob, updateJob } from '../../store/jobThunks';
import { selectLoadedJob } from '../../store/loadedJobsSlice';
import { checkPhotoSeal, deletePhoto } from '../../store/photoThunks';
import { selectKeyFingerprint } from '../../store/sessionSlice';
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

/** Sends `job` to a phone that has its own key. */
async function sendToSecondPhone(job: JobScenario) {
  const services = createFakeServices();
  const copy = new JobScenario(services, await setUpStore(services), job.id);
  await restoreBackupBytes(copy, ...(await createTransferParts(job)));
  return { clock: services.clock, copy };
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

describe('a job on two phones', () => {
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

    expect(jobs).toMatchObject([
      { replacedTexts: [{ replacedText: 'First', currentText: 'Second' }] },
    ]);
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

  it('is no longer a fallback in the open job, even when the backup adds nothing', async () => {
    const { job, renameJob, relaunchWithCorruptRevision } = await setUpJob();
    const backup = await createBackupBytes(job);
    await renameJob('Second');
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
