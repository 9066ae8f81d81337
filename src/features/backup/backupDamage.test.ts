import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  backUpJobs,
  createPartBytes,
  launchPhone,
  loadStatus,
  restoreBackupBytes,
} from '../../../test/scenarios/backups';
import { corruptRevision } from '../../../test/scenarios/corruptRevisions';
import { JobScenario, saveFirstJob } from '../../../test/scenarios/JobScenario';
import { launchStore } from '../../../test/scenarios/launchStore';
import { readStoredRecord } from '../../../test/scenarios/readStoredRecord';

describe('a photo whose thumbnail is damaged on the phone', () => {
  async function backUpDamagedThumbnail() {
    const services = createFakeServices();
    const job = await saveFirstJob(services);
    await services.fileSystem.corruptFile((await job.addPhoto()).thumbnailFilePath);
    return { job, part: await createPartBytes(job) };
  }

  it('counts as backed up', async () => {
    const { job } = await backUpDamagedThumbnail();

    expect((await loadStatus(job)).pendingJobs).toEqual([]);
  });

  it('is restored with all its files', async () => {
    const { part } = await backUpDamagedThumbnail();

    const report = await restoreBackupBytes(await launchPhone(), part);

    expect(report.jobs).toMatchObject([{ outcome: 'added', damagedItems: [], missingItems: [] }]);
  });
});

describe('a job whose newest revision is corrupt', () => {
  async function saveSignedJob() {
    const services = createFakeServices();
    const job = await saveFirstJob(services);
    await job.addChangeOrder();
    return { services, job, signature: await job.signPendingChangeOrders() };
  }

  it('is backed up as its previous revision', async () => {
    const { services, job } = await saveSignedJob();
    await corruptRevision(services, job);
    const newPhone = await launchPhone();

    await restoreBackupBytes(newPhone, await createPartBytes(await launchPhone(services)));

    expect((await readStoredRecord(newPhone.services, job.id)).changeOrders).toMatchObject([
      { status: 'pending' },
    ]);
  });

  it('is named again by the next backup, which adds no part', async () => {
    const { services, job } = await saveSignedJob();
    await corruptRevision(services, job);
    const phone = await launchPhone(services);
    await backUpJobs(phone);

    expect(await backUpJobs(phone)).toMatchObject({
      partCount: 0,
      omittedJobs: [{ recordStatus: 'fallback' }],
    });
  });

  it('keeps the signature that only an earlier part holds', async () => {
    const { services, job, signature } = await saveSignedJob();
    const earlierPart = await createPartBytes(job);
    await corruptRevision(services, job);
    const fallbackJob = new JobScenario(services, await launchStore(services), job.id);
    await fallbackJob.loadRecord();
    await fallbackJob.addPhoto();
    const newPhone = await launchPhone();

    await restoreBackupBytes(newPhone, earlierPart, await createPartBytes(fallbackJob));

    expect((await readStoredRecord(newPhone.services, job.id)).changeOrders).toMatchObject([
      { status: 'authorized', signatureId: signature.id },
    ]);
  });
});
