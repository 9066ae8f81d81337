import type { Profile } from '../../domain/profile';
import { writeSettings } from '../../storage/settings';
import type { AppThunk } from '../../store/createAppStore';
import { sessionChanged } from '../../store/sessionSlice';

/** Stores the business details. Keys that are already on the phone are kept. */
export function completeSetup(profile: Profile): AppThunk {
  return (dispatch, _getState, { storage }) =>
    storage.enqueueTask(async () => {
      if (!storage.isUnlocked) await storage.createKeys();
      const settings = { profile, lastBackupAtUtc: null };
      await writeSettings(storage.unlocked, settings);
      const { keyFingerprint } = storage.unlocked.signingKey;
      dispatch(sessionChanged({ status: 'needsPermissions', settings, keyFingerprint }));
    });
}
