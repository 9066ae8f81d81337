import { screen } from '@testing-library/react-native';

import { createImagingServices } from '../fakes/createImagingServices';
import expectedRecord from '../fixtures/version1/expected-record.json';
import { renderApp } from '../renderApp';
import { installFixtureStore } from './fixtureFiles';

it('aligns the version 1 photo pair in Compare', async () => {
  const services = await installFixtureStore('version1', createImagingServices());
  const pairId = String(expectedRecord.photos[0]?.stamp.pairId);

  await renderApp({ services, url: `/jobs/${expectedRecord.job.id}/pairs/${pairId}/compare` });

  expect(await screen.findByText('Lined up. Drag to compare.')).toBeOnTheScreen();
});
