import { UserFacingError } from '../../domain/errors';
import { translateMessage } from '../../domain/text/appTranslation';
import type { AppThunk } from '../../store/createAppStore';
import { confirmOwner } from '../../store/lockThunks';
import { updateSettings } from '../../store/settingsThunks';

/** Turns the lock on or off once the owner has authenticated. Resolves whether it was changed. */
export function changeAppLock(
  isLockOn: boolean,
  promptMessage: string,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    if (isLockOn && !(await services.appLock.hasPasscode())) {
      throw new UserFacingError('isLockOn requires a device passcode', {
        userMessage: translateMessage(
          "This phone has no passcode. Set one in the phone's settings first.",
        ),
      });
    }
    if (!(await dispatch(confirmOwner(promptMessage)))) return false;
    await dispatch(updateSettings({ isLockOn }));
    return true;
  };
}
