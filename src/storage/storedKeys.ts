import type { KeyMaterial } from '../crypto/keys';
import type { Services } from '../services/Services';
import { KeyReadError, NewerFormatError } from './storageErrors';
import { parseVersionedJson, serializeVersionedJson } from './versionedJson';

const SECURE_STORE_KEY = 'keys';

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

export function deleteStoredKeys({ secureStore }: Services): Promise<void> {
  return secureStore.removeItem(SECURE_STORE_KEY);
}
