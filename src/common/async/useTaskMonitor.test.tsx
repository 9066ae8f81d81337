import { act, renderHook } from '@testing-library/react-native';

import { useTaskMonitor } from './useTaskMonitor';

it('aborts the running task on unmount', async () => {
  const { result, unmount } = renderHook(useTaskMonitor);
  const { signal } = await act(() => Promise.resolve(result.current.createMonitor()));

  unmount();

  expect(signal.aborted).toBe(true);
});

it('aborts the previous task when the next one starts', async () => {
  const { result } = renderHook(useTaskMonitor);
  const { signal } = await act(() => Promise.resolve(result.current.createMonitor()));

  await act(() => Promise.resolve(result.current.createMonitor()));

  expect(signal.aborted).toBe(true);
});
