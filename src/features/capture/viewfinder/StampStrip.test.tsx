import { screen } from '@testing-library/react-native';

import { aimPhone, openBeforeCamera, reportFix } from '../../../../test/flows/capture';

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

it('shows live fixes when the clock is 90 s fast', async () => {
  const { services } = await openBeforeCamera();
  const { timeMs } = services.clock.getCurrentTime();

  await reportFix(services, { fixedAtMs: timeMs - 90_000 });
  services.clock.advanceTime(1000);
  await reportFix(services, { fixedAtMs: timeMs - 89_000 });

  expect(screen.getByText('GPS ±5 m')).toBeOnTheScreen();
});

it('warns before the first photo when the clock is reset to 2000', async () => {
  const { services } = await openBeforeCamera();

  services.clock.advanceTime(Date.UTC(2000, 0, 1) - services.clock.getCurrentTime().timeMs);

  expect(await screen.findByText('The clock is set to the year 2000.')).toBeOnTheScreen();
});
