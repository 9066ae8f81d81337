import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { openBeforeCamera, reportFix } from '../../../test/flows/capture';
import { renderApp } from '../../../test/renderApp';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { pressButton } from '../../../test/userActions';

async function openJobFromList(services = createFakeServices()) {
  await saveFirstJob(services, { clientName: 'Dana Whitfield' });
  await renderApp({ services });
  await pressButton(/^Dana Whitfield/);
  await screen.findByRole('button', { name: 'Add Before' });
  return services;
}

it('gives the camera a fix that arrived before it was opened', async () => {
  const services = await openJobFromList();
  await reportFix(services);

  await pressButton('Add Before');

  expect(await screen.findByText('GPS ±5 m')).toBeOnTheScreen();
});

it('stops watching when the job is closed', async () => {
  const services = await openJobFromList();
  await waitFor(() => expect(services.location.fixes.listenerCount).toBe(1));

  await pressButton('Back');

  expect(services.location.fixes.listenerCount).toBe(0);
});

it('stops watching in the background', async () => {
  const services = await openJobFromList();
  await waitFor(() => expect(services.location.fixes.listenerCount).toBe(1));

  await services.system.foregroundChanges.emitEvent(false);

  expect(services.location.fixes.listenerCount).toBe(0);
});

it('starts watching after permission is granted in system settings', async () => {
  const services = createFakeServices();
  services.location.setPermission('blocked');
  await openJobFromList(services);

  await services.system.foregroundChanges.emitEvent(false);
  services.location.setPermission('granted');
  await services.system.foregroundChanges.emitEvent(true);

  expect(services.location.fixes.listenerCount).toBe(1);
});

it('starts watching after permission is granted from the camera', async () => {
  const services = createFakeServices();
  services.location.setPermission('undetermined', 'granted');
  await openBeforeCamera(services);

  await pressButton('Allow location');

  expect(services.location.fixes.listenerCount).toBe(1);
});

it('does not offer a permission request that the system would ignore', async () => {
  const services = createFakeServices();
  services.location.setPermission('blocked');

  await openBeforeCamera(services);

  await screen.findByText('No GPS');
  expect(screen.queryByRole('button', { name: 'Allow location' })).not.toBeOnTheScreen();
});

it('explains a blocked permission, and opens the settings', async () => {
  const services = createFakeServices();
  services.location.setPermission('blocked');
  await openBeforeCamera(services);

  await pressButton('Open settings');

  expect(screen.getByText('Location is blocked for this app')).toBeOnTheScreen();
  expect(services.system.openSettings).toHaveBeenCalledTimes(1);
});
