import { memoize, orderBy } from 'es-toolkit';
import { InvalidBackupError, type InvalidBackupReason } from '../../domain/backup/backupErrors';
import type { PickedFile } from '../../services/pickers';
import type { Services } from '../../services/Services';
import { createStageMonitor, reportProgress, type TaskMonitor } from '../../services/TaskMonitor';
import type { ManifestJob } from './backupFormat';
import { type BackupGaps, type FailedFile, findBackupGaps, LatestManifests } from './backupGaps';
import { type KeyDeriver, type OpenedPart, openPart, type PartMetadata } from './openPart';
import { PART_NAME_PATTERN } from './partFile';

/** A job of a backup, across all its parts. */
export interface BackupJob extends Omit<ManifestJob, 'fileSizes'> {
  fileSizes: Map<string, number>;
}

/** The picked files that the passphrase opens. They may belong to several sets. */
export interface OpenedBackup extends PartMetadata, BackupGaps {
  /** Newest first. */
  parts: OpenedPart[];
  jobs: BackupJob[];
}

/** When no file opens, the reason that comes first here is the most useful to the user. */
const REASONS_BY_PRIORITY: InvalidBackupReason[] = [
  'wrongPassphrase',
  'readFailed',
  'excessiveIterationCount',
  'altered',
];

/** Takes each field from the newer of the two parts in which it is readable. */
function combineMetadata(left: PartMetadata, right: PartMetadata): PartMetadata {
  const [older, newer] = left.logicalTimeMs > right.logicalTimeMs ? [right, left] : [left, right];
  return {
    createdAtUtc: newer.createdAtUtc,
    logicalTimeMs: newer.logicalTimeMs,
    manifest: newer.manifest?.kind === 'set' ? newer.manifest : (older.manifest ?? newer.manifest),
    signingKey: newer.signingKey ?? older.signingKey,
    settings: newer.settings ?? older.settings,
  };
}

function listBackupJobs(parts: readonly OpenedPart[]): BackupJob[] {
  const jobsById = new Map<string, BackupJob>();
  for (const { fileSizes, ...details } of parts.flatMap(({ jobs }) => jobs)) {
    const job = jobsById.get(details.id) ?? { ...details, fileSizes: new Map<string, number>() };
    for (const [path, byteCount] of Object.entries(fileSizes)) job.fileSizes.set(path, byteCount);
    jobsById.set(job.id, job);
  }
  return [...jobsById.values()];
}

function getFailureReason(error: unknown, { uri }: PickedFile): InvalidBackupReason {
  if (!(error instanceof InvalidBackupError) || error.reason === 'newerFormat') throw error;
  return error.reason === 'notBackup' && PART_NAME_PATTERN.test(uri) ? 'altered' : error.reason;
}

/**
 * Reads the start of each file, and ignores those that are not backups. It writes nothing, and
 * rejects with `InvalidBackupError` when no file opens.
 */
export async function openBackup(
  services: Services,
  files: readonly PickedFile[],
  deriveKey: KeyDeriver,
  monitor: TaskMonitor = {},
): Promise<OpenedBackup> {
  const getKey = memoize(deriveKey, { getCacheKey: (kdf) => `${kdf.salt}/${kdf.iterationCount}` });
  const unsortedParts: OpenedPart[] = [];
  let combinedMetadata: PartMetadata | null = null;
  const latestManifests = new LatestManifests();
  const failedFiles: FailedFile[] = [];
  for (const [index, file] of files.entries()) {
    const fileMonitor = createStageMonitor(
      monitor,
      index / files.length,
      (index + 1) / files.length,
    );
    await reportProgress(fileMonitor, 0);
    try {
      const { part, metadata } = await openPart(services, file, getKey, fileMonitor);
      unsortedParts.push(part);
      combinedMetadata = combineMetadata(combinedMetadata ?? metadata, metadata);
      if (metadata.manifest) latestManifests.addManifest(metadata.manifest);
    } catch (error) {
      failedFiles.push({ ...file, reason: getFailureReason(error, file) });
    }
  }
  if (!combinedMetadata) {
    const reasons = failedFiles.map(({ reason }) => reason);
    const reason = REASONS_BY_PRIORITY.find((candidate) => reasons.includes(candidate));
    throw new InvalidBackupError(reason ?? 'notBackup', `None of ${files.length} files opened`);
  }

  const parts = orderBy(unsortedParts, ['logicalTimeMs'], ['desc']);
  return {
    ...combinedMetadata,
    parts,
    jobs: listBackupJobs(parts),
    ...findBackupGaps(parts, latestManifests.manifests, failedFiles),
  };
}
