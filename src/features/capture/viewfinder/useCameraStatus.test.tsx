import { act, renderHook } from '@testing-library/react-native';

import { useCameraStatus } from './useCameraStatus';

jest.useFakeTimers();

it('stays failed when readiness is reported after a mount error', () => {
  const { result } = renderHook(useCameraStatus);

  act(() => result.current.reportFailure());
  act(() => result.current.reportReady({ lenses: ['standard'], zoomSteps: [0] }));

  expect(result.current.status).toBe('failed');
});

it('fails when the camera has reported nothing after 10 s', () => {
  const { result } = renderHook(useCameraStatus);

  act(() => jest.advanceTimersByTime(10_000));

  expect(result.current.status).toBe('failed');
});

it('does not time out once the camera is ready', () => {
  const { result } = renderHook(useCameraStatus);

  act(() => result.current.reportReady({ lenses: ['standard'], zoomSteps: [0] }));
  act(() => jest.advanceTimersByTime(10_000));

  expect(result.current.status).toBe('ready');
});
