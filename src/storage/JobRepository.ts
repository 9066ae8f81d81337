import { difference } from 'es-toolkit';

import { type JobRecord, listFilePaths } from '../domain/job/jobRecord';
import { createJobSummary, type JobSummary } from '../domain/job/jobSummary';
import { mergeJobRecords } from '../domain/job/mergeJobRecords';
import { yieldToUi } from '../services/yieldToUi';
import { type PlaintextFile, writeEncryptedFile } from './encryptedFiles';
import { createCleanupErrorHandler } from './errorLog';
import { cleanUpJob, listSkippedRevisions } from './jobCleanup';
import { JobIndex } from './JobIndex';
import { type JobRevision, RevisionStore } from './RevisionStore';
import type { StorageContext } from './StorageContext';
import { JobNotFoundError, UnreadableJobError } from './storageErrors';

export interface StoredJob extends JobRevision {
  /** True when a newer revision exists but is unreadable. */
  isFallback: boolean;
}

export interface JobChange {
  record: JobRecord;
  /** The files that `record` adds. They are encrypted and written one at a time. */
  files?: Iterable<PlaintextFile> | AsyncIterable<PlaintextFile>;
  /** For many new jobs in a row. The caller then runs `repairIndex` once. */
  isIndexDeferred?: boolean;
}

export interface RepairedIndex {
  summaries: JobSummary[];
  /** Jobs that have neither a readable record nor a summary. */
  unreadableJobIds: string[];
}

/** Reads and writes whole jobs. Calls that write must be made inside `AppStorage.enqueueTask`. */
export class JobRepository {
  private readonly revisionStore: RevisionStore;
  private readonly index: JobIndex;
  private readonly logCleanupError: (error: unknown) => Promise<void>;

  constructor(private readonly context: StorageContext) {
    this.revisionStore = new RevisionStore(context);
    this.index = new JobIndex(context);
    this.logCleanupError = createCleanupErrorHandler(context.services);
  }

  /** Loads the index, which can be stale until `repairIndex` has run. */
  async loadSummaries(): Promise<JobSummary[]> {
    await this.index.loadFiles();
    return this.index.listSummaries();
  }

  /** Reads the newest readable revision of a job. */
  async readJob(jobId: string): Promise<StoredJob> {
    const revisions = await this.revisionStore.listRevisions(jobId);
    for (const revision of revisions) {
      const jobRevision = await this.revisionStore.readRevision(jobId, revision);
      if (jobRevision) return { ...jobRevision, isFallback: revision !== revisions[0] };
    }
    throw revisions.length === 0 ? new JobNotFoundError(jobId) : new UnreadableJobError(jobId);
  }

  /** Stores `change`, wholly or not at all, as the revision after `base` (null for a new job). */
  async saveJob(change: JobChange, base: JobRevision | null): Promise<StoredJob> {
    const { record, files = [], isIndexDeferred = false } = change;
    const jobId = record.job.id;
    const [newestRevision = 0] = await this.revisionStore.listRevisions(jobId);
    const newRevision = {
      record,
      revision: newestRevision + 1,
      baseRevision: base?.revision ?? null,
    };
    try {
      // The record is staged first, so that launch finds the files of an interrupted save.
      await this.revisionStore.stageRevision(newRevision);
      for await (const file of files) await writeEncryptedFile(this.context, file);
      await this.revisionStore.commitRevision(jobId, newRevision.revision);
    } catch (error) {
      await this.cleanUpJob(jobId).catch(this.logCleanupError);
      throw error;
    }
    if (!isIndexDeferred) await this.finishSave(newRevision, base).catch(this.logCleanupError);
    return { ...newRevision, isFallback: false };
  }

  /** Deletes a job with its files and drafts. The newest revision goes last, as the atomic step. */
  async deleteJob(jobId: string): Promise<void> {
    const [newestRevision, ...olderRevisions] = await this.revisionStore.listRevisions(jobId);
    for (const revision of olderRevisions) await this.revisionStore.deleteRevision(jobId, revision);
    if (newestRevision !== undefined) {
      await this.revisionStore.moveRevisionToStaging(jobId, newestRevision);
    }
    await this.cleanUpJob(jobId).catch(this.logCleanupError);
    await this.index.deleteSummaries([jobId]).catch(this.logCleanupError);
  }

