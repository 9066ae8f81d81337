import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { takeAndKeepPhoto, takePhoto, turnOnRapidMode } from '../../../test/flows/capture';
import { renderApp } from '../../../test/renderApp';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { readStoredRecord } from '../../../test/scenarios/readStoredRecord';
import { pressButton, pressControl } from '../../../test/userActions';
import { getShootAftersUrl } from '../../common/navigation/captureUrls';
import { saveCaption } from '../../store/photoThunks';

/** Three open pairs, with a complete one between the first two. */
async function openShootAfters(services = createFakeServices()) {
  const job = await saveFirstJob(services);
  await job.addPhoto({ kind: 'before', pairId: 'gutter' });
  await job.addPhotoPair();
  const { id } = await job.addPhoto({
    kind: 'before',
    pairId: 'slope',
    zoom: 0.3,
    lens: 'ultraWide',
  });
  await job.store.dispatch(saveCaption(job.id, id, 'North slope'));
  await job.addPhoto({ kind: 'before', pairId: 'ridge' });
  await renderApp({ services, url: getShootAftersUrl(job.id) });
  const readNewPhotos = async () => (await readStoredRecord(services, job.id)).photos.slice(5);
  return { readNewPhotos };
}

it('shows the pair number in the review', async () => {
  await openShootAfters();

  await takePhoto();

  expect(screen.getByText('Pair 1')).toBeOnTheScreen();
});

it('names the next open pair after Keep and next', async () => {
  await openShootAfters();
  await takePhoto();

  await pressButton('Keep and next');

  expect(
    await screen.findByRole('heading', { name: 'After 2 of 3, North slope' }),
  ).toBeOnTheScreen();
  await screen.findByRole('button', { name: '1 photo saved', busy: false });
});

it('returns to a skipped pair after the last one', async () => {
  await openShootAfters();
  await pressButton('Skip this pair');
  await pressButton('Skip this pair');
  await takePhoto();

  await pressButton('Keep and next');

  expect(await screen.findByRole('heading', { name: 'After 1 of 3' })).toBeOnTheScreen();
  await screen.findByRole('button', { name: '1 photo saved', busy: false });
});

it("restores the next Before photo's zoom and lens, and holds the torch", async () => {
  await openShootAfters();
  await pressControl('switch', 'Torch');

  await pressButton('Skip this pair');

  expect(screen.getByTestId('camera-view').props).toMatchObject({
    zoom: 0.3,
    lens: 'ultraWide',
    isTorchOn: true,
  });
});

it('seals no lens when the phone lacks that of the Before photo', async () => {
  const services = createFakeServices();
  services.camera.listLenses.mockReturnValue(['standard']);
  const { readNewPhotos } = await openShootAfters(services);
  await pressButton('Skip this pair');

  await takeAndKeepPhoto();

  expect((await readNewPhotos()).map(({ stamp }) => stamp.lens)).toEqual([undefined]);
});

it('gives each open pair its After photo with one tap in Rapid mode', async () => {
  const { readNewPhotos } = await openShootAfters();
  await turnOnRapidMode();

  await pressButton('Take photo');
  await pressButton('Take photo');
  await pressButton('Take photo');

  await screen.findByRole('button', { name: '3 photos saved', busy: false });
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  expect((await readNewPhotos()).map(({ stamp }) => stamp.pairId)).toEqual([
    'gutter',
    'slope',
    'ridge',
  ]);
});

it('returns to the pair whose After photo was undone', async () => {
  await openShootAfters();
  await turnOnRapidMode();
  await pressButton('Take photo');

  await pressButton('Undo last photo');

  expect(await screen.findByRole('heading', { name: 'After 1 of 3' })).toBeOnTheScreen();
});

it('offers Done at the last pair, although an earlier one was skipped', async () => {
  await openShootAfters();
  await takePhoto();
  await pressButton('Keep and next');

  await pressButton('Skip this pair');

  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  await screen.findByRole('button', { name: '1 photo saved', busy: false });
});

it('asks before it undoes a photo that was reviewed, even in Rapid mode', async () => {
  await openShootAfters();
  await takePhoto();
  await pressButton('Keep and next');
  await turnOnRapidMode();

  await pressButton('Undo last photo');

  expect(await screen.findByText('Delete the last photo?')).toBeOnTheScreen();
});
