import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { openCertificateTab } from '../../../test/flows/certificates';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { pressButton } from '../../../test/userActions';

it('opens the business details', async () => {
  await openCertificateTab(await saveFirstJob(createFakeServices()));

  await pressButton('Add details');

  expect(await screen.findByLabelText('License number (optional)')).toBeOnTheScreen();
});

it('disappears after it is declined', async () => {
  await openCertificateTab(await saveFirstJob(createFakeServices()));

  await pressButton('No thanks');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Add details' })).not.toBeOnTheScreen(),
  );
});
