import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../test/fakes/createFakeServices';
import {
  openBeforeCamera,
  pressButtonTwice,
  takeAndKeepPhoto,
  takePhoto,
  tapShutterPosition,
  waitForReview,
} from '../../../test/flows/capture';
import { flushEffects } from '../../../test/flushEffects';
import { delayNextPicture, listCameraFiles } from '../../../test/scenarios/cameraFiles';
import { readStoredRecord } from '../../../test/scenarios/readStoredRecord';
import { pressButton, pressControl } from '../../../test/userActions';

afterEach(() => jest.useRealTimers());

it('takes one picture on a double tap', async () => {
  const { services } = await openBeforeCamera();

  await pressButtonTwice('Take photo');

  await waitForReview();
  expect(services.camera.takePicture).toHaveBeenCalledTimes(1);
});

it('reports a capture that has not settled after 15 s', async () => {
  const { services } = await openBeforeCamera();
  const shutterButton = await screen.findByRole('button', { name: 'Take photo', disabled: false });
  await flushEffects();
  delayNextPicture(services);
  // Fake time starts after launch, whose WebCrypto calls it would overtake. React's task queues
  // and the intervals that are already running stay real.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setInterval', 'clearInterval'],
  });

  fireEvent.press(shutterButton);
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByRole('alert')).toHaveTextContent(/The photo was not taken/);
});

it('takes a photo after a failed capture', async () => {
  const { services } = await openBeforeCamera();
  services.camera.takePicture.mockRejectedValueOnce(new Error('Capture failed'));
  await pressButton('Take photo');
  await screen.findByRole('alert');

  await takePhoto();

  expect(screen.getByRole('heading', { name: 'Review Before photo' })).toBeOnTheScreen();
});

it('deletes a picture that arrives after the user has left', async () => {
  const { services } = await openBeforeCamera();
  const deliverPicture = delayNextPicture(services);
  await pressButton('Take photo');
  await pressButton('Back');

  await deliverPicture();

  await waitFor(() => expect(listCameraFiles(services)).toEqual([]));
});

it('reviews a picture that arrived while the app was in the background', async () => {
  const { services } = await openBeforeCamera();
  const deliverPicture = delayNextPicture(services);
  await pressButton('Take photo');

  await services.system.foregroundChanges.emitEvent(false);
  await deliverPicture();
  await services.system.foregroundChanges.emitEvent(true);

  await waitForReview();
  expect(screen.getByRole('button', { name: 'Keep' })).toBeEnabled();
});

it('unmounts the camera in the background', async () => {
  const { services } = await openBeforeCamera();
  await screen.findByTestId('camera-view');

  await services.system.foregroundChanges.emitEvent(false);

  expect(screen.queryByTestId('camera-view', { includeHiddenElements: true })).toBeNull();
});

it('mounts the camera once for a retake and two kept photos', async () => {
  const { services } = await openBeforeCamera();

  await takePhoto();
  await pressButton('Retake');
  await takePhoto();
  await pressButton('Keep and next');
  await takeAndKeepPhoto();

  // The fake camera lists its lenses at each mount.
  expect(services.camera.listLenses).toHaveBeenCalledTimes(1);
});

it('stores a Before and then a Progress photo in one visit', async () => {
  const { services, job } = await openBeforeCamera();

  await takePhoto();
  await pressButton('Keep and next');
  await pressControl('radio', 'Progress');
  await takeAndKeepPhoto();

  expect((await readStoredRecord(services, job.id)).photos).toMatchObject([
    { stamp: { kind: 'before' } },
    { stamp: { kind: 'progress', pairId: null } },
  ]);
});

it.each(['Retake', 'Keep'])(
  'stays in the review when a second tap 350 ms later hits %s',
  async (name) => {
    await openBeforeCamera();

    await tapShutterPosition('Take photo', 0);
    await tapShutterPosition(name, 350);

    expect(screen.getByRole('button', { name: 'Retake' })).toBeEnabled();
  },
);

describe.each([
  [
    'in the background',
    (services: FakeServices) => services.system.foregroundChanges.emitEvent(false),
  ],
  ['during review', takePhoto],
])('%s', (_name, leaveViewfinder) => {
  it('stops the motion sensors', async () => {
    const { services } = await openBeforeCamera();
    await waitFor(() => expect(services.motion.samples.listenerCount).toBe(1));

    await leaveViewfinder(services);

    expect(services.motion.samples.listenerCount).toBe(0);
  });
});

it('explains a camera that fails to mount', async () => {
  await openBeforeCamera();

  fireEvent(await screen.findByTestId('camera-view'), 'mountError');

  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
});

it('restarts a failed camera on Try again', async () => {
  await openBeforeCamera();
  fireEvent(await screen.findByTestId('camera-view'), 'mountError');

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});
