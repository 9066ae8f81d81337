import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { launchStore, setUpStore } from '../../../test/scenarios/launchStore';
import { enterText, pressButton, pressControl } from '../../../test/userActions';
import type { Services } from '../../services/Services';
import { selectAppLanguage, selectProfile } from '../../store/sessionSlice';

async function openSetting(services: Services, label: string) {
  await renderApp({ services });
  await pressButton('Settings');
  await pressButton(label);
}

async function chooseCurrency(name: RegExp) {
  await pressButton(/^Currency: /);
  await pressControl('radio', name);
}

async function saveSetting() {
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Settings' });
}

it('keeps the business details after a relaunch', async () => {
  const services = createFakeServices();
  await setUpStore(services);
  await openSetting(services, 'Business details');

  await enterText('License number (optional)', 'C-39 884201');
  await saveSetting();

  const store = await launchStore(services);
  expect(selectProfile(store.getState()).licenseNumber).toBe('C-39 884201');
});

it('clears the default rate when the currency changes', async () => {
  const services = createFakeServices();
  await setUpStore(services, { defaultRate: 8500 });
  await openSetting(services, 'Rate, tax and units');

  await chooseCurrency(/^EUR/);

  expect(screen.getByLabelText('Default hourly rate (EUR)')).toHaveDisplayValue('');
});

it('reads the default rate in the newly chosen currency', async () => {
  const services = createFakeServices();
  await setUpStore(services);
  await openSetting(services, 'Rate, tax and units');

  await chooseCurrency(/^JPY/);
  await enterText('Default hourly rate (JPY)', '6,000');
  await saveSetting();

  expect(screen.getByText(/^¥6,000 an hour/)).toBeOnTheScreen();
});

it('keeps the currency of an existing job', async () => {
  const services = createFakeServices();
  await saveFirstJob(services);
  await openSetting(services, 'Rate, tax and units');

  await chooseCurrency(/^EUR/);
  await saveSetting();
  await pressButton('Back');

  expect(await screen.findByText('Changes $0.00')).toBeOnTheScreen();
});

it('finds a currency by its name', async () => {
  const services = createFakeServices();
  await setUpStore(services);
  await openSetting(services, 'Rate, tax and units');

  await pressButton(/^Currency: /);
  await enterText('Search', 'swiss');

  expect(screen.getByRole('radio', { name: 'CHF · Swiss Franc' })).toBeOnTheScreen();
});

it('stores the chosen language', async () => {
  const services = createFakeServices();
  await setUpStore(services);
  const { store } = await renderApp({ services, url: '/settings' });

  await pressButton('Language');
  await pressControl('radio', 'Español');

  await waitFor(() => expect(selectAppLanguage(store.getState())).toBe('es'));
});

describe('Diagnostics', () => {
  async function failSave() {
    const services = createFakeServices();
    await setUpStore(services);
    await openSetting(services, 'Business details');
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new RangeError('Dana'));
    await pressButton('Save');
    await screen.findByRole('alert');
    return services;
  }

  it('names no cause for an unknown error', async () => {
    await failSave();

    expect(screen.getByRole('alert')).toHaveTextContent('This could not be saved. Try again.');
  });

  it("shares a logged error's class without its message", async () => {
    const services = await failSave();
    await pressButton('Back');
    await pressButton('Diagnostics');

    await pressButton('Share results');

    expect(services.system.shareText).toHaveBeenCalledWith(
      expect.stringContaining('action ×1\nRangeError\n'),
    );
  });

  it('shares the error of a failed check', async () => {
    const services = createFakeServices();
    await setUpStore(services);
    services.printer.printPdf.mockRejectedValue(new Error('No WebView'));
    await openSetting(services, 'Diagnostics');

    await pressButton('Share results');

    expect(services.system.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/FAIL printing .*\n {2}Error: No WebView/),
    );
  });
});
