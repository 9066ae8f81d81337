import { createFakeServices } from '../../test/fakes/createFakeServices';
import { skipYieldsInBackground, yieldToUi } from './yieldToUi';

// No timer ever fires, as on Android in the background.
jest.useFakeTimers();

beforeEach(() => jest.advanceTimersByTime(1000));

it('resolves without a timer in the background', async () => {
  const { system } = createFakeServices();
  skipYieldsInBackground(system);
  await system.foregroundChanges.emitEvent(false);

  await expect(yieldToUi()).resolves.toBeUndefined();
});

it('resolves a pending call when the app enters the background', async () => {
  const { system } = createFakeServices();
  skipYieldsInBackground(system);
  const pendingYield = yieldToUi();

  await system.foregroundChanges.emitEvent(false);

  await expect(pendingYield).resolves.toBeUndefined();
});

it('sets a timer again once the app is in the foreground', async () => {
  const { system } = createFakeServices();
  skipYieldsInBackground(system);
  await system.foregroundChanges.emitEvent(false);
  await system.foregroundChanges.emitEvent(true);
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

  void yieldToUi();

  expect(setTimeoutSpy).toHaveBeenCalledTimes(1);
});
