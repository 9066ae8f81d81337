import { buildShutterValues } from '../../../test/builders/buildPhoto';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { delayNextPicture, listCameraFiles } from '../../../test/scenarios/cameraFiles';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import type { PhotoTarget } from '../../store/newPhotoThunks';
import { capturePhoto } from './captureThunks';

async function setUpCapture() {
  const services = createFakeServices();
  const { id, store } = await saveFirstJob(services);
  const target: PhotoTarget = { jobId: id, kind: 'progress', pairId: null };
  const thunk = capturePhoto(services.camera, target, buildShutterValues());
  return { services, startCapture: () => store.dispatch(thunk) };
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
