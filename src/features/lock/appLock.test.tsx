import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { Href } from 'expo-router';
import { Modal } from 'react-native';

import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { holdExitButton } from '../../../test/flows/signing';
import { renderApp } from '../../../test/renderApp';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { launchStore } from '../../../test/scenarios/launchStore';
import { enterText, pressButton } from '../../../test/userActions';
import { getSignUrl } from '../../common/navigation/changeOrderUrls';
import { hasJobData } from '../../storage/storedData';
import { updateSettings } from '../../store/settingsThunks';

const LOCKED_TITLE = 'Your jobs are locked';

async function createPhone({ isLockOn = true } = {}) {
  const services = createFakeServices();
  await saveFirstJob(services);
  const store = await launchStore(services);
  await store.dispatch(updateSettings({ isLockOn }));
  return services;
}

/** Launches with the lock on and unlocks. Every later prompt is refused. */
async function launchUnlocked(url: Href = '/') {
  const services = await createPhone();
  await renderApp({ services, url });
  services.appLock.authenticate.mockResolvedValue(false);
  return services;
}

async function leaveAndReturn(
  { appLock, clock }: FakeServices,
  appState: 'background' | 'inactive',
  durationMs: number,
) {
  await appLock.appStates.emitEvent(appState);
  clock.advanceTime(durationMs);
  await appLock.appStates.emitEvent('active');
}

describe('at launch', () => {
  async function launchRefused() {
    const services = await createPhone();
    services.appLock.authenticate.mockResolvedValueOnce(false);
    await renderApp({ services });
    return services;
  }

  it('hides the jobs when the prompt is refused', async () => {
    await launchRefused();

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Dana Whitfield')).not.toBeOnTheScreen();
  });

  it('shows the jobs after Unlock', async () => {
    await launchRefused();

    await pressButton('Unlock');

    expect(await screen.findByText('Dana Whitfield')).toBeOnTheScreen();
  });

  it('does not prompt again when a refused prompt closes', async () => {
    const services = await launchRefused();

    await leaveAndReturn(services, 'inactive', 2000);

    expect(services.appLock.authenticate).toHaveBeenCalledTimes(1);
  });

  it('stays locked when the prompt rejects', async () => {
    const services = await createPhone();
    services.appLock.authenticate.mockRejectedValue(new Error('No activity'));

    await renderApp({ services });

    expect(screen.getByRole('alert')).toHaveTextContent(/did not show its unlock prompt/);
  });

  it("shows the jobs after the phone's passcode was removed", async () => {
    const services = await createPhone();
    services.appLock.hasPasscode.mockResolvedValue(false);
    services.appLock.authenticate.mockResolvedValue(false);

    await renderApp({ services });

    expect(await screen.findByText('Dana Whitfield')).toBeOnTheScreen();
  });

  it('does not prompt with the lock off', async () => {
    const services = await createPhone({ isLockOn: false });

    await renderApp({ services });

    expect(services.appLock.authenticate).not.toHaveBeenCalled();
  });
});

describe('after an absence', () => {
  it('keeps typed text beneath the lock', async () => {
    const services = await launchUnlocked('/settings/business');
    await enterText('Business name', 'Summit Roofing');
    await leaveAndReturn(services, 'background', 60_000);
    services.appLock.authenticate.mockResolvedValue(true);

    await pressButton('Unlock');

    expect(await screen.findByLabelText('Business name')).toHaveDisplayValue('Summit Roofing');
  });

  it('stays unlocked after five minutes in a composer', async () => {
    const services = await launchUnlocked();

    await leaveAndReturn(services, 'inactive', 300_000);

    expect(screen.getByText('Dana Whitfield')).toBeOnTheScreen();
  });

  it('covers an open modal, which Back does not close', async () => {
    const services = await launchUnlocked('/settings');
    await pressButton('Language');
    await leaveAndReturn(services, 'background', 60_000);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(
      within(screen.UNSAFE_getByType(Modal)).getByText(LOCKED_TITLE, {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });
});

describe('in the app switcher', () => {
  it('hides the jobs', async () => {
    const services = await launchUnlocked();

    await services.appLock.appStates.emitEvent('inactive');

    expect(screen.queryByText('Dana Whitfield')).not.toBeOnTheScreen();
  });

  it('has native protection until the lock is turned off', async () => {
    const services = await createPhone();
    await renderApp({ services, url: '/settings/lock' });

    await pressButton('Turn the lock off');

    await waitFor(() =>
      expect(services.appLock.setAppSwitcherProtection.mock.calls).toEqual([[true], [false]]),
    );
  });
});

it('keeps the data when the prompt of Delete all data is refused with the lock off', async () => {
  const services = await createPhone({ isLockOn: false });
  services.appLock.authenticate.mockResolvedValue(false);
  await renderApp({ services, url: '/settings' });

  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
  await pressButton('Cancel');

  expect(await hasJobData(services)).toBe(true);
});

it('stays in Setup when the prompt is refused after the settings were lost', async () => {
  const services = await createPhone();
  services.keyValueStore.values.clear();
  services.appLock.authenticate.mockResolvedValue(false);
  await renderApp({ services });

  await enterText('Business name', 'Summit Roofing');
  await pressButton('Continue');
  await screen.findByRole('button', { name: 'Continue', disabled: false });

  expect(screen.getByText('Set up your business')).toBeOnTheScreen();
});

describe('after a client screen', () => {
  async function leaveClientScreen() {
    const services = createFakeServices();
    const job = await saveFirstJob(services);
    const { id } = await job.addChangeOrder();
    await (await launchStore(services)).dispatch(updateSettings({ isLockOn: true }));
    await renderApp({ services, url: getSignUrl(job.id, [id]) });
    services.appLock.authenticate.mockClear();
    await holdExitButton('Sign later');
    return services;
  }

  it('locks without prompting the client', async () => {
    const services = await leaveClientScreen();

    expect(await screen.findByText('Please hand the phone back')).toBeOnTheScreen();
    expect(services.appLock.authenticate).not.toHaveBeenCalled();
  });
});

it.each([
  { openDurationMs: 899_999, expectedCount: 0 },
  { openDurationMs: 900_000, expectedCount: 1 },
])(
  'shows $expectedCount lock screens when a composer closes after $openDurationMs ms',
  async ({ openDurationMs, expectedCount }) => {
    const services = await launchUnlocked();

    await services.appLock.systemScreenCloses.emitEvent(openDurationMs);

    expect(screen.queryAllByText(LOCKED_TITLE)).toHaveLength(expectedCount);
  },
);
