import { act } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

/** Subscriptions and discard guards start in effects, after their screen can be queried. */
export function flushEffects() {
  return act(() => delay(0));
}
