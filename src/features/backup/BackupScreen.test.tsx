import { screen, waitFor } from '@testing-library/react-native';
import { Mutex } from 'es-toolkit';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { submitBackupForm } from '../../../test/flows/backup';
import { renderApp } from '../../../test/renderApp';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { enterText, pickDate, pressButton, pressControl } from '../../../test/userActions';

const WEEK_MS = 7 * 86_400_000;

async function openBackup() {
  const services = createFakeServices();
  await saveFirstJob(services);
  await renderApp({ services });
  await pressButton('Settings');
  await pressButton('Back up');
  return services;
}

async function openJobsWeekAfterSigning() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await job.addChangeOrder();
  await job.signPendingChangeOrders();
  await renderApp({ services });
  services.clock.advanceTime(WEEK_MS);
  await services.system.foregroundChanges.emitEvent(true);
}

it('shows the date in Settings after a saved backup', async () => {
  await openBackup();

  await submitBackupForm();
  await pressButton('Save to a folder');
  await pressButton('Done');

  expect(await screen.findByText('Mar 1, 2027')).toBeOnTheScreen();
});

it('shows the storage used in Settings', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await job.addPhoto({ image: { bytes: new Uint8Array(2_000_000), widthPx: 4, heightPx: 3 } });
  await renderApp({ services });

  await pressButton('Settings');

  expect(await screen.findByText('2.0 MB')).toBeOnTheScreen();
});

it('shows the typed passphrase on request', async () => {
  await openBackup();
  await enterText('Passphrase', 'cedar shingle');

  await pressButton('Show passphrase');

  expect(screen.getByText('You typed: cedar shingle')).toBeOnTheScreen();
});

it('counts the jobs in the date range', async () => {
  await openBackup();
  await pressControl('radio', 'Date range');

  await pickDate('Last changed from', '2027-02-01');
  await pickDate('Last changed until', '2027-02-28');

  expect(await screen.findByText('Includes 0 of 1 job.')).toBeOnTheScreen();
});

it('returns to the filled form on Cancel', async () => {
  const services = await openBackup();
  const freeSpaceMutex = new Mutex();
  await freeSpaceMutex.acquire();
  services.fileSystem.getFreeByteCount = () => freeSpaceMutex.acquire().then(() => 1e10);
  await submitBackupForm('cedar shingle');

  await pressButton('Cancel');
  freeSpaceMutex.release();

  expect(await screen.findByLabelText('Passphrase')).toHaveDisplayValue('cedar shingle');
});

it('retries a failed copy without exporting again', async () => {
  const services = await openBackup();
  const openWriter = jest.spyOn(services.fileSystem, 'openWriter');
  services.filePicker.copyToPickedDirectory.mockRejectedValueOnce(new Error('EIO'));
  await submitBackupForm();
  await pressButton('Save to a folder');
  await screen.findByText(/The backup was not saved/);

  await pressButton('Save to a folder');
  await screen.findByText('Backup saved');

  expect(openWriter).toHaveBeenCalledTimes(1);
});

it('deletes the temporary file when an unsaved backup is discarded', async () => {
  const services = await openBackup();
  await submitBackupForm();
  await screen.findByText('Checked, but not saved yet');

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(services.fileSystem.listUris('file:///cache/')).toEqual([]));
});

it('shows a reminder when the app returns a week after a signature', async () => {
  await openJobsWeekAfterSigning();

  expect(screen.getByRole('button', { name: 'Time to back up' })).toBeOnTheScreen();
});

it('removes the reminder after a saved backup', async () => {
  await openJobsWeekAfterSigning();
  await pressButton('Time to back up');

  await submitBackupForm();
  await pressButton('Save to a folder');
  await pressButton('Done');
  await screen.findByRole('heading', { name: 'Jobs' });

  expect(screen.queryByRole('button', { name: 'Time to back up' })).not.toBeOnTheScreen();
});
