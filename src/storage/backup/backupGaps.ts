import { uniq } from 'es-toolkit';
import type { InvalidBackupReason } from '../../domain/backup/backupErrors';
import type { EarlierJob, PartManifest } from './backupFormat';
import type { OpenedPart } from './openPart';
import { parsePartName } from './partFile';

/** A picked file that did not open. */
export interface FailedFile {
  uri: string;
  byteCount: number | null;
  reason: InvalidBackupReason;
}

/** What the picked files lack. */
export interface BackupGaps {
  missingPartNumbers: number[];
  /** The jobs whose newest record is in a missing part. */
  missingJobs: (EarlierJob & { partNumber: number })[];
  /** Every file that did not open, except those under another passphrase. */
  unreadableUris: string[];
  unreadablePartCount: number;
  otherPassphrasePartCount: number;
}

/** Keeps the manifests that no other one lists: one for each phone that wrote to each set. */
export class LatestManifests {
  manifests: PartManifest[] = [];
  private readonly listedPartIds = new Set<string>();

  addManifest(manifest: PartManifest): void {
    for (const partId of Object.keys(manifest.earlierParts)) this.listedPartIds.add(partId);
    this.manifests = [...this.manifests, manifest].filter(
      ({ partId }) => !this.listedPartIds.has(partId),
    );
  }
}

/** True for the empty file of an interrupted copy that was then written again. */
function isAbandonedCopy(
  { uri, byteCount }: FailedFile,
  parts: readonly OpenedPart[],
  missingNumbersById: ReadonlyMap<string, number>,
): boolean {
  const name = parsePartName(uri);
  if (byteCount !== 0 || !name || missingNumbersById.has(name.partId)) return false;
  return parts.some(({ number }) => number === name.partNumber);
}

/** `manifests` are those of `LatestManifests`. */
export function findBackupGaps(
  parts: readonly OpenedPart[],
  manifests: readonly PartManifest[],
  failedFiles: readonly FailedFile[],
): BackupGaps {
  const missingNumbersById = new Map(
    manifests.flatMap(({ earlierParts }) => Object.entries(earlierParts)),
  );
  for (const { id } of parts) missingNumbersById.delete(id);
  const unreadableFiles = failedFiles.filter(({ reason }) => reason !== 'wrongPassphrase');
  const unreadableParts = unreadableFiles.filter(
    (file) => file.reason !== 'notBackup' && !isAbandonedCopy(file, parts, missingNumbersById),
  );
  return {
    missingPartNumbers: uniq([...missingNumbersById.values()]).sort((left, right) => left - right),
    missingJobs: manifests
      .flatMap(({ earlierJobs = [] }) => earlierJobs)
      .flatMap((job) => {
        const partNumber = missingNumbersById.get(job.partId);
        return partNumber === undefined ? [] : { ...job, partNumber };
      }),
    unreadableUris: unreadableFiles.map(({ uri }) => uri),
    unreadablePartCount: unreadableParts.length,
    otherPassphrasePartCount: failedFiles.length - unreadableFiles.length,
  };
}
