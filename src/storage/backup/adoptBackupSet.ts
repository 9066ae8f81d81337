import { uniqBy } from 'es-toolkit';
import type { BackupDestination, BackupPart, BackupSet } from '../../domain/backup/backupSet';
import type { BackupLedger } from './BackupLedger';
import { calculateUriChecksum } from './locateParts';
import type { OpenedBackup } from './openBackup';
import type { OpenedPart } from './openPart';

/** True for another, older set that came from a restore, and to which this phone has added nothing. */
function isSetSuperseded(
  { salt, parts, metadata, logicalTimeMs }: BackupSet,
  part: OpenedPart,
): boolean {
  const isOnlyRestored = parts.length > 0 && metadata === null;
  return isOnlyRestored && salt !== part.key.kdf.salt && logicalTimeMs < part.logicalTimeMs;
}

/**
 * Lets the phone continue the set that it is restoring, so that restored jobs count as backed up.
 * A phone that uses another set keeps that one. It must be called inside `AppStorage.enqueueTask`.
 */
export async function adoptBackupSet(
  ledger: BackupLedger,
  { manifest, parts }: OpenedBackup,
  destination: BackupDestination,
): Promise<void> {
  const newestPart = parts.find(({ id }) => id === manifest?.partId);
  if (manifest?.kind !== 'set' || !newestPart) return;
  if (!ledger.backupSet || isSetSuperseded(ledger.backupSet, newestPart)) {
    await ledger.startSet(newestPart.key, destination);
  }
  const { backupSet } = ledger.getActiveSet();
  if (backupSet.salt !== newestPart.key.kdf.salt) return;

  const openedParts = parts.flatMap(({ id, number, key, uri, source }): BackupPart[] => {
    if (number === null || key.kdf.salt !== backupSet.salt) return [];
    const uriChecksum = calculateUriChecksum(uri);
    return [{ id, number, byteCount: source.byteCount, uriChecksum, isMissing: false }];
  });
  await ledger.updateSet({
    parts: uniqBy([...openedParts, ...backupSet.parts], ({ id }) => id),
    logicalTimeMs: Math.max(backupSet.logicalTimeMs, manifest.logicalTimeMs),
    completedAtMs: Math.max(backupSet.completedAtMs ?? 0, Date.parse(manifest.createdAtUtc)),
  });
}
