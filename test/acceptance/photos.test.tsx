import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { aimPhone, openBeforeCamera, reportFix, takeAndKeepPhoto } from '../flows/capture';
import { renderApp } from '../renderApp';
import { saveFirstJob } from '../scenarios/JobScenario';
import { readStoredRecord } from '../scenarios/readStoredRecord';
import { pressButton } from '../userActions';

// `Services` has no network member, so every test runs as in airplane mode.
it('3. saves an offline Before photo with coordinates, accuracy, UTC time and a seal hash', async () => {
  const { services, job } = await openBeforeCamera();
  await reportFix(services, { lat: 39.761842, lng: -105.011237, accuracyM: 8 });

  await takeAndKeepPhoto();

  expect((await readStoredRecord(services, job.id)).photos).toMatchObject([
    {
      stamp: {
        kind: 'before',
        lat: 39.761842,
        lng: -105.011237,
        accuracyM: 8,
        capturedAtUtc: '2027-03-01T15:00:00.000Z',
      },
      seal: { sealHash: expect.stringMatching(/^[0-9a-f]{64}$/) },
    },
  ]);
});

describe('4. Shoot After', () => {
  async function pressShootAfter() {
    const services = createFakeServices();
    const job = await saveFirstJob(services);
    await job.addPhoto({ kind: 'before', headingDeg: 90 });
    await renderApp({ services, url: `/jobs/${job.id}` });
    await pressButton(/^Shoot After/);
    await screen.findByRole('img', { name: 'Before photo overlay' });
    return services;
  }

  it('shows the overlay at 40 %', async () => {
    await pressShootAfter();

    expect(screen.getByText(/40%/)).toBeOnTheScreen();
  });

  it('updates the heading delta as the phone turns', async () => {
    const services = await pressShootAfter();

    await aimPhone(services, { headingDeg: 120 });
    expect(screen.getByText('Turn left 30°')).toBeOnTheScreen();

    await aimPhone(services, { headingDeg: 78 });
    expect(screen.getByText('Turn right 12°')).toBeOnTheScreen();
  });
});

it('11. saves a photo that shows "location unavailable" when location is denied', async () => {
  const services = createFakeServices();
  services.location.setPermission('blocked');
  await openBeforeCamera(services);

  await takeAndKeepPhoto();
  await pressButton(/^Before photo/);

  expect(await screen.findByText('location unavailable')).toBeOnTheScreen();
});
