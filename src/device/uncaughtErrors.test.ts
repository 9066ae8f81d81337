import { delay } from 'es-toolkit';

import { watchUncaughtErrors } from './uncaughtErrors';

const ERROR = new TypeError('undefined is not a function');

function watchReleaseBuild({ writeDurationMs = 100 } = {}) {
  const defaultHandler = jest.fn();
  const enableTracker = jest.fn<undefined, [{ onUnhandled: (id: number, error: Error) => void }]>();
  const logError = jest.fn(() => delay(writeDurationMs));
  Object.assign(globalThis, {
    __DEV__: false,
    HermesInternal: { enablePromiseRejectionTracker: enableTracker },
  });
  ErrorUtils.setGlobalHandler(defaultHandler);
  watchUncaughtErrors(logError);
  return { defaultHandler, enableTracker, logError };
}

beforeEach(() => jest.useFakeTimers());

it('logs an uncaught exception before the default handler runs', async () => {
  const { defaultHandler, logError } = watchReleaseBuild();

  ErrorUtils.getGlobalHandler()(ERROR, true);
  await jest.advanceTimersByTimeAsync(99);

  expect(logError).toHaveBeenCalledWith(ERROR);
  expect(defaultHandler).not.toHaveBeenCalled();
});

it.each([
  { writeDurationMs: 100, expectedDelayMs: 100 },
  { writeDurationMs: 60_000, expectedDelayMs: 1000 },
])(
  'calls the default handler after $expectedDelayMs ms when the write takes $writeDurationMs ms',
  async ({ writeDurationMs, expectedDelayMs }) => {
    const { defaultHandler } = watchReleaseBuild({ writeDurationMs });

    ErrorUtils.getGlobalHandler()(ERROR, true);
    await jest.advanceTimersByTimeAsync(expectedDelayMs);

    expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
  },
);

it('logs an unhandled rejection', () => {
  const { enableTracker, logError } = watchReleaseBuild();

  enableTracker.mock.lastCall?.[0].onUnhandled(1, ERROR);

  expect(logError).toHaveBeenCalledWith(ERROR);
});
