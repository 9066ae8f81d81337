import { createFakeServices } from '../../test/fakes/createFakeServices';
import { saveFirstJob } from '../../test/scenarios/JobScenario';
import { setUpStore } from '../../test/scenarios/launchStore';
import { selectKeyFingerprint } from '../store/sessionSlice';
import { AppStorage } from './AppStorage';
import { KeyReadError, StorageFullError } from './storageErrors';

it('refuses to create keys over job data', async () => {
  const services = createFakeServices();
  await saveFirstJob(services);
  services.secureStore.values.clear();

  await expect(new AppStorage(services).createKeys()).rejects.toThrow('job data exists');
});

it('refuses to create keys on a full disk, where Android would drop them', async () => {
  const services = createFakeServices();
  services.fileSystem.freeByteCount = 0;

  await expect(new AppStorage(services).createKeys()).rejects.toThrow(StorageFullError);
});

it('treats an unparsable key value as a failed read', async () => {
  const services = createFakeServices();
  await services.secureStore.setItem('keys', 'corrupt');

  await expect(new AppStorage(services).loadKeys()).rejects.toThrow(KeyReadError);
});

it('keeps the keys when Setup runs again after settings were lost', async () => {
  const services = createFakeServices();
  const firstStore = await setUpStore(services);
  services.keyValueStore.values.clear();

  const secondStore = await setUpStore(services);

  expect(selectKeyFingerprint(secondStore.getState())).toBe(
    selectKeyFingerprint(firstStore.getState()),
  );
});

it('runs the next task after one rejects', async () => {
  const storage = new AppStorage(createFakeServices());

  const results = await Promise.allSettled([
    storage.enqueueTask(() => Promise.reject(new Error('Write failed'))),
    storage.enqueueTask(() => Promise.resolve()),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
