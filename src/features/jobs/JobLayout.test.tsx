import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { deleteJobIndex } from '../../../test/scenarios/deleteJobIndex';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { pressButton } from '../../../test/userActions';

it('shows a warning when the previous revision is loaded', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await job.addReading();
  await services.fileSystem.corruptFile(`records/${job.id}.2`);

  await renderApp({ services, url: `/jobs/${job.id}` });

  expect(await screen.findByRole('alert')).toHaveTextContent(/This is the version before it/);
});

it('leads from the job list to restoring an unreadable job', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await services.fileSystem.corruptFile(`records/${job.id}.1`);
  await deleteJobIndex(services);
  await renderApp({ services });

  await pressButton('See what to do');

  expect(await screen.findByRole('button', { name: 'Restore a backup' })).toBeOnTheScreen();
});

it('shows an error screen for an unknown jobId', async () => {
  const services = createFakeServices();
  await saveFirstJob(services);

  await renderApp({ services, url: '/jobs/unknown' });

  expect(await screen.findByText('This job is not on this phone.')).toBeOnTheScreen();
});
