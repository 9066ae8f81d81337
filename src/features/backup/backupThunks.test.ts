import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeJpeg } from '../../../test/fakes/fakeJpeg';
import { findPlaintext } from '../../../test/leaks/findPlaintext';
import {
  backUpJobs,
  createBackupBytes,
  launchPhone,
  listPartUris,
  loadStatus,
  openBackupBytes,
  type RunningApp,
} from '../../../test/scenarios/backups';
import { deleteJobIndex } from '../../../test/scenarios/deleteJobIndex';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { saveDraft } from '../../common/drafts/draftThunks';
import { ReadBackError } from '../../domain/backup/backupErrors';
import { describeOmittedJob } from '../../domain/backup/backupReport';
import { CancelledError } from '../../services/TaskMonitor';
import { updateJob } from '../../store/jobThunks';

async function setUpJob() {
  const services = createFakeServices();
  return { ...services, services, job: await saveFirstJob(services) };
}

async function listOmittedLines(app: RunningApp) {
  const report = await backUpJobs(app);
  return report?.omittedJobs.flatMap((job) => describeOmittedJob(job, 'en-US').lines);
}

/** Aborts as soon as something has been written. */
function createCancellingMonitor() {
  const controller = new AbortController();
  function onProgress(fraction: number) {
    if (fraction > 0) controller.abort();
  }
  return { signal: controller.signal, onProgress, onStage: jest.fn() };
}

describe('a part', () => {
  it('is named after the local date and its number', async () => {
    const { services, job } = await setUpJob();

    await backUpJobs(job);

    expect(await listPartUris(services)).toEqual([
      expect.stringMatching(/\/Before-After-Backup_2027-03-01_part-0001_[0-9a-f]{16}\.tar$/),
    ]);
  });

  it("has the signing key without the phone's encryption key", async () => {
    const { job } = await setUpJob();

    const { signingKey } = await openBackupBytes(job, await createBackupBytes(job));

    expect(signingKey).toEqual({ privateKey: expect.any(String), publicKey: expect.any(String) });
  });

  it.each(['Whitfield', 'Ridgeline', 'Zqxdraft'])(
    'leaves "%s" nowhere in plaintext',
    async (text) => {
      const { services, job } = await setUpJob();
      await job.store.dispatch(
        saveDraft({ jobId: job.id, formName: 'form' }, { text: 'Zqxdraft' }),
      );

      await backUpJobs(job);

      expect(findPlaintext(services, text)).toEqual([]);
    },
  );

  it('is deleted from the cache after its copy', async () => {
    const { fileSystem, job } = await setUpJob();

    await backUpJobs(job);

    expect(fileSystem.listUris('file:///cache/')).toEqual([]);
  });
});

describe('a failed backup', () => {
  it('names the required size when the phone lacks space', async () => {
    const { fileSystem, job } = await setUpJob();
    await job.addPhoto({ image: { bytes: createFakeJpeg(2_000_000), widthPx: 4, heightPx: 3 } });
    fileSystem.freeByteCount = 11_000_000;

    await expect(backUpJobs(job)).rejects.toMatchObject({
      userMessage: expect.stringContaining('Not enough storage on this phone for 2.0 MB more.'),
    });
  });

  it('rejects with the error of a failed write', async () => {
    const { fileSystem, job } = await setUpJob();
    jest.spyOn(fileSystem, 'openWriter').mockResolvedValue({
      writeChunk: () => Promise.reject(new Error('ENOSPC')),
      close: () => Promise.resolve(),
    });

    await expect(backUpJobs(job)).rejects.toThrow('ENOSPC');
  });

  it('detects a write that was lost without an error', async () => {
    const { fileSystem, job } = await setUpJob();
    const writeFile = fileSystem.writeFile.bind(fileSystem);
    fileSystem.writeFile = (uri, bytes) => writeFile(uri, bytes.slice(0, 4096));

    await expect(backUpJobs(job)).rejects.toThrow(ReadBackError);
  });

  it('does not count a part whose copy failed', async () => {
    const { filePicker, job } = await setUpJob();
    filePicker.copyToDirectory.mockRejectedValue(new Error('EIO'));

    await Promise.allSettled([backUpJobs(job)]);

    expect((await loadStatus(job)).pendingJobs).toHaveLength(1);
  });

  it('leaves no file when it is cancelled while writing', async () => {
    const { fileSystem, job } = await setUpJob();

    const backup = backUpJobs(job, createCancellingMonitor());

    await expect(backup).rejects.toThrow(CancelledError);
    expect(fileSystem.listUris('file:///cache/')).toEqual([]);
  });
});

describe('the report', () => {
  it('names a corrupt photo', async () => {
    const { fileSystem, job } = await setUpJob();
    await fileSystem.corruptFile((await job.addPhoto({ kind: 'before' })).filePath);

    expect(await listOmittedLines(job)).toEqual(['Before photo, Mar 1, 2027, 10:00 AM']);
  });

  it('names a corrupt PDF', async () => {
    const { fileSystem, job } = await setUpJob();
    await job.addPhotoPair();
    await fileSystem.corruptFile((await job.issueCertificate()).pdf.pdfPath);

    expect(await listOmittedLines(job)).toEqual(['PDF of certificate version 1']);
  });

  it('names a corrupt record', async () => {
    const { fileSystem, job } = await setUpJob();
    await fileSystem.corruptFile(`records/${job.id}.1`);

    expect(await listOmittedLines(job)).toEqual(['The whole job']);
  });

  it('names a corrupt record that the index has lost', async () => {
    const { services, fileSystem, job } = await setUpJob();
    await fileSystem.corruptFile(`records/${job.id}.1`);
    await deleteJobIndex(services);

    expect(await listOmittedLines(await launchPhone(services))).toEqual(['The whole job']);
  });

  it('names a job of which only an older revision is readable', async () => {
    const { fileSystem, job } = await setUpJob();
    await job.addReading();
    await fileSystem.corruptFile(`records/${job.id}.2`);

    expect(await listOmittedLines(job)).toEqual(['The latest change']);
  });

  it('names a record that restore would refuse', async () => {
    const { job } = await setUpJob();
    await job.store.dispatch(updateJob(job.id, { originalPriceMinor: 0.5 }));

    expect(await listOmittedLines(job)).toEqual(['The whole job']);
  });
});
