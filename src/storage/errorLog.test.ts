import { range } from 'es-toolkit';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { launchStore, setUpStore } from '../../test/scenarios/launchStore';
import { CancelledError } from '../services/TaskMonitor';
import { deleteAllData } from '../store/launchThunks';
import { logError, readErrorLog } from './errorLog';

it('lists the newest error first', async () => {
  const services = createFakeServices();

  await logError(services, 'load', null);
  await logError(services, 'action', null);

  expect(await readErrorLog(services)).toMatchObject([{ source: 'action' }, { source: 'load' }]);
});

it('counts concurrent repeats of an error in one entry', async () => {
  const services = createFakeServices();

  await Promise.all(range(3).map(() => logError(services, 'load', null)));

  expect(await readErrorLog(services)).toMatchObject([{ occurrenceCount: 3 }]);
});

it('keeps 30 entries', async () => {
  const services = createFakeServices();
  const errors = range(31).map((index) =>
    Object.assign(new Error(), { stack: `    at saveJob (bundle:1:${index})` }),
  );

  await Promise.all(errors.map((error) => logError(services, 'action', error)));

  expect(await readErrorLog(services)).toHaveLength(30);
});

it('omits a cancellation', async () => {
  const services = createFakeServices();

  await logError(services, 'action', new CancelledError());

  expect(await readErrorLog(services)).toEqual([]);
});

it('replaces an unreadable log', async () => {
  const services = createFakeServices();
  services.keyValueStore.values.set('error-log', '[{');

  await logError(services, 'action', null);

  expect(await readErrorLog(services)).toHaveLength(1);
});

it('resolves when the log cannot be written', async () => {
  const services = createFakeServices();
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));

  await expect(logError(services, 'action', null)).resolves.toBeUndefined();
});

it('records a failed launch', async () => {
  const services = createFakeServices();
  jest.spyOn(services.secureStore, 'getItem').mockRejectedValue(new Error('Device is locked'));

  await launchStore(services);

  expect(await readErrorLog(services)).toMatchObject([
    { source: 'launch', lines: expect.arrayContaining(['KeyReadError']) },
  ]);
});

it('records a failed cleanup', async () => {
  const services = createFakeServices();
  jest.spyOn(services.fileSystem, 'deleteDirectory').mockRejectedValueOnce(new Error('Busy'));

  await launchStore(services);

  expect(await readErrorLog(services)).toMatchObject([{ source: 'cleanup' }]);
});

it('is empty after Delete all data', async () => {
  const services = createFakeServices();
  const store = await setUpStore(services);
  await logError(services, 'action', null);

  await store.dispatch(deleteAllData());

  expect(await readErrorLog(services)).toEqual([]);
});
