import type { Unsubscribe } from '../services/sensors';

export interface Subscription {
  remove: () => void;
}

export type Listener<Value> = (value: Value) => void;

/**
 * Subscribes to a sensor that starts asynchronously. The returned function takes effect at once,
 * even before the subscription arrives. A sensor that fails to start reports nothing.
 */
export function watchSensor<Value>(
  subscribe: (listener: Listener<Value>) => Promise<Subscription>,
  listener: Listener<Value>,
): Unsubscribe {
  let isActive = true;
  const pendingSubscription = subscribe((value) => {
    if (isActive) listener(value);
  }).catch(() => null);

  return () => {
    isActive = false;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}
