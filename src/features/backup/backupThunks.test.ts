import { createFakeServices, PICKED_DIRECTORY_URI } from '../../../test/fakes/createFakeServices';
import {
  createBackupBytes,
  getBackupKey,
  PASSPHRASE,
  validateBackupBytes,
} from '../../../test/scenarios/backups';
import { deleteJobIndex } from '../../../test/scenarios/deleteJobIndex';
import { type JobScenario, saveFirstJob, saveJob } from '../../../test/scenarios/JobScenario';
import { launchStore } from '../../../test/scenarios/launchStore';
import type { DateRange } from '../../domain/backup/backupCoverage';
import { CancelledError } from '../../services/TaskMonitor';
import { ReadBackError } from '../../storage/backup/backupErrors';
import type { BackupStage } from '../../storage/backup/BackupMonitor';
import { updateJob } from '../../store/jobThunks';
import { selectSettings } from '../../store/sessionSlice';
import { exportBackup, prepareBackup, saveBackup } from './backupThunks';

const DAY_MS = 86_400_000;
const MARCH_2 = { fromDate: '2027-03-02', toDate: '2027-03-02' };
const REQUEST = { passphrase: PASSPHRASE, range: null };

async function setUpJob() {
  const services = createFakeServices();
  return { ...services, services, job: await saveFirstJob(services) };
}

async function exportJobs({ store }: Pick<JobScenario, 'store'>, range: DateRange | null = null) {
  return store.dispatch(exportBackup(await getBackupKey(), range));
}

async function backUpJobs({ store }: JobScenario, range: DateRange | null = null) {
  return store.dispatch(saveBackup(await exportJobs({ store }, range)));
}

function getLastBackupTime({ store }: JobScenario) {
  return selectSettings(store.getState()).lastBackupAtUtc;
}

function createCancellingMonitor(cancelledStage: BackupStage) {
  const controller = new AbortController();
  function onStage(stage: BackupStage) {
    if (stage === cancelledStage) controller.abort();
  }
  return { signal: controller.signal, onStage };
}

describe('exportBackup', () => {
  it('includes only the jobs last changed in the range', async () => {
    const { services, clock, job } = await setUpJob();
    clock.advanceTime(DAY_MS);
    await saveJob(services, job.store);

    expect(await exportJobs(job, MARCH_2)).toMatchObject({ jobCount: 1 });
  });

  it("includes the signing key without the phone's encryption key", async () => {
    const { services, job } = await setUpJob();

    const { signingKey } = await validateBackupBytes(services, await createBackupBytes(job));

    expect(Object.keys(signingKey)).toEqual(['privateKey', 'publicKey']);
  });

  it('writes no name in plaintext', async () => {
    const { codecs, job } = await setUpJob();

    const text = codecs.convertToText(await createBackupBytes(job), 'utf8');

    expect(text).not.toMatch(/Whitfield|Ridgeline/);
  });

  it('names the required size when the phone lacks space', async () => {
    const { fileSystem, job } = await setUpJob();
    await job.addPhoto({ image: { bytes: new Uint8Array(2_000_000), widthPx: 4, heightPx: 3 } });
    fileSystem.freeByteCount = 11_000_000;

    await expect(exportJobs(job)).rejects.toMatchObject({
      userMessage: expect.stringContaining('Not enough storage on this phone for 2.0 MB more.'),
    });
  });

  it('rejects with the error of a failed write', async () => {
    const { fileSystem, job } = await setUpJob();
    jest.spyOn(fileSystem, 'openWriter').mockResolvedValue({
      writeChunk: () => Promise.reject(new Error('ENOSPC')),
      close: () => Promise.resolve(),
    });

    await expect(exportJobs(job)).rejects.toThrow('ENOSPC');
  });

  it('names a corrupt photo', async () => {
    const { fileSystem, job } = await setUpJob();
    await fileSystem.corruptFile((await job.addPhoto({ kind: 'before' })).filePath);

    expect((await exportJobs(job)).omittedItems).toMatchObject([
      { jobName: 'Dana Whitfield', description: 'Before photo, 2027-03-01 15:00:00 UTC' },
    ]);
  });

  it('names a corrupt PDF', async () => {
    const { fileSystem, job } = await setUpJob();
    await job.addPhotoPair();
    await fileSystem.corruptFile((await job.issueCertificate()).pdf.pdfPath);

    expect((await exportJobs(job)).omittedItems).toMatchObject([
      { description: 'PDF of certificate version 1' },
    ]);
  });

  it('names a corrupt record', async () => {
    const { fileSystem, job } = await setUpJob();
    await fileSystem.corruptFile(`records/${job.id}.1`);

    expect((await exportJobs(job)).omittedItems).toMatchObject([
      { jobName: 'Dana Whitfield', description: 'The whole job' },
    ]);
  });

  it('reports a corrupt record that the index has lost', async () => {
    const { services, fileSystem, keyValueStore, job } = await setUpJob();
    await fileSystem.corruptFile(`records/${job.id}.1`);
    await deleteJobIndex(job.services);

    const { omittedItems } = await exportJobs({ store: await launchStore(services) });

    expect(omittedItems).toMatchObject([{ id: job.id, description: 'The whole job' }]);
  });

  it('reports a job of which only an older revision is readable', async () => {
    const { fileSystem, job } = await setUpJob();
    await job.addReading();
    await fileSystem.corruptFile(`records/${job.id}.2`);

    expect((await exportJobs(job)).omittedItems).toMatchObject([
      { description: 'The latest change' },
    ]);
  });

  it('omits a record for which restore would refuse the whole backup', async () => {
    const { job } = await setUpJob();
    await job.store.dispatch(updateJob(job.id, { originalPriceMinor: 0.5 }));

    expect((await exportJobs(job)).omittedItems).toMatchObject([{ description: 'The whole job' }]);
  });
});

