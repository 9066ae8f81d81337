import { importEncryptionKey, type KeyMaterial } from '../crypto/keys';
import type { PassphraseKey } from '../crypto/passphraseKey';
import type { Services } from '../services/Services';
import { KeyReadError, NewerFormatError } from './storageErrors';
import { parseVersionedJson, serializeVersionedJson } from './versionedJson';

const SECURE_STORE_KEY = 'keys';
const BACKUP_KEY_NAME = 'backup-key';

/** "erasing" replaces the keys while all data is being deleted. */
export type StoredKeys = KeyMaterial | 'erasing';

/** Resolves null only when the secure store reports that it has no keys. */
export async function readStoredKeys({ secureStore }: Services): Promise<StoredKeys | null> {
  try {
    const storedText = await secureStore.getItem(SECURE_STORE_KEY);
    return storedText === null ? null : (parseVersionedJson(storedText) as StoredKeys);
  } catch (error) {
    throw error instanceof NewerFormatError ? error : new KeyReadError(error);
  }
}

export function writeStoredKeys({ secureStore }: Services, keys: StoredKeys): Promise<void> {
  return secureStore.setItem(SECURE_STORE_KEY, serializeVersionedJson(keys));
}

/** Rejects when the secure store has no keys. */
export async function readKeyMaterial(services: Services): Promise<KeyMaterial> {
  const keys = await readStoredKeys(services);
  if (keys === null || keys === 'erasing') throw new Error('The secure store has no keys');
  return keys;
}

/** Resolves the key of the current backup set, or null when the secure store has none. */
export async function readBackupKey(services: Services): Promise<PassphraseKey | null> {
  const storedText = await services.secureStore.getItem(BACKUP_KEY_NAME);
  if (storedText === null) return null;
  const { kdf, keyMaterial } = parseVersionedJson(storedText) as PassphraseKey;
  return { kdf, keyMaterial, encryptionKey: await importEncryptionKey(services, keyMaterial) };
}

export function writeBackupKey(
  { secureStore }: Services,
  { kdf, keyMaterial }: PassphraseKey,
): Promise<void> {
  return secureStore.setItem(BACKUP_KEY_NAME, serializeVersionedJson({ kdf, keyMaterial }));
}

export async function deleteStoredKeys({ secureStore }: Services): Promise<void> {
  await secureStore.removeItem(BACKUP_KEY_NAME);
  await secureStore.removeItem(SECURE_STORE_KEY);
}
