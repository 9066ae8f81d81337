import { sumBy, uniq } from 'es-toolkit';
import { createStore, del, delMany, get, getMany, keys, promisifyRequest, set } from 'idb-keyval';

import type { FileReader, FileSystem, FileWriter } from '../../../src/services/fileSystem';

/** A temporary file is named by an object URL, so that an image view can show it by its URI. */
const TEMPORARY_DIRECTORY_URI = `blob:${window.location.origin}/`;

/** Maps each file's URI to a Blob. A directory is only a prefix of those URIs. */
const store = createStore('file-system', 'files');

export async function readBlob(uri: string): Promise<Blob> {
  const blob = await get<Blob>(uri, store);
  if (!blob) throw new Error(`No file exists at ${uri}`);
  return blob;
}

/** Stores the output of the camera or the file picker, and returns its URI. */
export async function writeTemporaryFile(content: BufferSource): Promise<string> {
  const blob = new Blob([content]);
  const uri = URL.createObjectURL(blob);
  await set(uri, blob, store);
  return uri;
}

async function openReader(uri: string): Promise<FileReader> {
  const blob = await readBlob(uri);
  let offset = 0;
  return {
    async readChunk(maxByteCount) {
      const chunk = blob.slice(offset, offset + maxByteCount);
      offset += chunk.size;
      return new Uint8Array(await chunk.arrayBuffer());
    },
    close: () => Promise.resolve(),
  };
}

async function openWriter(uri: string): Promise<FileWriter> {
  const chunks: Blob[] = [];
  await set(uri, new Blob(), store);
  return {
    writeChunk(bytes) {
      chunks.push(new Blob([bytes.slice()]));
      return Promise.resolve();
    },
    close: () => set(uri, new Blob(chunks), store),
  };
}

async function moveFile(sourceUri: string, destinationUri: string): Promise<void> {
  const blob = await readBlob(sourceUri);
  await store('readwrite', (files) => {
    // `add` aborts the transaction when `destinationUri` exists.
    const addRequest = files.add(blob, destinationUri);
    files.delete(sourceUri);
    return Promise.all([promisifyRequest(addRequest), promisifyRequest(files.transaction)]);
  });
}

function addTrailingSlash(uri: string): string {
  return uri.endsWith('/') ? uri : `${uri}/`;
}

async function listDescendantUris(directoryUri: string): Promise<string[]> {
  const uris = await keys<string>(store);
  return uris.filter((uri) => uri.startsWith(addTrailingSlash(directoryUri)));
}

async function listDirectory(directoryUri: string): Promise<string[]> {
  const uris = await listDescendantUris(directoryUri);
  const relativePaths = uris.map((uri) => uri.slice(addTrailingSlash(directoryUri).length));
  return uniq(relativePaths.flatMap((relativePath) => relativePath.split('/', 1)));
}

export const fileSystem: FileSystem = {
  documentDirectoryUri: 'file:///documents/',
  cacheDirectoryUri: 'file:///cache/',
  async readFile(uri) {
    const blob = await readBlob(uri);
    return new Uint8Array(await blob.arrayBuffer());
  },
  writeFile: (uri, ...parts) => set(uri, new Blob(parts), store),
  openReader,
  openWriter,
  getFileSize: async (uri) => (await get<Blob>(uri, store))?.size ?? null,
  moveFile,
  deleteFile(uri) {
    URL.revokeObjectURL(uri);
    return del(uri, store);
  },
  deleteDirectory: async (uri) => delMany(await listDescendantUris(uri), store),
  listDirectory,
  async getDirectorySize(uri) {
    const blobs = await getMany<Blob | undefined>(await listDescendantUris(uri), store);
    return sumBy(blobs, (blob) => blob?.size ?? 0);
  },
  async getFreeByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  deleteNativeTemporaryFiles: () => fileSystem.deleteDirectory(TEMPORARY_DIRECTORY_URI),
};
