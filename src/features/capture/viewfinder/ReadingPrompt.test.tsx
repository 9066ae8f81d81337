import { screen, waitFor } from '@testing-library/react-native';

import { openBeforeCamera, takePhoto } from '../../../../test/flows/capture';
import { fillReadingForm } from '../../../../test/flows/readings';
import { readStoredRecord } from '../../../../test/scenarios/readStoredRecord';
import { pressButton } from '../../../../test/userActions';

async function addReadingFromCamera() {
  await pressButton('Add reading');
  await fillReadingForm({ ambientC: 20, rhPct: 50, surfaceC: 18 });
  await pressButton('Save reading');
  await screen.findByRole('button', { name: 'Take photo' });
}

it('stamps the photo with a reading that was added from the prompt', async () => {
  await openBeforeCamera();
  await addReadingFromCamera();

  await takePhoto();

  expect(screen.getByText('20.0 °C, 50% RH')).toBeOnTheScreen();
});

it('is hidden while the reading is current', async () => {
  await openBeforeCamera();

  await addReadingFromCamera();

  expect(screen.queryByText('No current reading')).not.toBeOnTheScreen();
});

it('returns when the reading is 60 minutes old', async () => {
  const { services } = await openBeforeCamera();
  await addReadingFromCamera();

  services.clock.advanceTime(3_600_000);

  expect(await screen.findByText('No current reading')).toBeOnTheScreen();
});

it('stores its dismissal with the job', async () => {
  const { services, job } = await openBeforeCamera();

  await pressButton('Stop asking for readings on this job');

  await waitFor(() => expect(screen.queryByText('No current reading')).not.toBeOnTheScreen());
  expect((await readStoredRecord(services, job.id)).job.isReadingPromptDismissed).toBe(true);
});

it('removes the reading bar from the job when it is dismissed', async () => {
  await openBeforeCamera();
  await pressButton('Stop asking for readings on this job');
  await waitFor(() => expect(screen.queryByText('No current reading')).not.toBeOnTheScreen());

  await pressButton('Back');

  await screen.findByRole('button', { name: 'Add Before' });
  expect(screen.queryByRole('button', { name: 'Update reading' })).not.toBeOnTheScreen();
});
