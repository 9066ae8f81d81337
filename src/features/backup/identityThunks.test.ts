import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createPartBytes, launchPhone, restoreBackupBytes } from '../../../test/scenarios/backups';
import { saveFirstJob, saveJob } from '../../../test/scenarios/JobScenario';
import { launchStore, setUpStore } from '../../../test/scenarios/launchStore';
import { generateKeyMaterial } from '../../crypto/keys';
import type { Services } from '../../services/Services';
import { readKeyMaterial, writeStoredKeys } from '../../storage/storedKeys';
import { replaceInvalidSigningKey } from '../../store/launchThunks';
import { selectKeyFingerprint, selectSession, selectSettings } from '../../store/sessionSlice';
import { updateSettings } from '../../store/settingsThunks';

async function createOldPhoneBackup() {
  const job = await saveFirstJob(createFakeServices());
  return {
    job,
    backup: await createPartBytes(job),
    keyFingerprint: selectKeyFingerprint(job.store.getState()),
  };
}

async function setUpNewPhone() {
  const services = createFakeServices();
  const store = await setUpStore(services, { businessName: 'Typed in Setup' });
  return { services, store, keyFingerprint: selectKeyFingerprint(store.getState()) };
}

async function readStoredSession(services: Services) {
  return selectSession((await launchStore(services)).getState());
}

describe('a phone that finished Setup and has sealed nothing', () => {
  it("adopts the backup's key and settings", async () => {
    const { backup, keyFingerprint } = await createOldPhoneBackup();
    const phone = await setUpNewPhone();
    await saveJob(phone.services, phone.store);

    await restoreBackupBytes(phone, backup);

    expect(await readStoredSession(phone.services)).toMatchObject({
      keyFingerprint,
      settings: { profile: { businessName: 'Ridgeline Roofing' }, earlierKeyFingerprints: [] },
    });
  });

  it('reports the adoption', async () => {
    const { backup } = await createOldPhoneBackup();

    const report = await restoreBackupBytes(await setUpNewPhone(), backup);

    expect(report).toMatchObject({ keyOutcome: 'adopted', hasAdoptedSettings: true });
  });

  it('seals the next photo of its own job with the adopted key', async () => {
    const { backup, keyFingerprint } = await createOldPhoneBackup();
    const phone = await setUpNewPhone();
    const job = await saveJob(phone.services, phone.store);
    await restoreBackupBytes(phone, backup);

    expect((await job.addPhoto()).stamp.keyFingerprint).toBe(keyFingerprint);
  });

  it('keeps its app lock on', async () => {
    const { backup } = await createOldPhoneBackup();
    const phone = await setUpNewPhone();
    await phone.store.dispatch(updateSettings({ isLockOn: true }));

    await restoreBackupBytes(phone, backup);

    expect(selectSettings(phone.store.getState()).isLockOn).toBe(true);
  });
});

it('keeps the key and settings of a phone that has sealed a photo, and lists the other key', async () => {
  const { backup, keyFingerprint } = await createOldPhoneBackup();
  const phone = await setUpNewPhone();
  await (await saveJob(phone.services, phone.store)).addPhoto();

  await restoreBackupBytes(phone, backup);

  expect(await readStoredSession(phone.services)).toMatchObject({
    keyFingerprint: phone.keyFingerprint,
    settings: {
      profile: { businessName: 'Typed in Setup' },
      earlierKeyFingerprints: [keyFingerprint],
    },
  });
});

describe('parts that are restored one at a time', () => {
  async function createTwoParts() {
    const { job, backup } = await createOldPhoneBackup();
    await job.store.dispatch(updateSettings({ signerName: 'Newer' }));
    return { olderPart: backup, newerPart: await createPartBytes(job), phone: await launchPhone() };
  }

  it.each([
    ['olderPart', 'newerPart'],
    ['newerPart', 'olderPart'],
  ] as const)('give the newer settings in the order %s, %s', async (firstName, secondName) => {
    const { phone, ...parts } = await createTwoParts();

    await restoreBackupBytes(phone, parts[firstName]);
    await restoreBackupBytes(phone, parts[secondName]);

    expect(selectSettings(phone.store.getState()).signerName).toBe('Newer');
  });

  it('keep settings that were edited in between', async () => {
    const { phone, olderPart, newerPart } = await createTwoParts();
    await restoreBackupBytes(phone, olderPart);
    await phone.store.dispatch(updateSettings({ signerName: 'Edited' }));

    await restoreBackupBytes(phone, newerPart);

    expect(selectSettings(phone.store.getState()).signerName).toBe('Edited');
  });
});

describe('a stored key pair that does not match', () => {
  async function launchWithMismatchedKey() {
    const services = createFakeServices();
    const { store } = await saveFirstJob(services);
    const { privateKey } = await generateKeyMaterial(services);
    await writeStoredKeys(services, { ...(await readKeyMaterial(services)), privateKey });
    return {
      store: await launchStore(services),
      keyFingerprint: selectKeyFingerprint(store.getState()),
    };
  }

  it('is detected at launch', async () => {
    const { store } = await launchWithMismatchedKey();

    expect(selectSession(store.getState()).status).toBe('signingKeyInvalid');
  });

  it('is listed as an earlier key after its replacement', async () => {
    const { store, keyFingerprint } = await launchWithMismatchedKey();

    await store.dispatch(replaceInvalidSigningKey());

    expect(selectSettings(store.getState()).earlierKeyFingerprints).toEqual([keyFingerprint]);
  });
});
