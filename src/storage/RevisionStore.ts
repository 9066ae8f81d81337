import { decryptBytes } from '../crypto/encryption';
import type { JobRecord } from '../domain/job/jobRecord';
import { migrateJobRecord, type StoredJobRecord } from '../domain/job/migrateJobRecord';
import type { FileSystem } from '../services/fileSystem';
import { readEncryptedFile, writeEncryptedFile } from './encryptedFiles';
import {
  getDocumentUri,
  getRecordPath,
  getStagingPath,
  RECORDS_DIRECTORY,
  STAGING_DIRECTORY,
} from './paths';
import type { StorageContext } from './StorageContext';
import { NewerFormatError } from './storageErrors';
import { parseVersionedJson, serializeVersionedJson } from './versionedJson';

const RECORD_NAME_PATTERN = /^([0-9a-f-]{36})\.(\d+)$/;

/** The content of one file in `records/`. */
export interface JobRevision {
  record: JobRecord;
  revision: number;
  /** The revision that this one was edited from; null for the first. */
  baseRevision: number | null;
}

/** The files in `records/` and `staging/`. It lists `records/` once, then tracks its own changes. */
export class RevisionStore {
  private readonly fileSystem: FileSystem;
  private revisionsByJobId: Map<string, number[]> | null = null;

  constructor(private readonly context: StorageContext) {
    this.fileSystem = context.services.fileSystem;
  }

  /** Maps each stored job to its revisions, newest first. */
  async listAllRevisions(): Promise<Map<string, number[]>> {
    const revisionsByJobId = this.revisionsByJobId ?? (await this.readDirectory());
    // A concurrent call may have cached and updated its own listing during the await.
    this.revisionsByJobId ??= revisionsByJobId;
    return this.revisionsByJobId;
  }

  async listRevisions(jobId: string): Promise<number[]> {
    return (await this.listAllRevisions()).get(jobId) ?? [];
  }

  listStagedJobIds(): Promise<string[]> {
    return this.fileSystem.listDirectory(this.getUri(STAGING_DIRECTORY));
  }

  /** Resolves null when the revision is unreadable. */
  async readRevision(jobId: string, revision: number): Promise<JobRevision | null> {
    try {
      const bytes = await readEncryptedFile(this.context, getRecordPath(jobId, revision));
      const stored = parseVersionedJson(
        this.context.services.codecs.convertToText(bytes, 'utf8'),
      ) as Omit<JobRevision, 'record'> & { record: StoredJobRecord };
      return { ...stored, record: migrateJobRecord(stored.record) };
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      return null;
    }
  }

  /** True when the file can be read but fails authentication. A failed read may be transient. */
  async isRevisionCorrupt(jobId: string, revision: number): Promise<boolean> {
    const { services, encryptionKey } = this.context;
    const path = getRecordPath(jobId, revision);
    const ciphertext = await this.fileSystem.readFile(this.getUri(path)).catch(() => null);
    if (!ciphertext) return false;
    return (
      (await decryptBytes(services, encryptionKey, path, ciphertext).catch(() => null)) === null
    );
  }

  stageRevision(jobRevision: JobRevision): Promise<void> {
    const jobId = jobRevision.record.job.id;
    const path = getRecordPath(jobId, jobRevision.revision);
    const bytes = this.context.services.codecs.convertToBytes(
      serializeVersionedJson(jobRevision),
      'utf8',
    );
    return writeEncryptedFile(this.context, { path, bytes }, getStagingPath(jobId));
  }

  /** Moves the staged record into `records/`: the atomic step of a save. */
  async commitRevision(jobId: string, revision: number): Promise<void> {
    await this.moveFile(getStagingPath(jobId), getRecordPath(jobId, revision));
    (await this.listAllRevisions()).set(jobId, [revision, ...(await this.listRevisions(jobId))]);
  }

  /** Moves a revision back into `staging/`: the atomic step of a deletion. It needs no free space. */
  async moveRevisionToStaging(jobId: string, revision: number): Promise<void> {
    await this.deleteStagedRecord(jobId);
    await this.moveFile(getRecordPath(jobId, revision), getStagingPath(jobId));
    await this.untrackRevision(jobId, revision);
  }

  async deleteRevision(jobId: string, revision: number): Promise<void> {
    await this.fileSystem.deleteFile(this.getUri(getRecordPath(jobId, revision)));
    await this.untrackRevision(jobId, revision);
  }

  deleteStagedRecord(jobId: string): Promise<void> {
    return this.fileSystem.deleteFile(this.getUri(getStagingPath(jobId)));
  }

  private async readDirectory(): Promise<Map<string, number[]>> {
    const revisionsByJobId = new Map<string, number[]>();
    for (const name of await this.fileSystem.listDirectory(this.getUri(RECORDS_DIRECTORY))) {
      const [, jobId, revision] = RECORD_NAME_PATTERN.exec(name) ?? [];
      if (jobId === undefined) continue;
      const revisions = [...(revisionsByJobId.get(jobId) ?? []), Number(revision)];
      revisions.sort((left, right) => right - left);
      revisionsByJobId.set(jobId, revisions);
    }
    return revisionsByJobId;
  }

  private async untrackRevision(jobId: string, revision: number): Promise<void> {
    const revisionsByJobId = await this.listAllRevisions();
    const revisions = (await this.listRevisions(jobId)).filter((other) => other !== revision);
    if (revisions.length > 0) revisionsByJobId.set(jobId, revisions);
    else revisionsByJobId.delete(jobId);
  }

  private async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    try {
      await this.fileSystem.moveFile(this.getUri(sourcePath), this.getUri(destinationPath));
    } catch (error) {
      // The move may have taken effect, so the directory is listed again before any cleanup.
      this.revisionsByJobId = null;
      throw error;
    }
  }

  private getUri(path: string): string {
    return getDocumentUri(this.fileSystem, path);
  }
}
