import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  backUpJobs,
  createBackupBytes,
  createTransferParts,
  launchPhone,
  movePickedDirectory,
  openPickedDirectory,
  restoreBackupBytes,
  restorePickedDirectory,
} from '../../../test/scenarios/backups';
import { saveFirstJob, saveJob } from '../../../test/scenarios/JobScenario';
import { launchStore, setUpStore } from '../../../test/scenarios/launchStore';
import { readStoredRecord } from '../../../test/scenarios/readStoredRecord';
import { saveSealedJob } from '../../../test/scenarios/saveSealedJob';
import { MS_PER_DAY } from '../../domain/time';
import { selectJobSummaries } from '../../store/jobListSlice';
import { selectKeyFingerprint, selectSession } from '../../store/sessionSlice';
import { verifyQrText } from '../verify/verifyQrText';
import { applyBackup, listDefaultJobIds } from './applyBackup';

/** Restores two jobs, in a part each, onto a new phone, and fails the commit of the second. */
async function interruptRestore() {
  const job = await saveFirstJob(createFakeServices());
  await backUpJobs(job);
  await saveJob(job.services, job.store);
  await backUpJobs(job);
  const phone = await launchPhone();
  await movePickedDirectory(job.services, phone.services);
  const { fileSystem } = phone.services;
  const moveFile = fileSystem.moveFile.bind(fileSystem);
  const spy = jest
    .spyOn(fileSystem, 'moveFile')
    .mockImplementation((sourceUri, destinationUri) =>
      sourceUri.includes(job.id)
        ? Promise.reject(new Error('EIO'))
        : moveFile(sourceUri, destinationUri),
    );
  await Promise.allSettled([restorePickedDirectory(phone)]);
  spy.mockRestore();
  return { job, relaunchedPhone: await launchPhone(phone.services) };
}

describe('on a new phone', () => {
  it('restores a certified job without changing a value', async () => {
    const job = await saveFirstJob(createFakeServices());
    const photo = await job.addPhoto({ kind: 'unexpected', reading: await job.addReading() });
    await job.addPhotoPair();
    await job.addChangeOrder({ description: '  Rotten deck  ' }, [photo.id]);
    await job.signPendingChangeOrders();
    await job.issueCertificate();
    const phone = await launchPhone();

    await restoreBackupBytes(phone, await createBackupBytes(job));

    expect(await readStoredRecord(phone.services, job.id)).toEqual(await job.loadRecord());
  });

  it('verifies a restored certificate as its own', async () => {
    const { job, certificate } = await saveSealedJob();
    const phone = await launchPhone();

    await restoreBackupBytes(phone, await createBackupBytes(job));

    expect(await phone.store.dispatch(verifyQrText(certificate.qrText))).toMatchObject({
      status: 'matched',
      isRestored: false,
    });
  });

  it("stores the backup's signing key and business details", async () => {
    const job = await saveFirstJob(createFakeServices());
    const phone = await launchPhone();

    await restoreBackupBytes(phone, await createBackupBytes(job));

    expect(selectSession((await launchStore(phone.services)).getState())).toMatchObject({
      keyFingerprint: selectKeyFingerprint(job.store.getState()),
      settings: { profile: { businessName: 'Ridgeline Roofing' } },
    });
  });

  it('continues the set without copying the restored jobs again', async () => {
    const { services, job } = await saveSealedJob();
    await backUpJobs(job);
    const phone = await launchPhone();
    await movePickedDirectory(services, phone.services);
    await restorePickedDirectory(phone);

    expect(await backUpJobs(phone)).toMatchObject({ jobCount: 0, missingPartCount: 0 });
  });

  it('replaces keys that an earlier install left without data', async () => {
    const job = await saveFirstJob(createFakeServices());
    const services = createFakeServices();
    await setUpStore(services);
    services.keyValueStore.values.clear();
    const phone = await launchPhone(services);

    await restoreBackupBytes(phone, await createBackupBytes(job));

    expect(selectKeyFingerprint(phone.store.getState())).toBe(
      selectKeyFingerprint(job.store.getState()),
    );
  });

  it('restores the rest of a backup that omits a record and a photo', async () => {
    const services = createFakeServices();
    const corruptJob = await saveFirstJob(services);
    const job = await saveJob(services, corruptJob.store);
    await services.fileSystem.corruptFile(`records/${corruptJob.id}.1`);
    await services.fileSystem.corruptFile((await job.addPhoto()).filePath);

    const { jobs } = await restoreBackupBytes(await launchPhone(), await createBackupBytes(job));

    expect(jobs).toMatchObject([
      { id: job.id, outcome: 'added', damagedItems: [{ type: 'photo' }] },
    ]);
  });

  it('creates no keys when the jobs do not fit', async () => {
    const backup = await createBackupBytes(await saveFirstJob(createFakeServices()));
    const phone = await launchPhone();
    phone.services.fileSystem.freeByteCount = 10_000_001;

    await expect(restoreBackupBytes(phone, backup)).rejects.toThrow('free bytes');

    expect(phone.services.secureStore.values.size).toBe(0);
  });

  it('stays in Setup after a job from another phone', async () => {
    const parts = await createTransferParts(await saveFirstJob(createFakeServices()));
    const phone = await launchPhone();

    await restoreBackupBytes(phone, ...parts);

    expect(selectSession(phone.store.getState()).status).toBe('needsSetup');
  });
});

