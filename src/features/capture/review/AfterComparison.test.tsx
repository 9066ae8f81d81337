import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { createImagingServices } from '../../../../test/fakes/createImagingServices';
import { keepReviewedPhoto, openAfterCamera, takePhoto } from '../../../../test/flows/capture';
import { createScenePhoto } from '../../../../test/images/scenePhotos';
import { readStoredRecord } from '../../../../test/scenarios/readStoredRecord';
import { pressControl } from '../../../../test/userActions';

const IMAGING_TIMEOUT = { timeout: 20_000 };

/** Opens the After camera, aimed `yawDeg` to the right of the Before photo. */
async function openSceneCamera(yawDeg = 0) {
  const services = createImagingServices();
  await openAfterCamera({ image: await createScenePhoto() }, services);
  const uri = `${services.fileSystem.cacheDirectoryUri}Camera/after.jpg`;
  const { bytes, ...size } = await createScenePhoto({ yawDeg });
  await services.fileSystem.writeFile(uri, bytes);
  services.camera.takePicture.mockResolvedValueOnce({ ...size, uri });
}

it.each([
  [0, 'Lines up'],
  [4, 'Aim a little left'],
])('for an After that is aimed %i° to the right shows "%s"', async (yawDeg, expectedText) => {
  await openSceneCamera(yawDeg);

  await takePhoto();

  expect(await screen.findByText(expectedText, {}, IMAGING_TIMEOUT)).toBeOnTheScreen();
});

describe('while the estimate is pending', () => {
  async function openReview() {
    const { services, job } = await openAfterCamera();
    services.images.loadSkia.mockReturnValue(new Promise(noop));
    await takePhoto();
    return { services, job };
  }

  it('shows the After against its Before', async () => {
    await openReview();

    expect(await screen.findByRole('img', { name: 'Before photo' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'The photo you took' })).toBeOnTheScreen();
  });

  it('stores the After on Keep', async () => {
    const { services, job } = await openReview();

    await keepReviewedPhoto();

    expect((await readStoredRecord(services, job.id)).photos).toHaveLength(2);
  });
});

it('replaces the overlay with the outline in Outline mode', async () => {
  await openSceneCamera();

  await pressControl('switch', 'Outline');

  await screen.findByRole('img', { name: 'Before photo outline' }, IMAGING_TIMEOUT);
  expect(screen.queryByRole('img', { name: 'Before photo overlay' })).not.toBeOnTheScreen();
});
