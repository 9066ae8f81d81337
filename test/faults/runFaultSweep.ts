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

async function runOperation(
  oldServices: FakeServices,
  operation: Operation,
  fault: Fault,
  callIndex: number,
) {
  const services = cloneServices(oldServices);
  const { faultyServices, armFault, hasFaultOccurred } = injectFault(services, fault, callIndex);
  const store = await launchStore(faultyServices);
  armFault();
  const [{ status }] = await Promise.allSettled([operation(store, faultyServices)]);
  return { status, hasFaultOccurred: hasFaultOccurred(), data: await describeStoredData(services) };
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
  const operation = await setUpOperation(oldServices);
  const dataLabels = new Map([
    [await describeStoredData(cloneServices(oldServices)), 'old data'],
    [(await runOperation(oldServices, operation, fault, Infinity)).data, 'new data'],
  ]);

  const outcomes = new Set<string>();
  for (let callIndex = 0; ; callIndex++) {
    const { status, data, hasFaultOccurred } = await runOperation(
      oldServices,
      operation,
      fault,
      callIndex,
    );
    outcomes.add(`${status}, ${dataLabels.get(data) ?? data}`);
    if (!hasFaultOccurred) return [...outcomes].sort();
  }
}
