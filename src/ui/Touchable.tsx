import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { isDoubleTap, type Tap } from './doubleTap';
import { PRESSED_OPACITY, sizes } from './theme';

// Shared by all controls: the first tap often puts a different control under the finger.
let lastAcceptedTap: Tap | null = null;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  accessibilityLabel: string;
  onPress: () => void;
  /** Accepts both halves of a double tap. For a control that is pressed in quick succession. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: a labelled target of at least 48 dp that shows when it is pressed.
 * A double tap counts as one press.
 */
export function Touchable({
  role = 'button',
  onPress,
  isRepeatable = false,
  style,
  ...props
}: TouchableProps): ReactNode {
  function handlePress(event: GestureResponderEvent): void {
    if (acceptTap(readTap(event), isRepeatable)) onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

/** Returns null for a press by screen reader or keyboard, whose coordinates are absent or zero. */
function readTap({ nativeEvent, timeStamp = 0 }: Partial<GestureResponderEvent> = {}): Tap | null {
  if (!nativeEvent?.pageX) return null;
  return { pageX: nativeEvent.pageX, pageY: nativeEvent.pageY, timestampMs: timeStamp };
}

function acceptTap(tap: Tap | null, isRepeatable: boolean): boolean {
  if (!isRepeatable && tap && lastAcceptedTap && isDoubleTap(lastAcceptedTap, tap)) return false;
  lastAcceptedTap = tap;
  return true;
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
