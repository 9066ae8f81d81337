import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '../../services/sensors';
import { useServices } from '../../services/ServicesContext';

const TICK_INTERVAL_MS = 500;

function subscribeToTicks(onTick: () => void): Unsubscribe {
  const intervalId = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/**
 * Derives a value from the current time, and re-renders its caller only when that value changes.
 * `selectValue` must return a primitive or an existing object.
 */
export function useClockSelector<Value>(selectValue: (timeMs: number) => Value): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getCurrentTime().timeMs));
}
