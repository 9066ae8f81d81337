import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { renderApp } from '../../../../test/renderApp';
import { saveFirstJob } from '../../../../test/scenarios/JobScenario';
import { pressButton } from '../../../../test/userActions';
import { saveCaption } from '../../../store/photoThunks';

async function saveJobWithPair() {
  const services = createFakeServices();
  const job = await saveFirstJob(services, { clientName: 'Dana Whitfield', address: '12 Elm St' });
  const { pairId, after } = await job.addPhotoPair();
  await job.store.dispatch(saveCaption(job.id, after.id, 'Back bedroom'));
  return { services, after, url: `/jobs/${job.id}/pairs/${pairId}/share` as const };
}

async function displayImage(name: string) {
  fireEvent(await screen.findByRole('img', { name }), 'display');
}

it('shows the business name and both dates', async () => {
  await renderApp(await saveJobWithPair());

  expect(await screen.findByText('Ridgeline Roofing')).toBeOnTheScreen();
  expect(screen.getAllByText('Mar 1, 2027')).toHaveLength(2);
});

it('shows no client name, address, caption or coordinates', async () => {
  await renderApp(await saveJobWithPair());
  await screen.findByText('Ridgeline Roofing');

  expect(screen.queryByText(/Whitfield|Elm St|bedroom|40\.71/)).not.toBeOnTheScreen();
});

it('ignores the system text size', async () => {
  await renderApp(await saveJobWithPair());

  expect(await screen.findByText('Ridgeline Roofing')).toHaveProp('allowFontScaling', false);
});

it('disables sharing while only one photo is displayed', async () => {
  await renderApp(await saveJobWithPair());

  await displayImage('Before photo');
  await displayImage('Before photo');

  expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
});

it('opens the share sheet once both photos are displayed', async () => {
  const { services, url } = await saveJobWithPair();
  await renderApp({ services, url });
  await displayImage('Before photo');
  await displayImage('After photo');

  await pressButton('Share image');

  await waitFor(() => expect(services.sharing.openShareSheet).toHaveBeenCalledTimes(1));
});

it('says so when a photo is unreadable', async () => {
  const { services, after, url } = await saveJobWithPair();
  await services.fileSystem.corruptFile(after.displayFilePath);

  await renderApp({ services, url });

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be read/);
});
