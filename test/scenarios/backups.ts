import { randomBytes, randomUUID, webcrypto } from 'node:crypto';
import { once } from 'es-toolkit';
import { calculateSha256 } from '../../dev/node/calculateSha256';
import { nodeCodecs } from '../../dev/node/nodeCodecs';
import { loadBackupStatus } from '../../src/common/backup/backupStatusThunks';
import {
  createPassphraseKey,
  derivePassphraseKey,
  type KdfParameters,
  type PassphraseKey,
} from '../../src/crypto/passphraseKey';
import type { Bytes } from '../../src/domain/bytes';
import { applyBackup, listDefaultJobIds } from '../../src/features/backup/applyBackup';
import {
  runBackup,
  setDestination,
  startBackupSet,
  transferJob,
} from '../../src/features/backup/backupThunks';
import { openPickedBackup } from '../../src/features/backup/restoreThunks';
import type { Services } from '../../src/services/Services';
import type { Attachment } from '../../src/services/sharing';
import type { BackupMonitor } from '../../src/storage/backup/BackupMonitor';
import type { AppStore } from '../../src/store/createAppStore';
import { selectJobSummaries } from '../../src/store/jobListSlice';
import { createFakeServices } from '../fakes/createFakeServices';
import { PICKED_DIRECTORY_URI } from '../fakes/fakeFilePicker';
import { JobScenario } from './JobScenario';
import { launchStore, setUpStore } from './launchStore';

export const PASSPHRASE = 'copper flashing on the ridge';

export const PICKED_DESTINATION = {
  type: 'directory',
  uri: PICKED_DIRECTORY_URI,
  name: 'USB drive',
} as const;

const cryptoServices = { crypto: webcrypto as Crypto, calculateSha256, codecs: nodeCodecs };

export interface RunningApp {
  services: Services;
  store: AppStore;
}

/** The key of `PASSPHRASE`, for tests that type it. Deriving it is slow, so a test file does so once. */
export const getBackupKey = once(() => createPassphraseKey(cryptoServices, PASSPHRASE));

/** Derives with one iteration, whatever `kdf` says. */
export async function deriveFastKey(kdf: KdfParameters): Promise<PassphraseKey> {
  const key = await derivePassphraseKey(cryptoServices, PASSPHRASE, {
    ...kdf,
    iterationCount: 1,
  });
  return { ...key, kdf };
}

export function createFastKey() {
  const salt = randomBytes(16).toString('hex');
  return deriveFastKey({ algorithm: 'PBKDF2-HMAC-SHA256', iterationCount: 600_000, salt });
}

export async function launchPhone(services = createFakeServices()) {
  return { services, store: await launchStore(services) };
}

export function loadStatus({ store }: Pick<RunningApp, 'store'>) {
  return store.dispatch(loadBackupStatus(selectJobSummaries(store.getState())));
}

/** Adds what is new to the app's set, which it starts in the picked directory if there is none. */
export async function backUpJobs(app: RunningApp, monitor?: BackupMonitor) {
  const { backupSet } = await loadStatus(app);
  if (!backupSet) {
    await app.store.dispatch(startBackupSet(await createFastKey(), PICKED_DESTINATION));
  }
  // A set that the phone took over from single parts would go through the share sheet.
  if (backupSet?.destination.type === 'share') {
    await app.store.dispatch(setDestination(PICKED_DESTINATION));
  }
  return app.store.dispatch(runBackup(() => Promise.resolve(), monitor));
}

/** Resolves the URIs of the files in the picked directory, oldest first. */
export async function listPartUris({ fileSystem }: Services) {
  return (await fileSystem.listDirectory(PICKED_DIRECTORY_URI)).map(
    (name) => PICKED_DIRECTORY_URI + name,
  );
}

/** Runs a backup, and resolves the content of the last part that it adds. */
export async function createPartBytes(app: RunningApp) {
  await backUpJobs(app);
  return app.services.fileSystem.readFile(String((await listPartUris(app.services)).at(-1)));
}

/** Starts a new set, and resolves the content of its one part. */
export async function createBackupBytes(app: RunningApp, key?: PassphraseKey) {
  await app.store.dispatch(startBackupSet(key ?? (await createFastKey()), PICKED_DESTINATION));
  return createPartBytes(app);
}

/** Resolves the parts that "Send to another phone" shares. */
export async function createTransferParts({ services, store, id }: JobScenario) {
  const parts: Bytes[] = [];
  async function sharePart({ uri }: Attachment) {
    parts.push(await services.fileSystem.readFile(uri));
  }
  await store.dispatch(transferJob(id, { key: await createFastKey(), sharePart }));
  return parts;
}

/** Stores `bytes` where the file picker puts its copy, and resolves the URI. */
export async function writePickedFile({ fileSystem }: Services, bytes: Bytes) {
  const uri = `${fileSystem.cacheDirectoryUri}PickedFiles/${randomUUID()}`;
  await fileSystem.writeFile(uri, bytes);
  return uri;
}

/** Opens the files in the picked directory. */
export async function openPickedDirectory({ services, store }: RunningApp) {
  const files = await services.filePicker.listFiles(PICKED_DIRECTORY_URI);
  return store.dispatch(
    openPickedBackup({ files, destination: PICKED_DESTINATION }, deriveFastKey),
  );
}

export async function restorePickedDirectory(app: RunningApp) {
  const backup = await openPickedDirectory(app);
  return app.store.dispatch(applyBackup(backup, listDefaultJobIds(backup)));
}

/** Copies the picked directory of `source` to `target`, as moving a drive between phones does. */
export async function movePickedDirectory(source: Services, target: Services) {
  for (const uri of await listPartUris(source)) {
    await target.fileSystem.writeFile(uri, await source.fileSystem.readFile(uri));
  }
}

export async function openBackupBytes({ services, store }: RunningApp, ...parts: Bytes[]) {
  const files = await Promise.all(
    parts.map(async (bytes) => ({
      uri: await writePickedFile(services, bytes),
      byteCount: bytes.length,
      isCopy: true,
    })),
  );
  return store.dispatch(openPickedBackup({ files, destination: { type: 'share' } }, deriveFastKey));
}

/** Restores `parts` together, with the default choice of jobs. */
export async function restoreBackupBytes(app: RunningApp, ...parts: Bytes[]) {
  const backup = await openBackupBytes(app, ...parts);
  return app.store.dispatch(applyBackup(backup, listDefaultJobIds(backup)));
}

/** Sends `job` to a phone that has its own key. */
export async function sendToSecondPhone(job: JobScenario) {
  const services = createFakeServices();
  const copy = new JobScenario(services, await setUpStore(services), job.id);
  await restoreBackupBytes(copy, ...(await createTransferParts(job)));
  return { clock: services.clock, copy };
}
