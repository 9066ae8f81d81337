import { sumBy } from 'es-toolkit';
import type { PassphraseKey } from '../../crypto/passphraseKey';
import type { BackupReport, OmittedJob } from '../../domain/backup/backupReport';
import type { PendingJob } from '../../domain/backup/backupStatus';
import { listMissingItems } from '../../domain/backup/missingItems';
import type { Bytes } from '../../domain/bytes';
import type { Attachment } from '../../services/sharing';
import { createStageMonitor, reportProgress, type TaskMonitor } from '../../services/TaskMonitor';
import type { AppStorage } from '../AppStorage';
import { readEncryptedFile } from '../encryptedFiles';
import type { StoredJob } from '../JobRepository';
import { rebuildPhotoCopy } from '../photoCopies';
import { JobNotFoundError, UnreadableJobError } from '../storageErrors';
import type { PartManifest } from './backupFormat';
import { runWithPartFile } from './partFile';
import { createManifest, type PartPosition } from './partManifest';
import type { PlannedJob } from './planParts';
import { isRestorableRecord } from './recordEntries';
import { verifyWrittenPart, writePart, type WrittenPart } from './writePart';
import type { TarEntry } from './writeTarFile';

const FILES_PER_PHOTO = 3;
/** The shares of a part's progress at which writing it and reading it back end. */
const WRITTEN_FRACTION = 0.55;
const VERIFIED_FRACTION = 0.85;

/** Takes a part out of the cache. It resolves the copy's URI, or null when that is not known. */
export type PartDeliverer = (file: Attachment) => Promise<string | null>;

export interface ExportOptions {
  key: PassphraseKey;
  identityEntries: readonly TarEntry[];
  deliverPart: PartDeliverer;
  /** The jobs that are expected, from which the progress is estimated. */
  pendingJobs: readonly Pick<PendingJob, 'photoCount'>[];
  monitor: TaskMonitor;
}

export interface DeliveredPart extends WrittenPart {
  manifest: PartManifest;
  uri: string | null;
}

/** Writes, verifies and delivers parts one at a time, outside the write queue, and reports on them. */
export class PartExporter {
  private readonly deliveredParts: Pick<DeliveredPart, 'byteCount'>[] = [];
  private readonly deliveredJobIds = new Set<string>();
  private readonly omittedJobs = new Map<string, OmittedJob>();
  private readonly omittedPathsByJobId = new Map<string, string[]>();
  private readonly expectedEntryCount: number;
  private entryCount = 0;

  constructor(
    private readonly storage: AppStorage,
    private readonly options: ExportOptions,
  ) {
    this.expectedEntryCount =
      1 + sumBy(options.pendingJobs, ({ photoCount }) => 1 + photoCount * FILES_PER_PHOTO);
  }

  /** Resolves null, and reports the job, when it is unreadable or restore would refuse it. */
  async readJob({
    id,
    clientName,
  }: Pick<OmittedJob, 'id' | 'clientName'>): Promise<StoredJob | null> {
    const { storage } = this;
    await reportProgress(this.options.monitor, this.entryCount / this.expectedEntryCount);
    try {
      const storedJob = await storage.enqueueTask(() => storage.unlocked.jobs.readJob(id));
      if (!(await isRestorableRecord(storedJob.record, id))) throw new UnreadableJobError(id);
      if (storedJob.isFallback) {
        this.omittedJobs.set(id, { id, clientName, recordStatus: 'fallback', missingItems: [] });
      }
      return storedJob;
    } catch (error) {
      if (error instanceof JobNotFoundError) return null;
      if (!(error instanceof UnreadableJobError)) throw error;
      this.omittedJobs.set(id, { id, clientName, recordStatus: 'unreadable', missingItems: [] });
      return null;
    }
  }

