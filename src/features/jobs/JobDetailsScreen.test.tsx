import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { enterText, pressButton } from '../../../test/userActions';

async function openJobDetails(services: FakeServices) {
  await renderApp({ services });
  await pressButton(/^Dana Whitfield/);
  await pressButton('Job details');
}

async function saveSignedJob(services: FakeServices) {
  const job = await saveFirstJob(services);
  await job.addPhotoPair();
  await job.addChangeOrder();
  await job.signPendingChangeOrders();
}

it('shows an edit after it is saved', async () => {
  const services = createFakeServices();
  await saveFirstJob(services);
  await openJobDetails(services);

  await pressButton('Edit job');
  await enterText('Original price (USD)', '12,400');
  await pressButton('Save');

  expect(await screen.findByText('$12,400.00')).toBeOnTheScreen();
});

it('says what deleting the job loses', async () => {
  const services = createFakeServices();
  await saveSignedJob(services);
  await openJobDetails(services);

  await pressButton('Delete job');

  expect(screen.getByText(/2 photos, 1 change order, 1 signature\./)).toBeOnTheScreen();
});

it('offers a backup before deleting signed work', async () => {
  const services = createFakeServices();
  await saveSignedJob(services);
  await openJobDetails(services);

  await pressButton('Delete job');

  expect(screen.getByRole('button', { name: 'Back up first' })).toBeOnTheScreen();
});

it('returns to the job list after deleting the job', async () => {
  const services = createFakeServices();
  await saveSignedJob(services);
  await openJobDetails(services);

  await pressButton('Delete job');
  await pressButton('Delete permanently');

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
});
