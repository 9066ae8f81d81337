import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { submitSetupScreens } from '../../../test/flows/setup';
import { renderApp } from '../../../test/renderApp';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { setUpStore } from '../../../test/scenarios/launchStore';
import { enterText, pressButton } from '../../../test/userActions';

afterEach(() => jest.restoreAllMocks());

describe('data without its key', () => {
  async function launchWithoutKey() {
    const services = createFakeServices();
    await saveFirstJob(services);
    services.secureStore.values.clear();
    await renderApp({ services });
  }

  it('says that the key is missing', async () => {
    await launchWithoutKey();

    expect(screen.getByText('The key to your jobs is missing')).toBeOnTheScreen();
  });

  it('refuses deletion without the typed word', async () => {
    await launchWithoutKey();

    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(await screen.findByRole('alert')).toHaveTextContent('Type the word DELETE to go on.');
  });

  it('shows Setup after deletion', async () => {
    await launchWithoutKey();

    await pressButton('Delete all data');
    await enterText('Type DELETE to confirm', 'Delete ');
    await pressButton('Delete everything');

    expect(await screen.findByText('Set up your business')).toBeOnTheScreen();
  });
});

it('shows Setup for a key without data', async () => {
  const services = createFakeServices();
  await setUpStore(services);
  services.keyValueStore.values.clear();

  await renderApp({ services });

  expect(await screen.findByText('Set up your business')).toBeOnTheScreen();
});

it('opens the jobs when a failed key read is retried', async () => {
  const services = createFakeServices();
  await saveFirstJob(services);
  jest.spyOn(services.secureStore, 'getItem').mockRejectedValueOnce(new Error('Device is locked'));
  await renderApp({ services });

  await pressButton('Try again');

  expect(await screen.findByText('Dana Whitfield')).toBeOnTheScreen();
});

it('asks only for the business details after AsyncStorage is lost', async () => {
  const services = createFakeServices();
  await saveFirstJob(services);
  services.keyValueStore.values.clear();
  await renderApp({ services });

  await submitSetupScreens();

  expect(await screen.findByText('Dana Whitfield')).toBeOnTheScreen();
});

describe('a render error', () => {
  async function causeRenderError() {
    jest.spyOn(console, 'error').mockImplementation();
    const services = createFakeServices();
    await saveFirstJob(services);
    await renderApp({ services });
    jest.spyOn(services.camera, 'QrScannerView').mockImplementation(() => {
      throw new RangeError('No scanner');
    });
    await pressButton('Verify a certificate');
  }

  it('reopens the app from the recovery screen', async () => {
    await causeRenderError();

    await pressButton('Reopen the app');

    expect(await screen.findByText('Dana Whitfield')).toBeOnTheScreen();
  });

  it('appears in Diagnostics, which the recovery screen opens', async () => {
    await causeRenderError();

    await pressButton('Diagnostics');

    expect(await screen.findByText(/render ×1\sRangeError/)).toBeOnTheScreen();
  });
});

it('keeps the jobs when an AsyncStorage that rejects reads is reset', async () => {
  const services = createFakeServices();
  await saveFirstJob(services);
  const getItemSpy = jest
    .spyOn(services.keyValueStore, 'getItem')
    .mockRejectedValue(new Error('Invalid manifest'));
  await renderApp({ services });
  getItemSpy.mockRestore();

  await pressButton('Reset settings');

  expect(await screen.findByText('Jobs are already on this phone')).toBeOnTheScreen();
});
