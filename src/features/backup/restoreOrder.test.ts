import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  createBackupBytes,
  launchPhone,
  loadStatus,
  restoreBackupBytes,
} from '../../../test/scenarios/backups';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { setUpStore } from '../../../test/scenarios/launchStore';
import { MS_PER_DAY } from '../../domain/time';
import { deleteJob } from '../../store/jobThunks';
import { replaceInvalidSigningKey } from '../../store/launchThunks';
import { selectKeyFingerprint, selectSession, selectSettings } from '../../store/sessionSlice';
import { updateSettings } from '../../store/settingsThunks';
import { pickBackup } from './restoreThunks';

async function createPhoneBackup(paymentInstructions: string, elapsedDayCount: number) {
  const services = createFakeServices();
  services.clock.advanceTime(elapsedDayCount * MS_PER_DAY);
  const job = await saveFirstJob(services);
  await job.addPhoto();
  await job.store.dispatch(updateSettings({ paymentInstructions }));
  const keyFingerprint = selectKeyFingerprint(job.store.getState());
  return { services, job, keyFingerprint, bytes: await createBackupBytes(job) };
}

describe("a restored phone that then restores a colleague's newer backup", () => {
  async function restoreBothBackups() {
    const phone = await launchPhone();
    const owner = await createPhoneBackup('Own bank', 0);
    const colleague = await createPhoneBackup('Other bank', 5);
    await restoreBackupBytes(phone, owner.bytes);
    await restoreBackupBytes(phone, colleague.bytes);
    return { phone, owner, colleague };
  }

  it('keeps its key and settings, and lists the other fingerprint', async () => {
    const { phone, owner, colleague } = await restoreBothBackups();

    expect(selectSession(phone.store.getState())).toMatchObject({
      keyFingerprint: owner.keyFingerprint,
      settings: {
        paymentInstructions: 'Own bank',
        earlierKeyFingerprints: [colleague.keyFingerprint],
      },
    });
  });

  it('continues its own set', async () => {
    const { phone, owner } = await restoreBothBackups();

    const { backupSet } = await loadStatus(owner.job);
    expect(await loadStatus(phone)).toMatchObject({ backupSet: { salt: backupSet?.salt } });
  });
});

it('continues the newer of two sets that are restored oldest first', async () => {
  const { job, bytes } = await createPhoneBackup('', 0);
  const newerBytes = await createBackupBytes(job);
  const phone = await launchPhone();

  await restoreBackupBytes(phone, bytes);
  await restoreBackupBytes(phone, newerBytes);

  expect((await loadStatus(phone)).backupSet?.salt).toBe((await loadStatus(job)).backupSet?.salt);
});

it('restores the settings after Setup was repeated with the same key', async () => {
  const { services, bytes } = await createPhoneBackup('Zelle', 0);
  await services.keyValueStore.clear();
  const store = await setUpStore(services);

  await restoreBackupBytes({ services, store }, bytes);

  expect(selectSettings(store.getState()).paymentInstructions).toBe('Zelle');
});

it('keeps newer settings when a restore brings back a replaced key', async () => {
  const { services, job, bytes } = await createPhoneBackup('Old bank', 0);
  await job.store.dispatch(updateSettings({ paymentInstructions: 'New bank' }));
  await job.store.dispatch(replaceInvalidSigningKey());

  await restoreBackupBytes({ services, store: job.store }, bytes);

  expect(selectSettings(job.store.getState()).paymentInstructions).toBe('New bank');
});

it('keeps the key of a phone whose jobs were backed up and deleted', async () => {
  const { job, keyFingerprint } = await createPhoneBackup('', 0);
  await job.store.dispatch(deleteJob(job.id));

  await restoreBackupBytes(job, (await createPhoneBackup('', 1)).bytes);

  expect(selectKeyFingerprint(job.store.getState())).toBe(keyFingerprint);
});

it('opens no picker for someone who fails the prompt on a phone that lost its settings', async () => {
  const { services } = await createPhoneBackup('', 0);
  await services.keyValueStore.clear();
  services.appLock.hasPasscode.mockResolvedValue(true);
  services.appLock.authenticate.mockResolvedValue(false);
  const { store } = await launchPhone(services);

  await store.dispatch(pickBackup('directory'));

  expect(services.filePicker.pickDirectory).not.toHaveBeenCalled();
});