describe('prepareBackup', () => {
  it.each(['writing', 'validating'] as const)('can be cancelled while %s', async (stage) => {
    const { job } = await setUpJob();

    const backup = job.store.dispatch(prepareBackup(REQUEST, createCancellingMonitor(stage)));

    await expect(backup).rejects.toThrow(CancelledError);
  });

  it.each(['writing', 'validating'] as const)(
    'leaves no file when cancelled while %s',
    async (stage) => {
      const { fileSystem, job } = await setUpJob();

      const backup = job.store.dispatch(prepareBackup(REQUEST, createCancellingMonitor(stage)));
      await backup.catch(() => null);

      expect(fileSystem.listUris('file:///cache/')).toEqual([]);
    },
  );

  it('detects a write that was lost without an error', async () => {
    const { fileSystem, job } = await setUpJob();
    const writeFile = fileSystem.writeFile.bind(fileSystem);
    fileSystem.writeFile = (uri, bytes) => writeFile(uri, bytes.slice(0, 4096));

    await expect(job.store.dispatch(prepareBackup(REQUEST))).rejects.toThrow(ReadBackError);
  });
});

describe('saveBackup', () => {
  it('names the copy after the local time', async () => {
    const { fileSystem, job } = await setUpJob();

    await backUpJobs(job);

    expect(await fileSystem.listDirectory(PICKED_DIRECTORY_URI)).toEqual([
      'Before-After-Backup_2027-03-01_10-00-00.tar',
    ]);
  });

  it('deletes the temporary file after the copy', async () => {
    const { fileSystem, job } = await setUpJob();

    await backUpJobs(job);

    expect(fileSystem.listUris('file:///cache/')).toEqual([]);
  });

  it('records the time of the export, not of the copy', async () => {
    const { clock, job } = await setUpJob();
    const backup = await exportJobs(job);
    clock.advanceTime(DAY_MS);

    await job.store.dispatch(saveBackup(backup));

    expect(getLastBackupTime(job)).toBe('2027-03-01T15:00:00.000Z');
  });

  it.each([
    ['cancelled', () => Promise.resolve('cancelled' as const)],
    ['failed', () => Promise.reject(new Error('EIO'))],
  ])('does not count a %s copy', async (_name, copyFile) => {
    const { filePicker, job } = await setUpJob();
    filePicker.copyToPickedDirectory.mockImplementation(copyFile);

    await backUpJobs(job).catch(() => null);

    expect(getLastBackupTime(job)).toBeNull();
  });

  it('does not count a range that leaves out a job that is in no backup', async () => {
    const { clock, job } = await setUpJob();
    clock.advanceTime(DAY_MS);

    await backUpJobs(job, MARCH_2);

    expect(getLastBackupTime(job)).toBeNull();
  });

  it('counts a range that leaves out only jobs unchanged since the previous backup', async () => {
    const { clock, job } = await setUpJob();
    await backUpJobs(job);
    clock.advanceTime(DAY_MS);

    await backUpJobs(job, MARCH_2);

    expect(getLastBackupTime(job)).toBe('2027-03-02T15:00:00.000Z');
  });
});
