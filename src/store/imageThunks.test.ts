import { createImagingServices } from '../../test/fakes/createImagingServices';
import { createSolidJpeg, decodePixels } from '../../test/images/pixels';
import { saveFirstJob } from '../../test/scenarios/JobScenario';
import { getUnlockedStorage, launchStore } from '../../test/scenarios/launchStore';
import { replaceStoredFile } from '../../test/scenarios/replaceStoredFile';
import { readEncryptedFile } from '../storage/encryptedFiles';
import { getDocumentUri } from '../storage/paths';
import { readPhotoCopy } from './imageThunks';

async function saveJobWithRedPhoto() {
  const services = createImagingServices();
  const job = await saveFirstJob(services);
  const size = { widthPx: 2400, heightPx: 600 };
  const photo = await job.addPhoto({
    image: { bytes: await createSolidJpeg('red', size), ...size },
  });
  return { services, job, photo };
}

describe('readPhotoCopy', () => {
  it.each([
    { field: 'displayFilePath', expectedWidthPx: 2048 },
    { field: 'thumbnailFilePath', expectedWidthPx: 560 },
  ] as const)('rebuilds a corrupt $field from the original', async ({ field, expectedWidthPx }) => {
    const { services, job, photo } = await saveJobWithRedPhoto();
    await services.fileSystem.corruptFile(photo[field]);

    const pixels = await decodePixels(await job.store.dispatch(readPhotoCopy(photo[field])));

    expect([pixels.widthPx, pixels.getRoundedColor(9, 9)]).toEqual([expectedWidthPx, '#f00']);
  });

  it('stores the rebuilt copy', async () => {
    const { services, job, photo } = await saveJobWithRedPhoto();
    await services.fileSystem.corruptFile(photo.thumbnailFilePath);

    const bytes = await job.store.dispatch(readPhotoCopy(photo.thumbnailFilePath));

    expect(await readEncryptedFile(getUnlockedStorage(job.store), photo.thumbnailFilePath)).toEqual(
      bytes,
    );
  });

  it('rebuilds an absent thumbnail of a job that is not loaded', async () => {
    const { services, photo } = await saveJobWithRedPhoto();
    await services.fileSystem.deleteFile(
      getDocumentUri(services.fileSystem, photo.thumbnailFilePath),
    );
    const store = await launchStore(services);

    const pixels = await decodePixels(await store.dispatch(readPhotoCopy(photo.thumbnailFilePath)));

    expect(pixels.widthPx).toBe(560);
  });

  it('rejects when the original is altered', async () => {
    const { services, job, photo } = await saveJobWithRedPhoto();
    await services.fileSystem.corruptFile(photo.displayFilePath);
    await job.store.dispatch(replaceStoredFile(photo.filePath));

    await expect(job.store.dispatch(readPhotoCopy(photo.displayFilePath))).rejects.toThrow(
      /is altered$/,
    );
  });
});
