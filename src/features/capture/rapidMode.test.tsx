import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeJpeg } from '../../../test/fakes/fakeJpeg';
import {
  openBeforeCamera,
  takePhoto,
  tapShutterPosition,
  turnOnRapidMode,
} from '../../../test/flows/capture';
import { renderApp } from '../../../test/renderApp';
import { delayNextPicture, listCameraFiles } from '../../../test/scenarios/cameraFiles';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { readStoredRecord } from '../../../test/scenarios/readStoredRecord';
import { pressButton, pressControl } from '../../../test/userActions';
import { getCaptureUrl, getUnexpectedCaptureUrl } from '../../common/navigation/captureUrls';
import type { Bytes } from '../../domain/bytes';

async function openRapidCamera() {
  const { services, job } = await openBeforeCamera();
  await turnOnRapidMode();
  const readPhotos = async () => (await readStoredRecord(services, job.id)).photos;
  return { services, job, readPhotos };
}

/** Leaves the next save pending until the returned function is called. */
function delayNextSave({ images }: FakeServices) {
  let resolveResize: (bytes: Bytes) => void;
  images.resizeJpeg.mockReturnValueOnce(new Promise((resolve) => (resolveResize = resolve)));
  return () =>
    act(() => {
      resolveResize(createFakeJpeg());
      return Promise.resolve();
    });
}

async function pressShutter(pressCount: number) {
  for (let index = 0; index < pressCount; index++) await pressButton('Take photo');
}

function waitForJobScreen() {
  return screen.findByRole('button', { name: 'Add Before' });
}

it('stores 40 photos in 44 taps, from the job list and back to the job', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services, { clientName: 'Dana Whitfield' });
  await renderApp({ services });
  const press = jest.spyOn(userEvent, 'press');

  await pressButton(/^Dana Whitfield/);
  await pressButton('Add Before');
  await turnOnRapidMode();
  await pressShutter(40);
  await pressButton('Done');

  await waitForJobScreen();
  expect(press).toHaveBeenCalledTimes(44);
  expect((await readStoredRecord(services, job.id)).photos).toHaveLength(40);
}, 120_000);

it('is still on after a restart', async () => {
  const { services, job } = await openRapidCamera();
  screen.unmount();

  await renderApp({ services, url: getCaptureUrl(job.id, 'before') });

  expect(await screen.findByRole('switch', { name: 'Rapid mode' })).toBeChecked();
});

it('does not apply to the photo of an unexpected item', async () => {
  const { services, job } = await openRapidCamera();
  screen.unmount();
  await renderApp({ services, url: getUnexpectedCaptureUrl(job.id, services.crypto.randomUUID()) });

  await takePhoto();

  expect(screen.getByRole('button', { name: 'Keep' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Keep and next' })).not.toBeOnTheScreen();
});

it('takes two photos, each with a tick, for two taps 350 ms apart', async () => {
  const { services } = await openRapidCamera();

  await tapShutterPosition('Take photo', 0);
  await tapShutterPosition('Take photo', 350);

  await screen.findByRole('button', { name: '2 photos saved' });
  expect(services.haptics.playTick).toHaveBeenCalledTimes(2);
});

it('counts only the photos that a restart would find', async () => {
  const { services, readPhotos } = await openRapidCamera();
  await pressShutter(1);
  await screen.findByRole('button', { name: '1 photo saved', busy: false });
  delayNextSave(services);

  await pressShutter(1);

  expect(
    await screen.findByRole('button', { name: '1 photo saved', busy: true }),
  ).toBeOnTheScreen();
  expect(await readPhotos()).toHaveLength(1);
});

it('removes only the last photo on Undo', async () => {
  const { readPhotos } = await openRapidCamera();
  await pressShutter(1);
  await pressControl('radio', 'Progress');
  await pressShutter(1);

  await pressButton('Undo last photo');

  await screen.findByRole('button', { name: '1 photo saved' });
  expect(await readPhotos()).toMatchObject([{ stamp: { kind: 'before' } }]);
});

it('disables the shutter while three photos are unsaved', async () => {
  const { services } = await openRapidCamera();
  delayNextSave(services);

  await pressShutter(3);

  expect(await screen.findByRole('button', { name: 'Take photo', busy: false })).toBeDisabled();
});

it.each([
  ['saved', delayNextSave],
  ['captured', delayNextPicture],
])('delays Back until the last photo is %s', async (_stage, delayPhoto) => {
  const { services, readPhotos } = await openRapidCamera();
  const resumePhoto = delayPhoto(services);
  await pressShutter(1);

  await pressButton('Back');
  await screen.findByText('Saving…');
  await resumePhoto();

  await waitForJobScreen();
  expect(await readPhotos()).toHaveLength(1);
});

describe('after a failed save', () => {
  async function failSave() {
    const context = await openRapidCamera();
    context.services.images.resizeJpeg.mockRejectedValueOnce(new Error('Out of memory'));
    await pressShutter(1);
    await screen.findByText('1 photo is not saved');
    return context;
  }

  it('stores the photo on Try again', async () => {
    const { readPhotos } = await failSave();

    await pressButton('Try again');

    await screen.findByRole('button', { name: '1 photo saved' });
    expect(await readPhotos()).toHaveLength(1);
  });

  it('asks before Back discards the photo', async () => {
    await failSave();

    await pressButton('Back');

    expect(screen.getByText('Discard 1 unsaved photo?')).toBeOnTheScreen();
  });

  it('deletes the plaintext file and leaves on Discard', async () => {
    const { services } = await failSave();
    await pressButton('Back');

    await pressButton('Discard');

    await waitForJobScreen();
    await waitFor(() => expect(listCameraFiles(services)).toEqual([]));
  });
});
