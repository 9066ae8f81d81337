import { useLayoutEffect } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { appLocked } from '../../store/lockSlice';

/**
 * Locks the app, if its lock is on, when the calling component unmounts. Call it in the outermost
 * component of whatever is on screen while the client holds the phone.
 */
export function useLockOnExit(): void {
  const dispatch = useAppDispatch();
  // A layout effect covers the next screen before it is painted.
  useLayoutEffect(() => () => void dispatch(appLocked('clientScreen')), [dispatch]);
}
