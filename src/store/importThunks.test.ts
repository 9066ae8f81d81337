import { createFakeServices } from '../../test/fakes/createFakeServices';
import { type JobScenario, saveFirstJob } from '../../test/scenarios/JobScenario';
import { listPhotoPairs } from '../domain/photo/photoPair';
import type { TaskMonitor } from '../services/TaskMonitor';
import { importPhotos, takeInterruptedTarget } from './importThunks';
import { checkPhotoSeal } from './photoThunks';

const UNREADABLE_FILE = { fileName: 'broken.heic', bytes: new Uint8Array() };

async function setUpJob() {
  const services = createFakeServices();
  return { services, job: await saveFirstJob(services) };
}

function importProgressPhotos({ id, store }: JobScenario, monitor?: TaskMonitor) {
  return store.dispatch(importPhotos({ jobId: id, kind: 'progress' }, 50, monitor));
}

it("seals the import time, and the file's metadata apart from the measurements", async () => {
  const { services, job } = await setUpJob();
  await job.addReading();
  const exif = { DateTimeOriginal: '2026:11:03 14:05:09', GPSLatitude: 39.5, GPSLongitude: -105 };
  services.photoLibrary.selectFiles([{ exif }]);

  await importProgressPhotos(job);

  expect((await job.loadRecord()).photos[0]?.stamp).toMatchObject({
    capturedAtUtc: '2027-03-01T15:00:00.000Z',
    lat: null,
    lng: null,
    reading: null,
    importedFile: { localTime: '2026-11-03T14:05:09', lat: 39.5, lng: -105 },
  });
});

it('breaks the seal when importedFile is removed from the stamp', async () => {
  const { job } = await setUpJob();
  const photo = await job.addPhoto({ importedFile: { localTime: null, lat: null, lng: null } });
  const stamp = { ...photo.stamp, importedFile: undefined };

  expect(await job.store.dispatch(checkPhotoSeal({ ...photo, stamp }))).toBe('altered');
});

it('starts a pair for each imported Before', async () => {
  const { services, job } = await setUpJob();
  services.photoLibrary.selectFiles([{}, {}]);

  await job.store.dispatch(importPhotos({ jobId: job.id, kind: 'before' }, 50));

  const pairs = listPhotoPairs((await job.loadRecord()).photos);
  expect(new Set(pairs.map(({ id }) => id)).size).toBe(2);
});

it('names an unreadable file and imports the rest', async () => {
  const { services, job } = await setUpJob();
  services.photoLibrary.selectFiles([{}, UNREADABLE_FILE, {}]);

  const { failures } = await importProgressPhotos(job);

  expect(failures).toEqual([
    {
      fileName: 'broken.heic',
      reason: 'This file is damaged, or is not a photo this phone can read.',
    },
  ]);
  expect((await job.loadRecord()).photos).toHaveLength(2);
});

it('gives full storage as the reason when it is the cause', async () => {
  const { services, job } = await setUpJob();
  services.photoLibrary.selectFiles([{}]);
  jest.spyOn(services.fileSystem, 'getFreeByteCount').mockResolvedValue(0);

  const { failures } = await importProgressPhotos(job);

  expect(failures[0]?.reason).toMatch(/storage/);
});

it('keeps the photos stored before the monitor is aborted', async () => {
  const { services, job } = await setUpJob();
  services.photoLibrary.selectFiles([{}, {}, {}]);
  const controller = new AbortController();
  const onProgress = jest
    .fn()
    .mockReturnValueOnce(undefined)
    .mockImplementation(() => controller.abort());

  await importProgressPhotos(job, { signal: controller.signal, onProgress });

  expect((await job.loadRecord()).photos).toHaveLength(1);
});

describe('leaves no file in the cache', () => {
  it('after stored and unreadable files', async () => {
    const { services, job } = await setUpJob();
    services.photoLibrary.selectFiles([{}, UNREADABLE_FILE]);

    await importProgressPhotos(job);

    expect(services.fileSystem.listUris('file:///cache/')).toEqual([]);
  });

  it('after a failed save', async () => {
    const { services, job } = await setUpJob();
    services.photoLibrary.selectFiles([{}]);
    services.images.resizeJpeg.mockRejectedValueOnce(new Error('Out of memory'));

    await importProgressPhotos(job);

    expect(services.fileSystem.listUris('file:///cache/')).toEqual([]);
  });

  it('after an abort', async () => {
    const { services, job } = await setUpJob();
    services.photoLibrary.selectFiles([{}, {}]);

    await importProgressPhotos(job, { signal: AbortSignal.abort() });

    expect(services.fileSystem.listUris('file:///cache/')).toEqual([]);
  });
});

it('leaves no interrupted import after a cancelled picker', async () => {
  const { job } = await setUpJob();

  await importProgressPhotos(job);

  expect(await job.store.dispatch(takeInterruptedTarget())).toBeNull();
});
