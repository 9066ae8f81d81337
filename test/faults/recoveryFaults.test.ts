import { generateKeyMaterial } from '../../src/crypto/keys';
import { deleteLockedData } from '../../src/features/backup/lockedDataThunks';
import { readEncryptedFile } from '../../src/storage/encryptedFiles';
import { logError, readErrorLog } from '../../src/storage/errorLog';
import { getDocumentUri, getRecordPath } from '../../src/storage/paths';
import { readKeyMaterial, writeStoredKeys } from '../../src/storage/storedKeys';
import type { AppStore, AppThunk } from '../../src/store/createAppStore';
import { readPhotoCopy } from '../../src/store/imageThunks';
import { loadJobRecord } from '../../src/store/jobRecordThunks';
import { launchApp, replaceInvalidSigningKey } from '../../src/store/launchThunks';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { backUpJobs, launchPhone, restorePickedDirectory } from '../scenarios/backups';
import { corruptRevision } from '../scenarios/corruptRevisions';
import { JobScenario, saveFirstJob } from '../scenarios/JobScenario';
import { getUnlockedStorage, launchStore } from '../scenarios/launchStore';
import { repeatForEachFault, sweepStorageCalls } from './runFaultSweep';

/** Relaunches the app. Rejects when the record or an original photo is unreadable. */
async function countStoredPhotos(services: FakeServices, jobId: string) {
  const store = await launchStore(services);
  const { photos } = await store.dispatch(loadJobRecord(jobId));
  await Promise.all(
    photos.map(({ filePath }) => readEncryptedFile(getUnlockedStorage(store), filePath)),
  );
  return photos.length;
}

async function saveJobWithPhoto() {
  const oldServices = createFakeServices();
  const job = await saveFirstJob(oldServices);
  return { oldServices, job, photo: await job.addPhoto() };
}

async function repeatIfRejected(services: FakeServices, status: string, operation: AppThunk) {
  const phone = await launchPhone(services);
  if (status === 'rejected') await phone.store.dispatch(operation);
  return phone;
}

describe('after a fault at any storage call', () => {
  it('of replacing an invalid signing key, the job opens once it is repeated', async () => {
    const { oldServices, job } = await saveJobWithPhoto();
    const { privateKey } = await generateKeyMaterial(oldServices);
    await writeStoredKeys(oldServices, { ...(await readKeyMaterial(oldServices)), privateKey });

    const results = await sweepStorageCalls(
      { oldServices, operation: (store) => store.dispatch(replaceInvalidSigningKey()) },
      async (services, status) => {
        await repeatIfRejected(services, status, replaceInvalidSigningKey());
        return countStoredPhotos(services, job.id);
      },
    );

    expect(results).toEqual(repeatForEachFault([1]));
  });

  it('of deleting locked data, the backup restores once it is repeated', async () => {
    const { oldServices, job } = await saveJobWithPhoto();
    await backUpJobs(job);
    oldServices.secureStore.values.clear();

    const results = await sweepStorageCalls(
      { oldServices, operation: (store) => store.dispatch(deleteLockedData()) },
      async (services, status) => {
        await restorePickedDirectory(await repeatIfRejected(services, status, deleteLockedData()));
        return countStoredPhotos(services, job.id);
      },
    );

    expect(results).toEqual(repeatForEachFault([1]));
  });

  it('of rebuilding a thumbnail, the next read gives a JPEG', async () => {
    const { oldServices, photo } = await saveJobWithPhoto();
    await oldServices.fileSystem.corruptFile(photo.thumbnailFilePath);
    const readThumbnail = readPhotoCopy(photo.thumbnailFilePath);

    const results = await sweepStorageCalls(
      { oldServices, operation: (store) => store.dispatch(readThumbnail) },
      async (services) => (await (await launchStore(services)).dispatch(readThumbnail))[0],
    );

    expect(results).toEqual(repeatForEachFault([0xff]));
  });

  it('of merging a skipped revision, its photo and the later one both remain', async () => {
    const { oldServices, job } = await saveJobWithPhoto();
    const uri = getDocumentUri(oldServices.fileSystem, getRecordPath(job.id, 2));
    const intactBytes = (await oldServices.fileSystem.readFile(uri)).slice();
    await corruptRevision(oldServices, job);
    const reopenedJob = new JobScenario(oldServices, await launchStore(oldServices), job.id);
    await reopenedJob.loadRecord();
    await reopenedJob.addPhoto();
    function launchWithIntactRevision(store: AppStore, { fileSystem }: FakeServices) {
      fileSystem.files.set(uri, intactBytes);
      return store.dispatch(launchApp());
    }

    const results = await sweepStorageCalls(
      { oldServices, operation: launchWithIntactRevision },
      (services) => countStoredPhotos(services, job.id),
    );

    expect(results).toEqual(repeatForEachFault([2]));
  });

  it('of logging an error, the call resolves and the earlier entry remains', async () => {
    const oldServices = createFakeServices();
    await logError(oldServices, 'launch', new TypeError('Earlier'));

    const results = await sweepStorageCalls(
      {
        oldServices,
        operation: (_store, services) => logError(services, 'action', new RangeError('Later')),
      },
      async (services, status) =>
        `${status}, ${String((await readErrorLog(services)).at(-1)?.source)}`,
    );

    expect(results).toEqual(repeatForEachFault(['fulfilled, launch']));
  });
});
