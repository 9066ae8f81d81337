import { createDirectoryAccess } from '../../../dev/directoryAccess';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { PICKED_DIRECTORY_URI } from '../../../test/fakes/fakeFilePicker';
import { createFakeJpeg } from '../../../test/fakes/fakeJpeg';
import {
  backUpJobs,
  createPartBytes,
  launchPhone,
  listPartUris,
  loadStatus,
  movePickedDirectory,
  openBackupBytes,
  restorePickedDirectory,
} from '../../../test/scenarios/backups';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { updateSettings } from '../../store/settingsThunks';
import { runBackup, setDestination } from './backupThunks';

async function setUpBackedUpJob() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const photo = await job.addPhoto();
  await backUpJobs(job);
  const [firstPartUri = ''] = await listPartUris(services);
  return { ...services, services, job, photo, firstPartUri };
}

/** Three 12 MB photos on a phone with 31 MB free, where a part takes at most 20 MB. */
async function setUpNearlyFullPhone() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const image = { bytes: createFakeJpeg(12_000_000), widthPx: 4, heightPx: 3 };
  await job.addPhoto({ image });
  await job.addPhoto({ image });
  await job.addPhoto({ image });
  services.fileSystem.freeByteCount = 31_000_000;
  return { services, job };
}

it('adds no part when nothing has changed', async () => {
  const { job } = await setUpBackedUpJob();

  expect(await backUpJobs(job)).toMatchObject({ partCount: 0 });
});

it('adds only the files of a new photo', async () => {
  const { job } = await setUpBackedUpJob();
  const { filePath, displayFilePath, thumbnailFilePath } = await job.addPhoto();

  const { jobs } = await openBackupBytes(job, await createPartBytes(job));

  expect(jobs.flatMap(({ fileSizes }) => [...fileSizes.keys()])).toEqual([
    filePath,
    displayFilePath,
    thumbnailFilePath,
  ]);
});

it('adds a part without jobs when only the settings have changed', async () => {
  const { job } = await setUpBackedUpJob();
  await job.store.dispatch(updateSettings({ signerName: 'Sam' }));

  expect(await backUpJobs(job)).toMatchObject({ partCount: 1, jobCount: 0 });
});

it('adds no further part for a file that stays unreadable', async () => {
  const { fileSystem, job } = await setUpBackedUpJob();
  await fileSystem.corruptFile((await job.addPhoto()).filePath);
  await backUpJobs(job);

  expect(await backUpJobs(job)).toMatchObject({ partCount: 0, omittedJobs: [{ id: job.id }] });
});

it('copies the content of a missing part again', async () => {
  const { fileSystem, job, firstPartUri } = await setUpBackedUpJob();
  await fileSystem.deleteFile(firstPartUri);

  expect(await backUpJobs(job)).toMatchObject({ jobCount: 1, missingPartCount: 1 });
});

it('copies the content of a truncated part again', async () => {
  const { fileSystem, job, firstPartUri } = await setUpBackedUpJob();
  await fileSystem.writeFile(
    firstPartUri,
    (await fileSystem.readFile(firstPartUri)).slice(0, -2048),
  );

  expect(await backUpJobs(job)).toMatchObject({ jobCount: 1 });
});

it('recognizes a renamed part by its header', async () => {
  const { fileSystem, job, firstPartUri } = await setUpBackedUpJob();
  await fileSystem.moveFile(firstPartUri, `${PICKED_DIRECTORY_URI}renamed`);

  expect(await backUpJobs(job)).toMatchObject({ partCount: 0 });
});

it('counts a part that iCloud has not downloaded as present', async () => {
  const { filePicker, job, firstPartUri } = await setUpBackedUpJob();
  filePicker.listFiles.mockResolvedValue([
    { uri: `${firstPartUri}.icloud`, byteCount: null, isCopy: false },
  ]);

  expect(await backUpJobs(job)).toMatchObject({ partCount: 0 });
});

it("copies a changed job's files again when its ledger file is corrupt", async () => {
  const { fileSystem, job } = await setUpBackedUpJob();
  await job.addReading();
  await fileSystem.corruptFile(`ledger/${job.id}`);

  const { jobs } = await openBackupBytes(job, await createPartBytes(job));

  expect(jobs.map(({ fileSizes }) => fileSizes.size)).toEqual([3]);
});

it('asks for the directory again once access to it has ended', async () => {
  const { filePicker, job } = await setUpBackedUpJob();
  filePicker.isDirectoryAccessible.mockResolvedValue(false);

  await backUpJobs(job);

  expect(filePicker.pickDirectory).toHaveBeenCalledWith('file:///picked/');
});

it('lets a photo be saved during a backup, and leaves it pending', async () => {
  const { job } = await setUpBackedUpJob();
  await job.addReading();
  await job.store.dispatch(setDestination({ type: 'share' }));

  await job.store.dispatch(
    runBackup(async () => {
      await job.addPhoto();
    }),
  );

  expect((await loadStatus(job)).pendingJobs).toMatchObject([{ photoCount: 1 }]);
});

describe('on a phone that is more than half full', () => {
  it('spreads one job over several parts', async () => {
    const { job } = await setUpNearlyFullPhone();

    expect(await backUpJobs(job)).toMatchObject({ partCount: 3, jobCount: 1 });
  });

  it('resumes an interrupted backup after a relaunch', async () => {
    const { services, job } = await setUpNearlyFullPhone();
    services.filePicker.copyToDirectory
      .mockImplementationOnce(createDirectoryAccess(services.fileSystem).copyToDirectory)
      .mockRejectedValueOnce(new Error('EIO'));
    await Promise.allSettled([backUpJobs(job)]);

    expect(await backUpJobs(await launchPhone(services))).toMatchObject({ partCount: 2 });
  });

  it('restores onto a phone without room for a second copy', async () => {
    const { services, job } = await setUpNearlyFullPhone();
    await backUpJobs(job);
    const phone = await launchPhone();
    phone.services.fileSystem.freeByteCount = 47_000_000;
    await movePickedDirectory(services, phone.services);

    const { jobs } = await restorePickedDirectory(phone);

    expect(jobs).toMatchObject([
      { outcome: 'added', damagedItems: [], missingItems: [], repairedFileCount: 0 },
    ]);
  });
});
