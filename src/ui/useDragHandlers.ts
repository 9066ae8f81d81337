import { useRef } from 'react';
import type { GestureResponderHandlers } from 'react-native';

/** In dp from the top left corner of the view when the drag began. */
interface DragPosition {
  x: number;
  y: number;
}

interface DragCallbacks {
  onStart: (position: DragPosition) => void;
  onMove: (position: DragPosition) => void;
  onEnd?: () => void;
}

/**
 * Returns props that make a view track the first finger on it and never yield it to a parent.
 * The view's children must have `pointerEvents: 'none'`.
 */
export function useDragHandlers({
  onStart,
  onMove,
  onEnd,
}: DragCallbacks): GestureResponderHandlers {
  const dragRef = useRef({ identifier: '', originX: 0, originY: 0 });
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({ nativeEvent: { identifier, pageX, pageY, locationX, locationY } }) => {
      dragRef.current = { identifier, originX: pageX - locationX, originY: pageY - locationY };
      onStart({ x: locationX, y: locationY });
      // On Android, this keeps a native scroll view from intercepting the drag.
      return true;
    },
    // During a move, Android reports locationX relative to whichever view is under the finger.
    onResponderMove: ({ nativeEvent: { touches } }) => {
      const { identifier, originX, originY } = dragRef.current;
      const touch = touches.find((candidate) => candidate.identifier === identifier);
      if (touch) onMove({ x: touch.pageX - originX, y: touch.pageY - originY });
    },
    onResponderRelease: onEnd,
    onResponderTerminate: onEnd,
  };
}
