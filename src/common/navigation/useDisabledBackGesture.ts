import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/**
 * Disables the iOS edge swipe while the caller is mounted. Each stack checks only its own top
 * screen, so the swipe would otherwise pass to the root stack and close the whole job.
 */
export function useDisabledBackGesture(): void {
  const navigation = useNavigation();
  useEffect(() => {
    function setGestureEnabled(gestureEnabled: boolean): void {
      navigation.setOptions({ gestureEnabled });
      navigation.getParent()?.setOptions({ gestureEnabled });
    }
    setGestureEnabled(false);
    return () => setGestureEnabled(true);
  }, [navigation]);
}
