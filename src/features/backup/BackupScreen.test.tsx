import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeJpeg } from '../../../test/fakes/fakeJpeg';
import { enterNewPassphrase } from '../../../test/flows/backup';
import { renderApp } from '../../../test/renderApp';
import {
  backUpJobs,
  getBackupKey,
  PASSPHRASE,
  PICKED_DESTINATION,
} from '../../../test/scenarios/backups';
import { saveFirstJob, saveJob } from '../../../test/scenarios/JobScenario';
import { enterText, pressButton } from '../../../test/userActions';
import { getJobUrl } from '../../common/navigation/routes';
import type { BackupDestination } from '../../domain/backup/backupSet';
import { startBackupSet } from './backupThunks';

const DAY_MS = 86_400_000;

async function setUpJobWithPhoto() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await job.addPhoto({ image: { bytes: createFakeJpeg(2_000_000), widthPx: 4, heightPx: 3 } });
  return { services, job };
}

async function openBackupScreen(destination: BackupDestination, elapsedDayCount = 0) {
  const { services, job } = await setUpJobWithPhoto();
  await job.store.dispatch(startBackupSet(await getBackupKey(), destination));
  services.clock.advanceTime(elapsedDayCount * DAY_MS);
  await renderApp({ services });
  await pressButton(/^(Not backed up|Time to back up)$/);
  return services;
}

it('counts what is in no backup on Jobs', async () => {
  await renderApp(await setUpJobWithPhoto());

  expect(await screen.findByText('1 job, 1 photo')).toBeOnTheScreen();
});

it('removes the reminder for year-old photos after the first backup', async () => {
  const { services } = await setUpJobWithPhoto();
  await renderApp({ services });
  services.clock.advanceTime(365 * DAY_MS);
  await services.system.foregroundChanges.emitEvent(true);
  services.clock.advanceTime(60_000);

  await pressButton('Time to back up');
  await enterNewPassphrase();
  await pressButton('Start backup');
  await pressButton('Done');

  await screen.findByRole('heading', { name: 'Jobs' });
  await waitFor(() => expect(screen.queryByText('1 job, 1 photo')).not.toBeOnTheScreen());
});

it('starts no backup when the passcode is refused', async () => {
  const { services } = await setUpJobWithPhoto();
  services.appLock.hasPasscode.mockResolvedValue(true);
  services.appLock.authenticate.mockResolvedValue(false);
  await renderApp({ services, url: '/settings/backup' });

  await enterNewPassphrase();
  await pressButton('Start backup');

  await waitFor(() => expect(services.appLock.authenticate).toHaveBeenCalled());
  expect(services.filePicker.pickDirectory).not.toHaveBeenCalled();
});

it('shows the typed passphrase on request', async () => {
  const { services } = await setUpJobWithPhoto();
  await renderApp({ services, url: '/settings/backup' });
  await enterText('Passphrase', 'cedar shingle');

  await pressButton('Show Passphrase');

  expect(screen.getByText('You typed: cedar shingle')).toBeOnTheScreen();
});

it('makes a later backup in two taps from Jobs', async () => {
  await openBackupScreen(PICKED_DESTINATION);

  await pressButton('Back up now');

  expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
});

it('shows a failed copy', async () => {
  const services = await openBackupScreen(PICKED_DESTINATION);
  services.filePicker.copyToDirectory.mockRejectedValueOnce(new Error('EIO'));

  await pressButton('Back up now');

  expect(await screen.findByText(/The folder did not take the backup/)).toBeOnTheScreen();
});

describe('through the share sheet', () => {
  it('saves a part once the user confirms it', async () => {
    await openBackupScreen({ type: 'share' });

    await pressButton('Back up now');
    await pressButton('Yes, it arrived');

    expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
  });

  it('does not count a part that the user leaves unconfirmed', async () => {
    await openBackupScreen({ type: 'share' });
    await pressButton('Back up now');
    await screen.findByText('Did the file arrive?');

    await pressButton('Back');

    await screen.findByRole('button', { name: 'Back up now' });
    expect(screen.getByText('1 job, 1 photo')).toBeOnTheScreen();
  });
});

it.each([
  [PASSPHRASE, 'That is the right passphrase.'],
  ['another passphrase', 'That is not the passphrase of this backup.'],
])('checks "%s" after 90 days', async (passphrase, expectedText) => {
  await openBackupScreen(PICKED_DESTINATION, 90);

  await pressButton('Check your passphrase');
  await enterText('Passphrase', passphrase);
  await pressButton('Check');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('lists jobs by size, with their backup state, under Storage', async () => {
  const { services, job } = await setUpJobWithPhoto();
  await backUpJobs(job);
  await saveJob(services, job.store, { clientName: 'Small job' });
  await renderApp({ services, url: '/settings' });

  await pressButton('Storage');

  const [firstCard, secondCard] = await screen.findAllByRole('button', { name: /backed up$/i });
  expect(firstCard).toHaveAccessibleName(/^Dana Whitfield.*2\.0 MB, Backed up$/);
  expect(secondCard).toHaveAccessibleName(/^Small job.*Not backed up$/);
});

it('shows the backup state of a job in its delete dialog', async () => {
  const { services, job } = await setUpJobWithPhoto();
  await backUpJobs(job);
  await renderApp({ services, url: getJobUrl(job.id, 'details') });

  await pressButton('Delete job');

  expect(await screen.findByText('This job is backed up')).toBeOnTheScreen();
});

it('shares one job for another phone', async () => {
  const { services, job } = await setUpJobWithPhoto();
  await renderApp({ services, url: getJobUrl(job.id, 'details') });

  await pressButton('Send job to another phone');
  await enterNewPassphrase();
  await pressButton('Share job');
  await pressButton('Yes, it arrived');

  expect(await screen.findByText('Job shared')).toBeOnTheScreen();
});

it("refuses the backup's passphrase for a job that goes to another phone", async () => {
  const { services, job } = await setUpJobWithPhoto();
  await job.store.dispatch(startBackupSet(await getBackupKey(), PICKED_DESTINATION));
  await renderApp({ services, url: getJobUrl(job.id, 'details') });
  await pressButton('Send job to another phone');
  await enterNewPassphrase();

  await pressButton('Share job');

  expect(
    await screen.findByText('This one opens your whole backup. Choose another.'),
  ).toBeOnTheScreen();
});
