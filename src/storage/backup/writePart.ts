import { difference } from 'es-toolkit';
import { ENCRYPTION_OVERHEAD_BYTE_COUNT, encryptToParts } from '../../crypto/encryption';
import type { PassphraseKey } from '../../crypto/passphraseKey';
import { ReadBackError } from '../../domain/backup/backupErrors';
import type { Bytes } from '../../domain/bytes';
import type { Services } from '../../services/Services';
import { reportProgress, type TaskMonitor } from '../../services/TaskMonitor';
import type { StorageContext } from '../StorageContext';
import {
  BACKUP_FORMAT_VERSION,
  ENTRY_NAMES,
  MAX_ENTRY_BYTE_COUNT,
  type PartHeader,
  type PartManifest,
} from './backupFormat';
import { encodeJsonEntry } from './jsonEntries';
import { runWithPartReader } from './PartReader';
import { estimatePartSize, type PlannedJob } from './planParts';
import { assertRequiredSpace } from './requiredSpace';
import { type SplitTarEntry, type TarEntry, writeTarFile } from './writeTarFile';

/** The plaintext of an entry whose file is unreadable. */
const OMITTED_BYTES = new Uint8Array(0);

export interface PartContent {
  key: PassphraseKey;
  manifest: PartManifest;
  /** The plaintext of the signing key and the settings. Empty for a transfer. */
  identityEntries: readonly TarEntry[];
  jobs: readonly PlannedJob[];
  /** Resolves the plaintext of one of the files of `job`. A rejection omits the file. */
  readFile: (path: string, job: PlannedJob) => Promise<Bytes>;
}

export interface WrittenPart {
  byteCount: number;
  /** The planned files that could not be read. */
  omittedPaths: Set<string>;
}

function createFileEntry(path: string, bytes: Bytes): TarEntry {
  const isRestorable = bytes.length + ENCRYPTION_OVERHEAD_BYTE_COUNT <= MAX_ENTRY_BYTE_COUNT;
  return { name: path, bytes: isRestorable ? bytes : OMITTED_BYTES };
}

async function* readPlaintextEntries(
  storage: StorageContext,
  { manifest, identityEntries, jobs, readFile }: PartContent,
): AsyncGenerator<TarEntry> {
  yield { name: ENTRY_NAMES.manifest, bytes: encodeJsonEntry(storage.services.codecs, manifest) };
  yield* identityEntries;
  for (const job of jobs) {
    yield* job.entries;
    for (const path of Object.keys(job.fileSizes)) {
      yield createFileEntry(path, await readFile(path, job).catch(() => OMITTED_BYTES));
    }
  }
}

/** Streams a part to `uri`, one entry in memory at a time. */
export async function writePart(
  storage: StorageContext,
  uri: string,
  content: PartContent,
  monitor: TaskMonitor,
): Promise<WrittenPart> {
  const { services } = storage;
  const { codecs, fileSystem } = services;
  const { key, manifest, jobs } = content;
  const estimatedByteCount = Math.max(estimatePartSize(jobs), 1);
  const omittedPaths = new Set<string>();

  async function* createTarEntries(): AsyncGenerator<SplitTarEntry> {
    const { partId } = manifest;
    const header: PartHeader = { formatVersion: BACKUP_FORMAT_VERSION, kdf: key.kdf, partId };
    yield { name: ENTRY_NAMES.header, parts: [encodeJsonEntry(codecs, header)] };
    yield { name: ENTRY_NAMES.headerCopy, parts: [encodeJsonEntry(codecs, header)] };
    let writtenByteCount = 0;
    for await (const { name, bytes } of readPlaintextEntries(storage, content)) {
      if (bytes === OMITTED_BYTES) omittedPaths.add(name);
      yield { name, parts: await encryptToParts(services, key.encryptionKey, name, bytes) };
      writtenByteCount += bytes.length;
      await reportProgress(monitor, writtenByteCount / estimatedByteCount);
    }
  }

  await assertRequiredSpace(fileSystem, estimatedByteCount);
  await writeTarFile(fileSystem, uri, createTarEntries());
  return { byteCount: (await fileSystem.getFileSize(uri)) ?? 0, omittedPaths };
}

/** Reads the part at `uri` back, and rejects unless every entry that was written authenticates. */
export async function verifyWrittenPart(
  services: Services,
  uri: string,
  { key, identityEntries, jobs, byteCount, omittedPaths }: PartContent & WrittenPart,
  monitor: TaskMonitor,
): Promise<void> {
  const expectedNames = [
    ENTRY_NAMES.manifest,
    ...[...identityEntries, ...jobs.flatMap(({ entries }) => entries)].map(({ name }) => name),
    ...jobs.flatMap(({ fileSizes }) => Object.keys(fileSizes)),
  ];
  const source = { byteCount, openReader: () => services.fileSystem.openReader(uri) };
  const intactNames = await runWithPartReader(services, { source, key }, monitor, (reader) =>
    reader.listIntactEntryNames(),
  );
  const [failedName] = difference(expectedNames, [...intactNames, ...omittedPaths]);
  if (failedName !== undefined) throw new ReadBackError(failedName);
}
