import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  backUpJobs,
  createBackupBytes,
  createFastKey,
  launchPhone,
  loadStatus,
  restoreBackupBytes,
  type RunningApp,
} from '../../../test/scenarios/backups';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { saveDraft } from '../../common/drafts/draftThunks';
import { startBackupSet } from '../../features/backup/backupThunks';
import { deletePhoto } from '../../store/photoThunks';

async function setUpBackedUpJob() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const photo = await job.addPhoto();
  await backUpJobs(job);
  return { services, job, photo };
}

async function listPendingPhotoCounts(app: Pick<RunningApp, 'store'>) {
  return (await loadStatus(app)).pendingJobs.map(({ photoCount }) => photoCount);
}

it('lists nothing after a backup and a relaunch', async () => {
  const { services } = await setUpBackedUpJob();

  expect(await listPendingPhotoCounts(await launchPhone(services))).toEqual([]);
});

it('reads no file for a job that is backed up', async () => {
  const { services } = await setUpBackedUpJob();
  const phone = await launchPhone(services);
  const readFile = jest.spyOn(services.fileSystem, 'readFile');

  await loadStatus(phone);

  expect(readFile).not.toHaveBeenCalled();
});

it('counts a new photo that replaces a deleted one', async () => {
  const { job, photo } = await setUpBackedUpJob();

  await job.store.dispatch(deletePhoto(job.id, photo.id));
  await job.addPhoto();

  expect(await listPendingPhotoCounts(job)).toEqual([1]);
});

it('counts a photo taken after the clock was set back a year', async () => {
  const { services, job } = await setUpBackedUpJob();
  services.clock.advanceTime(-365 * 86_400_000);

  await job.addPhoto();

  expect(await listPendingPhotoCounts(job)).toEqual([1]);
});

it('lists a job whose only change is a draft', async () => {
  const { job } = await setUpBackedUpJob();

  await job.store.dispatch(saveDraft({ jobId: job.id, formName: 'form' }, { text: 'Fan' }));

  expect(await listPendingPhotoCounts(job)).toEqual([0]);
});

it('lists a job that came from another phone', async () => {
  const otherJob = await saveFirstJob(createFakeServices());
  await otherJob.addPhotoPair();
  const { job } = await setUpBackedUpJob();

  await restoreBackupBytes(job, await createBackupBytes(otherJob));

  expect(await listPendingPhotoCounts(job)).toEqual([2]);
});

it('counts a photo that the backup could not read', async () => {
  const { services, job } = await setUpBackedUpJob();
  await services.fileSystem.corruptFile((await job.addPhoto()).filePath);

  await backUpJobs(job);

  expect(await listPendingPhotoCounts(job)).toEqual([1]);
});

it('counts every photo once the secure store has lost the backup key', async () => {
  const { services } = await setUpBackedUpJob();

  await services.secureStore.removeItem('backup-key');

  expect(await listPendingPhotoCounts(await launchPhone(services))).toEqual([1]);
});

it('counts every photo once a new set has been started', async () => {
  const { job } = await setUpBackedUpJob();

  await job.store.dispatch(startBackupSet(await createFastKey(), { type: 'share' }));

  expect(await listPendingPhotoCounts(job)).toEqual([1]);
});
