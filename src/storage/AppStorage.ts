import { Mutex } from 'es-toolkit';

import {
  generateKeyMaterial,
  importEncryptionKey,
  importSigningKey,
  type KeyMaterial,
  type SigningKey,
  type SigningKeyMaterial,
} from '../crypto/keys';
import type { Services } from '../services/Services';
import { assertFreeSpace } from './freeSpace';
import { ImageCache } from './ImageCache';
import { JobRepository } from './JobRepository';
import type { StorageContext } from './StorageContext';
import { deleteStoredData, hasJobData } from './storedData';
import { readStoredKeys, writeStoredKeys } from './storedKeys';

/** Everything that needs the keys. */
export interface UnlockedStorage extends StorageContext {
  signingKey: SigningKey;
  jobs: JobRepository;
  imageCache: ImageCache;
}

/** Owns the keys and the write queue. */
export class AppStorage {
  private readonly mutex = new Mutex();
  private unlockedStorage: UnlockedStorage | null = null;

  constructor(private readonly services: Services) {}

  get isUnlocked(): boolean {
    return this.unlockedStorage !== null;
  }

  /** Throws until keys have been loaded or created. */
  get unlocked(): UnlockedStorage {
    if (!this.unlockedStorage) throw new Error('Storage is locked: no keys are loaded');
    return this.unlockedStorage;
  }

  /** Runs `task` after all earlier tasks have settled. A task must not await another task. */
  async enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    await this.mutex.acquire();
    try {
      return await task();
    } finally {
      this.mutex.release();
    }
  }

  /** Loads the stored keys. After `destroyKeys`, it deletes all data instead. */
  async loadKeys(): Promise<'unlocked' | 'empty' | 'keyMissing'> {
    const storedKeys = await readStoredKeys(this.services);
    if (storedKeys === null) return (await hasJobData(this.services)) ? 'keyMissing' : 'empty';
    if (storedKeys === 'erasing') {
      await deleteStoredData(this.services);
      return 'empty';
    }
    await this.importKeys(storedKeys);
    return 'unlocked';
  }

  /** Creates and stores keys, taking over `restoredSigningKey` if given. Refuses over job data. */
  async createKeys(restoredSigningKey?: SigningKeyMaterial): Promise<void> {
    if (await hasJobData(this.services)) throw new Error('Cannot create keys: job data exists');
    await assertFreeSpace(this.services.fileSystem, 0);
    const generatedKeys = await generateKeyMaterial(this.services);
    const { privateKey, publicKey } = restoredSigningKey ?? generatedKeys;
    const keyMaterial = { encryptionKey: generatedKeys.encryptionKey, privateKey, publicKey };
    // Earlier keys must not stay in use once the stored ones may have been replaced.
    this.unlockedStorage = null;
    await writeStoredKeys(this.services, keyMaterial);
    await this.importKeys(keyMaterial);
  }

  /** The atomic step of deleting all data: nothing stored can be decrypted after it. */
  async destroyKeys(): Promise<void> {
    await writeStoredKeys(this.services, 'erasing');
    this.unlockedStorage = null;
  }

  private async importKeys(keyMaterial: KeyMaterial): Promise<void> {
    const { services } = this;
    const context = {
      services,
      encryptionKey: await importEncryptionKey(services, keyMaterial.encryptionKey),
    };
    this.unlockedStorage = {
      ...context,
      signingKey: await importSigningKey(services, keyMaterial),
      jobs: new JobRepository(context),
      imageCache: new ImageCache(context),
    };
  }
}
