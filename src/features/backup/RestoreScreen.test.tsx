import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeJpeg } from '../../../test/fakes/fakeJpeg';
import { chooseBackupFile, submitBackupPassphrase } from '../../../test/flows/backup';
import { renderApp } from '../../../test/renderApp';
import { createBackupBytes, getBackupKey } from '../../../test/scenarios/backups';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { pressButton, pressControl } from '../../../test/userActions';
import type { Bytes } from '../../domain/bytes';
import { deleteJob } from '../../store/jobThunks';

async function chooseFileFromSetup(bytes: Bytes) {
  const services = createFakeServices();
  await renderApp({ services });
  await pressButton('Restore a backup');
  await chooseBackupFile(services, bytes);
  return services;
}

async function chooseBackupFromSetup() {
  const job = await saveFirstJob(createFakeServices());
  return chooseFileFromSetup(await createBackupBytes(job, await getBackupKey()));
}

async function setUpBackedUpJob() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const photo = await job.addPhoto();
  await createBackupBytes(job, await getBackupKey());
  return { services, job, photo };
}

async function openBackupDirectory() {
  await pressButton('Restore a backup');
  await pressButton('Choose backup folder');
  await submitBackupPassphrase();
}

async function repairPhotoFromSettings() {
  const { services, photo } = await setUpBackedUpJob();
  await services.fileSystem.corruptFile(photo.filePath);
  await renderApp({ services });
  await pressButton('Settings');
  await openBackupDirectory();
  await pressButton('Restore 1 job');
}

async function continueToPermissions() {
  await screen.findByText('Restore finished');
  await pressButton('Continue');
  await screen.findByRole('heading', { name: 'Two permissions' });
}

it('leads from Setup through the report and the permissions to the restored jobs', async () => {
  await chooseBackupFromSetup();

  await submitBackupPassphrase();
  await pressButton('Restore 1 job');
  await continueToPermissions();
  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: /^Dana Whitfield/ })).toBeOnTheScreen();
});

it('leaves no screen to go back to after the report in Setup', async () => {
  await chooseBackupFromSetup();
  await submitBackupPassphrase();
  await pressButton('Restore 1 job');

  await continueToPermissions();

  expect(router.canGoBack()).toBe(false);
});

it('refuses a file that is not a backup before asking for a passphrase', async () => {
  await chooseFileFromSetup(createFakeJpeg());

  expect(await screen.findByRole('alert')).toHaveTextContent(/No backup from this app/);
});

it('deletes the copy of a refused file', async () => {
  const services = await chooseFileFromSetup(createFakeJpeg());

  await screen.findByRole('alert');

  expect(services.fileSystem.listUris('file:///cache/')).toEqual([]);
});

it('accepts the right passphrase after a wrong one', async () => {
  await chooseBackupFromSetup();
  await submitBackupPassphrase('another passphrase');
  await screen.findByText(/This passphrase does not open the backup/);

  await submitBackupPassphrase();

  expect(await screen.findByRole('checkbox', { name: 'Dana Whitfield' })).toBeChecked();
});

it.each(['Back', 'Choose another backup'])('deletes the picked copy on %s', async (label) => {
  const services = await chooseBackupFromSetup();
  await screen.findByLabelText('Passphrase');

  await pressButton(label);

  await waitFor(() => expect(services.fileSystem.listUris('file:///cache/')).toEqual([]));
});

it('deletes the picked copy after the restore', async () => {
  const services = await chooseBackupFromSetup();

  await submitBackupPassphrase();
  await pressButton('Restore 1 job');

  await screen.findByText('Restore finished');
  await waitFor(() => expect(services.fileSystem.listUris('file:///cache/')).toEqual([]));
});

it('reports a repaired file', async () => {
  await repairPhotoFromSettings();

  expect(await screen.findByText('1 file repaired.')).toBeOnTheScreen();
});

it('leaves no screen to go back to after the report in Settings', async () => {
  await repairPhotoFromSettings();

  await pressButton('See jobs');

  await screen.findByRole('heading', { name: 'Jobs' });
  expect(router.canGoBack()).toBe(false);
});

it('restores a deleted job once it is checked', async () => {
  const { services, job } = await setUpBackedUpJob();
  await job.store.dispatch(deleteJob(job.id));
  await renderApp({ services, url: '/settings' });
  await openBackupDirectory();

  await pressControl('checkbox', 'Dana Whitfield');
  await pressButton('Restore 1 job');

  expect(await screen.findByText('Added.')).toBeOnTheScreen();
});

it('checks the backup, then replaces the jobs whose key is missing', async () => {
  const { services } = await setUpBackedUpJob();
  services.secureStore.values.clear();
  await renderApp({ services });
  await openBackupDirectory();
  await pressButton('Restore 1 job');
  await screen.findByText('The backup passed its check, and has every locked job.');

  await pressButton('Replace with the backup');
  await continueToPermissions();
  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: /^Dana Whitfield/ })).toBeOnTheScreen();
});
