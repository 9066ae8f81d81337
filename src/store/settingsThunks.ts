import type { Settings } from '../domain/profile/settings';
import { writeSettings } from '../storage/settings';
import type { AppThunk } from './createAppStore';
import { selectSettings, settingsSaved } from './sessionSlice';

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return (dispatch, getState, { storage }) =>
    storage.enqueueTask(async () => {
      const settings = { ...selectSettings(getState()), ...changes };
      await writeSettings(storage.unlocked, settings);
      dispatch(settingsSaved(settings));
    });
}
