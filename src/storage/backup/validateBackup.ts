import { importSigningKey, type SigningKeyMaterial } from '../../crypto/keys';
import { createSeal, verifySeal } from '../../crypto/seal';
import type { Services } from '../../services/Services';
import { InvalidBackupError } from './backupErrors';
import type { BackupMetadata } from './backupFormat';
import { type BackupMonitor, reportStageProgress } from './BackupMonitor';
import { type OpenedBackup, runWithBackupReader } from './openBackup';

export interface ValidatedBackup extends OpenedBackup, BackupMetadata {
  /** The size of each job's record and files. */
  jobSizes: { jobId: string; byteCount: number }[];
  /** Records and files that were unreadable when the backup was made. */
  omittedEntryCount: number;
}

async function isKeyPair(services: Services, keyMaterial: SigningKeyMaterial): Promise<boolean> {
  const signingKey = await importSigningKey(services, keyMaterial).catch(() => null);
  if (!signingKey) return false;
  const payload = { keyFingerprint: signingKey.keyFingerprint };
  return verifySeal(services, await createSeal(services, signingKey, payload), payload);
}

/** Decrypts and checks every entry, and writes nothing. Rejects with `InvalidBackupError`. */
export function validateBackup(
  services: Services,
  backup: OpenedBackup,
  monitor?: BackupMonitor,
): Promise<ValidatedBackup> {
  return runWithBackupReader(services, backup, { stage: 'validating', monitor }, async (reader) => {
    const metadata = await reader.readMetadata();
    if (!(await isKeyPair(services, metadata.signingKey))) {
      throw new InvalidBackupError('invalidContent', 'privateKey does not match publicKey');
    }
    const jobSizes: ValidatedBackup['jobSizes'] = [];
    for (const jobId of metadata.manifest.jobIds) {
      const previousByteCount = reader.readByteCount;
      const record = await reader.readRecord(jobId);
      if (record) await reader.authenticateFiles(record);
      jobSizes.push({ jobId, byteCount: reader.readByteCount - previousByteCount });
    }
    await reader.assertEnd();
    await reportStageProgress(monitor, 'validating', 1);
    return { ...backup, ...metadata, jobSizes, omittedEntryCount: reader.omittedEntryCount };
  });
}
