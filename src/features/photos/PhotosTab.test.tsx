import { screen } from '@testing-library/react-native';

import { buildPhoto } from '../../../test/builders/buildPhoto';
import { buildReading } from '../../../test/builders/buildReading';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { takeAndKeepPhoto } from '../../../test/flows/capture';
import { renderApp } from '../../../test/renderApp';
import { type JobScenario, saveFirstJob } from '../../../test/scenarios/JobScenario';
import { pressButton, pressControl } from '../../../test/userActions';
import { getJobUrl } from '../../common/navigation/routes';
import { updateJobRecord } from '../../store/jobRecordThunks';

const PRIMARY_STYLE = { backgroundColor: '#FFD000' };

function openPhotosTab({ services, id }: JobScenario) {
  return renderApp({ services, url: getJobUrl(id) });
}

it.each([
  ['Add Before', /^Before photo/],
  ['Add Progress', /^Progress photo/],
])('shows the photo taken through %s', async (buttonName, expectedName) => {
  const job = await saveFirstJob(createFakeServices());
  await openPhotosTab(job);

  await pressButton(buttonName);
  await takeAndKeepPhoto();

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('completes a pair through Shoot After', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhoto({ kind: 'before' });
  await openPhotosTab(job);

  await pressButton('Shoot After');
  await takeAndKeepPhoto();

  expect(await screen.findByRole('button', { name: 'Compare' })).toBeOnTheScreen();
});

it('makes Shoot After the only primary action while a pair has no After photo', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhoto({ kind: 'before' });

  await openPhotosTab(job);

  expect(await screen.findByRole('button', { name: 'Shoot After' })).toHaveStyle(PRIMARY_STYLE);
  expect(screen.getByRole('button', { name: 'Add Before' })).not.toHaveStyle(PRIMARY_STYLE);
});

it('makes Add Before the primary action of a job with no photos', async () => {
  await openPhotosTab(await saveFirstJob(createFakeServices()));

  expect(await screen.findByRole('button', { name: 'Add Before' })).toHaveStyle(PRIMARY_STYLE);
});

it("titles a progress photo that has no caption with its reading's label", async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhoto({ kind: 'progress', reading: buildReading({ label: 'Primer' }) });

  await openPhotosTab(job);

  expect(await screen.findByText('Primer')).toBeOnTheScreen();
});

it('shows only progress photos under the Progress filter', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhotoPair();
  await job.addPhoto({ kind: 'progress' });
  await openPhotosTab(job);

  await pressControl('radio', 'Progress (1)');

  expect(screen.getByRole('button', { name: / photo, / })).toHaveAccessibleName(/^Progress/);
});

it.each([
  { name: 'Shoot After', scope: 'every pair', expectedCount: 2 },
  { name: 'Compare', scope: 'a complete pair only', expectedCount: 1 },
])('offers $name on $scope', async ({ name, expectedCount }) => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhotoPair();
  await job.addPhoto({ kind: 'before' });

  await openPhotosTab(job);

  expect(await screen.findAllByRole('button', { name })).toHaveLength(expectedCount);
});

it('keeps the earlier After photo reachable after a reshoot', async () => {
  const job = await saveFirstJob(createFakeServices());
  const { pairId } = await job.addPhotoPair();
  await job.addPhoto({ kind: 'after', pairId, capturedAtUtc: '2027-03-05T15:00:00.000Z' });
  await openPhotosTab(job);

  await pressButton('1 earlier After photo');
  await pressButton(/^After photo, Mar 1, 2027/);

  expect(await screen.findByText('2027-03-01 15:00:00 UTC')).toBeOnTheScreen();
});

it('reads only the thumbnails near the viewport in a job with 1,000 photos', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const photos = Array.from({ length: 1000 }, () => buildPhoto({ jobId: job.id }));
  await job.store.dispatch(updateJobRecord(job.id, (record) => ({ ...record, photos })));
  const readFile = jest.spyOn(services.fileSystem, 'readFile');

  await openPhotosTab(job);
  await screen.findAllByLabelText(/^Progress photo/);

  const readUris = readFile.mock.calls.map(([uri]) => uri);
  const imageUris = new Set(readUris.filter((uri) => uri.includes('/files/')));
  expect(imageUris.size).toBeGreaterThan(0);
  expect(imageUris.size).toBeLessThan(60);
});
