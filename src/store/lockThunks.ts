import type { AppThunk } from './createAppStore';
import { appUnlocked } from './lockSlice';

/**
 * Asks for the phone's biometrics or passcode, even with the app lock off, and unlocks on success.
 * Resolves true without a prompt on a phone that has no passcode, so that nobody is locked out.
 */
export function confirmOwner(promptMessage: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services: { appLock } }) => {
    const isOwner = !(await appLock.hasPasscode()) || (await appLock.authenticate(promptMessage));
    if (isOwner) dispatch(appUnlocked());
    return isOwner;
  };
}
