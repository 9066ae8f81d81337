import { renderHook } from '@testing-library/react-native';
import type { GestureResponderEvent } from 'react-native';

import { useDragHandlers } from './useDragHandlers';

it('refuses to yield a drag to a scrolling parent', () => {
  const { result } = renderHook(() => useDragHandlers({ onStart: jest.fn(), onMove: jest.fn() }));

  expect(result.current.onResponderTerminationRequest?.({} as GestureResponderEvent)).toBe(false);
});
