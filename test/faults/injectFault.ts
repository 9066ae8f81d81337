import { type Bytes, concatBytes } from '../../src/domain/bytes';
import type { FakeServices } from '../fakes/createFakeServices';

/**
 * What happens at the faulty call, where a file write also stores only half of its bytes:
 * - "full disk": it rejects, and so does every later write.
 * - "short write": a file write resolves as if complete; any other call rejects once.
 * - "killed process": it rejects, and no later call has any effect.
 */
export const FAULTS = ['full disk', 'short write', 'killed process'] as const;

export type Fault = (typeof FAULTS)[number];

const WRITE_METHOD_NAMES = ['writeFile', 'openWriter', 'writeChunk', 'setItem', 'copyToDirectory'];

/** Chunks are written only to the cache, which launch empties. */
const NO_EFFECT_METHOD_PATTERN = /^(get|is|list|read|openReader|writeChunk|close)/;
const UUID_PATTERN = /[\da-f-]{36}/g;

type StorageMethod = (...args: unknown[]) => Promise<unknown>;

/** Wraps the stores of `services`, the picked directory and open files. Calls are counted from `armFault` on. */
export function injectFault(services: FakeServices, fault: Fault, faultyCallIndex: number) {
  let isArmed = false;
  let callCount = 0;
  const effects: string[] = [];

  function recordEffect(methodName: string, [target]: unknown[]) {
    if (NO_EFFECT_METHOD_PATTERN.test(methodName)) return;
    effects.push(`${methodName} ${String(target).replace(UUID_PATTERN, '*')}`);
  }

  async function callMethod(method: StorageMethod, methodName: string, args: unknown[]) {
    if (!isArmed) return method(...args);
    const callIndex = callCount++;
    if (callIndex === faultyCallIndex && methodName === 'writeFile') {
      const [uri, ...parts] = args as [string, ...Bytes[]];
      const bytes = concatBytes(parts);
      await method(uri, bytes.subarray(0, bytes.length / 2));
      recordEffect('truncated writeFile', args);
      if (fault === 'short write') return;
    }
    const isFaultLasting =
      fault === 'killed process' ||
      (fault === 'full disk' && WRITE_METHOD_NAMES.includes(methodName));
    if (callIndex === faultyCallIndex || (callIndex > faultyCallIndex && isFaultLasting)) {
      throw new Error(`Injected ${fault} in ${methodName}`);
    }
    recordEffect(methodName, args);
    return method(...args);
  }

  function wrapStore<Store extends object>(store: Store): Store {
    return new Proxy(store, {
      get(target, name) {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        return async (...args: unknown[]) => {
          const result = await callMethod(member.bind(target) as StorageMethod, String(name), args);
          return name === 'openReader' || name === 'openWriter'
            ? wrapStore(result as object)
            : result;
        };
      },
    });
  }

  const faultyServices: FakeServices = {
    ...services,
    fileSystem: wrapStore(services.fileSystem),
    filePicker: wrapStore(services.filePicker),
    keyValueStore: wrapStore(services.keyValueStore),
    secureStore: wrapStore(services.secureStore),
  };
  return {
    faultyServices,
    armFault: () => {
      isArmed = true;
    },
    getCallCount: () => callCount,
    /** Equal for two runs of one operation that leave the same data, random ids aside. */
    describeEffects: () => effects.join(),
  };
}
