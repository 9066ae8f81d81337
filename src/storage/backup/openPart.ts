import { compact, uniqBy } from 'es-toolkit';
import { isKeyPair } from '../../crypto/keyPairCheck';
import type { SigningKeyMaterial } from '../../crypto/keys';
import type { KdfParameters, PassphraseKey } from '../../crypto/passphraseKey';
import { InvalidBackupError } from '../../domain/backup/backupErrors';
import type { Bytes } from '../../domain/bytes';
import { migrateSettings, type Settings } from '../../domain/profile/settings';
import type { PickedFile } from '../../services/pickers';
import type { Services } from '../../services/Services';
import type { TaskMonitor } from '../../services/TaskMonitor';
import {
  ENTRY_NAMES,
  listFileEntryNames,
  type ManifestJob,
  type PartHeader,
  type PartManifest,
} from './backupFormat';
import { decodeJsonEntry } from './jsonEntries';
import { createPickedSource, readPartHeaders } from './partHeaders';
import { decryptEntry, type PartReader, runWithPartReader } from './PartReader';
import {
  manifestSchema,
  signingKeySchema,
  version1ManifestSchema,
} from './schemas/metadataSchemas';
import { settingsSchema } from './schemas/settingsSchema';
import { runWithTarReader, type TarReader, type TarSource } from './TarReader';
import type { TarEntry } from './writeTarFile';

const METADATA_NAMES = new Set<string>([
  ENTRY_NAMES.manifest,
  ENTRY_NAMES.signingKey,
  ENTRY_NAMES.settings,
]);

/** A part and its key. It holds no file handle. */
export interface OpenedPart {
  uri: string;
  source: TarSource;
  key: PassphraseKey;
  /** A version 1 backup is identified by its salt. */
  id: string;
  /** Null for version 1, and when the manifest is damaged. */
  number: number | null;
  logicalTimeMs: number;
  jobs: ManifestJob[];
}

/** What a part says about the phone that wrote it. A field is null when it is absent or damaged. */
export interface PartMetadata {
  createdAtUtc: string | null;
  logicalTimeMs: number;
  manifest: PartManifest | null;
  signingKey: SigningKeyMaterial | null;
  settings: Settings | null;
}

export type KeyDeriver = (kdf: KdfParameters) => Promise<PassphraseKey>;

interface PartStart {
  header: PartHeader;
  key: PassphraseKey;
  plaintextsByName: Map<string, Bytes>;
}

/** Reads up to the first record. One entry that authenticates shows that the key is right. */
async function readPartStart(
  services: Services,
  tarReader: TarReader,
  deriveKey: KeyDeriver,
): Promise<PartStart> {
  const headers = await readPartHeaders(services.codecs, tarReader);
  const metadataEntries: TarEntry[] = [];
  for await (const entry of tarReader.readEntries((name) => METADATA_NAMES.has(name))) {
    if (metadataEntries.length < METADATA_NAMES.size) metadataEntries.push(entry);
  }
  const entries = compact([...metadataEntries, await tarReader.peekEntry()]);
  if (entries.length === 0) throw new InvalidBackupError('altered', 'No entry follows the header');

  for (const header of headers) {
    const key = await deriveKey(header.kdf);
    const plaintextsByName = new Map<string, Bytes>();
    for (const entry of entries) {
      const plaintext = await decryptEntry(services, key, entry);
      if (plaintext) plaintextsByName.set(entry.name, plaintext);
    }
    if (plaintextsByName.size > 0) return { header, key, plaintextsByName };
  }
  throw new InvalidBackupError(
    'wrongPassphrase',
    `All ${entries.length} entries failed authentication`,
  );
}

/** Builds the job listing of a part whose manifest has none, from the records themselves. */
async function listRecordedJobs(
  reader: PartReader,
  expectedJobIds: string[],
): Promise<ManifestJob[]> {
  const jobs: ManifestJob[] = [];
  for await (const { record } of reader.readJobs(() => true)) {
    const { id, clientName, title } = record.job;
    // A version 1 backup should hold every file of its jobs, also those cut from its end.
    const expectedPaths = expectedJobIds.length > 0 ? listFileEntryNames(record) : [];
    const expectedSizes = Object.fromEntries(expectedPaths.map((path) => [path, 0]));
    const fileSizes = { ...expectedSizes, ...(await reader.measureFiles(id)) };
    jobs.push({ id, clientName, title, fileSizes });
  }
  const expectedJobs = expectedJobIds.map((id) => ({
    id,
    clientName: null,
    title: '',
    fileSizes: {},
  }));
  return uniqBy([...jobs, ...expectedJobs], ({ id }) => id);
}

/** Finds the key of `file` and reads what it holds. Rejects with `InvalidBackupError`. */
export async function openPart(
  services: Services,
  file: PickedFile,
  deriveKey: KeyDeriver,
  monitor: TaskMonitor,
): Promise<{ part: OpenedPart; metadata: PartMetadata }> {
  const { codecs, filePicker } = services;
  const source = createPickedSource(filePicker, file);
  const { header, key, plaintextsByName } = await runWithTarReader(source, (tarReader) =>
    readPartStart(services, tarReader, deriveKey),
  );
  const manifestBytes = plaintextsByName.get(ENTRY_NAMES.manifest);
  const manifest = decodeJsonEntry(codecs, manifestBytes, manifestSchema);
  const version1Manifest = manifest
    ? null
    : decodeJsonEntry(codecs, manifestBytes, version1ManifestSchema);
  const signingKeyBytes = plaintextsByName.get(ENTRY_NAMES.signingKey);
  const keyPair = decodeJsonEntry(codecs, signingKeyBytes, signingKeySchema);
  const signingKey = keyPair && (await isKeyPair(services, keyPair)) ? keyPair : null;
  const settingsBytes = plaintextsByName.get(ENTRY_NAMES.settings);
  const settings = decodeJsonEntry(codecs, settingsBytes, settingsSchema, migrateSettings);

  const createdAtUtc = (manifest ?? version1Manifest)?.createdAtUtc ?? null;
  const logicalTimeMs = manifest?.logicalTimeMs ?? (createdAtUtc ? Date.parse(createdAtUtc) : 0);
  const jobs =
    manifest?.jobs ??
    (await runWithPartReader(services, { source, key }, monitor, (reader) =>
      listRecordedJobs(reader, version1Manifest?.jobIds ?? []),
    ));
  const id = manifest?.partId ?? header.partId ?? key.kdf.salt;
  const number = manifest?.partNumber ?? null;
  return {
    part: { uri: file.uri, source, key, id, number, logicalTimeMs, jobs },
    metadata: { createdAtUtc, logicalTimeMs, manifest, signingKey, settings },
  };
}
