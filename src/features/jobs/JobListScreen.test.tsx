import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { deleteJobIndex } from '../../../test/scenarios/deleteJobIndex';
import { saveFirstJob, saveJob } from '../../../test/scenarios/JobScenario';
import { enterText, pressButton, pressControl } from '../../../test/userActions';
import { updateJob } from '../../store/jobThunks';

it('shows the client, site, status, photo count and authorized total on a card', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services, { siteLabel: 'Garage', address: '9 Elm St' });
  await job.addPhotoPair();
  await job.addChangeOrder();
  await job.signPendingChangeOrders();
  await job.addChangeOrder();

  await renderApp({ services });

  expect(
    screen.getByRole('button', {
      name: 'Dana Whitfield, Garage, 9 Elm St, Open, 1 signature pending, 2 photos, Changes $207.50, Mar 1, 2027',
    }),
  ).toBeOnTheScreen();
});

it('lists the most recently changed job first', async () => {
  const services = createFakeServices();
  const olderJob = await saveFirstJob(services, { clientName: 'Client A' });
  services.clock.advanceTime(1000);
  await saveJob(services, olderJob.store, { clientName: 'Client B' });
  services.clock.advanceTime(1000);
  await olderJob.addReading();

  await renderApp({ services });

  expect(screen.getAllByText(/^Client /).flatMap(({ children }) => children)).toEqual([
    'Client A',
    'Client B',
  ]);
});

it('shows only the jobs that match the search', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services, { clientName: 'Client A', siteLabel: 'Garage' });
  await saveJob(services, job.store, { clientName: 'Client B' });
  await renderApp({ services });

  await enterText('Search jobs', 'garage');

  await waitFor(() => expect(screen.getByText(/^Client /)).toHaveTextContent('Client A'));
});

it('shows "No matching jobs" when no job has the chosen status', async () => {
  const services = createFakeServices();
  await saveFirstJob(services);
  await renderApp({ services });

  await pressControl('radio', 'Certified');

  expect(await screen.findByText('No matching jobs')).toBeOnTheScreen();
});

it('offers a search match that the chosen status hides', async () => {
  const services = createFakeServices();
  await saveFirstJob(services);
  await renderApp({ services });
  await pressControl('radio', 'Certified');
  await enterText('Search jobs', 'dana');

  await pressButton('Show 1 match outside this filter');

  expect(await screen.findByRole('button', { name: /^Dana Whitfield/ })).toBeOnTheScreen();
});

it('shows the business name in the header', async () => {
  const services = createFakeServices();
  await saveFirstJob(services);

  await renderApp({ services });

  expect(await screen.findByText('Ridgeline Roofing')).toBeOnTheScreen();
});

it('re-renders only the card of a saved job', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services, { clientName: 'Client A' });
  services.clock.advanceTime(1000);
  await saveJob(services, job.store, { clientName: 'Client B' });
  const { store } = await renderApp({ services });
  // React keeps an element's props object for as long as its component does not render again.
  const otherCardProps: unknown = screen.getByText('Client B').props;

  await act(() => store.dispatch(updateJob(job.id, { clientName: 'Client C' })));

  expect(screen.getByText('Client C')).toBeOnTheScreen();
  expect(screen.getByText('Client B').props).toBe(otherCardProps);
});

it('does not show "No jobs yet" when the only job is unreadable', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await services.fileSystem.corruptFile(`records/${job.id}.1`);
  await deleteJobIndex(services);

  await renderApp({ services });
  await screen.findByText('1 job could not be read');

  expect(screen.queryByText('No jobs yet')).not.toBeOnTheScreen();
});

it('shows a new job that the previous filter would hide', async () => {
  const services = createFakeServices();
  await saveFirstJob(services);
  await renderApp({ services });
  await pressControl('radio', 'Certified');

  await pressButton('New Job');
  await enterText('Client name', 'Priya Raman');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Priya Raman' });
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Priya Raman/ })).toBeOnTheScreen();
});
