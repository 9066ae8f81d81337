import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { submitSetupScreens } from '../../../test/flows/setup';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { selectProfile } from '../../store/sessionSlice';

async function completeSetupScreens() {
  await submitSetupScreens();
  await screen.findByText('No jobs yet');
}

it('asks for a missing business name', async () => {
  await renderApp({ services: createFakeServices() });

  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your business name.');
});

it.each(['camera', 'location'] as const)('requests %s permission', async (serviceName) => {
  const services = createFakeServices();
  await renderApp({ services });

  await completeSetupScreens();

  expect(services[serviceName].requestPermission).toHaveBeenCalledTimes(1);
});

it.each([
  { regionCode: 'US', tempUnit: 'F', paperSize: 'letter' },
  { regionCode: 'DE', tempUnit: 'C', paperSize: 'a4' },
] as const)(
  'takes the units of region $regionCode',
  async ({ regionCode, tempUnit, paperSize }) => {
    const services = createFakeServices();
    services.system.getLocaleInfo.mockReturnValue({ locale: 'en-US', regionCode, tempUnit });
    const { store } = await renderApp({ services });

    await completeSetupScreens();

    expect(selectProfile(store.getState())).toMatchObject({ tempUnit, paperSize });
  },
);

it('shows Setup when a link opens a job before it', async () => {
  await renderApp({ services: createFakeServices(), url: '/jobs/new' });

  expect(await screen.findByText('Set up your business')).toBeOnTheScreen();
});
