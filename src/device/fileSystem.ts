/* eslint-disable @typescript-eslint/require-await -- `async` turns a synchronous native error into a rejection. */
import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
// These run off the JavaScript thread. Their counterparts in the class API block it.
import {
  deleteAsync,
  getFreeDiskStorageAsync,
  getInfoAsync,
  readDirectoryAsync,
} from 'expo-file-system/legacy';

import type { FileSystem } from '../services/fileSystem';
import { deleteIfPresent } from './deleteIfPresent';
import { deleteNativeTemporaryFiles } from './temporaryFiles';

/** iOS cannot open an absent file for writing. */
function openEmptyFile(uri: string): FileHandle {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return file.open(FileMode.WriteOnly);
}

/** `exists` is also false when the lookup fails, so the parent's listing confirms an absence. */
async function isAbsent(entry: File | Directory): Promise<boolean> {
  if (entry.exists) return false;
  const siblingNames = await listDirectory(entry.parentDirectory.uri);
  return !siblingNames.includes(entry.name);
}

async function listDirectory(uri: string): Promise<string[]> {
  if (await isAbsent(new Directory(uri))) return [];
  return readDirectoryAsync(uri);
}

/** On iOS the first value includes purgeable space but can be cached, and the second is current. */
async function getFreeByteCount(): Promise<number> {
  return Math.max(await getFreeDiskStorageAsync(), Paths.availableDiskSpace);
}

export const fileSystem: FileSystem = {
  documentDirectoryUri: Paths.document.uri,
  cacheDirectoryUri: Paths.cache.uri,
  readFile: async (uri) => new File(uri).bytes(),

  async writeFile(uri, ...parts) {
    const handle = openEmptyFile(uri);
    try {
      for (const part of parts) handle.writeBytes(part);
    } finally {
      handle.close();
    }
  },

  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      readChunk: async (maxByteCount) => handle.readBytes(maxByteCount),
      close: async () => handle.close(),
    };
  },

  async openWriter(uri) {
    const handle = openEmptyFile(uri);
    return {
      writeChunk: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  async getFileSize(uri) {
    const file = new File(uri);
    if (await isAbsent(file)) return null;
    // The `size` property would report a failed read as null.
    const { size } = file.info();
    if (typeof size !== 'number') throw new Error(`Cannot read the size of file ${uri}`);
    return size;
  },

  async getDirectorySize(uri) {
    if (await isAbsent(new Directory(uri))) return 0;
    const info = await getInfoAsync(uri);
    if (!info.exists) throw new Error(`Cannot read the size of directory ${uri}`);
    return info.size;
  },

  async moveFile(sourceUri, destinationUri) {
    const destination = new File(destinationUri);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination);
  },

  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  deleteDirectory: (uri) => deleteAsync(uri, { idempotent: true }),
  listDirectory,
  getFreeByteCount,
  deleteNativeTemporaryFiles: async () => deleteNativeTemporaryFiles(),
};
