import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { PICKED_DIRECTORY_URI } from '../../../test/fakes/fakeFilePicker';
import {
  backUpJobs,
  createPartBytes,
  launchPhone,
  listPartUris,
  loadStatus,
  openBackupBytes,
  openPickedDirectory,
  restoreBackupBytes,
  restorePickedDirectory,
  sendToSecondPhone,
} from '../../../test/scenarios/backups';
import { corruptRevision } from '../../../test/scenarios/corruptRevisions';
import { type JobScenario, saveFirstJob, saveJob } from '../../../test/scenarios/JobScenario';
import { getUnlockedStorage } from '../../../test/scenarios/launchStore';
import { describeRestoredJobs, isRestoreIncomplete } from '../../domain/backup/restoreReport';
import { MS_PER_DAY } from '../../domain/time';
import { CancelledError } from '../../services/TaskMonitor';
import { listExistingPaths } from '../../storage/backup/restoreJob';
import { updateJob } from '../../store/jobThunks';
import { selectLoadedJob } from '../../store/loadedJobsSlice';
import { applyBackup, listDefaultJobIds } from './applyBackup';

describe('a missing middle part', () => {
  /** Part 2 holds a change to Alice's job, and all of Bob's. */
  async function createThreeParts() {
    const job = await saveFirstJob(createFakeServices(), { clientName: 'Alice' });
    const firstPart = await createPartBytes(job);
    await job.addChangeOrder();
    await saveJob(job.services, job.store, { clientName: 'Bob' });
    const secondPart = await createPartBytes(job);
    await saveJob(job.services, job.store, { clientName: 'Carol' });
    return { firstPart, secondPart, thirdPart: await createPartBytes(job) };
  }

  it.each([
    ['Alice', 'Added.'],
    ['Bob', 'Not restored.'],
  ])('is reported for the job of %s', async (jobName, outcomeLine) => {
    const { firstPart, thirdPart } = await createThreeParts();

    const { jobs } = await restoreBackupBytes(await launchPhone(), firstPart, thirdPart);

    expect(describeRestoredJobs(jobs, 'en-US')).toContainEqual(
      expect.objectContaining({
        jobName,
        lines: [outcomeLine, 'Its latest copy is in part 2, which was not among these files.'],
      }),
    );
  });

  it('is not reported for any job once it has been restored', async () => {
    const { firstPart, secondPart, thirdPart } = await createThreeParts();
    const phone = await launchPhone();
    await restoreBackupBytes(phone, secondPart);

    const report = await restoreBackupBytes(phone, firstPart, thirdPart);

    expect(isRestoreIncomplete(report)).toBe(false);
  });

  it('is not reported once a phone with another key has restored it', async () => {
    const { firstPart, secondPart, thirdPart } = await createThreeParts();
    const phone = await saveFirstJob(createFakeServices());
    await phone.addPhoto();
    await restoreBackupBytes(phone, secondPart);

    const report = await restoreBackupBytes(phone, firstPart, thirdPart);

    expect(isRestoreIncomplete(report)).toBe(false);
  });
});

describe('a part whose headers are destroyed', () => {
  async function restoreDamagedSet() {
    const services = createFakeServices();
    const job = await saveFirstJob(services);
    const firstPart = await createPartBytes(job);
    await saveJob(services, job.store);
    await backUpJobs(job);
    const [firstUri = ''] = await listPartUris(services);
    await services.fileSystem.writeFile(firstUri, firstPart.fill(0, 0, 4096));
    return { job, report: await restorePickedDirectory(job) };
  }

  it('is reported as unreadable', async () => {
    expect((await restoreDamagedSet()).report.unreadablePartCount).toBe(1);
  });

  it('leaves its job counted as not backed up', async () => {
    const { job } = await restoreDamagedSet();

    expect((await loadStatus(job)).pendingJobs).toMatchObject([{ id: job.id }]);
  });

  it('has its job copied again by the next backup', async () => {
    const { job } = await restoreDamagedSet();

    await backUpJobs(job);

    expect((await openPickedDirectory(job)).jobs).toHaveLength(2);
  });
});

