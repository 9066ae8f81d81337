/** The keychain. `getItem` resolves null only for an absent key; a failed read rejects. */
export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** AsyncStorage. The platform may lose its contents, and Android cannot read a value over 2 MB. */
export interface KeyValueStore extends SecureStore {
  getAllKeys: () => Promise<readonly string[]>;
  /** The only call that succeeds on iOS when the store's manifest is unreadable. */
  clear: () => Promise<void>;
}
