import { encryptBytes } from '../../crypto/encryption';
import type { SigningKeyMaterial } from '../../crypto/keys';
import type { PassphraseKey } from '../../crypto/passphraseKey';
import { describeUnreadableJob, type ReportItem } from '../../domain/backup/backupReport';
import type { Settings } from '../../domain/profile/settings';
import type { Services } from '../../services/Services';
import type { UnlockedStorage } from '../AppStorage';
import { readStoredKeys } from '../storedKeys';
import {
  BACKUP_FORMAT_VERSION,
  type BackupHeader,
  type BackupManifest,
  ENTRY_NAMES,
} from './backupFormat';
import { type BackupMonitor, reportStageProgress } from './BackupMonitor';
import { encodeJsonEntry } from './jsonEntries';
import type { BackupPlan } from './planBackup';
import { readJobEntries } from './readJobEntries';
import { type TarEntry, writeTarFile } from './writeTarFile';

interface BackupOptions {
  uri: string;
  key: PassphraseKey;
  plan: BackupPlan;
  settings: Settings;
  createdAtUtc: string;
}

/** Leaves out the AES key that the secure store holds in the same value. */
async function readSigningKey(services: Services): Promise<SigningKeyMaterial> {
  const keys = await readStoredKeys(services);
  if (keys === null || keys === 'erasing') throw new Error('The secure store has no keys');
  return { privateKey: keys.privateKey, publicKey: keys.publicKey };
}

/**
 * Streams a backup to `uri`, and resolves the unreadable items that it omits. It must be called in
 * the same `AppStorage.enqueueTask` as `planBackup`.
 */
export async function writeBackup(
  storage: UnlockedStorage,
  { uri, key, plan, settings, createdAtUtc }: BackupOptions,
  monitor?: BackupMonitor,
): Promise<ReportItem[]> {
  const { services } = storage;
  const { codecs, fileSystem } = services;
  const header: BackupHeader = { formatVersion: BACKUP_FORMAT_VERSION, kdf: key.kdf };
  const manifest: BackupManifest = {
    createdAtUtc,
    range: plan.range,
    jobIds: plan.includedJobs.map(({ id }) => id),
  };
  const signingKey = await readSigningKey(services);
  const omittedItems = plan.unreadableJobIds.map((jobId) => describeUnreadableJob(jobId));

  async function* readPlaintextEntries(): AsyncGenerator<TarEntry> {
    yield { name: ENTRY_NAMES.manifest, bytes: encodeJsonEntry(codecs, manifest) };
    yield { name: ENTRY_NAMES.signingKey, bytes: encodeJsonEntry(codecs, signingKey) };
    yield { name: ENTRY_NAMES.settings, bytes: encodeJsonEntry(codecs, settings) };
    for (const summary of plan.includedJobs) {
      const omittedJobItems = yield* readJobEntries(storage, summary);
      omittedItems.push(...omittedJobItems);
    }
  }

  async function* createTarEntries(): AsyncGenerator<TarEntry> {
    yield { name: ENTRY_NAMES.header, bytes: encodeJsonEntry(codecs, header) };
    let writtenByteCount = 0;
    for await (const { name, bytes } of readPlaintextEntries()) {
      yield { name, bytes: await encryptBytes(services, key.encryptionKey, name, bytes) };
      writtenByteCount += bytes.length;
      await reportStageProgress(monitor, 'writing', writtenByteCount / plan.estimatedByteCount);
    }
  }

  await writeTarFile(fileSystem, uri, createTarEntries());
  return omittedItems;
}
