import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { logError } from '../../storage/errorLog';

export type AsyncValue<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; error: unknown; retryLoad: () => void };

interface SettledLoad<Value> {
  loadValue: () => Promise<Value>;
  result: AsyncValue<Value>;
}

/** Calls `loadValue` on mount and whenever it changes, so it must be memoized. Logs a failure. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const services = useServices();
  const [settledLoad, setSettledLoad] = useState<SettledLoad<Value> | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    function settleLoad(result: AsyncValue<Value>): void {
      if (isCurrent) setSettledLoad({ loadValue, result });
    }
    function retryLoad(): void {
      setSettledLoad(null);
      setRetryCount(retryCount + 1);
    }
    loadValue().then(
      (value) => settleLoad({ status: 'loaded', value }),
      (error: unknown) => {
        void logError(services, 'load', error);
        settleLoad({ status: 'failed', error, retryLoad });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, retryCount, services]);

  return settledLoad?.loadValue === loadValue ? settledLoad.result : { status: 'loading' };
}
