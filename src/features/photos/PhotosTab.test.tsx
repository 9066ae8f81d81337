import { screen } from '@testing-library/react-native';

import { buildPhoto } from '../../../test/builders/buildPhoto';
import { buildReading } from '../../../test/builders/buildReading';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { openPhotosTab, takeAndKeepPhoto } from '../../../test/flows/capture';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { pressButton, pressControl } from '../../../test/userActions';
import { getDocumentUri } from '../../storage/paths';
import { updateJobRecord } from '../../store/jobRecordThunks';

const PRIMARY_STYLE = { backgroundColor: '#FFD000' };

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
  { name: 'Shoot After', scope: 'an open pair only' },
  { name: 'Retake', scope: 'a complete pair only' },
  { name: 'Compare', scope: 'a complete pair only' },
])('offers $name on $scope', async ({ name }) => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhotoPair();
  await job.addPhoto({ kind: 'before' });

  await openPhotosTab(job);

  expect(await screen.findAllByRole('button', { name })).toHaveLength(1);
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

  const readUris = new Set(readFile.mock.calls.map(([uri]) => uri));
  const readPhotos = photos.filter(({ thumbnailFilePath }) =>
    readUris.has(getDocumentUri(services.fileSystem, thumbnailFilePath)),
  );
  expect(readPhotos.length).toBeGreaterThan(0);
  expect(readPhotos.length).toBeLessThan(60);
});

it('keeps the filter after a photo is added', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhoto({ kind: 'progress' });
  await openPhotosTab(job);
  await pressControl('radio', 'Progress (1)');

  await pressButton('Add Progress');
  await takeAndKeepPhoto();

  expect(await screen.findByRole('radio', { name: 'Progress (2)' })).toBeChecked();
});

it('counts the missing Afters beside Shoot Afters', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhoto({ kind: 'before' });
  await job.addPhoto({ kind: 'before' });

  await openPhotosTab(job);

  expect(await screen.findByText('2 Afters missing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Shoot Afters' })).toHaveStyle(PRIMARY_STYLE);
});

it('opens the change order form through + UNEXPECTED', async () => {
  await openPhotosTab(await saveFirstJob(createFakeServices()));

  await pressButton('+ UNEXPECTED');

  expect(await screen.findByLabelText('Description')).toBeOnTheScreen();
});

it('shows an earlier After in its pair once it is chosen', async () => {
  const job = await saveFirstJob(createFakeServices());
  const { pairId } = await job.addPhotoPair();
  await job.addPhoto({ kind: 'after', pairId, capturedAtUtc: '2027-03-05T15:00:00.000Z' });
  await openPhotosTab(job);

  await pressButton('1 earlier After photo');
  await pressButton('Use this After');
  await screen.findByRole('button', { name: 'Retake' });

  expect(screen.getByRole('button', { name: /^After photo, Mar 1/ })).toBeOnTheScreen();
});

describe('import', () => {
  it('labels an imported Before in the list', async () => {
    const services = createFakeServices();
    await openPhotosTab(await saveFirstJob(services));
    services.photoLibrary.selectFiles([{}]);

    await pressButton('Import from your library');
    await pressButton('Before photos');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /^Before photo/ })).toHaveTextContent(
      /Imported/,
    );
  });

  it('completes the chosen pair with an imported After', async () => {
    const services = createFakeServices();
    const job = await saveFirstJob(services);
    await job.addPhoto({ kind: 'before' });
    await openPhotosTab(job);
    services.photoLibrary.selectFiles([{}]);

    await pressButton('Import');
    await pressButton('Pair 1');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /^After photo, Imported/ })).toBeOnTheScreen();
  });

  it('names an unreadable file', async () => {
    const services = createFakeServices();
    await openPhotosTab(await saveFirstJob(services));
    services.photoLibrary.selectFiles([{ fileName: 'broken.heic', bytes: new Uint8Array() }, {}]);

    await pressButton('Import from your library');
    await pressButton('Progress photos');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^broken\.heic/);
  });

  it('reports a picker that rejects', async () => {
    const services = createFakeServices();
    await openPhotosTab(await saveFirstJob(services));
    services.photoLibrary.pickPhotos.mockRejectedValueOnce(new Error('Cannot load representation'));

    await pressButton('Import from your library');
    await pressButton('Progress photos');

    expect(await screen.findByText('Nothing was imported')).toBeOnTheScreen();
  });
});
