import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { launchStore, setUpStore } from '../../../test/scenarios/launchStore';
import { selectIsLockOn } from '../../store/sessionSlice';
import { changeAppLock } from './changeAppLock';

it('keeps the lock on after a relaunch', async () => {
  const services = createFakeServices();
  const store = await setUpStore(services);

  await store.dispatch(changeAppLock(true, 'Prompt'));

  expect(selectIsLockOn((await launchStore(services)).getState())).toBe(true);
});

it('keeps the lock on when the prompt to turn it off is refused', async () => {
  const services = createFakeServices();
  const store = await setUpStore(services);
  await store.dispatch(changeAppLock(true, 'Prompt'));
  services.appLock.authenticate.mockResolvedValue(false);

  await store.dispatch(changeAppLock(false, 'Prompt'));

  expect(selectIsLockOn(store.getState())).toBe(true);
});

it('rejects turning the lock on without a passcode', async () => {
  const services = createFakeServices();
  const store = await setUpStore(services);
  services.appLock.hasPasscode.mockResolvedValue(false);

  await expect(store.dispatch(changeAppLock(true, 'Prompt'))).rejects.toMatchObject({
    userMessage: "This phone has no passcode. Set one in the phone's settings first.",
  });
});
