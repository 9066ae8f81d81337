import { range } from 'es-toolkit';
import { createScenePhoto, type SceneOptions } from '../../test/images/scenePhotos';
import { getUnlockedStorage, launchStore } from '../../test/scenarios/launchStore';
import { saveScenePair } from '../../test/scenarios/saveImagePair';
import { type AlignmentHint, getAlignmentHint } from '../domain/photo/alignmentHint';
import { readEncryptedValue, writeEncryptedValue } from '../storage/encryptedValues';
import { alignUnsavedAfter, loadAlignedFraming } from './alignmentThunks';
import { deleteJob } from './jobThunks';

async function reviewAfter(afterOptions: SceneOptions) {
  const { services, job, pair } = await saveScenePair(afterOptions);
  const { bytes: imageBytes } = await createScenePhoto(afterOptions);
  const imageUri = `${services.fileSystem.cacheDirectoryUri}Camera/after.jpg`;
  await services.fileSystem.writeFile(imageUri, imageBytes);
  const alignment = await job.store.dispatch(
    alignUnsavedAfter(pair.before, { photo: pair.after, imageUri, imageBytes }),
  );
  return { services, job, pair, hint: alignment && getAlignmentHint(alignment) };
}

it.each<[SceneOptions, AlignmentHint | null]>([
  [{ yawDeg: 1, rollDeg: 1, scale: 1.02 }, 'linesUp'],
  [{ yawDeg: 4 }, 'aimLeft'],
  [{ yawDeg: -4 }, 'aimRight'],
  [{ pitchDeg: 4 }, 'aimLower'],
  [{ pitchDeg: -4 }, 'aimHigher'],
  [{ scale: 0.9 }, 'stepCloser'],
  [{ scale: 1.1, yawDeg: 3 }, 'stepBack'],
  [{ rollDeg: 5 }, 'rotateCounterclockwise'],
  [{ rollDeg: -5 }, 'rotateClockwise'],
  [{ size: { widthPx: 320, heightPx: 240 } }, 'holdUpright'],
  [{ sceneSeed: 2 }, null],
])('gives an After photo with %j the hint %s', async (afterOptions, expectedHint) => {
  expect((await reviewAfter(afterOptions)).hint).toBe(expectedHint);
});

it('reuses the estimate of the review after a relaunch', async () => {
  const { services, pair } = await reviewAfter({ yawDeg: 4 });
  const store = await launchStore(services);

  const framing = await store.dispatch(loadAlignedFraming(pair.before, pair.after));

  expect(framing).not.toBeNull();
  expect(services.images.loadSkia).toHaveBeenCalledTimes(1);
});

it.each([{ yawDeg: 4 }, { sceneSeed: 2 }])(
  'estimates once for two concurrent requests with %j',
  async (afterOptions) => {
    const { services, job, pair } = await saveScenePair(afterOptions);
    const thunk = loadAlignedFraming(pair.before, pair.after);

    await Promise.all([job.store.dispatch(thunk), job.store.dispatch(thunk)]);

    expect(services.images.loadSkia).toHaveBeenCalledTimes(1);
  },
);

it('resolves an alignment that could not be stored', async () => {
  const { services, job, pair } = await saveScenePair({ yawDeg: 4 });
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(
    job.store.dispatch(loadAlignedFraming(pair.before, pair.after)),
  ).resolves.not.toBeNull();
});

it('deletes the alignments with their job', async () => {
  const { services, job } = await reviewAfter({ yawDeg: 4 });

  await job.store.dispatch(deleteJob(job.id));

  expect(await services.keyValueStore.getAllKeys()).not.toContainEqual(
    expect.stringContaining(job.id),
  );
});

it('stores nothing for a job that is deleted during the estimate', async () => {
  const { services, job, pair } = await saveScenePair({ yawDeg: 4 });
  const runtime = await services.images.loadSkia();
  services.images.loadSkia.mockImplementation(() =>
    job.store.dispatch(deleteJob(job.id)).then(() => runtime),
  );

  await job.store.dispatch(loadAlignedFraming(pair.before, pair.after));

  expect(await services.keyValueStore.getAllKeys()).not.toContainEqual(
    expect.stringContaining(job.id),
  );
});

it('drops the oldest of more than 400 alignments', async () => {
  const { job, pair } = await saveScenePair({});
  const storage = getUnlockedStorage(job.store);
  const entries = range(400).map((index) => ({
    beforeId: 'before',
    afterId: `after-${index}`,
    alignment: null,
  }));
  await writeEncryptedValue(storage, `alignments/${job.id}`, entries);

  await job.store.dispatch(loadAlignedFraming(pair.before, pair.after));

  expect(await readEncryptedValue(storage, `alignments/${job.id}`)).toMatchObject([
    ...entries.slice(1),
    { afterId: pair.after.id },
  ]);
});
