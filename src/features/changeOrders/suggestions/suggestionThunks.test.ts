import { range } from 'es-toolkit';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { corruptAllRevisions } from '../../../../test/scenarios/corruptRevisions';
import { saveFirstJob, saveJob } from '../../../../test/scenarios/JobScenario';
import { getUnlockedStorage, launchStore } from '../../../../test/scenarios/launchStore';
import type { CurrencyCode } from '../../../domain/money/currency';
import type { Suggestion } from '../../../domain/suggestion/suggestion';
import { readSuggestionIndex } from '../../../storage/suggestions';
import type { AppStore } from '../../../store/createAppStore';
import { deleteJob } from '../../../store/jobThunks';
import { cancelChangeOrder } from '../changeOrderThunks';
import { loadSuggestions, saveSuggestionRemoval } from './suggestionThunks';

async function listWork(store: AppStore, currencyCode: CurrencyCode = 'USD') {
  const onLoad = jest.fn<undefined, [Suggestion[]]>();
  await store.dispatch(loadSuggestions(currencyCode, onLoad));
  return (onLoad.mock.lastCall?.[0] ?? []).filter((suggestion) => suggestion.type === 'work');
}

/** Saves "Anti-slip" at 350.00 in a first job and indexes it. A second job is still empty. */
async function saveIndexedJobs() {
  const services = createFakeServices();
  const firstJob = await saveFirstJob(services);
  const { store } = firstJob;
  const changeOrder = await firstJob.addChangeOrder({
    description: 'Anti-slip',
    flatPriceMinor: 35_000,
  });
  const [suggestion] = await listWork(store);
  if (!suggestion) throw new Error('The first job has no suggestion');
  services.clock.advanceTime(60_000);
  return {
    services,
    store,
    firstJob,
    changeOrder,
    suggestion,
    secondJob: await saveJob(services, store),
  };
}

it('suggests only the last price of a description', async () => {
  const { store, secondJob } = await saveIndexedJobs();

  await secondJob.addChangeOrder({ description: 'anti slip', flatPriceMinor: 40_000 });

  expect(await listWork(store)).toMatchObject([{ terms: { flatPriceMinor: 40_000 } }]);
});

it('suggests nothing in another currency', async () => {
  const { store } = await saveIndexedJobs();

  expect(await listWork(store, 'EUR')).toEqual([]);
});

it('drops the suggestion of a voided change order', async () => {
  const { store, firstJob, changeOrder } = await saveIndexedJobs();

  await store.dispatch(cancelChangeOrder(firstJob.id, changeOrder.id, 'voided', 'Wrong price'));

  expect(await listWork(store)).toEqual([]);
});

it('deletes the stored suggestions with their job', async () => {
  const { store, firstJob } = await saveIndexedJobs();

  await store.dispatch(deleteJob(firstJob.id));

  expect(await readSuggestionIndex(getUnlockedStorage(store))).toEqual({
    suggestions: [],
    revisionsByJobId: {},
  });
});

it('stores no suggestion of a job that is deleted while it is read', async () => {
  const { store, secondJob } = await saveIndexedJobs();
  await secondJob.addChangeOrder({ description: 'Flashing' });
  const { jobs } = getUnlockedStorage(store);
  const storedJob = await jobs.readJob(secondJob.id);
  jest.spyOn(jobs, 'readJob').mockImplementationOnce(() => {
    void store.dispatch(deleteJob(secondJob.id));
    return Promise.resolve(storedJob);
  });

  expect(await listWork(store)).toMatchObject([{ terms: { description: 'Anti-slip' } }]);
});

it('suggests the work of more jobs than the first batch holds', async () => {
  const { services, store } = await saveIndexedJobs();
  const jobs = await Promise.all(range(11).map(() => saveJob(services, store)));
  await Promise.all(jobs.map((job) => job.addChangeOrder({ description: job.id })));

  expect(await listWork(store)).toHaveLength(12);
});

it("returns to an earlier job's price when the later job is deleted", async () => {
  const { store, secondJob } = await saveIndexedJobs();
  await secondJob.addChangeOrder({ description: 'Anti-slip', flatPriceMinor: 40_000 });
  await listWork(store);

  await store.dispatch(deleteJob(secondJob.id));

  expect(await listWork(store)).toMatchObject([{ terms: { flatPriceMinor: 35_000 } }]);
});

it('reads no other job after a job with a unique description is deleted', async () => {
  const { services, store, secondJob } = await saveIndexedJobs();
  await secondJob.addChangeOrder({ description: 'Flashing', materials: [] });
  await listWork(store);
  await store.dispatch(deleteJob(secondJob.id));
  const readSpy = jest.spyOn(services.fileSystem, 'readFile');

  await listWork(store);

  expect(readSpy).not.toHaveBeenCalled();
});

it('keeps a suggestion removed after its job changes', async () => {
  const { services, store, firstJob, suggestion } = await saveIndexedJobs();
  await store.dispatch(saveSuggestionRemoval(suggestion, true));

  await firstJob.signPendingChangeOrders();

  expect(await listWork(await launchStore(services))).toEqual([]);
});

it('suggests a removed description once it is used again', async () => {
  const { store, secondJob, suggestion } = await saveIndexedJobs();
  await store.dispatch(saveSuggestionRemoval(suggestion, true));

  await secondJob.addChangeOrder({ description: 'Anti-slip' });

  expect(await listWork(store)).toHaveLength(1);
});

it('rebuilds an absent index from the jobs', async () => {
  const { services, store } = await saveIndexedJobs();

  await services.keyValueStore.removeItem('suggestions');

  expect(await listWork(store)).toMatchObject([{ terms: { description: 'Anti-slip' } }]);
});

it('skips an unreadable job', async () => {
  const { services, store, secondJob } = await saveIndexedJobs();
  await secondJob.addChangeOrder();

  await corruptAllRevisions(services, secondJob);

  expect(await listWork(store)).toMatchObject([{ terms: { description: 'Anti-slip' } }]);
});

it('reads no job record when none has changed', async () => {
  const { services, store } = await saveIndexedJobs();
  const readSpy = jest.spyOn(services.fileSystem, 'readFile');

  await listWork(store);

  expect(readSpy).not.toHaveBeenCalled();
});

it('stores no description as plaintext', async () => {
  const { services } = await saveIndexedJobs();

  const storedText = await services.keyValueStore.getItem('suggestions');

  expect(storedText).toMatch(/^[A-Za-z0-9+/=]+$/);
  expect(atob(String(storedText))).not.toContain('Anti-slip');
});
