import { set } from 'es-toolkit/compat';
import { packTar, unpackTar } from 'modern-tar';

import { decryptBytes, encryptBytes } from '../../src/crypto/encryption';
import type { Bytes } from '../../src/domain/bytes';
import type { PartHeader } from '../../src/storage/backup/backupFormat';
import { encodeJsonEntry, parseJsonEntry } from '../../src/storage/backup/jsonEntries';
import type { TarEntry } from '../../src/storage/backup/writeTarFile';
import { createFakeServices } from '../fakes/createFakeServices';
import { deriveFastKey } from './backups';

const services = createFakeServices();

async function unpackEntries(backup: Bytes): Promise<TarEntry[]> {
  const entries = await unpackTar(backup);
  return entries.map(({ header, data = [] }) => ({
    name: header.name,
    bytes: new Uint8Array(data),
  }));
}

/** Resolves a well-formed tar file of the entries that `edit` returns. */
async function editEntries(
  backup: Bytes,
  edit: (entries: TarEntry[]) => TarEntry[] | Promise<TarEntry[]>,
) {
  const entries = await edit(await unpackEntries(backup));
  return packTar(
    entries.map(({ name, bytes }) => ({ header: { name, size: bytes.length }, body: bytes })),
  );
}

/** Replaces the stored bytes of each entry whose name starts with `namePrefix`. */
function editEntryBytes(
  backup: Bytes,
  namePrefix: string,
  edit: (entry: TarEntry) => Bytes | Promise<Bytes>,
) {
  async function editEntry(entry: TarEntry) {
    return entry.name.startsWith(namePrefix) ? { ...entry, bytes: await edit(entry) } : entry;
  }
  return editEntries(backup, (entries) => Promise.all(entries.map(editEntry)));
}

function setJsonField(json: Bytes, fieldPath: string, value: unknown) {
  const content = JSON.parse(services.codecs.convertToText(json, 'utf8')) as object;
  return encodeJsonEntry(services.codecs, set(content, fieldPath, value));
}

export function flipEntryBit(backup: Bytes, namePrefix: string) {
  return editEntryBytes(backup, namePrefix, ({ bytes }) =>
    bytes.with(-1, Number(bytes.at(-1)) ^ 1),
  );
}

/** Edits the header and its copy, unless `namePrefix` selects one of them. */
export function setHeaderField(
  backup: Bytes,
  fieldPath: string,
  value: unknown,
  namePrefix = 'before-after-backup.',
) {
  return editEntryBytes(backup, namePrefix, ({ bytes }) => setJsonField(bytes, fieldPath, value));
}

/** The edited entry still authenticates, as if a faulty writer had produced it. */
export async function setEncryptedField(
  backup: Bytes,
  namePrefix: string,
  fieldPath: string,
  value: unknown,
) {
  const [header] = await unpackEntries(backup);
  const { kdf } = parseJsonEntry(services.codecs, header?.bytes ?? backup) as PartHeader;
  const { encryptionKey } = await deriveFastKey(kdf);
  return editEntryBytes(backup, namePrefix, async ({ name, bytes }) => {
    const json = await decryptBytes(services, encryptionKey, name, bytes);
    return encryptBytes(services, encryptionKey, name, setJsonField(json, fieldPath, value));
  });
}
