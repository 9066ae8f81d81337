import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  aimPhone,
  keepReviewedPhoto,
  openAfterCamera,
  openBeforeCamera,
  reportFix,
  takeAndKeepPhoto,
} from '../../../test/flows/capture';
import { renderApp } from '../../../test/renderApp';
import { delayNextPicture } from '../../../test/scenarios/cameraFiles';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { readStoredRecord } from '../../../test/scenarios/readStoredRecord';
import { pressButton, pressControl } from '../../../test/userActions';

async function openCaptureUrl(query: string) {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await renderApp({ services, url: `/jobs/${job.id}/capture?${query}` });
  return { services, job };
}

it('seals a Before photo in four taps from the job list', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services, { clientName: 'Dana Whitfield' });
  await renderApp({ services });

  await pressButton(/^Dana Whitfield/);
  await pressButton('Add Before');
  await pressButton('Take photo');
  await pressButton('Keep');

  await screen.findByRole('heading', { name: 'Dana Whitfield' });
  expect((await readStoredRecord(services, job.id)).photos).toMatchObject([
    { stamp: { kind: 'before' }, seal: { sealHash: expect.stringMatching(/^[0-9a-f]{64}$/) } },
  ]);
});

it('seals the values at the shutter press, not those when the picture arrives', async () => {
  const { services, job } = await openBeforeCamera();
  const deliverPicture = delayNextPicture(services);
  await reportFix(services, { lat: 40 });
  await aimPhone(services, { headingDeg: 120 });
  await pressButton('Zoom in');

  await pressButton('Take photo');
  services.clock.advanceTime(900);
  await reportFix(services, { lat: 41 });
  await aimPhone(services, { headingDeg: 200 });
  await deliverPicture();
  await keepReviewedPhoto();

  expect((await readStoredRecord(services, job.id)).photos).toMatchObject([
    { stamp: { capturedAtUtc: '2027-03-01T15:00:00.000Z', lat: 40, headingDeg: 120, zoom: 0.15 } },
  ]);
});

it('starts a new pair with each Before photo', async () => {
  const { services, job } = await openBeforeCamera();

  await takeAndKeepPhoto();
  await pressButton('Add Before');
  await takeAndKeepPhoto();

  const { photos } = await readStoredRecord(services, job.id);
  expect(new Set(photos.map(({ stamp }) => stamp.pairId)).size).toBe(2);
});

it('adds an After photo to the pair of its Before photo', async () => {
  const { services, job, pairId } = await openAfterCamera();

  await takeAndKeepPhoto();

  const { photos } = await readStoredRecord(services, job.id);
  expect(photos[1]?.stamp).toMatchObject({ kind: 'after', pairId });
});

it.each(['progress', 'unexpected'])('keeps a photo of kind %s outside any pair', async (kind) => {
  const { services, job } = await openCaptureUrl(`kind=${kind}`);

  await takeAndKeepPhoto();

  const { photos } = await readStoredRecord(services, job.id);
  expect(photos).toMatchObject([{ stamp: { kind, pairId: null } }]);
});

it('keeps the photo under the photoId parameter', async () => {
  const photoId = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
  const { services, job } = await openCaptureUrl(`kind=unexpected&photoId=${photoId}`);

  await takeAndKeepPhoto();

  const { photos } = await readStoredRecord(services, job.id);
  expect(photos).toMatchObject([{ id: photoId, stamp: { photoId } }]);
});

it.each(['kind=panorama', 'kind=after&pairId=unknown'])(
  'explains a link with %s',
  async (query) => {
    await openCaptureUrl(query);

    expect(await screen.findByText('This photo cannot be taken')).toBeOnTheScreen();
  },
);

it('seals the 0.5× lens', async () => {
  const { services, job } = await openBeforeCamera();
  await pressControl('switch', '0.5× lens');

  await takeAndKeepPhoto();

  const { photos } = await readStoredRecord(services, job.id);
  expect(photos).toMatchObject([{ stamp: { lens: 'ultraWide' } }]);
});
