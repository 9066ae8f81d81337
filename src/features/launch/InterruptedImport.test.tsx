import { screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { importPhotos } from '../../store/importThunks';

/** Opens the picker for Before photos. Its call never settles. */
async function interruptImport() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const { pickPhotos } = services.photoLibrary;
  pickPhotos.mockReturnValueOnce(new Promise(noop));
  void job.store.dispatch(importPhotos({ jobId: job.id, kind: 'before' }, 50));
  await waitFor(() => expect(pickPhotos).toHaveBeenCalled());
  return services;
}

it('imports the pending photos at the next launch, and opens their job', async () => {
  const services = await interruptImport();
  services.photoLibrary.setPendingFiles([{}, {}]);

  await renderApp({ services });

  expect(await screen.findByText('2 Afters missing')).toBeOnTheScreen();
  expect(await screen.findByText('Pair 2')).toBeOnTheScreen();
});

it('asks for a new selection when no photo is pending', async () => {
  await renderApp({ services: await interruptImport() });

  expect(await screen.findByText(/Pick the photos again/)).toBeOnTheScreen();
});
