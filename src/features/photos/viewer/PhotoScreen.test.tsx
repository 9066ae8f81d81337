import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { renderApp } from '../../../../test/renderApp';
import { type JobScenario, saveFirstJob } from '../../../../test/scenarios/JobScenario';
import { enterText, findHeading, pressButton } from '../../../../test/userActions';
import { getJobUrl } from '../../../common/navigation/routes';

async function saveJobWithProgressPhoto() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  return { services, job, photo: await job.addPhoto({ kind: 'progress' }) };
}

async function openProgressPhoto({ services, id }: JobScenario) {
  await renderApp({ services, url: getJobUrl(id) });
  await pressButton(/^Progress photo/);
}

it('shows the stamp with an intact seal', async () => {
  const { job } = await saveJobWithProgressPhoto();

  await openProgressPhoto(job);

  expect(await screen.findByText('Seal intact')).toBeOnTheScreen();
  expect(screen.getByText('40.712776, -74.005974')).toBeOnTheScreen();
});

it('warns when the original is corrupt', async () => {
  const { services, job, photo } = await saveJobWithProgressPhoto();
  await services.fileSystem.corruptFile(photo.filePath);

  await openProgressPhoto(job);

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Original unreadable/);
});

it('hides the stamp while the photo is enlarged', async () => {
  const { job } = await saveJobWithProgressPhoto();
  await openProgressPhoto(job);

  await pressButton('Enlarge photo');

  expect(screen.queryByText('40.712776, -74.005974')).not.toBeOnTheScreen();
});

it('shows a caption after it is saved', async () => {
  const { job } = await saveJobWithProgressPhoto();
  await openProgressPhoto(job);

  await pressButton('Caption');
  await enterText('Caption', 'Membrane before tile');
  await pressButton('Save');

  expect(await screen.findByText('Membrane before tile')).toBeOnTheScreen();
});

it('returns to the tab without the photo after a confirmed deletion', async () => {
  const { job } = await saveJobWithProgressPhoto();
  await openProgressPhoto(job);

  await pressButton('Delete');
  await pressButton('Delete permanently');

  expect(await screen.findByText('Start with the Before photo')).toBeOnTheScreen();
});

it('names the unsigned change order that a deletion affects', async () => {
  const { job, photo } = await saveJobWithProgressPhoto();
  await job.addChangeOrder({}, [photo.id]);
  await openProgressPhoto(job);

  await pressButton('Delete');

  expect(screen.getByText(/It also affects change order 1\./)).toBeOnTheScreen();
});

it('shows the deletion restriction of a signed photo', async () => {
  const { job, photo } = await saveJobWithProgressPhoto();
  await job.addChangeOrder({}, [photo.id]);
  await job.signPendingChangeOrders();
  await openProgressPhoto(job);

  await pressButton('Delete');

  expect(screen.getByText(/^The client signed or received change order 1/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete permanently' })).not.toBeOnTheScreen();
});

it('shows an error screen for an unknown photoId', async () => {
  const { services, id } = await saveFirstJob(createFakeServices());

  await renderApp({ services, url: `/jobs/${id}/photos/unknown` });

  expect(await screen.findByText('This photo is no longer in the job')).toBeOnTheScreen();
});

it('shows the stamp of the next photo', async () => {
  const { job } = await saveJobWithProgressPhoto();
  await job.addPhoto({ kind: 'unexpected', lat: 1, lng: 2 });
  await openProgressPhoto(job);

  await pressButton('Next photo');

  expect(await screen.findByText('1.000000, 2.000000')).toBeOnTheScreen();
});

it('claims only the import for the seal of an imported photo', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhoto({ importedFile: { localTime: null, lat: null, lng: null } });

  await openProgressPhoto(job);

  expect(await screen.findByText('Unchanged since its import')).toBeOnTheScreen();
});

it('shows the remaining photo after a deletion', async () => {
  const { job } = await saveJobWithProgressPhoto();
  await job.addPhoto({ kind: 'before' });
  await openProgressPhoto(job);

  await pressButton('Delete');
  await pressButton('Delete permanently');

  expect(await findHeading('Before · Pair 1')).toBeOnTheScreen();
});
