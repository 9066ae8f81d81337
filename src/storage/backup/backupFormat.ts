import { uniq } from 'es-toolkit';
import type { KdfParameters } from '../../crypto/passphraseKey';
import { type JobRecord, listFilePaths } from '../../domain/job/jobRecord';
import { UUID_SOURCE } from '../../domain/uuid';

/** `docs/backup-format.md` specifies this version, and version 1. */
export const BACKUP_FORMAT_VERSION = 2;

/** The entries that precede the jobs, in their order. Only the first two are not encrypted. */
export const ENTRY_NAMES = {
  header: 'before-after-backup.json',
  headerCopy: 'before-after-backup.copy.json',
  manifest: 'manifest',
  signingKey: 'signing-key',
  settings: 'settings',
} as const;

export const MAX_ENTRY_BYTE_COUNT = 100_000_000;
export const MAX_ITERATION_COUNT = 10_000_000;

const FILE_ENTRY_PATTERN = new RegExp(`^files/(${UUID_SOURCE})/${UUID_SOURCE}$`);
const RECORD_ENTRY_PATTERN = new RegExp(`^records/(${UUID_SOURCE})$`);

export interface PartHeader {
  formatVersion: number;
  kdf: KdfParameters;
  /** Absent in version 1. */
  partId?: string;
}

export interface ManifestJob {
  id: string;
  /** Null only in a listing rebuilt from a part whose record is damaged. */
  clientName: string | null;
  title: string;
  /** The size in bytes of each file that the part carries, by path. */
  fileSizes: Record<string, number>;
}

/** A job that a part does not carry, with the earlier part that holds its newest record. */
export interface EarlierJob {
  id: string;
  clientName: string;
  partId: string;
}

export interface PartManifest {
  /** A "transfer" carries one job to another phone, without the signing key and the settings. */
  kind: 'set' | 'transfer';
  partId: string;
  partNumber: number;
  createdAtUtc: string;
  /** Orders parts whatever the clock says: the greater of now and the previous part's plus one. */
  logicalTimeMs: number;
  /** The number of each earlier part that the set depends on, by id. */
  earlierParts: Record<string, number>;
  /** Lets a restore name the jobs of a missing part. */
  earlierJobs?: EarlierJob[];
  deletedJobIds: string[];
  /** In the order of their entries. */
  jobs: ManifestJob[];
}

export interface Version1Manifest {
  createdAtUtc: string;
  jobIds: string[];
}

export function getRecordEntryName(jobId: string): string {
  return `records/${jobId}`;
}

export function getDraftsEntryName(jobId: string): string {
  return `drafts/${jobId}`;
}

/** Returns the job id in the name of a record entry, or undefined for any other name. */
export function parseRecordEntryName(name: string): string | undefined {
  return RECORD_ENTRY_PATTERN.exec(name)?.[1];
}

/** Returns the job id in the name of a file entry, or undefined for any other name. */
export function parseFileEntryName(name: string): string | undefined {
  return FILE_ENTRY_PATTERN.exec(name)?.[1];
}

export function listFileEntryNames(record: JobRecord): string[] {
  return uniq(listFilePaths(record));
}
