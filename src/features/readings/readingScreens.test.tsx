import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { fillReadingForm } from '../../../test/flows/readings';
import { renderApp } from '../../../test/renderApp';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { enterText, pressButton } from '../../../test/userActions';

it.each([
  ['5', '-5'],
  ['-5', '5'],
])('changes a temperature of %p to %p with the sign button', async (text, expectedText) => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await renderApp({ services, url: `/jobs/${job.id}/readings/new` });

  await enterText('Air temperature (°C)', text);
  await pressButton('Air temperature: change sign');

  expect(screen.getByLabelText('Air temperature (°C)')).toHaveDisplayValue(expectedText);
});

it('shows a saved reading in the job header', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await renderApp({ services, url: `/jobs/${job.id}` });

  await pressButton('Update reading');
  await fillReadingForm({ ambientC: 20, rhPct: 50, surfaceC: 18 });
  await pressButton('Save reading');

  expect(await screen.findByText('20.0 °C · 50% · margin 8.7 °C')).toBeOnTheScreen();
});

it('lists the readings newest first', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await job.addReading({}, 'Base coat');
  await job.addReading({}, 'Top coat');

  await renderApp({ services, url: `/jobs/${job.id}/readings` });

  const labels = await screen.findAllByText(/coat$/);
  expect(labels.flatMap(({ children }) => children)).toEqual(['Top coat', 'Base coat']);
});

it('leaves a form that a link opened directly after Discard', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await renderApp({ services, url: `/jobs/${job.id}/readings/new` });
  await enterText('Air temperature (°C)', '20');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
});