describe('after an interruption', () => {
  it('relaunches into Setup', async () => {
    const { relaunchedPhone } = await interruptRestore();

    expect(selectSession(relaunchedPhone.store.getState()).status).toBe('needsSetup');
  });

  it('adds the remaining jobs when run again', async () => {
    const { relaunchedPhone } = await interruptRestore();

    const { jobs } = await restorePickedDirectory(relaunchedPhone);

    expect(jobs).toMatchObject([{ outcome: 'unchanged' }, { outcome: 'added' }]);
  });

  it('reads only the unfinished part when run again', async () => {
    const { relaunchedPhone } = await interruptRestore();
    const backup = await openPickedDirectory(relaunchedPhone);
    const openReader = relaunchedPhone.services.filePicker.openReader.mockClear();

    await relaunchedPhone.store.dispatch(applyBackup(backup, listDefaultJobIds(backup)));

    expect(openReader).toHaveBeenCalledTimes(1);
  });

  it('reads both parts when run again a day later', async () => {
    const { relaunchedPhone } = await interruptRestore();
    relaunchedPhone.services.clock.advanceTime(MS_PER_DAY);
    const backup = await openPickedDirectory(relaunchedPhone);
    const openReader = relaunchedPhone.services.filePicker.openReader.mockClear();

    await relaunchedPhone.store.dispatch(applyBackup(backup, listDefaultJobIds(backup)));

    expect(openReader).toHaveBeenCalledTimes(2);
  });

  it("ends with the backup's signing key when run again", async () => {
    const { job, relaunchedPhone } = await interruptRestore();

    await restorePickedDirectory(relaunchedPhone);

    expect(selectKeyFingerprint(relaunchedPhone.store.getState())).toBe(
      selectKeyFingerprint(job.store.getState()),
    );
  });
});

describe('on a phone with sealed work and lost settings', () => {
  async function restoreOtherJob() {
    const backup = await createBackupBytes(await saveFirstJob(createFakeServices()));
    const { services, store } = await saveSealedJob();
    services.keyValueStore.values.clear();
    const phone = await launchPhone(services);
    await restoreBackupBytes(phone, backup);
    return {
      state: phone.store.getState(),
      previousKeyFingerprint: selectKeyFingerprint(store.getState()),
    };
  }

  it("keeps the phone's signing key", async () => {
    const { state, previousKeyFingerprint } = await restoreOtherJob();

    expect(selectKeyFingerprint(state)).toBe(previousKeyFingerprint);
  });

  it('lists the jobs of both', async () => {
    const { state } = await restoreOtherJob();

    expect(selectJobSummaries(state)).toHaveLength(2);
  });
});
