import { screen, waitFor } from '@testing-library/react-native';
import { Mutex } from 'es-toolkit';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { PICKED_DIRECTORY_URI } from '../../../test/fakes/fakeFilePicker';
import { renderApp } from '../../../test/renderApp';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { pressButton } from '../../../test/userActions';
import { getJobUrl } from '../../common/navigation/routes';
import { deleteAllSharedFiles } from '../../storage/sharedFiles';

const FILE_NAME_PATTERN = /^Evidence_2027-\w{8}_Dana-Whitfield_2027-03-01\.zip$/;

async function openEvidence() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const photo = await job.addPhoto();
  await renderApp({ services, url: getJobUrl(job.id, 'evidence') });
  return { services, photo };
}

it('says that the ZIP is not encrypted before creating it', async () => {
  await openEvidence();

  expect(await screen.findByText('It is not encrypted')).toBeOnTheScreen();
});

it('says that an empty job has nothing to export', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);

  await renderApp({ services, url: getJobUrl(job.id, 'evidence') });

  expect(await screen.findByRole('heading', { name: 'Nothing to export yet' })).toBeOnTheScreen();
});

it('opens the share sheet with the ZIP', async () => {
  const { services } = await openEvidence();
  await pressButton('Create ZIP');

  await pressButton('Share');

  expect(services.sharing.openShareSheet).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: expect.stringMatching(FILE_NAME_PATTERN) }),
  );
});

it('saves the ZIP to the picked directory', async () => {
  const { services } = await openEvidence();
  await pressButton('Create ZIP');

  await pressButton('Save to a folder');
  await screen.findByText('Saved to the folder you chose.');

  expect(await services.fileSystem.listDirectory(PICKED_DIRECTORY_URI)).toEqual([
    expect.stringMatching(FILE_NAME_PATTERN),
  ]);
});

it('does not claim a save when the directory picker is cancelled', async () => {
  const { services } = await openEvidence();
  services.filePicker.copyToPickedDirectory.mockResolvedValue('cancelled');
  await pressButton('Create ZIP');

  await pressButton('Save to a folder');
  await screen.findByRole('button', { name: 'Save to a folder', disabled: false });

  expect(screen.queryByText(/^Saved/)).not.toBeOnTheScreen();
});

it('reports a failed save', async () => {
  const { services } = await openEvidence();
  services.filePicker.copyToPickedDirectory.mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Create ZIP');

  await pressButton('Save to a folder');

  expect(await screen.findByRole('alert')).toHaveTextContent(/The ZIP was not saved/);
});

it('names a corrupt photo', async () => {
  const { services, photo } = await openEvidence();
  await services.fileSystem.corruptFile(photo.filePath);

  await pressButton('Create ZIP');

  expect(await screen.findByText('photos/0001-progress.jpg')).toBeOnTheScreen();
});

it('reports a full disk', async () => {
  const { services } = await openEvidence();
  services.fileSystem.freeByteCount = 0;

  await pressButton('Create ZIP');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Not enough storage/);
});

it('deletes the partial ZIP on Cancel', async () => {
  const { fileSystem } = (await openEvidence()).services;
  const freeSpaceMutex = new Mutex();
  await freeSpaceMutex.acquire();
  jest
    .spyOn(fileSystem, 'getFreeByteCount')
    .mockImplementation(() => freeSpaceMutex.acquire().then(() => 1e9));
  const deleteFile = jest.spyOn(fileSystem, 'deleteFile');
  await pressButton('Create ZIP');

  await pressButton('Cancel');
  freeSpaceMutex.release();

  await waitFor(() => expect(deleteFile).toHaveBeenCalledWith(expect.stringMatching(/\.zip$/)));
});

it('says that the ZIP has expired instead of sharing a deleted file', async () => {
  const { services } = await openEvidence();
  await pressButton('Create ZIP');
  await screen.findByRole('heading', { name: 'The ZIP is ready' });
  await deleteAllSharedFiles(services);

  await pressButton('Share');

  expect(await screen.findByRole('heading', { name: 'This ZIP has expired' })).toBeOnTheScreen();
});