  /** Deletes the corrupt revisions of a restored job, which would otherwise block its cleanup. */
  async deleteCorruptRevisions(jobId: string): Promise<void> {
    const [, ...olderRevisions] = await this.revisionStore.listRevisions(jobId);
    for (const revision of olderRevisions) {
      if (!(await this.revisionStore.isRevisionCorrupt(jobId, revision))) continue;
      await this.revisionStore.deleteRevision(jobId, revision);
      await this.cleanUpJob(jobId);
    }
  }

  /** Lists the stored jobs whose newest revision the index does not reflect. It decrypts nothing. */
  async listStaleJobIds(): Promise<string[]> {
    const revisionsByJobId = await this.revisionStore.listAllRevisions();
    const indexedRevisions = this.index.listRevisions();
    return [...revisionsByJobId.keys()].filter(
      (id) => revisionsByJobId.get(id)?.[0] !== indexedRevisions.get(id),
    );
  }

  /** Finishes interrupted writes and makes the index match `records/`. */
  async repairIndex(onProgress: (fraction: number) => void): Promise<RepairedIndex> {
    for (const [jobId, revisions] of await this.revisionStore.listAllRevisions()) {
      // The expected two are the newest revision and its base.
      if (revisions.length > 2) await this.mergeSkippedRevisions(jobId).catch(this.logCleanupError);
    }

    const revisionsByJobId = await this.revisionStore.listAllRevisions();
    const indexedRevisions = this.index.listRevisions();
    const deletedIds = [...indexedRevisions.keys()].filter((id) => !revisionsByJobId.has(id));
    const staleIds = await this.listStaleJobIds();

    const stagedIds = await this.revisionStore.listStagedJobIds();
    for (const jobId of [...stagedIds, ...staleIds.filter((id) => indexedRevisions.has(id))]) {
      await this.cleanUpJob(jobId).catch(this.logCleanupError);
    }

    const summaries = await this.readSummaries(staleIds, onProgress);
    const repairedIds = summaries.map(({ id }) => id);
    await this.index.deleteSummaries(deletedIds).catch(this.logCleanupError);
    await this.index.saveSummaries(summaries).catch(this.logCleanupError);
    await this.index.deleteVersion1Index().catch(this.logCleanupError);
    return {
      summaries: this.index.listSummaries(),
      unreadableJobIds: difference(staleIds, repairedIds).filter((id) => !indexedRevisions.has(id)),
    };
  }

  /** Recovers the work in revisions that a save skipped during a transient read failure. */
  private async mergeSkippedRevisions(jobId: string): Promise<void> {
    const base = await this.readJob(jobId);
    if (base.isFallback) return;
    const skippedRevisions = await listSkippedRevisions(this.revisionStore, base);
    if (skippedRevisions.length === 0) return;
    const skippedRecords = skippedRevisions.map(({ record }) => record);
    await this.saveJob({ record: skippedRecords.reduce(mergeJobRecords, base.record) }, base);
    for (const { revision } of skippedRevisions) {
      await this.revisionStore.deleteRevision(jobId, revision);
    }
    await this.cleanUpJob(jobId);
  }

  /** Derives summaries from the records of `jobIds`, leaving out the unreadable ones. */
  private async readSummaries(
    jobIds: string[],
    onProgress: (fraction: number) => void,
  ): Promise<JobSummary[]> {
    const summaries: JobSummary[] = [];
    for (const [index, jobId] of jobIds.entries()) {
      onProgress(index / jobIds.length);
      const storedJob = await this.readJob(jobId).catch(() => null);
      if (storedJob) summaries.push(createJobSummary(storedJob.record, storedJob.revision));
      await yieldToUi();
    }
    return summaries;
  }

  /** The index is updated last, so a stale summary tells launch that these steps did not finish. */
  private async finishSave(
    { record, revision }: JobRevision,
    base: JobRevision | null,
  ): Promise<void> {
    const jobId = record.job.id;
    const hasRemovedFiles =
      base !== null && difference(listFilePaths(base.record), listFilePaths(record)).length > 0;
    // The expected three are `revision`, `base.revision` and `base.baseRevision`.
    const hasExtraRevision = (await this.revisionStore.listRevisions(jobId)).length > 3;
    if (hasRemovedFiles || hasExtraRevision) await this.cleanUpJob(jobId);
    if (base?.baseRevision) await this.revisionStore.deleteRevision(jobId, base.baseRevision);
    await this.index.saveSummaries([createJobSummary(record, revision)]);
  }

  private cleanUpJob(jobId: string): Promise<void> {
    return cleanUpJob(this.context, this.revisionStore, jobId);
  }
}
