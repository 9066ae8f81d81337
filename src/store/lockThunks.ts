import { translateMessage } from '../domain/text/appTranslation';
import type { AppThunk } from './createAppStore';
import { selectJobSummaries } from './jobListSlice';
import { appUnlocked } from './lockSlice';
import { selectSession } from './sessionSlice';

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

/** Jobs without settings open only for the owner, because the lost settings may have had the lock on. */
export function confirmOwnerBeforeSetup(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const hasUnguardedJobs =
      selectSession(getState()).status === 'needsSetup' &&
      selectJobSummaries(getState()).length > 0;
    return !hasUnguardedJobs || dispatch(confirmOwner(translateMessage('Unlock your jobs')));
  };
}
