import { uniq } from 'es-toolkit';

import type { SigningKeyMaterial } from '../../crypto/keys';
import type { KdfParameters } from '../../crypto/passphraseKey';
import type { DateRange } from '../../domain/backup/backupCoverage';
import { type JobRecord, listFilePaths } from '../../domain/job/jobRecord';
import type { Settings } from '../../domain/profile/settings';
import { UUID_SOURCE } from '../../domain/uuid';

/** `docs/backup-format.md` specifies this version. */
export const BACKUP_FORMAT_VERSION = 1;

/** The names of the first four entries, in their order. */
export const ENTRY_NAMES = {
  header: 'before-after-backup.json',
  manifest: 'manifest',
  signingKey: 'signing-key',
  settings: 'settings',
} as const;

export const MAX_HEADER_BYTE_COUNT = 4096;
export const MAX_ENTRY_BYTE_COUNT = 100_000_000;
export const MAX_ITERATION_COUNT = 10_000_000;

const ENTRY_NAME_PATTERN = new RegExp(
  `^(?:manifest|signing-key|settings|records/${UUID_SOURCE}|files/${UUID_SOURCE}/${UUID_SOURCE})$`,
);

/** The only entry that is not encrypted. */
export interface BackupHeader {
  formatVersion: typeof BACKUP_FORMAT_VERSION;
  kdf: KdfParameters;
}

export interface BackupManifest {
  createdAtUtc: string;
  /** Null for a backup of all jobs. */
  range: DateRange | null;
  /** In the order of their entries. */
  jobIds: string[];
}

/** The encrypted entries that precede the jobs. */
export interface BackupMetadata {
  manifest: BackupManifest;
  signingKey: SigningKeyMaterial;
  settings: Settings;
}

export function isEncryptedEntryName(name: string): boolean {
  return ENTRY_NAME_PATTERN.test(name);
}

export function getRecordEntryName(jobId: string): string {
  return `records/${jobId}`;
}

/** Lists the names of the entries that follow the entry of `record`, in their order. */
export function listFileEntryNames(record: JobRecord): string[] {
  return uniq(listFilePaths(record)).sort();
}
