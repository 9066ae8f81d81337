import { createFakeServices } from '../../test/fakes/createFakeServices';
import { saveFirstJob } from '../../test/scenarios/JobScenario';
import { getUnlockedStorage, setUpStore } from '../../test/scenarios/launchStore';
import { loadImageUri } from '../store/imageThunks';
import { writeEncryptedFile } from './encryptedFiles';

it.each([
  { byteCount: 1000, expectedReadCount: 2 },
  { byteCount: 10_000_000, expectedReadCount: 3 },
])(
  'reads $expectedReadCount times for two images of $byteCount bytes and one repeat',
  async ({ byteCount, expectedReadCount }) => {
    const services = createFakeServices();
    const store = await setUpStore(services);
    const storage = getUnlockedStorage(store);
    await writeEncryptedFile(storage, { path: 'first', bytes: new Uint8Array(byteCount) });
    await writeEncryptedFile(storage, { path: 'second', bytes: new Uint8Array(byteCount) });
    const readFileSpy = jest.spyOn(services.fileSystem, 'readFile');

    await store.dispatch(loadImageUri('first'));
    await store.dispatch(loadImageUri('second'));
    await store.dispatch(loadImageUri('first'));

    expect(readFileSpy).toHaveBeenCalledTimes(expectedReadCount);
  },
);

it('leaves the Redux state unchanged when an image loads', async () => {
  const job = await saveFirstJob(createFakeServices());
  const photo = await job.addPhoto();
  const previousState = job.store.getState();

  await job.store.dispatch(loadImageUri(photo.thumbnailFilePath));

  expect(job.store.getState()).toBe(previousState);
});
