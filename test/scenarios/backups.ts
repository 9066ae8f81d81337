import { once } from 'es-toolkit';

import { createPassphraseKey } from '../../src/crypto/passphraseKey';
import type { DateRange } from '../../src/domain/backup/backupCoverage';
import type { Bytes } from '../../src/domain/bytes';
import { applyBackup } from '../../src/features/backup/applyBackup';
import { exportBackup } from '../../src/features/backup/backupThunks';
import type { Services } from '../../src/services/Services';
import { deleteBackupFile } from '../../src/storage/backup/backupFile';
import { validateBackup } from '../../src/storage/backup/validateBackup';
import type { AppStore } from '../../src/store/createAppStore';
import { createFakeServices } from '../fakes/createFakeServices';

export const PASSPHRASE = 'copper flashing on the ridge';

interface RunningApp {
  services: Services;
  store: AppStore;
}

/** The key of `PASSPHRASE`. Deriving it is slow by design, so a test file does so once. */
export const getBackupKey = once(() => createPassphraseKey(createFakeServices(), PASSPHRASE));

/** Resolves the content of a backup, by default of all jobs. */
export async function createBackupBytes(
  { services, store }: RunningApp,
  range: DateRange | null = null,
) {
  const { file } = await store.dispatch(exportBackup(await getBackupKey(), range));
  const bytes = await services.fileSystem.readFile(file.uri);
  await deleteBackupFile(services, file);
  return bytes;
}

/** Stores `bytes` where the file picker puts its copy, and resolves the URI. */
export async function writePickedFile({ fileSystem }: Services, bytes: Bytes) {
  const uri = `${fileSystem.cacheDirectoryUri}PickedFiles/copy`;
  await fileSystem.writeFile(uri, bytes);
  return uri;
}

export async function validateBackupBytes(services: Services, bytes: Bytes) {
  const uri = await writePickedFile(services, bytes);
  return validateBackup(services, { uri, key: await getBackupKey() });
}

export async function restoreBackupBytes({ services, store }: RunningApp, bytes: Bytes) {
  return store.dispatch(applyBackup(await validateBackupBytes(services, bytes)));
}
