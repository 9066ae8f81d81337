import type { Profile } from '../domain/profile/profile';
import { createSettings, type Settings } from '../domain/profile/settings';
import { recordAdoptedSettings } from '../storage/backup/adoptedSettings';
import { writeSettings } from '../storage/settings';
import type { AppThunk } from './createAppStore';
import { sessionChanged } from './sessionSlice';

/** Stores `settings` and ends Setup. The caller must be running in the write queue. */
export function storeInitialSettings(settings: Settings): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    await writeSettings(storage.unlocked, settings);
    const { keyFingerprint } = storage.unlocked.signingKey;
    dispatch(sessionChanged({ status: 'needsPermissions', settings, keyFingerprint }));
  };
}

/** Stores the business details. Keys that are already on the phone are kept. */
export function completeSetup(profile: Profile): AppThunk {
  return (dispatch, _getState, { storage }) =>
    storage.enqueueTask(async () => {
      const settings = createSettings(profile);
      // Keys that precede Setup had other settings, which any of their backups may bring back.
      if (storage.isUnlocked) await recordAdoptedSettings(storage.unlocked, settings, 0);
      else await storage.createKeys();
      await dispatch(storeInitialSettings(settings));
    });
}
