import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeJpeg } from '../../../test/fakes/fakeJpeg';
import { chooseBackupFile, submitRestoreForm } from '../../../test/flows/backup';
import { renderApp } from '../../../test/renderApp';
import { createBackupBytes } from '../../../test/scenarios/backups';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { pressButton } from '../../../test/userActions';
import type { Bytes } from '../../domain/bytes';

async function chooseFileFromSetup(bytes: Bytes) {
  const services = createFakeServices();
  await renderApp({ services });
  await pressButton('Restore a backup');
  await chooseBackupFile(services, bytes);
  return services;
}

async function chooseBackupFromSetup() {
  return chooseFileFromSetup(await createBackupBytes(await saveFirstJob(createFakeServices())));
}

async function repairPhotoFromSettings() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const { filePath } = await job.addPhoto();
  const backup = await createBackupBytes(job);
  await services.fileSystem.corruptFile(filePath);
  await renderApp({ services });
  await pressButton('Settings');
  await pressButton('Restore a backup');
  await chooseBackupFile(services, backup);
  await submitRestoreForm();
}

it('leads from Setup through the report and the permissions to the restored jobs', async () => {
  await chooseBackupFromSetup();

  await submitRestoreForm();
  await screen.findByText('Restore finished');
  await pressButton('Continue');
  await pressButton('Not now');

  expect(await screen.findByRole('button', { name: /^Dana Whitfield/ })).toBeOnTheScreen();
});

it('leaves no screen to go back to after the report in Setup', async () => {
  await chooseBackupFromSetup();
  await submitRestoreForm();

  await pressButton('Continue');
  await screen.findByRole('heading', { name: 'Two permissions' });

  expect(router.canGoBack()).toBe(false);
});

it('refuses a file that is not a backup before asking for a passphrase', async () => {
  await chooseFileFromSetup(createFakeJpeg());

  expect(await screen.findByRole('alert')).toHaveTextContent(/This file is not a backup/);
});

it('deletes the copy of a refused file', async () => {
  const services = await chooseFileFromSetup(createFakeJpeg());
  await screen.findByRole('alert');

  expect(services.fileSystem.listUris('file:///cache/')).toEqual([]);
});

it('accepts the right passphrase after a wrong one', async () => {
  await chooseBackupFromSetup();
  await submitRestoreForm('another passphrase');
  await screen.findByText(/This passphrase does not open the backup/);

  await submitRestoreForm();

  expect(await screen.findByText('Restore finished')).toBeOnTheScreen();
});

it('deletes the picked copy after the restore', async () => {
  const services = await chooseBackupFromSetup();

  await submitRestoreForm();
  await screen.findByText('Restore finished');

  expect(services.fileSystem.listUris('file:///cache/')).toEqual([]);
});

it.each(['Back', 'Choose another file'])('deletes the picked copy on %s', async (label) => {
  const services = await chooseBackupFromSetup();
  await screen.findByLabelText('Passphrase');

  await pressButton(label);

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
