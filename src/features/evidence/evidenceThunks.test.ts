import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { launchStore } from '../../../test/scenarios/launchStore';
import { deleteExpiredSharedFiles } from '../../storage/sharedFiles';
import { StorageFullError } from '../../storage/storageErrors';
import { exportEvidence, renewEvidenceZip } from './evidenceThunks';

const MINUTE_MS = 60_000;

async function saveJobWithPhoto(clientName = 'Dana Whitfield') {
  const services = createFakeServices();
  const job = await saveFirstJob(services, { clientName });
  await job.addPhoto();
  const listCachedUris = () => services.fileSystem.listUris(services.fileSystem.cacheDirectoryUri);
  return { services, store: job.store, jobId: job.id, listCachedUris };
}

describe('exportEvidence', () => {
  it('names the ZIP after the client and the date', async () => {
    const { store, jobId } = await saveJobWithPhoto('../José Muñoz');

    expect(await store.dispatch(exportEvidence(jobId))).toMatchObject({
      fileName: expect.stringMatching(/^Evidence_2027-\w{8}_Jose-Munoz_2027-03-01\.zip$/),
      mimeType: 'application/zip',
    });
  });

  it('reports that an older revision was exported', async () => {
    const { services, jobId } = await saveJobWithPhoto();
    await services.fileSystem.corruptFile(`records/${jobId}.2`);
    const store = await launchStore(services);

    const { faults } = await store.dispatch(exportEvidence(jobId));

    expect(faults).toEqual([{ path: 'records/', reason: 'olderRevision' }]);
  });

  it('leaves only the ZIP in the cache', async () => {
    const { store, jobId, listCachedUris } = await saveJobWithPhoto();

    const { uri } = await store.dispatch(exportEvidence(jobId));

    expect(listCachedUris()).toEqual([uri]);
  });

  it.each([
    [9, 1],
    [10, 0],
  ])(
    'after a slow export and %i more minutes, keeps %i files',
    async (minuteCount, expectedCount) => {
      const { services, store, jobId, listCachedUris } = await saveJobWithPhoto();
      await store.dispatch(
        exportEvidence(jobId, { onProgress: () => services.clock.advanceTime(5 * MINUTE_MS) }),
      );

      services.clock.advanceTime(minuteCount * MINUTE_MS);
      await deleteExpiredSharedFiles(services);

      expect(listCachedUris()).toHaveLength(expectedCount);
    },
  );

  it('rejects when the ZIP would use the reserved free space', async () => {
    const { services, store, jobId } = await saveJobWithPhoto();
    services.fileSystem.freeByteCount = 10_000_100;

    await expect(store.dispatch(exportEvidence(jobId))).rejects.toThrow(StorageFullError);
  });

  it('rejects and deletes a file that is shorter than what was written', async () => {
    const { services, store, jobId, listCachedUris } = await saveJobWithPhoto();
    jest.spyOn(services.fileSystem, 'getFileSize').mockResolvedValue(100);

    await expect(store.dispatch(exportEvidence(jobId))).rejects.toThrow(StorageFullError);

    expect(listCachedUris()).toEqual([]);
  });

  it('rejects and deletes the partial file when aborted', async () => {
    const { store, jobId, listCachedUris } = await saveJobWithPhoto();
    const controller = new AbortController();
    const monitor = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(store.dispatch(exportEvidence(jobId, monitor))).rejects.toThrow(/aborted/);

    expect(listCachedUris()).toEqual([]);
  });
});

describe('renewEvidenceZip', () => {
  it('does not move a ZIP that is 4 minutes old', async () => {
    const { services, store, jobId } = await saveJobWithPhoto();
    const zip = await store.dispatch(exportEvidence(jobId));
    services.clock.advanceTime(4 * MINUTE_MS);

    expect(await store.dispatch(renewEvidenceZip(zip))).toEqual(zip);
  });

  it('restarts the lifetime of a ZIP that is 9 minutes old', async () => {
    const { services, store, jobId, listCachedUris } = await saveJobWithPhoto();
    const zip = await store.dispatch(exportEvidence(jobId));
    services.clock.advanceTime(9 * MINUTE_MS);

    const renewedZip = await store.dispatch(renewEvidenceZip(zip));
    services.clock.advanceTime(9 * MINUTE_MS);
    await deleteExpiredSharedFiles(services);

    expect(listCachedUris()).toEqual([renewedZip?.uri]);
  });
});
