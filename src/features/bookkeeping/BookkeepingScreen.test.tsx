import { waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { pressButton } from '../../../test/userActions';

it('shares the chosen table from Settings', async () => {
  const services = createFakeServices();
  await saveFirstJob(services);
  await renderApp({ services, url: '/settings' });

  await pressButton('Export for a bookkeeper');
  await pressButton('Change orders');

  await waitFor(() =>
    expect(services.sharing.openShareSheet).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'Change-orders_2027-03-01.csv' }),
    ),
  );
});
