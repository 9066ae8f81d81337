import { throttle, union } from 'es-toolkit';

import { calculateKeyFingerprint, generateKeyMaterial, importEncryptionKey } from '../crypto/keys';
import { getUserMessage } from '../domain/errors';
import { translateMessage } from '../domain/text/appTranslation';
import { createCleanupErrorHandler, logError } from '../storage/errorLog';
import { readSettings, writeSettings } from '../storage/settings';
import { deleteExpiredSharedFiles } from '../storage/sharedFiles';
import { SettingsReadError } from '../storage/storageErrors';
import { readKeyMaterial } from '../storage/storedKeys';
import { deleteTemporaryFiles } from '../storage/temporaryFiles';
import type { AppThunk } from './createAppStore';
import {
  indexLoaded,
  indexRepaired,
  indexRepairFailed,
  indexRepairProgressed,
} from './jobListSlice';
import { launchStarted, type Session, sessionChanged } from './sessionSlice';

const PROGRESS_INTERVAL_MS = 200;

function loadSession(): AppThunk<Promise<Session>> {
  return async (dispatch, _getState, { services, storage }) => {
    try {
      const keyStatus = await storage.loadKeys();
      if (keyStatus === 'empty') return { status: 'needsSetup' };
      if (keyStatus !== 'unlocked') return { status: keyStatus };

      const { jobs, signingKey } = storage.unlocked;
      const [settings, summaries] = await Promise.all([
        readSettings(storage.unlocked),
        jobs.loadSummaries(),
      ]);
      dispatch(indexLoaded(summaries));
      if (!settings) return { status: 'needsSetup' };
      return { status: 'ready', settings, keyFingerprint: signingKey.keyFingerprint };
    } catch (error) {
      await logError(services, 'launch', error);
      if (error instanceof SettingsReadError) return { status: 'settingsUnreadable' };
      const fallbackMessage = translateMessage('Restart the phone, then try again.');
      return { status: 'failed', userMessage: getUserMessage(error, fallbackMessage) };
    }
  };
}

function repairIndex(): AppThunk {
  return async (dispatch, _getState, { services, storage }) => {
    if (!storage.isUnlocked) {
      dispatch(indexRepaired({ summaries: [], unreadableJobIds: [] }));
      return;
    }
    const dispatchProgress = throttle(
      (fraction: number) => dispatch(indexRepairProgressed(fraction)),
      PROGRESS_INTERVAL_MS,
    );
    try {
      dispatch(indexRepaired(await storage.unlocked.jobs.repairIndex(dispatchProgress)));
    } catch (error) {
      await logError(services, 'launch', error);
      dispatch(indexRepairFailed());
    } finally {
      dispatchProgress.cancel();
    }
  };
}

/** Shows the first screen from the index alone, then repairs storage before any write can run. */
export function launchApp(): AppThunk {
  return (dispatch, _getState, { services, storage }) =>
    storage.enqueueTask(async () => {
      dispatch(launchStarted());
      // This comes before any screen is shown, so that it cannot delete a photo under review.
      await deleteTemporaryFiles(services).catch(createCleanupErrorHandler(services));
      dispatch(sessionChanged(await dispatch(loadSession())));
      await dispatch(repairIndex());
      await deleteExpiredSharedFiles(services).catch(createCleanupErrorHandler(services));
    });
}

/** Destroys the keys and launches again. Launch deletes the rest, also after an interruption. */
export function deleteAllData(): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    await storage.enqueueTask(() => storage.destroyKeys());
    await dispatch(launchApp());
  };
}

/** Discards the settings, drafts and index. Jobs are untouched, and launch rebuilds their index. */
export function resetSettings(): AppThunk {
  return async (dispatch, _getState, { services, storage }) => {
    await storage.enqueueTask(() => services.keyValueStore.clear());
    await dispatch(launchApp());
  };
}

/** Generates a key pair in place of one that failed the check at launch, and lists the old one. */
export function replaceInvalidSigningKey(): AppThunk {
  return async (dispatch, _getState, { services, storage }) => {
    await storage.enqueueTask(async () => {
      const { encryptionKey, publicKey } = await readKeyMaterial(services);
      const context = {
        services,
        encryptionKey: await importEncryptionKey(services, encryptionKey),
      };
      const settings = await readSettings(context);
      if (settings) {
        const fingerprint = await calculateKeyFingerprint(services, publicKey);
        const earlierKeyFingerprints = union(settings.earlierKeyFingerprints, [fingerprint]);
        await writeSettings(context, { ...settings, earlierKeyFingerprints });
      }
      await storage.replaceSigningKey(await generateKeyMaterial(services));
    });
    await dispatch(launchApp());
  };
}
