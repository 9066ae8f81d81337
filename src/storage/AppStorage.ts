import { Mutex } from 'es-toolkit';

import { isKeyPair } from '../crypto/keyPairCheck';
import {
  generateKeyMaterial,
  importEncryptionKey,
  importSigningKey,
  type KeyMaterial,
  type SigningKey,
  type SigningKeyMaterial,
} from '../crypto/keys';
import type { Services } from '../services/Services';
import { BackupLedger } from './backup/BackupLedger';
import { assertFreeSpace } from './freeSpace';
import { ImageCache } from './ImageCache';
import { JobRepository } from './JobRepository';
import type { StorageContext } from './StorageContext';
import { deleteStoredData, hasJobData } from './storedData';
import { readKeyMaterial, readStoredKeys, writeStoredKeys } from './storedKeys';

/** Everything that needs the keys. */
export interface UnlockedStorage extends StorageContext {
  signingKey: SigningKey;
  jobs: JobRepository;
  imageCache: ImageCache;
  /** Held from reading a stored alignment until its estimate is stored. It delays no other write. */
  alignmentMutex: Mutex;
}

async function runExclusively<Result>(mutex: Mutex, task: () => Promise<Result>): Promise<Result> {
  await mutex.acquire();
  try {
    return await task();
  } finally {
    mutex.release();
  }
}

/** Owns the keys, the write queue and the backup ledger. */
export class AppStorage {
  private readonly writeMutex = new Mutex();
  private readonly backupMutex = new Mutex();
  private ledger: Promise<BackupLedger> | null = null;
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
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return runExclusively(this.writeMutex, task);
  }

  /** Runs one backup or restore at a time, beside the write queue. `task` may await `enqueueTask`. */
  enqueueBackupTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return runExclusively(this.backupMutex, task);
  }

  /** Loads the ledger on first use, so that it never delays launch. A failed load is repeated. */
  loadLedger(): Promise<BackupLedger> {
    this.ledger ??= BackupLedger.loadLedger(this.unlocked).catch((error: unknown) => {
      this.ledger = null;
      throw error;
    });
    return this.ledger;
  }

  /** Loads the stored keys. After `destroyKeys`, it deletes all data instead. */
  async loadKeys(): Promise<'unlocked' | 'empty' | 'keyMissing' | 'signingKeyInvalid'> {
    const storedKeys = await readStoredKeys(this.services);
    if (storedKeys === null) return (await hasJobData(this.services)) ? 'keyMissing' : 'empty';
    if (storedKeys === 'erasing') {
      await deleteStoredData(this.services);
      return 'empty';
    }
    if (!(await isKeyPair(this.services, storedKeys))) return 'signingKeyInvalid';
    await this.importKeys(storedKeys);
    return 'unlocked';
  }

  /** Creates and stores keys. Refuses over job data. */
  async createKeys(): Promise<void> {
    if (await hasJobData(this.services)) throw new Error('Cannot create keys: job data exists');
    await assertFreeSpace(this.services.fileSystem, 0);
    const keyMaterial = await generateKeyMaterial(this.services);
    // Earlier keys must not stay in use once the stored ones may have been replaced.
    this.unlockedStorage = null;
    await writeStoredKeys(this.services, keyMaterial);
    await this.importKeys(keyMaterial);
  }

  /** Replaces the key pair that makes new seals. Stored data stays readable. */
  async replaceSigningKey({ privateKey, publicKey }: SigningKeyMaterial): Promise<void> {
    const { services } = this;
    const keyMaterial = { ...(await readKeyMaterial(services)), privateKey, publicKey };
    const signingKey = await importSigningKey(services, keyMaterial);
    await assertFreeSpace(services.fileSystem, 0);
    await writeStoredKeys(services, keyMaterial);
    this.unlockedStorage &&= { ...this.unlockedStorage, signingKey };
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
    this.ledger = null;
    this.unlockedStorage = {
      ...context,
      signingKey: await importSigningKey(services, keyMaterial),
      jobs: new JobRepository(context),
      imageCache: new ImageCache(context),
      alignmentMutex: new Mutex(),
    };
  }
}
