import { decryptBytes } from '../../crypto/encryption';
import type { PassphraseKey } from '../../crypto/passphraseKey';
import type { Bytes } from '../../domain/bytes';
import type { JobRecord } from '../../domain/job/jobRecord';
import { migrateJobRecord } from '../../domain/job/migrateJobRecord';
import { migrateSettings } from '../../domain/profile/settings';
import type { Services } from '../../services/Services';
import type { PlaintextFile } from '../encryptedFiles';
import { InvalidBackupError } from './backupErrors';
import {
  type BackupMetadata,
  ENTRY_NAMES,
  getRecordEntryName,
  listFileEntryNames,
  MAX_ENTRY_BYTE_COUNT,
  MAX_HEADER_BYTE_COUNT,
} from './backupFormat';
import { decodeJsonEntry } from './jsonEntries';
import { belongsToJob } from './recordOwnership';
import { jobRecordSchema } from './schemas/jobRecordSchema';
import { manifestSchema, signingKeySchema } from './schemas/metadataSchemas';
import { settingsSchema } from './schemas/settingsSchema';
import type { TarReader } from './TarReader';

/**
 * Decrypts and checks the entries of a backup. Call `readMetadata`, then `readRecord` for each job
 * of the manifest, and consume all of a record's `readFiles` before the next record.
 */
export class BackupReader {
  /** The size of the encrypted entries read so far. */
  readByteCount = 0;
  /** The entries read so far that stand for an unreadable record or file. */
  omittedEntryCount = 0;

  constructor(
    private readonly services: Services,
    private readonly key: PassphraseKey,
    private readonly tarReader: TarReader,
    private readonly onEntryRead: (readByteCount: number) => Promise<void>,
  ) {}

  async readMetadata(): Promise<BackupMetadata> {
    const { codecs } = this.services;
    await this.tarReader.readEntry(ENTRY_NAMES.header, MAX_HEADER_BYTE_COUNT);
    const manifest = await this.decryptEntry(ENTRY_NAMES.manifest);
    const signingKey = await this.decryptEntry(ENTRY_NAMES.signingKey);
    const settings = await this.decryptEntry(ENTRY_NAMES.settings);
    if (!manifest || !signingKey || !settings) {
      // One entry that authenticates shows that the key is right.
      const reason = (manifest ?? signingKey ?? settings) ? 'altered' : 'wrongPassphrase';
      throw new InvalidBackupError(reason, 'A metadata entry failed authentication');
    }
    return {
      manifest: decodeJsonEntry(codecs, manifest, manifestSchema),
      signingKey: decodeJsonEntry(codecs, signingKey, signingKeySchema),
      settings: decodeJsonEntry(
        codecs,
        settings,
        settingsSchema,
        'invalidContent',
        migrateSettings,
      ),
    };
  }

  /** Resolves null for a record that was unreadable when the backup was made. */
  async readRecord(jobId: string): Promise<JobRecord | null> {
    const bytes = await this.readJobEntry(getRecordEntryName(jobId));
    if (!bytes) return null;
    const record = decodeJsonEntry(
      this.services.codecs,
      bytes,
      jobRecordSchema,
      'invalidContent',
      migrateJobRecord,
    );
    if (!belongsToJob(record, jobId)) {
      const message = `The record of job ${jobId} has an id or a path outside that job`;
      throw new InvalidBackupError('invalidContent', message);
    }
    return record;
  }

  /** Skips the files that were unreadable when the backup was made. */
  async *readFiles(record: JobRecord): AsyncGenerator<PlaintextFile> {
    for (const path of listFileEntryNames(record)) {
      const bytes = await this.readJobEntry(path);
      if (bytes) yield { path, bytes };
    }
  }

  /** Authenticates the files of `record` and discards them. It replaces `readFiles`. */
  async authenticateFiles(record: JobRecord): Promise<void> {
    for (const path of listFileEntryNames(record)) await this.readJobEntry(path);
  }

  assertEnd(): Promise<void> {
    return this.tarReader.assertEnd();
  }

  private async readJobEntry(name: string): Promise<Bytes | null> {
    const bytes = await this.decryptEntry(name);
    if (!bytes) throw new InvalidBackupError('altered', `Entry ${name} failed authentication`);
    if (bytes.length > 0) return bytes;
    this.omittedEntryCount += 1;
    return null;
  }

  /** Resolves null when the entry fails authentication. */
  private async decryptEntry(name: string): Promise<Bytes | null> {
    const ciphertext = await this.tarReader.readEntry(name, MAX_ENTRY_BYTE_COUNT);
    this.readByteCount += ciphertext.length;
    await this.onEntryRead(this.readByteCount);
    return decryptBytes(this.services, this.key.encryptionKey, name, ciphertext).catch(() => null);
  }
}
