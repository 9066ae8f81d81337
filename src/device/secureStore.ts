import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStore } from '../services/keyValueStores';

/** Uses the default keychain accessibility, so that values follow a migration to a new iPhone. */
export const secureStore: SecureStore = {
  getItem: getItemAsync,
  setItem: setItemAsync,

  async removeItem(key) {
    await deleteItemAsync(key);
    // iOS ignores the keychain's status and resolves even when the deletion failed.
    if ((await getItemAsync(key)) !== null) {
      throw new Error(`Secure store key "${key}" still exists after deletion`);
    }
  },
};
