import { migrateSettings, type Settings } from '../domain/profile/settings';
import { readEncryptedValue, writeEncryptedValue } from './encryptedValues';
import type { StorageContext } from './StorageContext';
import { NewerFormatError, SettingsReadError } from './storageErrors';

const SETTINGS_KEY = 'settings';

export async function readSettings(context: StorageContext): Promise<Settings | null> {
  try {
    const storedSettings = await readEncryptedValue(context, SETTINGS_KEY);
    return storedSettings === null
      ? null
      : migrateSettings(storedSettings as Pick<Settings, 'profile'>);
  } catch (error) {
    throw error instanceof NewerFormatError ? error : new SettingsReadError(error);
  }
}

export function writeSettings(context: StorageContext, settings: Settings): Promise<void> {
  return writeEncryptedValue(context, SETTINGS_KEY, settings);
}