it.each([
  { partNumber: '0001', byteCount: 0, expectedCount: 0 },
  { partNumber: '0001', byteCount: 4096, expectedCount: 1 },
  { partNumber: '0002', byteCount: 0, expectedCount: 1 },
])(
  'counts $expectedCount unreadable parts for a part $partNumber of $byteCount zeros beside part 1',
  async ({ partNumber, byteCount, expectedCount }) => {
    const job = await saveFirstJob(createFakeServices());
    await backUpJobs(job);
    const fileName = `Before-After-Backup_2027-03-01_part-${partNumber}_0123456789abcdef.tar`;
    await job.services.fileSystem.writeFile(
      PICKED_DIRECTORY_URI + fileName,
      new Uint8Array(byteCount),
    );

    expect((await openPickedDirectory(job)).unreadablePartCount).toBe(expectedCount);
  },
);

function abortOnNotes({ store, id }: JobScenario, notes: string, controller: AbortController) {
  store.subscribe(() => {
    if (selectLoadedJob(store.getState(), id)?.record.job.notes === notes) controller.abort();
  });
}

it('reports the text that an interrupted restore replaced', async () => {
  const job = await saveFirstJob(createFakeServices(), { notes: 'Gate code 4411' });
  const { copy } = await sendToSecondPhone(job);
  const olderPart = await createPartBytes(copy);
  await copy.store.dispatch(updateJob(job.id, { notes: 'Dog in yard' }));
  const backup = await openBackupBytes(job, olderPart, await createPartBytes(copy));
  const controller = new AbortController();
  abortOnNotes(job, 'Dog in yard', controller);
  const jobIds = listDefaultJobIds(backup);
  await expect(
    job.store.dispatch(
      applyBackup(backup, jobIds, { signal: controller.signal, onStage: jest.fn() }),
    ),
  ).rejects.toThrow(CancelledError);

  const { jobs } = await job.store.dispatch(applyBackup(backup, jobIds));

  expect(jobs).toMatchObject([{ changes: [{ replacedText: 'Gate code 4411' }] }]);
});

it('notices a missing part of the second phone that writes to a set', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const firstPart = await createPartBytes(job);
  const phone = await launchPhone();
  await restoreBackupBytes(phone, firstPart);
  await saveJob(phone.services, phone.store);
  await backUpJobs(phone);
  await saveJob(phone.services, phone.store);
  const laterPart = await createPartBytes(phone);
  services.clock.advanceTime(MS_PER_DAY);
  await job.addPhoto();

  const backup = await openBackupBytes(job, firstPart, laterPart, await createPartBytes(job));

  expect(backup.missingPartNumbers).toEqual([2]);
});

describe('a backup that predates an unreadable change', () => {
  async function restoreStaleBackup() {
    const services = createFakeServices();
    const job = await saveFirstJob(services);
    const partBytes = await createPartBytes(job);
    await job.addPhoto();
    await corruptRevision(services, job);
    const phone = await launchPhone(services);
    return { phone, jobId: job.id, report: await restoreBackupBytes(phone, partBytes) };
  }

  it('reports the job as unrepaired', async () => {
    const { report } = await restoreStaleBackup();

    expect(report.jobs).toMatchObject([{ outcome: 'unrepaired' }]);
  });

  it('leaves the job marked as a fallback', async () => {
    const { phone, jobId } = await restoreStaleBackup();

    expect(await getUnlockedStorage(phone.store).jobs.readJob(jobId)).toMatchObject({
      isFallback: true,
    });
  });

  it("keeps that change's files", async () => {
    const { phone, jobId } = await restoreStaleBackup();

    expect((await listExistingPaths(phone.services.fileSystem, jobId)).size).toBe(3);
  });
});
