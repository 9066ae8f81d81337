import type { Settings } from '../domain/profile';
import { readEncryptedValue, writeEncryptedValue } from './encryptedValues';
import type { StorageContext } from './StorageContext';

const SETTINGS_KEY = 'settings';

export async function readSettings(context: StorageContext): Promise<Settings | null> {
  return (await readEncryptedValue(context, SETTINGS_KEY)) as Settings | null;
}

export function writeSettings(context: StorageContext, settings: Settings): Promise<void> {
  return writeEncryptedValue(context, SETTINGS_KEY, settings);
}
