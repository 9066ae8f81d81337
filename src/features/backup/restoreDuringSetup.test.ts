import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createBackupBytes, restoreBackupBytes } from '../../../test/scenarios/backups';
import { saveFirstJob, saveJob } from '../../../test/scenarios/JobScenario';
import { launchStore, setUpStore } from '../../../test/scenarios/launchStore';
import { readStoredRecord } from '../../../test/scenarios/readStoredRecord';
import { loadImageUri } from '../../store/imageThunks';
import { selectJobSummaries } from '../../store/jobListSlice';
import { selectKeyFingerprint, selectSession, selectSettings } from '../../store/sessionSlice';
import { verifyQrText } from '../verify/verifyQrText';

async function launchPhone(services = createFakeServices()) {
  return { services, store: await launchStore(services) };
}

/** Launches a phone that has one job and has lost its settings. */
async function launchWithoutSettings() {
  const services = createFakeServices();
  const { store } = await saveFirstJob(services);
  services.keyValueStore.values.clear();
  return {
    ...(await launchPhone(services)),
    keyFingerprint: selectKeyFingerprint(store.getState()),
  };
}

/** Restores two jobs onto a new phone, and fails the commit of the second. */
async function interruptRestore() {
  const job = await saveFirstJob(createFakeServices());
  await saveJob(job.services, job.store);
  const backup = await createBackupBytes(job);
  const phone = await launchPhone();
  const { fileSystem } = phone.services;
  const moveFile = fileSystem.moveFile.bind(fileSystem);
  jest
    .spyOn(fileSystem, 'moveFile')
    .mockImplementationOnce(moveFile)
    .mockRejectedValueOnce(new Error('EIO'));
  await restoreBackupBytes(phone, backup).catch(() => null);
  return { job, backup, relaunchedPhone: await launchPhone(phone.services) };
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
    const job = await saveFirstJob(createFakeServices());
    await job.addPhotoPair();
    const { qrText } = await job.issueCertificate();
    const phone = await launchPhone();

    await restoreBackupBytes(phone, await createBackupBytes(job));

    expect(await phone.store.dispatch(verifyQrText(qrText))).toMatchObject({
      status: 'matched',
      isRestored: false,
    });
  });

  it("restores a photo's bytes", async () => {
    const job = await saveFirstJob(createFakeServices());
    const image = { bytes: Uint8Array.of(0xff, 0xd8, 0xff), widthPx: 4, heightPx: 3 };
    const { filePath } = await job.addPhoto({ image });
    const phone = await launchPhone();

    await restoreBackupBytes(phone, await createBackupBytes(job));

    expect(await phone.store.dispatch(loadImageUri(filePath))).toBe('data:image/jpeg;base64,/9j/');
  });

  it("stores the backup's signing key, business details and time", async () => {
    const job = await saveFirstJob(createFakeServices());
    const phone = await launchPhone();

    await restoreBackupBytes(phone, await createBackupBytes(job));

    expect(selectSession((await launchStore(phone.services)).getState())).toMatchObject({
      keyFingerprint: selectKeyFingerprint(job.store.getState()),
      settings: {
        profile: { businessName: 'Ridgeline Roofing' },
        lastBackupAtUtc: '2027-03-01T15:00:00.000Z',
      },
    });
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

    const report = await restoreBackupBytes(await launchPhone(), await createBackupBytes(job));

    expect(report).toMatchObject({
      jobs: [{ id: job.id, outcome: 'added' }],
      omittedEntryCount: 2,
    });
  });

  it('creates no keys when the jobs do not fit', async () => {
    const backup = await createBackupBytes(await saveFirstJob(createFakeServices()));
    const phone = await launchPhone();
    phone.services.fileSystem.freeByteCount = 10_000_001;

    await expect(restoreBackupBytes(phone, backup)).rejects.toThrow('free bytes');

    expect(phone.services.secureStore.values.size).toBe(0);
  });
});

describe('after an interruption', () => {
  it('relaunches into Setup', async () => {
    const { relaunchedPhone } = await interruptRestore();

    expect(selectSession(relaunchedPhone.store.getState()).status).toBe('needsSetup');
  });

  it('adds the remaining jobs when run again', async () => {
    const { backup, relaunchedPhone } = await interruptRestore();

    const { jobs } = await restoreBackupBytes(relaunchedPhone, backup);

    expect(jobs).toMatchObject([{ outcome: 'kept' }, { outcome: 'added' }]);
  });

  it("ends with the backup's signing key when run again", async () => {
    const { job, backup, relaunchedPhone } = await interruptRestore();

    await restoreBackupBytes(relaunchedPhone, backup);

    expect(selectKeyFingerprint(relaunchedPhone.store.getState())).toBe(
      selectKeyFingerprint(job.store.getState()),
    );
  });
});

describe('on a phone with jobs and lost settings', () => {
  async function restoreOtherJob() {
    const backup = await createBackupBytes(await saveFirstJob(createFakeServices()));
    const phone = await launchWithoutSettings();
    await restoreBackupBytes(phone, backup);
    return { state: phone.store.getState(), previousKeyFingerprint: phone.keyFingerprint };
  }

  it("keeps the phone's signing key", async () => {
    const { state, previousKeyFingerprint } = await restoreOtherJob();

    expect(selectKeyFingerprint(state)).toBe(previousKeyFingerprint);
  });

  it('lists the jobs of both', async () => {
    const { state } = await restoreOtherJob();

    expect(selectJobSummaries(state)).toHaveLength(2);
  });

  it("records no backup time, because the backup lacks the phone's own job", async () => {
    const { state } = await restoreOtherJob();

    expect(selectSettings(state).lastBackupAtUtc).toBeNull();
  });
});

it('sets no last backup date from a backup of a date range', async () => {
  const job = await saveFirstJob(createFakeServices());
  const backup = await createBackupBytes(job, { fromDate: '2027-03-01', toDate: '2027-03-01' });
  const phone = await launchPhone();

  await restoreBackupBytes(phone, backup);

  expect(selectSettings(phone.store.getState()).lastBackupAtUtc).toBeNull();
});
