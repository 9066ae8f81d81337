import { memoize, range, uniq } from 'es-toolkit';
import type { AppStore } from '../../src/store/createAppStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { launchStore } from '../scenarios/launchStore';
import { describeStoredData } from './describeStoredData';
import { type Fault, FAULTS, injectFault } from './injectFault';

type Operation = (store: AppStore, services: FakeServices) => Promise<unknown>;

/** Stores the old data in `services`, and returns the operation that turns it into the new data. */
export type OperationSetup = (services: FakeServices) => Promise<Operation>;

function cloneServices(original: FakeServices): FakeServices {
  const clone = createFakeServices();
  clone.fileSystem.files = new Map(original.fileSystem.files);
  clone.keyValueStore.values = new Map(original.keyValueStore.values);
  clone.secureStore.values = new Map(original.secureStore.values);
  return clone;
}

interface Sweep {
  oldServices: FakeServices;
  operation: Operation;
}

interface OperationRun {
  services: FakeServices;
  status: 'fulfilled' | 'rejected';
  callCount: number;
  effects: string;
}

async function runOperation(
  { oldServices, operation }: Sweep,
  fault: Fault,
  callIndex: number,
): Promise<OperationRun> {
  const services = cloneServices(oldServices);
  const { faultyServices, ...injector } = injectFault(services, fault, callIndex);
  const store = await launchStore(faultyServices);
  injector.armFault();
  const [{ status }] = await Promise.allSettled([operation(store, faultyServices)]);
  return {
    services,
    status,
    callCount: injector.getCallCount(),
    effects: injector.describeEffects(),
  };
}

function runWithoutFault(sweep: Sweep): Promise<OperationRun> {
  return runOperation(sweep, 'full disk', Infinity);
}

/** Builds the result of a sweep in which every fault leads to the same `results`. */
export function repeatForEachFault<Result>(results: Result[]) {
  return Object.fromEntries(FAULTS.map((fault) => [fault, results]));
}

/**
 * Runs the operation with each fault at each of its storage calls, and resolves the distinct
 * inspection results by fault. Runs that end alike share one inspection.
 */
export async function sweepStorageCalls<Result>(
  sweep: Sweep,
  inspectPhone: (services: FakeServices, status: OperationRun['status']) => Promise<Result>,
): Promise<Record<string, Result[]>> {
  const inspectRun = memoize((run: OperationRun) => inspectPhone(run.services, run.status), {
    getCacheKey: ({ status, effects }) => `${status} ${effects}`,
  });
  const completeRun = await runWithoutFault(sweep);
  const resultsByFault: Record<string, Result[]> = {};
  for (const fault of FAULTS) {
    const runs = await Promise.all(
      range(completeRun.callCount).map((callIndex) => runOperation(sweep, fault, callIndex)),
    );
    const results = await Promise.all([completeRun, ...runs].map((run) => inspectRun(run)));
    resultsByFault[fault] = uniq(results).sort();
  }
  return resultsByFault;
}

/**
 * Sweeps the operation, and relaunches after each run. An outcome reads "rejected, old data" or the
 * like. Any other data is given in full.
 */
export async function runFaultSweep(setUpOperation: OperationSetup) {
  const oldServices = createFakeServices();
  const sweep = { oldServices, operation: await setUpOperation(oldServices) };
  const dataLabels = new Map([
    [await describeStoredData(cloneServices(oldServices)), 'old data'],
    [await describeStoredData((await runWithoutFault(sweep)).services), 'new data'],
  ]);
  return sweepStorageCalls(sweep, async (services, status) => {
    const data = await describeStoredData(services);
    return `${status}, ${dataLabels.get(data) ?? data}`;
  });
}
