import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  createBackupBytes,
  launchPhone,
  openBackupBytes,
  type RunningApp,
} from '../../../test/scenarios/backups';
import { flipEntryBit } from '../../../test/scenarios/editedBackups';
import { saveFirstJob, saveJob } from '../../../test/scenarios/JobScenario';
import type { Bytes } from '../../domain/bytes';
import { listDefaultJobIds } from './applyBackup';
import { checkBackupForLockedData, deleteLockedData } from './lockedDataThunks';

/** A phone without its key. It has two jobs, of which the backup has the first. */
async function setUpLockedPhone() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const photo = await job.addPhoto();
  const backup = await createBackupBytes(job);
  await saveJob(services, job.store);
  const storedKeys = new Map(services.secureStore.values);
  services.secureStore.values.clear();
  return { phone: await launchPhone(services), backup, photo, storedKeys };
}

async function checkBackupBytes(phone: RunningApp, bytes: Bytes) {
  const backup = await openBackupBytes(phone, bytes);
  return phone.store.dispatch(checkBackupForLockedData(backup, listDefaultJobIds(backup)));
}

it('counts the locked jobs that the backup lacks', async () => {
  const { phone, backup } = await setUpLockedPhone();

  expect(await checkBackupBytes(phone, backup)).toEqual({
    lockedJobCount: 2,
    lostJobCount: 1,
    lostFileCount: 0,
    damagedEntryCount: 0,
  });
});

it('counts the three files of a photo that was taken after the backup', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const backup = await createBackupBytes(job);
  await job.addPhoto();
  services.secureStore.values.clear();

  const check = await checkBackupBytes(await launchPhone(services), backup);

  expect(check.lostFileCount).toBe(3);
});

it('counts a damaged photo', async () => {
  const { phone, backup, photo } = await setUpLockedPhone();

  const check = await checkBackupBytes(phone, await flipEntryBit(backup, photo.filePath));

  expect(check.damagedEntryCount).toBe(1);
});

it('deletes nothing while it checks', async () => {
  const { phone, backup } = await setUpLockedPhone();
  const previousUris = phone.services.fileSystem.listUris('file:///documents/');

  await checkBackupBytes(phone, backup);

  expect(phone.services.fileSystem.listUris('file:///documents/')).toEqual(previousUris);
});

it('refuses the deletion once the key is back', async () => {
  const { phone, storedKeys } = await setUpLockedPhone();
  phone.services.secureStore.values = storedKeys;

  await expect(phone.store.dispatch(deleteLockedData())).rejects.toThrow('has keys again');
});
