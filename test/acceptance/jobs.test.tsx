import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { fillReadingForm } from '../flows/readings';
import { submitSetupScreens } from '../flows/setup';
import { renderApp } from '../renderApp';
import { saveFirstJob } from '../scenarios/JobScenario';
import { setUpStore } from '../scenarios/launchStore';
import { enterText, pressButton } from '../userActions';

it('1. shows "No jobs yet" after Setup on a fresh install', async () => {
  await renderApp({ services: createFakeServices() });

  await submitSetupScreens();

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
});

it('2. refuses a job without a client name', async () => {
  const services = createFakeServices();
  await setUpStore(services);
  await renderApp({ services });

  await pressButton('New Job');
  await enterText('Job title', 'Roof replacement');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent("Enter the client's name.");
  expect(services.fileSystem.files.size).toBe(0);
});

it('5. warns of a 2.7 °C margin at 20 °C, 50 % RH and a 12 °C surface', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await renderApp({ services, url: `/jobs/${job.id}` });

  await pressButton('Update reading');
  await fillReadingForm({ ambientC: 20, rhPct: 50, surfaceC: 12 });

  expect(screen.getByText('9.3 °C')).toBeOnTheScreen();
  expect(screen.getByText('2.7 °C')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/Condensation risk/);
});

it('12. returns to Setup after Delete all data', async () => {
  const services = createFakeServices();
  await saveFirstJob(services);
  await renderApp({ services });

  await pressButton('Settings');
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');

  expect(await screen.findByText('Set up your business')).toBeOnTheScreen();
});
