import { isEqual, partition } from 'es-toolkit';
import { listMissingItems } from '../../domain/backup/missingItems';
import {
  combineRestoredJobs,
  createRestoredJob,
  type JobOutcome,
  type RestoredJob,
} from '../../domain/backup/restoreReport';
import { type JobRecord, listFilePaths } from '../../domain/job/jobRecord';
import { indexById } from '../../domain/job/recordEntries';
import type { TaskMonitor } from '../../services/TaskMonitor';
import { yieldToUi } from '../../services/yieldToUi';
import type { AppStorage } from '../AppStorage';
import type { JobDrafts } from '../drafts';
import { createCleanupErrorHandler } from '../errorLog';
import type { StoredJob } from '../JobRepository';
import type { ManifestJob } from './backupFormat';
import type { BackupLedger } from './BackupLedger';
import { createJobContent, hashJob } from './jobContent';
import type { BackupJob } from './openBackup';
import type { OpenedPart } from './openPart';
import { type PartJob, runWithPartReader } from './PartReader';
import { restoreDrafts } from './restoreDrafts';
import { findStoredJob, listExistingPaths, restoreJob } from './restoreJob';
import { addUnreportedChanges } from './unreportedChanges';

export interface RestoreOptions {
  /** The selected jobs of the backup. */
  jobs: readonly BackupJob[];
  ledger: BackupLedger;
  /** Called inside the write queue, so that no edit starts from the job's previous revision. */
  onJobSaved: (storedJob: StoredJob) => void;
}

/** Restores the selected jobs from one part at a time, newest part first, and collects the results. */
export class PartRestorer {
  readonly resultsByJobId = new Map<string, RestoredJob>();
  private readonly jobsById: Map<string, BackupJob>;

  constructor(
    private readonly storage: AppStorage,
    private readonly options: RestoreOptions,
    private readonly draftsByJobId: Map<string, JobDrafts>,
  ) {
    this.jobsById = indexById(options.jobs);
  }

  /** Resolves the ids of the selected jobs whose record in `part` is damaged. */
  async restorePart(part: OpenedPart, monitor: TaskMonitor): Promise<string[]> {
    const { storage } = this;
    const unreadJobs = indexById(this.listSelectedJobs(part));
    await runWithPartReader(storage.unlocked.services, part, monitor, async (reader) => {
      for await (const partJob of reader.readJobs((jobId) => unreadJobs.has(jobId))) {
        await storage.enqueueTask(() => this.restorePartJob(part, partJob));
        unreadJobs.delete(partJob.record.job.id);
        if (unreadJobs.size === 0) break;
      }
    });
    for (const job of unreadJobs.values()) this.addResult(createRestoredJob(job, 'damaged'));
    const ledger = this.getLedger(part);
    await storage
      .enqueueTask(async () => {
        for (const jobId of unreadJobs.keys()) await ledger?.deleteCopy(jobId, part.id);
        await ledger?.coverageIndex.saveShards();
      })
      .catch(createCleanupErrorHandler(this.storage.unlocked.services));
    return [...unreadJobs.keys()];
  }

  /** Restores the intact files of `jobIds` for the records that the phone has by now. */
  restoreFiles(part: OpenedPart, jobIds: readonly string[], monitor: TaskMonitor): Promise<void> {
    const { unlocked } = this.storage;
    return runWithPartReader(unlocked.services, part, monitor, async (reader) => {
      for await (const { jobId, files } of reader.readFileGroups()) {
        if (!jobIds.includes(jobId)) continue;
        await this.storage.enqueueTask(async () => {
          const storedJob = await findStoredJob(unlocked, jobId);
          if (typeof storedJob === 'string' || storedJob.isFallback) return;
          const { record } = storedJob;
          const { absentPaths, repairedFileCount } = await restoreJob(unlocked, { record, files });
          this.addResult({
            ...this.createResult(record, 'unchanged', absentPaths),
            repairedFileCount,
          });
        });
      }
    });
  }

