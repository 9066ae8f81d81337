import { range } from 'es-toolkit';
import fc from 'fast-check';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  createBackupBytes,
  createPartBytes,
  launchPhone,
  loadStatus,
  restoreBackupBytes,
} from '../../../test/scenarios/backups';
import { flipEntryBit } from '../../../test/scenarios/editedBackups';
import { saveFirstJob, saveJob } from '../../../test/scenarios/JobScenario';
import { describeRestoredJobs, type RestoreReport } from '../../domain/backup/restoreReport';
import { checkPhotoSeal } from '../../store/photoThunks';

async function setUpJobWithPhoto() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  return { services, job, photo: await job.addPhoto({ kind: 'before' }) };
}

/** The first part has a Before photo, and the second a Progress photo. */
async function createTwoParts() {
  const { job, photo } = await setUpJobWithPhoto();
  const firstPart = await createPartBytes(job);
  await job.addPhoto();
  return { job, photo, firstPart, secondPart: await createPartBytes(job) };
}

function listLines({ jobs }: RestoreReport) {
  return describeRestoredJobs(jobs, 'en-US').flatMap(({ lines }) => lines);
}

describe('a backup of 20 jobs', () => {
  async function createLargeBackup() {
    const { services, job, photo } = await setUpJobWithPhoto();
    await Promise.all(
      range(19).map(async () => (await saveJob(services, job.store)).addPhoto({ kind: 'before' })),
    );
    return { photo, backup: await createBackupBytes(job) };
  }

  const EXPECTED_LINES = [
    'Added.',
    'Damaged: Before photo, Mar 1, 2027, 10:00 AM (small copy only)',
    ...range(19).map(() => 'Added.'),
  ];

  it('restores all but a thumbnail with a flipped bit, and names it', async () => {
    const { photo, backup } = await createLargeBackup();
    const damagedBackup = await flipEntryBit(backup, photo.thumbnailFilePath);

    expect(listLines(await restoreBackupBytes(await launchPhone(), damagedBackup))).toEqual(
      EXPECTED_LINES,
    );
  });

  it('restores all but the file that is cut from its end, and names it', async () => {
    const { backup } = await createLargeBackup();

    const report = await restoreBackupBytes(await launchPhone(), backup.slice(0, -1536));

    expect(listLines(report)).toEqual(EXPECTED_LINES);
  });
});

it('loses at most one entry to a flipped bit at any offset', async () => {
  const { services, job } = await setUpJobWithPhoto();
  await (await saveJob(services, job.store)).addPhoto();
  const backup = await createBackupBytes(job);

  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(backup.length - 1)), async (offset) => {
      const damagedBackup = backup.with(offset, Number(backup[offset]) ^ 1);
      const lines = listLines(await restoreBackupBytes(await launchPhone(), damagedBackup));
      expect(lines.filter((line) => line !== 'Added.').length).toBeLessThanOrEqual(1);
    }),
    { seed: 1, numRuns: 60 },
  );
});

it('names a job whose record is damaged', async () => {
  const { job } = await setUpJobWithPhoto();
  const backup = await flipEntryBit(await createBackupBytes(job), 'records/');

  const { jobs } = await restoreBackupBytes(await launchPhone(), backup);

  expect(jobs).toMatchObject([{ clientName: 'Dana Whitfield', outcome: 'damaged' }]);
});

it('falls back to an older copy of a damaged record, and reports that', async () => {
  const { firstPart, secondPart } = await createTwoParts();

  const report = await restoreBackupBytes(
    await launchPhone(),
    firstPart,
    await flipEntryBit(secondPart, 'records/'),
  );

  expect(listLines(report)).toEqual(['Added.', 'Its latest changes are damaged in the backup.']);
});

it('restores the files that follow a damaged record, for the record of another part', async () => {
  const { firstPart, secondPart } = await createTwoParts();

  const report = await restoreBackupBytes(
    await launchPhone(),
    await flipEntryBit(firstPart, 'records/'),
    secondPart,
  );

  expect(listLines(report)).toEqual(['Added.']);
});

describe('a missing part', () => {
  async function restoreSecondPart() {
    const parts = await createTwoParts();
    const phone = await launchPhone();
    return { ...parts, phone, report: await restoreBackupBytes(phone, parts.secondPart) };
  }

  it('is named by its number', async () => {
    expect((await restoreSecondPart()).report.missingPartNumbers).toEqual([1]);
  });

  it('has its photo named', async () => {
    const { report } = await restoreSecondPart();

    expect(listLines(report)).toEqual([
      'Added.',
      'In a missing part: Before photo, Mar 1, 2027, 10:00 AM',
    ]);
  });

  it('leaves its photo counted as not backed up', async () => {
    const { phone } = await restoreSecondPart();

    expect((await loadStatus(phone)).pendingJobs).toMatchObject([{ photoCount: 1 }]);
  });

  it('brings its photo back when it is restored later', async () => {
    const { phone, photo, firstPart } = await restoreSecondPart();

    await restoreBackupBytes(phone, firstPart);

    expect(await phone.store.dispatch(checkPhotoSeal(photo))).toBe('intact');
  });

  it('completes the backup status when it is restored later', async () => {
    const { phone, firstPart } = await restoreSecondPart();

    await restoreBackupBytes(phone, firstPart);

    expect((await loadStatus(phone)).pendingJobs).toEqual([]);
  });
});

describe("the phone's own backup", () => {
  it('repairs a corrupt photo', async () => {
    const { services, job, photo } = await setUpJobWithPhoto();
    const backup = await createBackupBytes(job);
    await services.fileSystem.corruptFile(photo.filePath);

    await restoreBackupBytes(job, backup);

    expect(await job.store.dispatch(checkPhotoSeal(photo))).toBe('intact');
  });

  it('rewrites only the file that is absent', async () => {
    const { services, job, photo } = await setUpJobWithPhoto();
    const backup = await createBackupBytes(job);
    await services.fileSystem.deleteFile(`file:///documents/${photo.thumbnailFilePath}`);

    expect(listLines(await restoreBackupBytes(job, backup))).toEqual(['1 file repaired.']);
  });

  it('no longer counts for a photo that turns out to be damaged in it', async () => {
    const { job, photo } = await setUpJobWithPhoto();

    await restoreBackupBytes(job, await flipEntryBit(await createBackupBytes(job), photo.filePath));

    expect((await loadStatus(job)).pendingJobs).toMatchObject([{ photoCount: 1 }]);
  });
});
