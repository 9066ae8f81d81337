import type { Settings } from '../../domain/profile/settings';
import { readEncryptedValue, writeEncryptedValue } from '../encryptedValues';
import { createCleanupErrorHandler } from '../errorLog';
import type { StorageContext } from '../StorageContext';
import { hashJsonEntry } from './jsonEntries';

const ADOPTED_SETTINGS_KEY = 'backup/adopted-settings';

interface AdoptedSettings {
  hash: string;
  /** That of the part that the settings came from. */
  logicalTimeMs: number;
}

/** Never rejects: without this value, a later restore only keeps the phone's settings. */
export async function recordAdoptedSettings(
  context: StorageContext,
  settings: Settings,
  logicalTimeMs: number,
): Promise<void> {
  const value: AdoptedSettings = {
    hash: await hashJsonEntry(context.services, settings),
    logicalTimeMs,
  };
  await writeEncryptedValue(context, ADOPTED_SETTINGS_KEY, value).catch(
    createCleanupErrorHandler(context.services),
  );
}

export async function wereSettingsAdopted(context: StorageContext): Promise<boolean> {
  return (await readEncryptedValue(context, ADOPTED_SETTINGS_KEY)) !== null;
}

/** Whether `settings` came from a part older than `logicalTimeMs`, and are unedited since. */
export async function areSettingsSuperseded(
  context: StorageContext,
  settings: Settings,
  logicalTimeMs: number,
): Promise<boolean> {
  const value = (await readEncryptedValue(context, ADOPTED_SETTINGS_KEY)) as AdoptedSettings | null;
  if (!value || value.logicalTimeMs >= logicalTimeMs) return false;
  return value.hash === (await hashJsonEntry(context.services, settings));
}
