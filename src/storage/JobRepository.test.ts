import { createFakeServices, type FakeServices } from '../../test/fakes/createFakeServices';
import { deleteJobIndex } from '../../test/scenarios/deleteJobIndex';
import { JobScenario, saveFirstJob, saveJob } from '../../test/scenarios/JobScenario';
import { getUnlockedStorage, launchStore } from '../../test/scenarios/launchStore';
import { readStoredRecord } from '../../test/scenarios/readStoredRecord';
import { selectJobSummaries, selectUnreadableJobIds } from '../store/jobListSlice';
import { deleteJob } from '../store/jobThunks';
import { writeDraft } from './drafts';
import { writeEncryptedFile } from './encryptedFiles';
import { NewerFormatError, StorageFullError, UnreadableJobError } from './storageErrors';

function listNames(services: FakeServices, path: string) {
  return services.fileSystem.listDirectory(services.fileSystem.documentDirectoryUri + path);
}

async function relaunchJob(services: FakeServices, jobId: string) {
  return new JobScenario(services, await launchStore(services), jobId);
}

describe('saving', () => {
  it('keeps the newest two revisions', async () => {
    const services = createFakeServices();
    const job = await saveFirstJob(services);

    await job.addReading();
    await job.addReading();

    expect(await listNames(services, 'records')).toEqual([`${job.id}.2`, `${job.id}.3`]);
  });

  it('deletes a revision that an earlier save failed to delete', async () => {
    const services = createFakeServices();
    const job = await saveFirstJob(services);
    await job.addReading();
    jest.spyOn(services.fileSystem, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
    await job.addReading();

    await job.addReading();

    expect(await listNames(services, 'records')).toEqual([`${job.id}.3`, `${job.id}.4`]);
  });

  it('builds on a revision that was unreadable only while the job was opened', async () => {
    const services = createFakeServices();
    const savedJob = await saveFirstJob(services);
    await savedJob.addPhoto();
    const job = await relaunchJob(services, savedJob.id);
    const error = new Error('EIO');
    jest
      .spyOn(services.fileSystem, 'readFile')
      .mockRejectedValueOnce(error)
      .mockRejectedValueOnce(error);
    await job.loadRecord();

    await job.addReading();

    expect((await readStoredRecord(services, job.id)).photos).toHaveLength(1);
  });

  it('recovers at launch a revision that was unreadable during a later save', async () => {
    const services = createFakeServices();
    const savedJob = await saveFirstJob(services);
    const photo = await savedJob.addPhoto();
    await services.fileSystem.corruptFile(`records/${savedJob.id}.2`);
    const job = await relaunchJob(services, savedJob.id);
    await job.loadRecord();
    const reading = await job.addReading();
    // A second flip of the same bit makes the file readable again.
    await services.fileSystem.corruptFile(`records/${job.id}.2`);

    await launchStore(services);

    expect(await readStoredRecord(services, job.id)).toMatchObject({
      photos: [photo],
      readings: [reading],
    });
  });

  it('applies concurrent changes sequentially', async () => {
    const services = createFakeServices();
    const job = await saveFirstJob(services);

    await Promise.all([job.addReading(), job.addReading(), job.addReading()]);

    expect((await readStoredRecord(services, job.id)).readings).toHaveLength(3);
  });

  it('rejects when the disk is nearly full', async () => {
    const services = createFakeServices();
    const job = await saveFirstJob(services);
    services.fileSystem.freeByteCount = 1_000_000;

    await expect(job.addPhoto()).rejects.toThrow(StorageFullError);
  });
});

describe('deleting', () => {
  it("removes the job's records and files", async () => {
    const services = createFakeServices();
    const job = await saveFirstJob(services);
    await job.addPhotoPair();

    await job.store.dispatch(deleteJob(job.id));

    expect(services.fileSystem.listUris('')).toEqual([]);
  });

  it("removes the job's drafts", async () => {
    const services = createFakeServices();
    const job = await saveFirstJob(services);
    await writeDraft(getUnlockedStorage(job.store), { jobId: job.id, formName: 'form' }, {});

    await job.store.dispatch(deleteJob(job.id));

    expect(await services.keyValueStore.getItem(`drafts/${job.id}/form`)).toBeNull();
  });

  it('removes the records when the disk is full', async () => {
    const services = createFakeServices();
    const job = await saveFirstJob(services);
    services.fileSystem.freeByteCount = 0;

    await job.store.dispatch(deleteJob(job.id));

    expect(await listNames(services, 'records')).toEqual([]);
  });
});

describe('a corrupt newest revision', () => {
  async function saveCorruptPhotoRevision() {
    const services = createFakeServices();
    const job = await saveFirstJob(services);
    await job.addPhoto();
    await services.fileSystem.corruptFile(`records/${job.id}.2`);
    return { services, job: await relaunchJob(services, job.id) };
  }

  it('falls back to the previous revision', async () => {
    const { job } = await saveCorruptPhotoRevision();

    expect((await job.loadRecord()).photos).toEqual([]);
  });

  it('refuses a change until the job has been opened', async () => {
    const { job } = await saveCorruptPhotoRevision();

    await expect(job.addReading()).rejects.toThrow(UnreadableJobError);
  });

  it('is not deleted by later saves', async () => {
    const { services, job } = await saveCorruptPhotoRevision();
    await job.loadRecord();

    await job.addReading();
    await job.addReading();
    await job.addReading();

    expect(await listNames(services, 'records')).toEqual([
      `${job.id}.2`,
      `${job.id}.4`,
      `${job.id}.5`,
    ]);
  });

  it('keeps the files that only it refers to', async () => {
    const { services, job } = await saveCorruptPhotoRevision();

    await launchStore(services);

    expect(await listNames(services, `files/${job.id}`)).toHaveLength(3);
  });
});

describe('a job with no readable revision', () => {
  async function saveUnreadableJobAndAnother() {
    const services = createFakeServices();
    const job = await saveFirstJob(services);
    await saveJob(services, job.store, { clientName: 'Other client' });
    await services.fileSystem.corruptFile(`records/${job.id}.1`);
    await deleteJobIndex(services);
    return { services, jobId: job.id, state: (await launchStore(services)).getState() };
  }

  it('rejects as unreadable, not as absent', async () => {
    const { services, jobId } = await saveUnreadableJobAndAnother();

    await expect(readStoredRecord(services, jobId)).rejects.toThrow(UnreadableJobError);
  });

  it('is reported when the index is rebuilt', async () => {
    const { state, jobId } = await saveUnreadableJobAndAnother();

    expect(selectUnreadableJobIds(state)).toEqual([jobId]);
  });

  it('affects no other job', async () => {
    const { state } = await saveUnreadableJobAndAnother();

    expect(selectJobSummaries(state)).toMatchObject([{ clientName: 'Other client' }]);
  });
});

it('does not fall back from a revision in a newer format', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const bytes = services.codecs.convertToBytes('{"formatVersion":3}', 'utf8');
  await writeEncryptedFile(getUnlockedStorage(job.store), { path: `records/${job.id}.2`, bytes });

  await expect(readStoredRecord(services, job.id)).rejects.toThrow(NewerFormatError);
});
