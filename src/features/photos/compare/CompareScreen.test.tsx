import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { createFakeJpeg } from '../../../../test/fakes/fakeJpeg';
import { renderApp } from '../../../../test/renderApp';
import { saveFirstJob } from '../../../../test/scenarios/JobScenario';
import { saveScenePair } from '../../../../test/scenarios/saveImagePair';

const PORTRAIT = { bytes: createFakeJpeg(), widthPx: 3024, heightPx: 4032 };
const LANDSCAPE = { bytes: createFakeJpeg(), widthPx: 4032, heightPx: 3024 };

it.each([
  ['portrait', PORTRAIT, PORTRAIT, { width: 300, height: 400 }],
  ['landscape', LANDSCAPE, LANDSCAPE, { width: 360, height: 270 }],
  ['mixed', PORTRAIT, LANDSCAPE, { width: 360, height: 360 }],
])('fits a %s pair into 360 × 400', async (_name, beforeImage, afterImage, expectedSize) => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhoto({ kind: 'before', pairId: 'pair', image: beforeImage });
  await job.addPhoto({ kind: 'after', pairId: 'pair', image: afterImage });
  await renderApp({ services: job.services, url: `/jobs/${job.id}/pairs/pair/compare` });
  const slider = await screen.findByRole('adjustable');

  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 360, height: 400 } } });

  expect(slider).toHaveStyle(expectedSize);
});

it('explains a pair without an After photo', async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhoto({ kind: 'before', pairId: 'pair' });

  await renderApp({ services: job.services, url: `/jobs/${job.id}/pairs/pair/compare` });

  expect(await screen.findByText('This photo is no longer in the job')).toBeOnTheScreen();
});

it('lines up a pair that was aimed differently', async () => {
  const { services, pairUrl } = await saveScenePair({ yawDeg: 4 });

  await renderApp({ services, url: `${pairUrl}/compare` });

  expect(await screen.findByText('Lined up. Drag to compare.')).toBeOnTheScreen();
});

it('shows the whole photos when As shot is on', async () => {
  const { services, pairUrl } = await saveScenePair({ yawDeg: 4 });
  await renderApp({ services, url: `${pairUrl}/compare` });

  fireEvent.press(await screen.findByRole('switch', { name: 'As shot' }));
  await screen.findByRole('img', { name: 'Before photo' });
  await screen.findByRole('img', { name: 'After photo' });

  const slider = screen.getByRole('adjustable');
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 360, height: 400 } } });
  expect(slider).toHaveStyle({ width: 300, height: 400 });
});

it('shows photos with nothing in common as shot, with no switch', async () => {
  const { services, pairUrl } = await saveScenePair({ sceneSeed: 2 });

  await renderApp({ services, url: `${pairUrl}/compare` });

  expect(await screen.findByText('As shot. Drag to compare.')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});
