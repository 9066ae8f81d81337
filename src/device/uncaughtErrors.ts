import { delay } from 'es-toolkit';

const LOG_TIMEOUT_MS = 1000;

interface HermesRuntime {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }) => void;
}

/** Passes each uncaught exception and unhandled rejection to `logError`, which must not reject. */
export function watchUncaughtErrors(logError: (error: unknown) => Promise<void>): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    // The default handler terminates a release build, so it waits for the write.
    void Promise.race([logError(error), delay(LOG_TIMEOUT_MS)]).then(() =>
      defaultHandler(error, isFatal),
    );
  });

  // Hermes has one tracker. In development React Native uses it to show rejections on screen.
  if (__DEV__) return;
  (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => void logError(error),
  });
}