  /** Resolves null, and delivers nothing, when `jobs` turn out to add only unreadable files. */
  exportPart(position: PartPosition, jobs: readonly PlannedJob[]): Promise<DeliveredPart | null> {
    const { unlocked } = this.storage;
    const { services } = unlocked;
    const { key, identityEntries, deliverPart } = this.options;
    const manifest = createManifest(services, position, jobs);
    const content = { key, identityEntries, manifest, jobs, readFile: this.readFile.bind(this) };
    const monitor = this.createPartMonitor(jobs);
    return runWithPartFile(services, manifest, async (file) => {
      const writeMonitor = createStageMonitor(monitor, 0, WRITTEN_FRACTION);
      const writtenPart = await writePart(unlocked, file.uri, content, writeMonitor);
      this.recordOmittedPaths(jobs, writtenPart);
      if (jobs.length > 0 && !jobs.some((job) => hasNewContent(job, writtenPart))) return null;
      const verifyMonitor = createStageMonitor(monitor, WRITTEN_FRACTION, VERIFIED_FRACTION);
      await verifyWrittenPart(services, file.uri, { ...content, ...writtenPart }, verifyMonitor);
      const uri = await deliverPart(file);
      this.deliveredParts.push(writtenPart);
      for (const { id } of jobs) this.deliveredJobIds.add(id);
      return { ...writtenPart, manifest, uri };
    });
  }

  async createReport(): Promise<BackupReport> {
    for (const [id, omittedPaths] of this.omittedPathsByJobId) {
      // The current record leaves out a photo or job that the user deleted during the backup.
      const storedJob = await this.storage.unlocked.jobs.readJob(id).catch(() => null);
      if (!storedJob) continue;
      const missingItems = listMissingItems(storedJob.record, omittedPaths);
      if (missingItems.length === 0) continue;
      const recordStatus = this.omittedJobs.get(id)?.recordStatus ?? 'intact';
      const { clientName } = storedJob.record.job;
      this.omittedJobs.set(id, { id, clientName, recordStatus, missingItems });
    }
    return {
      partCount: this.deliveredParts.length,
      jobCount: this.deliveredJobIds.size,
      byteCount: sumBy(this.deliveredParts, ({ byteCount }) => byteCount),
      missingPartCount: 0,
      omittedJobs: [...this.omittedJobs.values()],
    };
  }

  /** A damaged copy of a photo is rebuilt, because its job would otherwise never count as backed up. */
  private readFile(path: string, { photos }: PlannedJob): Promise<Bytes> {
    const { storage } = this;
    return readEncryptedFile(storage.unlocked, path).catch(() =>
      storage.enqueueTask(() => rebuildPhotoCopy(storage.unlocked, photos, path)),
    );
  }

  private createPartMonitor(jobs: readonly PlannedJob[]): TaskMonitor {
    const getFraction = (): number => Math.min(this.entryCount / this.expectedEntryCount, 1);
    const startFraction = getFraction();
    this.entryCount += sumBy(jobs, ({ fileSizes }) => 1 + Object.keys(fileSizes).length);
    return createStageMonitor(this.options.monitor, startFraction, getFraction());
  }

  private recordOmittedPaths(jobs: readonly PlannedJob[], { omittedPaths }: WrittenPart): void {
    for (const { id, fileSizes } of jobs) {
      const paths = Object.keys(fileSizes).filter((path) => omittedPaths.has(path));
      if (paths.length === 0) continue;
      this.omittedPathsByJobId.set(id, [...(this.omittedPathsByJobId.get(id) ?? []), ...paths]);
    }
  }
}

/** Lists the files of `job` that `writtenPart` holds. */
export function listWrittenPaths(job: PlannedJob, { omittedPaths }: WrittenPart): string[] {
  return Object.keys(job.fileSizes).filter((path) => !omittedPaths.has(path));
}

function hasNewContent(job: PlannedJob, writtenPart: WrittenPart): boolean {
  return !job.hasCurrentCopy || listWrittenPaths(job, writtenPart).length > 0;
}
