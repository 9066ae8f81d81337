import { range } from 'es-toolkit';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { type JobScenario, saveFirstJob, saveJob } from '../../test/scenarios/JobScenario';
import { getUnlockedStorage, launchStore } from '../../test/scenarios/launchStore';
import { getById } from '../domain/job/jobRecord';
import { selectJobSummaries } from '../store/jobListSlice';
import { deleteJob, updateJob } from '../store/jobThunks';
import { JobRepository } from './JobRepository';

/** Stores enough jobs to move the first ones from the `recent` file to the shard files. */
async function saveThirtyJobs() {
  const job = await saveFirstJob(createFakeServices());
  await Promise.all(range(29).map(() => saveJob(job.services, job.store)));
  return job;
}

/** Loads the index as stored, without the repair that follows a launch. */
function loadStoredSummaries({ store }: JobScenario) {
  return new JobRepository(getUnlockedStorage(store)).loadSummaries();
}

it('is rebuilt from the records when a file is corrupt', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await services.fileSystem.corruptFile('index/recent');

  const store = await launchStore(services);

  expect(selectJobSummaries(store.getState())).toMatchObject([{ id: job.id }]);
});

it('lets launch read no record when it is current', async () => {
  const services = createFakeServices();
  await saveFirstJob(services);
  const readFileSpy = jest.spyOn(services.fileSystem, 'readFile');

  await launchStore(services);

  expect(readFileSpy).not.toHaveBeenCalledWith(expect.stringContaining('/records/'));
});

it('does not fail a save when only the index cannot be written', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const writeFile = services.fileSystem.writeFile.bind(services.fileSystem);
  jest
    .spyOn(services.fileSystem, 'writeFile')
    .mockImplementationOnce(writeFile)
    .mockRejectedValueOnce(new Error('EIO'));

  await job.store.dispatch(updateJob(job.id, { title: 'Gutters' }));

  expect(selectJobSummaries((await launchStore(services)).getState())).toMatchObject([
    { title: 'Gutters' },
  ]);
});

it('stores every summary when there are more than the recent file holds', async () => {
  expect(await loadStoredSummaries(await saveThirtyJobs())).toHaveLength(30);
});

it('prefers a recent summary to the one in its shard', async () => {
  const job = await saveThirtyJobs();

  await job.store.dispatch(updateJob(job.id, { title: 'Gutters' }));

  expect(getById(await loadStoredSummaries(job), job.id).title).toBe('Gutters');
});

it('removes a deleted job from its shard', async () => {
  const job = await saveThirtyJobs();

  await job.store.dispatch(deleteJob(job.id));

  expect(await loadStoredSummaries(job)).toHaveLength(29);
});

it('deletes the index of format version 1 at launch', async () => {
  const services = createFakeServices();
  await saveFirstJob(services);
  await services.keyValueStore.setItem('index/8', 'ciphertext');

  await launchStore(services);

  expect(await services.keyValueStore.getItem('index/8')).toBeNull();
});
