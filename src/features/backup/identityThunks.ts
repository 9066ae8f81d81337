import { union, without } from 'es-toolkit';
import { calculateKeyFingerprint } from '../../crypto/keys';
import {
  isOwnBackup,
  type KeyOutcome,
  type RestoreReport,
} from '../../domain/backup/restoreReport';
import type { Settings } from '../../domain/profile/settings';
import type { AppStorage, UnlockedStorage } from '../../storage/AppStorage';
import {
  areSettingsSuperseded,
  recordAdoptedSettings,
  wereSettingsAdopted,
} from '../../storage/backup/adoptedSettings';
import { canAdoptKey } from '../../storage/backup/keyAdoption';
import type { OpenedBackup } from '../../storage/backup/openBackup';
import { readDeletedJobIds } from '../../storage/deletedJobs';
import { writeSettings } from '../../storage/settings';
import type { AppThunk } from '../../store/createAppStore';
import { selectSession, sessionChanged, settingsSaved } from '../../store/sessionSlice';
import { storeInitialSettings } from '../../store/setupThunks';

export type IdentityOutcome = Pick<RestoreReport, 'keyOutcome' | 'hasAdoptedSettings'> & {
  /** The settings that will end Setup once the jobs are restored. Null after Setup. */
  initialSettings: Settings | null;
};

async function decideKeyOutcome(
  storage: AppStorage,
  { signingKey }: OpenedBackup,
): Promise<KeyOutcome> {
  if (!signingKey) return 'absent';
  if (!storage.isUnlocked) return 'adopted';
  if (signingKey.publicKey === storage.unlocked.signingKey.publicKey) return 'same';
  return (await canAdoptKey(storage)) ? 'adopted' : 'kept';
}

/** Resolves the fingerprint that the phone will seal with, and those that it will list as earlier. */
async function classifyFingerprints(
  storage: UnlockedStorage,
  { signingKey, settings }: OpenedBackup,
  keyOutcome: KeyOutcome,
): Promise<{ current: string; earlier: string[] }> {
  const phoneFingerprint = storage.signingKey.keyFingerprint;
  if (!signingKey) return { current: phoneFingerprint, earlier: [] };
  const backupFingerprint = await calculateKeyFingerprint(storage.services, signingKey.publicKey);
  const earlier = [...(settings?.earlierKeyFingerprints ?? []), backupFingerprint];
  if (keyOutcome !== 'adopted') return { current: phoneFingerprint, earlier };
  // The replaced key may have sealed a job that was deleted since, or one on an earlier phone.
  const mayHaveSealed =
    (await readDeletedJobIds(storage)).length > 0 || (await wereSettingsAdopted(storage));
  return {
    current: backupFingerprint,
    earlier: mayHaveSealed ? [...earlier, phoneFingerprint] : earlier,
  };
}

/**
 * Takes over the backup's signing key and settings where that loses nothing. The settings are stored
 * before the key, so that a second call after an interruption still adopts both.
 */
export function restoreIdentity(backup: OpenedBackup): AppThunk<Promise<IdentityOutcome>> {
  const { signingKey, logicalTimeMs } = backup;
  return (dispatch, getState, { storage }) =>
    storage.enqueueTask(async () => {
      const keyOutcome = await decideKeyOutcome(storage, backup);
      if (!storage.isUnlocked) await storage.createKeys();
      const { current, earlier } = await classifyFingerprints(storage.unlocked, backup, keyOutcome);
      const addFingerprints = (settings: Settings, known: string[] = []): Settings => ({
        ...settings,
        earlierKeyFingerprints: without(union(known, earlier), current),
      });
      const adoptKey = async (): Promise<void> => {
        if (signingKey && keyOutcome === 'adopted') await storage.replaceSigningKey(signingKey);
      };

      const session = selectSession(getState());
      if (!('settings' in session)) {
        await adoptKey();
        const initialSettings = backup.settings && addFingerprints(backup.settings);
        return { keyOutcome, hasAdoptedSettings: initialSettings !== null, initialSettings };
      }
      const isNewKey =
        keyOutcome === 'adopted' && !session.settings.earlierKeyFingerprints.includes(current);
      const adoptedSettings = isOwnBackup(keyOutcome)
        ? await findAdoptableSettings(storage.unlocked, backup, session.settings, isNewKey)
        : null;
      const settings = addFingerprints(
        adoptedSettings ?? session.settings,
        session.settings.earlierKeyFingerprints,
      );
      await writeSettings(storage.unlocked, settings);
      dispatch(settingsSaved(settings));
      if (adoptedSettings) await recordAdoptedSettings(storage.unlocked, settings, logicalTimeMs);
      await adoptKey();
      dispatch(sessionChanged({ ...session, settings, keyFingerprint: current }));
      return { keyOutcome, hasAdoptedSettings: adoptedSettings !== null, initialSettings: null };
    });
}

/** Resolves null when the phone keeps its own settings. A restore never turns the app lock off. */
async function findAdoptableSettings(
  storage: UnlockedStorage,
  { settings, logicalTimeMs }: OpenedBackup,
  phoneSettings: Settings,
  isNewKey: boolean,
): Promise<Settings | null> {
  const canAdopt = isNewKey || (await areSettingsSuperseded(storage, phoneSettings, logicalTimeMs));
  if (!settings || !canAdopt) return null;
  return { ...settings, isLockOn: settings.isLockOn || phoneSettings.isLockOn };
}

/** Ends Setup with the settings of the backup. */
export function finishSetupFromBackup(settings: Settings, logicalTimeMs: number): AppThunk {
  return (dispatch, _getState, { storage }) =>
    storage.enqueueTask(async () => {
      await dispatch(storeInitialSettings(settings));
      await recordAdoptedSettings(storage.unlocked, settings, logicalTimeMs);
    });
}
