import type { NativeStackNavigationOptions } from 'expo-router';

import { colors } from '../../ui/theme';

/** Screens draw their own `Header`, which wraps long names and large text. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.surface },
  // From iOS 26 the back gesture otherwise starts anywhere, and competes with horizontal drags.
  fullScreenGestureEnabled: false,
};
