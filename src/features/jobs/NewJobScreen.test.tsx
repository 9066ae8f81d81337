import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { setUpStore } from '../../../test/scenarios/launchStore';
import { enterText, pressButton } from '../../../test/userActions';

async function openNewJob() {
  const services = createFakeServices();
  await setUpStore(services);
  await renderApp({ services });
  await pressButton('New Job');
  return services;
}

it('opens the job after saving it with only a client name', async () => {
  await openNewJob();

  await enterText('Client name', '  Dana Whitfield ');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Dana Whitfield' })).toBeOnTheScreen();
});

it('returns to the job list, not the form, on Back from the new job', async () => {
  await openNewJob();
  await enterText('Client name', 'Dana Whitfield');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Dana Whitfield' });

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Dana Whitfield, Open/ })).toBeOnTheScreen();
});

it('shows the cause of a failed save', async () => {
  const services = await openNewJob();
  services.fileSystem.freeByteCount = 0;

  await enterText('Client name', 'Dana Whitfield');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Not enough storage/);
});

it('keeps the input after a failed save', async () => {
  const services = await openNewJob();
  services.fileSystem.freeByteCount = 0;

  await enterText('Client name', 'Dana Whitfield');
  await pressButton('Save');
  await screen.findByRole('alert');

  expect(screen.getByLabelText('Client name')).toHaveDisplayValue('Dana Whitfield');
});

it('keeps the input when Back is answered with Stay here', async () => {
  await openNewJob();
  await enterText('Client name', 'Dana Whitfield');

  await pressButton('Back');
  await pressButton('Stay here');

  expect(screen.getByLabelText('Client name')).toHaveDisplayValue('Dana Whitfield');
});

it('saves nothing when Back is answered with Discard', async () => {
  await openNewJob();
  await enterText('Client name', 'Dana Whitfield');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
});

it('starts with the cursor in the client name', async () => {
  await openNewJob();

  expect(await screen.findByLabelText('Client name')).toHaveProp('autoFocus', true);
});

it('fills in the phone number of a suggested client', async () => {
  const services = createFakeServices();
  await saveFirstJob(services, { clientPhone: '555-010-4477' });
  await renderApp({ services, url: '/jobs/new' });

  await enterText('Client name', 'whit');
  await pressButton('Dana Whitfield');

  expect(screen.getByLabelText('Client phone')).toHaveDisplayValue('555-010-4477');
});
