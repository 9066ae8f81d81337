import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  createBackupBytes,
  PASSPHRASE,
  restoreBackupBytes,
  writePickedFile,
} from '../../../test/scenarios/backups';
import { editEntries } from '../../../test/scenarios/editedBackups';
import { JobScenario, saveFirstJob, saveJob } from '../../../test/scenarios/JobScenario';
import { launchStore } from '../../../test/scenarios/launchStore';
import { readStoredRecord } from '../../../test/scenarios/readStoredRecord';
import { loadImageUri } from '../../store/imageThunks';
import { updateJobRecord } from '../../store/jobRecordThunks';
import { deleteJob, updateJob } from '../../store/jobThunks';
import { selectSession } from '../../store/sessionSlice';
import { restoreBackup } from './restoreThunks';

async function setUpJob() {
  const services = createFakeServices();
  const job = await saveFirstJob(services, { title: 'First' });
  async function renameJob(title: string) {
    services.clock.advanceTime(1000);
    await job.store.dispatch(updateJob(job.id, { title }));
  }
  async function relaunchWithCorruptRevision(revision: number) {
    await services.fileSystem.corruptFile(`records/${job.id}.${revision}`);
    return new JobScenario(services, await launchStore(services), job.id);
  }
  return { services, job, renameJob, relaunchWithCorruptRevision };
}

async function readStoredTitle({ services, id }: JobScenario) {
  return (await readStoredRecord(services, id)).job.title;
}

it('adds a job that was deleted', async () => {
  const { job } = await setUpJob();
  const backup = await createBackupBytes(job);
  await job.store.dispatch(deleteJob(job.id));

  await restoreBackupBytes(job, backup);

  expect(await readStoredTitle(job)).toBe('First');
});

it("keeps the phone's signing key and settings", async () => {
  const backup = await createBackupBytes((await setUpJob()).job);
  const { services, job } = await setUpJob();
  const previousSession = selectSession((await launchStore(services)).getState());

  await restoreBackupBytes(job, backup);

  expect(selectSession((await launchStore(services)).getState())).toEqual(previousSession);
});

it('keeps a job that changed after the backup', async () => {
  const { job, renameJob } = await setUpJob();
  const backup = await createBackupBytes(job);
  await renameJob('Second');

  await restoreBackupBytes(job, backup);

  expect(await readStoredTitle(job)).toBe('Second');
});

it("keeps and reports a readable job that is older than the backup's copy", async () => {
  const { job, renameJob } = await setUpJob();
  const olderBackup = await createBackupBytes(job);
  await renameJob('Second');
  const newerBackup = await createBackupBytes(job);
  await job.store.dispatch(deleteJob(job.id));
  await restoreBackupBytes(job, olderBackup);

  const { jobs } = await restoreBackupBytes(job, newerBackup);

  expect(jobs).toMatchObject([{ outcome: 'keptOlder' }]);
  expect(await readStoredTitle(job)).toBe('First');
});

it('repairs an unreadable record', async () => {
  const { job, relaunchWithCorruptRevision } = await setUpJob();
  const backup = await createBackupBytes(job);

  await restoreBackupBytes(await relaunchWithCorruptRevision(1), backup);

  expect(await readStoredTitle(job)).toBe('First');
});

it('replaces an open older revision with the newer copy in the backup', async () => {
  const { job, renameJob, relaunchWithCorruptRevision } = await setUpJob();
  await renameJob('Second');
  const backup = await createBackupBytes(job);
  const relaunchedJob = await relaunchWithCorruptRevision(2);
  await relaunchedJob.loadRecord();

  await restoreBackupBytes(relaunchedJob, backup);

  expect((await relaunchedJob.loadRecord()).job.title).toBe('Second');
});

it('keeps an older revision that is still newer than the copy in the backup', async () => {
  const { job, renameJob, relaunchWithCorruptRevision } = await setUpJob();
  const backup = await createBackupBytes(job);
  await renameJob('Second');
  await renameJob('Third');

  await restoreBackupBytes(await relaunchWithCorruptRevision(3), backup);

  expect(await readStoredTitle(job)).toBe('Second');
});

it('repairs a corrupt photo', async () => {
  const { services, job } = await setUpJob();
  const image = { bytes: Uint8Array.of(0xff, 0xd8, 0xff), widthPx: 4, heightPx: 3 };
  const { filePath } = await job.addPhoto({ image });
  const backup = await createBackupBytes(job);
  await services.fileSystem.corruptFile(filePath);

  await restoreBackupBytes(job, backup);

  expect(await job.store.dispatch(loadImageUri(filePath))).toBe('data:image/jpeg;base64,/9j/');
});

it('rewrites only the file that is absent', async () => {
  const { services, job } = await setUpJob();
  const { thumbnailFilePath } = await job.addPhoto();
  const backup = await createBackupBytes(job);
  await services.fileSystem.deleteFile(`file:///documents/${thumbnailFilePath}`);

  const { jobs } = await restoreBackupBytes(job, backup);

  expect(jobs).toMatchObject([{ outcome: 'kept', repairedFileCount: 1 }]);
});

it('does not write the files of a photo that was removed after the backup', async () => {
  const { services, job } = await setUpJob();
  await job.addPhoto();
  const backup = await createBackupBytes(job);
  await job.store.dispatch(updateJobRecord(job.id, (record) => ({ ...record, photos: [] })));

  await restoreBackupBytes(job, backup);

  expect(services.fileSystem.listUris('file:///documents/files/')).toEqual([]);
});

it('adds no job when only the last entry of the backup is missing', async () => {
  const source = await setUpJob();
  await saveJob(source.services, source.job.store);
  const backup = await createBackupBytes(source.job);
  const { services, job } = await setUpJob();
  const bytes = await editEntries(backup, (entries) => entries.slice(0, -1));

  const restore = restoreBackup(await writePickedFile(services, bytes), PASSPHRASE);

  await expect(job.store.dispatch(restore)).rejects.toMatchObject({ reason: 'missingEntry' });
  expect(services.fileSystem.listUris('file:///documents/')).toHaveLength(1);
});

it('reports a kept job that lacks signed work of the backup', async () => {
  const { job, relaunchWithCorruptRevision } = await setUpJob();
  await job.addChangeOrder();
  await job.signPendingChangeOrders();
  const backup = await createBackupBytes(job);
  const relaunchedJob = await relaunchWithCorruptRevision(3);
  await relaunchedJob.loadRecord();
  await relaunchedJob.addReading();

  const { jobs } = await restoreBackupBytes(relaunchedJob, backup);

  expect(jobs).toMatchObject([{ outcome: 'keptDiverged' }]);
});

it('repairs a job whose readable revision equals the backup', async () => {
  const { job, renameJob, relaunchWithCorruptRevision } = await setUpJob();
  const backup = await createBackupBytes(job);
  await renameJob('Second');

  const { jobs } = await restoreBackupBytes(await relaunchWithCorruptRevision(2), backup);

  expect(jobs).toMatchObject([{ outcome: 'repaired' }]);
});