  /** Reports the jobs of a part that was restored before. Resolves false when it is needed again. */
  async skipPart(part: OpenedPart): Promise<boolean> {
    const { unlocked } = this.storage;
    for (const { id, fileSizes } of this.listSelectedJobs(part)) {
      await yieldToUi();
      const storedJob = await findStoredJob(unlocked, id);
      if (typeof storedJob === 'string' || storedJob.isFallback) return false;
      const existingPaths = await listExistingPaths(unlocked.services.fileSystem, id);
      const absentPaths = listFilePaths(storedJob.record).filter(
        (path) => !existingPaths.has(path),
      );
      if (absentPaths.some((path) => path in fileSizes)) return false;
      this.addResult(this.createResult(storedJob.record, 'unchanged', absentPaths));
    }
    return true;
  }

  listSelectedJobs(part: OpenedPart): ManifestJob[] {
    return part.jobs.filter(({ id }) => this.jobsById.has(id));
  }

  private async restorePartJob(part: OpenedPart, partJob: PartJob): Promise<void> {
    const { storedJob, outcome, absentPaths, intactPaths, ...details } = await restoreJob(
      this.storage.unlocked,
      partJob,
    );
    const { record } = storedJob;
    const jobId = record.job.id;
    if (outcome !== 'unchanged') this.options.onJobSaved(storedJob);
    if (details.changes.length > 0) {
      await addUnreportedChanges(this.storage.unlocked, jobId, details.changes);
    }
    // The drafts of an older copy may have been saved or discarded since. A copy that adds
    // something is not older, whatever the order of the parts.
    const isCurrentCopy = !this.resultsByJobId.has(jobId) && isEqual(record, partJob.record);
    if (isCurrentCopy || outcome === 'merged') {
      const storedDrafts = this.draftsByJobId.get(jobId) ?? {};
      const origin = { ledger: this.getLedger(part), partNumber: part.number ?? 0 };
      this.draftsByJobId.set(
        jobId,
        await restoreDrafts(this.storage.unlocked, partJob, storedDrafts, origin),
      );
    }
    this.addResult({ ...this.createResult(record, outcome, absentPaths), ...details });
    await this.recordCopy(part, partJob, storedJob, intactPaths).catch(
      createCleanupErrorHandler(this.storage.unlocked.services),
    );
  }

  private async recordCopy(
    part: OpenedPart,
    { record, drafts }: PartJob,
    storedJob: StoredJob,
    filePaths: string[],
  ): Promise<void> {
    const ledger = this.getLedger(part);
    if (!ledger) return;
    const { services } = this.storage.unlocked;
    const storedDrafts = this.draftsByJobId.get(record.job.id) ?? {};
    const copy = { ...(await hashJob(services, record, drafts)), partId: part.id, filePaths };
    await ledger.saveCopy(await createJobContent(services, storedJob, storedDrafts), copy);
  }

  /** Returns null unless `part` belongs to the phone's own set. */
  private getLedger({ key }: OpenedPart): BackupLedger | null {
    const { ledger } = this.options;
    return ledger.backupSet?.salt === key.kdf.salt ? ledger : null;
  }

  private createResult(record: JobRecord, outcome: JobOutcome, absentPaths: string[]): RestoredJob {
    const listedPaths = this.jobsById.get(record.job.id)?.fileSizes;
    const [damagedPaths, missingPaths] = partition(absentPaths, (path) => !!listedPaths?.has(path));
    return {
      ...createRestoredJob(record.job, outcome),
      damagedItems: listMissingItems(record, damagedPaths),
      missingItems: listMissingItems(record, missingPaths),
    };
  }

  private addResult(result: RestoredJob): void {
    const earlierResult = this.resultsByJobId.get(result.id);
    this.resultsByJobId.set(
      result.id,
      earlierResult ? combineRestoredJobs(earlierResult, result) : result,
    );
  }
}
