import type { Services } from '../../src/services/Services';
import type { AppStore } from '../../src/store/createAppStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { launchStore } from '../scenarios/launchStore';
import { describeStoredData } from './describeStoredData';
import { type Fault, injectFault } from './injectFault';

type Operation = (store: AppStore, services: Services) => Promise<unknown>;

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
  fault: Fault;
}

async function runOperation({ oldServices, operation, fault }: Sweep, callIndex: number) {
  const services = cloneServices(oldServices);
  const { faultyServices, armFault, hasFaultOccurred } = injectFault(services, fault, callIndex);
  const store = await launchStore(faultyServices);
  armFault();
  const [{ status }] = await Promise.allSettled([operation(store, faultyServices)]);
  return { services, status, hasFaultOccurred: hasFaultOccurred() };
}

/** Runs the operation once for each of its storage calls, and resolves the distinct inspection results. */
export async function sweepStorageCalls<Result>(
  sweep: Sweep,
  inspectPhone: (services: FakeServices, status: 'fulfilled' | 'rejected') => Promise<Result>,
): Promise<Result[]> {
  const results = new Set<Result>();
  for (let callIndex = 0; ; callIndex++) {
    const { services, status, hasFaultOccurred } = await runOperation(sweep, callIndex);
    results.add(await inspectPhone(services, status));
    if (!hasFaultOccurred) return [...results];
  }
}

/**
 * Runs the operation once for each of its storage calls, with `fault` at that call, and relaunches.
 * Returns the distinct outcomes, such as "rejected, old data". Any other data is given in full.
 */
export async function runFaultSweep(
  setUpOperation: OperationSetup,
  fault: Fault,
): Promise<string[]> {
  const oldServices = createFakeServices();
  const sweep = { oldServices, operation: await setUpOperation(oldServices), fault };
  const dataLabels = new Map([
    [await describeStoredData(cloneServices(oldServices)), 'old data'],
    [await describeStoredData((await runOperation(sweep, Infinity)).services), 'new data'],
  ]);
  const outcomes = await sweepStorageCalls(sweep, async (services, status) => {
    const data = await describeStoredData(services);
    return `${status}, ${dataLabels.get(data) ?? data}`;
  });
  return outcomes.sort();
}
