import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { openBeforeCamera } from '../../../test/flows/capture';
import { pressButton } from '../../../test/userActions';
import type { PermissionStatus } from '../../services/permission';

async function openCamera(status: PermissionStatus, statusAfterRequest?: PermissionStatus) {
  const services = createFakeServices();
  services.camera.setPermission(status, statusAfterRequest);
  await openBeforeCamera(services);
  return services;
}

async function changePermissionInSettings(services: FakeServices, status: PermissionStatus) {
  await services.system.foregroundChanges.emitEvent(false);
  services.camera.setPermission(status);
  await services.system.foregroundChanges.emitEvent(true);
}

it('mounts the camera once the request is granted', async () => {
  await openCamera('undetermined', 'granted');

  await pressButton('Continue');

  expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
});

it('leads to system settings once the request is refused', async () => {
  const services = await openCamera('undetermined', 'blocked');
  await pressButton('Continue');

  await pressButton('Open settings');

  expect(services.system.openSettings).toHaveBeenCalledTimes(1);
});

it('mounts the camera after permission is granted in system settings', async () => {
  const services = await openCamera('blocked');

  await changePermissionInSettings(services, 'granted');

  expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
});

it('replaces the camera after permission is revoked in system settings', async () => {
  const services = await openCamera('granted');

  await changePermissionInSettings(services, 'blocked');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
});

it('offers the request when the permission cannot be read', async () => {
  const services = createFakeServices();
  services.camera.getPermission.mockRejectedValue(new Error('Permission service unavailable'));

  await openBeforeCamera(services);

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

it('unmounts the camera while another route is on top', async () => {
  await openCamera('granted');

  await pressButton('Add reading');

  expect(
    screen.queryByTestId('camera-view', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});
