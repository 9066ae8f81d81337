import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { enterText, pressButton, pressControl } from '../../../test/userActions';
import { getJobUrl } from '../../common/navigation/routes';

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

it('lists the contents of the job in the delete dialog', async () => {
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

it.each([
  ['Call', 'tel:5550104477'],
  ['Send a text', 'sms:5550104477'],
  ['Send an e-mail', 'mailto:dana@example.com,lee@example.com'],
])('opens "%s" as %s', async (label, expectedUrl) => {
  const services = createFakeServices();
  const job = await saveFirstJob(services, {
    clientPhone: '(555) 010-4477 ext. 12',
    clientEmail: 'dana@example.com, lee@example.com',
  });
  await renderApp({ services, url: getJobUrl(job.id, 'details') });

  await pressButton(label);

  expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('lists an archived job under Archived', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await renderApp({ services, url: getJobUrl(job.id, 'details') });

  await pressButton('Archive job');
  await pressControl('radio', 'Archived');

  expect(screen.getByRole('button', { name: /^Dana Whitfield, Open, Archived/ })).toBeOnTheScreen();
});
