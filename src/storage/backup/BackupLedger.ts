import type { PassphraseKey } from '../../crypto/passphraseKey';
import {
  calculateCoverage,
  type JobContent,
  type JobCopy,
} from '../../domain/backup/backupCoverage';
import {
  type BackupDestination,
  type BackupSet,
  listPresentParts,
} from '../../domain/backup/backupSet';
import type { JobSummary } from '../../domain/job/jobSummary';
import { readEncryptedFile, writeEncryptedFile } from '../encryptedFiles';
import { readEncryptedValue, writeEncryptedValue } from '../encryptedValues';
import { assertFreeSpace } from '../freeSpace';
import { getDocumentUri } from '../paths';
import type { StorageContext } from '../StorageContext';
import { readBackupKey, writeBackupKey } from '../storedKeys';
import { parseVersionedJson, serializeVersionedJson } from '../versionedJson';
import { CoverageIndex } from './CoverageIndex';
import { getLedgerPath } from './ledgerPaths';
import { calculateUriChecksum } from './locateParts';

const SET_KEY = 'backup/set';

export interface ActiveSet {
  backupSet: BackupSet;
  key: PassphraseKey;
}

/**
 * Says which record and files of each job are in which part. It alone decides what is backed up,
 * and whatever it loses is copied again. Calls that write must run in `AppStorage.enqueueTask`.
 */
export class BackupLedger {
  readonly coverageIndex: CoverageIndex;
  /** Uncopied photo counts by summary. Every change to the ledger discards them. */
  photoCountCache = new WeakMap<JobSummary, number>();
  private activeSet: ActiveSet | null = null;
  private presentPartIds = new Set<string>();

  private constructor(private readonly context: StorageContext) {
    this.coverageIndex = new CoverageIndex(context);
  }

  /** A set whose key the secure store has lost cannot be continued, so it loads as absent. */
  static async loadLedger(context: StorageContext): Promise<BackupLedger> {
    const ledger = new BackupLedger(context);
    const backupSet = (await readEncryptedValue(context, SET_KEY)) as BackupSet | null;
    const key = backupSet && (await readBackupKey(context.services));
    if (backupSet && key?.kdf.salt === backupSet.salt) {
      ledger.activateSet({ backupSet, key });
      await ledger.coverageIndex.loadShards();
    }
    return ledger;
  }

  get backupSet(): BackupSet | null {
    return this.activeSet?.backupSet ?? null;
  }

  /** Throws until a set has been started. */
  getActiveSet(): ActiveSet {
    if (!this.activeSet) throw new Error('No backup set has been started');
    return this.activeSet;
  }

  /** Replaces the current set with an empty one under `key`. */
  async startSet(key: PassphraseKey, destination: BackupDestination): Promise<void> {
    const { services } = this.context;
    const backupSet: BackupSet = {
      salt: key.kdf.salt,
      destination,
      parts: [],
      logicalTimeMs: this.backupSet?.logicalTimeMs ?? 0,
      metadata: null,
      completedAtMs: null,
      passphraseTypedAtMs: services.clock.getCurrentTime().timeMs,
    };
    await assertFreeSpace(services.fileSystem, 0);
    await writeBackupKey(services, key);
    await writeEncryptedValue(this.context, SET_KEY, backupSet);
    this.activateSet({ backupSet, key });
  }

  async updateSet(changes: Partial<BackupSet>): Promise<void> {
    const { backupSet, key } = this.getActiveSet();
    const updatedSet = { ...backupSet, ...changes };
    await writeEncryptedValue(this.context, SET_KEY, updatedSet);
    this.activateSet({ backupSet: updatedSet, key });
  }

  /** Marks the parts at `uris` as missing. Without a checksum, only a readable header finds them again. */
  async invalidateParts(uris: readonly string[]): Promise<void> {
    if (!this.backupSet || uris.length === 0) return;
    const checksums = new Set<number | null>(uris.map(calculateUriChecksum));
    const parts = this.backupSet.parts.map((part) =>
      checksums.has(part.uriChecksum) ? { ...part, uriChecksum: null, isMissing: true } : part,
    );
    await this.updateSet({ parts });
  }

  /** Whether the set holds all of the job of `summary`. It reads nothing. */
  isBackedUp({ id, revision, updatedAtMs }: JobSummary, draftsHash: string): boolean {
    const coverage = this.coverageIndex.getCoverage(id);
    return (
      coverage?.isComplete === true &&
      coverage.revision === revision &&
      coverage.updatedAtMs === updatedAtMs &&
      coverage.draftsHash === draftsHash &&
      coverage.partIds.every((partId) => this.presentPartIds.has(partId))
    );
  }

  /** Whether the set is known to hold anything of the job. It reads nothing. */
  hasCopies(jobId: string): boolean {
    const partIds = this.coverageIndex.getCoverage(jobId)?.partIds ?? [];
    return partIds.some((partId) => this.presentPartIds.has(partId));
  }

  /** Resolves the job's copies in the parts that are not missing. */
  async readPresentCopies(jobId: string): Promise<JobCopy[]> {
    return this.filterPresentCopies(await this.readCopies(jobId));
  }

  /** Stores what one part holds of the job, and compares the job with its copies again. */
  async saveCopy(content: JobContent, copy: JobCopy): Promise<void> {
    const copies = [...(await this.readOtherCopies(content.jobId, copy.partId)), copy];
    await this.writeCopies(content.jobId, copies);
    const coverage = calculateCoverage(content, this.filterPresentCopies(copies));
    this.coverageIndex.setCoverage(content.jobId, coverage);
  }

  /** Forgets a copy that turned out to be damaged. */
  async deleteCopy(jobId: string, partId: string): Promise<void> {
    this.coverageIndex.setCoverage(jobId, null);
    await this.writeCopies(jobId, await this.readOtherCopies(jobId, partId));
  }

  private activateSet(activeSet: ActiveSet): void {
    this.activeSet = activeSet;
    this.photoCountCache = new WeakMap();
    this.presentPartIds = new Set(listPresentParts(activeSet.backupSet).map(({ id }) => id));
  }

  private filterPresentCopies(copies: JobCopy[]): JobCopy[] {
    return copies.filter(({ partId }) => this.presentPartIds.has(partId));
  }

  private async readOtherCopies(jobId: string, partId: string): Promise<JobCopy[]> {
    return (await this.readCopies(jobId)).filter((copy) => copy.partId !== partId);
  }

  /** A file from an earlier set has another salt, and counts as empty. */
  private async readCopies(jobId: string): Promise<JobCopy[]> {
    const { fileSystem } = this.context.services;
    const path = getLedgerPath(jobId);
    // A new job has no file, and a failed read would wait for the timers of its retry.
    const byteCount = await fileSystem.getFileSize(getDocumentUri(fileSystem, path));
    if (byteCount === null) return [];
    const bytes = await readEncryptedFile(this.context, path).catch(() => null);
    if (!bytes) return [];
    const text = this.context.services.codecs.convertToText(bytes, 'utf8');
    const { salt, copies } = parseVersionedJson(text) as { salt: string; copies: JobCopy[] };
    return salt === this.backupSet?.salt ? copies : [];
  }

  private async writeCopies(jobId: string, copies: JobCopy[]): Promise<void> {
    const text = serializeVersionedJson({ salt: this.backupSet?.salt, copies });
    const bytes = this.context.services.codecs.convertToBytes(text, 'utf8');
    await writeEncryptedFile(this.context, { path: getLedgerPath(jobId), bytes });
    this.photoCountCache = new WeakMap();
  }
}
