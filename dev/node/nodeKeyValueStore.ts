import { existsSync, mkdirSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { KeyValueStore } from '../../src/services/keyValueStores';

/** Stores each value, unencrypted, in its own file in `directory`. */
export function createNodeKeyValueStore(directory: string): KeyValueStore {
  mkdirSync(directory, { recursive: true });
  const getPath = (key: string): string => path.join(directory, encodeURIComponent(key));

  return {
    getItem: async (key) => (existsSync(getPath(key)) ? readFile(getPath(key), 'utf8') : null),
    setItem: (key, value) => writeFile(getPath(key), value),
    removeItem: (key) => rm(getPath(key), { force: true }),
    getAllKeys: async () => (await readdir(directory)).map(decodeURIComponent),
    async clear() {
      await rm(directory, { recursive: true });
      mkdirSync(directory);
    },
  };
}
