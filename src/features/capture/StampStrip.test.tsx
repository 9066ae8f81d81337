import { screen } from '@testing-library/react-native';

import { aimPhone, openBeforeCamera, reportFix } from '../../../test/flows/capture';

it.each([
  ['GPS ±50 m', { accuracyM: 50 }],
  ['Weak ±51 m', { accuracyM: 50.2 }],
  ['Mock location', { isMocked: true }],
])('shows "%s" for a fix with %j', async (expectedText, fix) => {
  const { services } = await openBeforeCamera();

  await reportFix(services, fix);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('stops showing a fix when it becomes stale', async () => {
  const { services } = await openBeforeCamera();
  await reportFix(services);
  await screen.findByText('GPS ±5 m');

  services.clock.advanceTime(60_001);

  expect(await screen.findByText('No GPS')).toBeOnTheScreen();
});

it('stops showing a heading when the sensor stops reporting', async () => {
  const { services } = await openBeforeCamera();
  await aimPhone(services, { headingDeg: 225 });
  await screen.findByText('225° SW');

  services.clock.advanceTime(2001);

  expect(await screen.findByText('No heading')).toBeOnTheScreen();
});

it('follows the UTC clock', async () => {
  const { services } = await openBeforeCamera();

  services.clock.advanceTime(5000);

  expect(await screen.findByText('15:00:05 UTC')).toBeOnTheScreen();
});
