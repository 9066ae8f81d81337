import { derivePassphraseKey, type PassphraseKey } from '../../crypto/passphraseKey';
import type { Services } from '../../services/Services';
import { InvalidBackupError } from './backupErrors';
import { type BackupStage, type BackupMonitor, reportStageProgress } from './BackupMonitor';
import { BackupReader } from './BackupReader';
import { readBackupHeader } from './readBackupHeader';
import { runWithTarReader } from './TarReader';

/** A backup file and its key. It holds no file handle. */
export interface OpenedBackup {
  uri: string;
  key: PassphraseKey;
}

/** Runs `task` as one pass over `backup`, and reports each entry to `monitor` under `stage`. */
export async function runWithBackupReader<Result>(
  services: Services,
  { uri, key }: OpenedBackup,
  { stage, monitor }: { stage: BackupStage; monitor?: BackupMonitor },
  task: (reader: BackupReader) => Promise<Result>,
): Promise<Result> {
  const totalByteCount = await services.fileSystem.getFileSize(uri);
  if (totalByteCount === null) throw new InvalidBackupError('readFailed', `${uri} is absent`);
  const onEntryRead = (readByteCount: number): Promise<void> =>
    reportStageProgress(monitor, stage, readByteCount / totalByteCount);
  return runWithTarReader(services.fileSystem, uri, (tarReader) =>
    task(new BackupReader(services, key, tarReader, onEntryRead)),
  );
}

/** Derives the key of the backup at `uri`, and rejects when `passphrase` is wrong. */
export async function openBackup(
  services: Services,
  uri: string,
  passphrase: string,
): Promise<OpenedBackup> {
  const { kdf } = await readBackupHeader(services, uri);
  const backup = { uri, key: await derivePassphraseKey(services, passphrase, kdf) };
  await runWithBackupReader(services, backup, { stage: 'validating' }, (reader) =>
    reader.readMetadata(),
  );
  return backup;
}
