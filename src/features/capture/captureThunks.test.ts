import { buildShutterValues } from '../../../test/builders/buildPhoto';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { delayNextPicture, listCameraFiles } from '../../../test/scenarios/cameraFiles';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { capturePhoto, keepPhoto, type PhotoTarget } from './captureThunks';

async function setUpCapture(overrides: Partial<PhotoTarget> = {}) {
  const services = createFakeServices();
  const { id, store } = await saveFirstJob(services);
  const target: PhotoTarget = { jobId: id, kind: 'progress', pairId: null, ...overrides };
  const thunk = capturePhoto(services.camera, target, buildShutterValues());
  return { services, store, startCapture: () => store.dispatch(thunk) };
}

afterEach(() => jest.useRealTimers());

it('deletes a picture that arrives after the timeout', async () => {
  const { services, startCapture } = await setUpCapture();
  const deliverPicture = delayNextPicture(services);
  jest.useFakeTimers();
  const capture = startCapture();
  jest.advanceTimersByTime(15_000);
  await expect(capture).rejects.toThrow('timed out');

  await deliverPicture();

  expect(listCameraFiles(services)).toEqual([]);
});

it('deletes a picture that cannot be read', async () => {
  const { services, startCapture } = await setUpCapture();
  jest.spyOn(services.fileSystem, 'readFile').mockRejectedValueOnce(new Error('EIO'));

  await expect(startCapture()).rejects.toThrow('EIO');

  expect(listCameraFiles(services)).toEqual([]);
});

it('refuses a second photo with the same photoId', async () => {
  const { store, startCapture } = await setUpCapture({ photoId: 'photo-1' });
  await store.dispatch(keepPhoto(await startCapture()));

  await expect(store.dispatch(keepPhoto(await startCapture()))).rejects.toThrow(
    'Photo photo-1 is already stored',
  );
});

it('refuses an After photo whose Before photo is not in the job', async () => {
  const { store, startCapture } = await setUpCapture({ kind: 'after', pairId: 'pair-1' });

  await expect(store.dispatch(keepPhoto(await startCapture()))).rejects.toThrow(
    'has no Before photo',
  );
});
