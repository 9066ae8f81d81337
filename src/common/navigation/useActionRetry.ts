import { useNavigation } from 'expo-router';
import type { NavigationAction } from 'expo-router/react-navigation';

/** Returns a function that repeats an action which `usePreventRemove` has blocked. */
export function useActionRetry(): (action: NavigationAction) => void {
  const navigation = useNavigation();
  // `dispatch` would set this route as the source, and a parent stack would then ignore a replace.
  return (action) => navigation.dispatch({ source: undefined, ...action });
}
