import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  createBackupBytes,
  launchPhone,
  loadStatus,
  restoreBackupBytes,
} from '../../../test/scenarios/backups';
import { saveFirstJob, saveJob } from '../../../test/scenarios/JobScenario';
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

describe('backups of two earlier phones, restored one at a time', () => {
  async function createBackups() {
    const phone = await launchPhone();
    phone.services.clock.advanceTime(400 * MS_PER_DAY);
    return {
      phone,
      older: await createPhoneBackup('Old bank', 0),
      newer: await createPhoneBackup('New bank', 300),
    };
  }

  it.each([
    ['older', 'newer'],
    ['newer', 'older'],
  ] as const)(
    'give the newer key and settings in the order %s, %s',
    async (firstName, secondName) => {
      const { phone, ...backups } = await createBackups();

      await restoreBackupBytes(phone, backups[firstName].bytes);
      await restoreBackupBytes(phone, backups[secondName].bytes);

      expect(selectSession(phone.store.getState())).toMatchObject({
        keyFingerprint: backups.newer.keyFingerprint,
        settings: {
          paymentInstructions: 'New bank',
          earlierKeyFingerprints: [backups.older.keyFingerprint],
        },
      });
    },
  );

  it('leave the older key on a phone that has sealed with it', async () => {
    const { phone, older, newer } = await createBackups();
    await restoreBackupBytes(phone, older.bytes);
    await (await saveJob(phone.services, phone.store)).addPhoto();

    await restoreBackupBytes(phone, newer.bytes);

    expect(selectKeyFingerprint(phone.store.getState())).toBe(older.keyFingerprint);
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

  expect(await store.dispatch(pickBackup('directory'))).toBeNull();
});
