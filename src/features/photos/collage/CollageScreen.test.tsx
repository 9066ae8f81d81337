import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildTextShape } from '../../../../test/builders/buildMarkup';
import type { FakeServices } from '../../../../test/fakes/createFakeServices';
import { decodePixels } from '../../../../test/images/pixels';
import type { SceneOptions } from '../../../../test/images/scenePhotos';
import { renderApp } from '../../../../test/renderApp';
import { saveScenePair } from '../../../../test/scenarios/saveImagePair';
import { pressButton, pressControl } from '../../../../test/userActions';
import { saveMarkup } from '../../../store/photoThunks';

async function renderCollageScreen(afterOptions: SceneOptions = {}) {
  const { services, pairUrl } = await saveScenePair(afterOptions);
  await renderApp({ services, url: `${pairUrl}/share` });
  await screen.findByRole('img', { name: 'Before/after image' });
  return services;
}

async function shareImage(services: FakeServices) {
  await screen.findByRole('img', { name: 'Before/after image' });
  await pressButton('Share image');
  await waitFor(() => expect(services.sharing.openShareSheet).toHaveBeenCalledTimes(1));
  const uri = services.sharing.openShareSheet.mock.lastCall?.[0].uri ?? '';
  return decodePixels(await services.fileSystem.readFile(uri));
}

it('shares the chosen format', async () => {
  const services = await renderCollageScreen();

  fireEvent.press(screen.getByRole('radio', { name: '9:16' }));

  expect(await shareImage(services)).toMatchObject({ widthPx: 1080, heightPx: 1920 });
});

it('shares the whole photos when As shot is on', async () => {
  const services = await renderCollageScreen({ yawDeg: 4 });

  fireEvent.press(screen.getByRole('switch', { name: 'As shot' }));

  expect(await shareImage(services)).toMatchObject({ widthPx: 1600, heightPx: 1369 });
});

it('keeps As shot on when it was turned on in Compare', async () => {
  const { services, pairUrl } = await saveScenePair({ yawDeg: 4 });
  await renderApp({ services, url: `${pairUrl}/compare` });
  await pressControl('switch', 'As shot');

  await pressButton('Share before/after');

  expect(await shareImage(services)).toMatchObject({ widthPx: 1600, heightPx: 1369 });
});

it('starts with As shot on for a pair with markup', async () => {
  const { services, job, pair } = await saveScenePair({ yawDeg: 4 });
  await job.store.dispatch(saveMarkup(job.id, pair.after.id, [buildTextShape('Leak')]));
  await renderApp({ services, url: `/jobs/${job.id}` });

  await pressButton('Share before/after');
  await screen.findByRole('img', { name: 'Before/after image' });

  expect(await screen.findByRole('switch', { name: 'As shot' })).toBeChecked();
});

it('has no As shot switch for photos with nothing in common', async () => {
  await renderCollageScreen({ sceneSeed: 2 });

  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

it('shows an error and disables sharing when a photo is unreadable', async () => {
  const { services, pair, pairUrl } = await saveScenePair({});
  await services.fileSystem.corruptFile(pair.after.displayFilePath);
  await services.fileSystem.corruptFile(pair.after.filePath);

  await renderApp({ services, url: `${pairUrl}/share` });

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be read/);
  expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
});
