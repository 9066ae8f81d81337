/* eslint-disable @typescript-eslint/require-await -- `async` turns a synchronous throw into a rejection. */
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { sumBy } from 'es-toolkit';

import type { FileReader, FileSystem, FileWriter } from '../../src/services/fileSystem';
import { viewAsBytes } from './nodeCodecs';

function createParentDirectory(uri: string): void {
  fs.mkdirSync(path.dirname(fileURLToPath(uri)), { recursive: true });
}

async function openReader(uri: string): Promise<FileReader> {
  const descriptor = fs.openSync(fileURLToPath(uri), 'r');
  return {
    async readChunk(maxByteCount) {
      const chunk = new Uint8Array(maxByteCount);
      return chunk.subarray(0, fs.readSync(descriptor, chunk));
    },
    close: async () => fs.closeSync(descriptor),
  };
}

async function openWriter(uri: string): Promise<FileWriter> {
  createParentDirectory(uri);
  const descriptor = fs.openSync(fileURLToPath(uri), 'w');
  return {
    writeChunk: async (bytes) => fs.writeFileSync(descriptor, bytes),
    close: async () => fs.closeSync(descriptor),
  };
}

async function moveFile(sourceUri: string, destinationUri: string): Promise<void> {
  if (fs.existsSync(fileURLToPath(destinationUri))) {
    throw new Error(`destinationUri already exists: ${destinationUri}`);
  }
  createParentDirectory(destinationUri);
  await fs.promises.rename(fileURLToPath(sourceUri), fileURLToPath(destinationUri));
}

function calculateTotalSize(entryPath: string): number {
  const stats = fs.statSync(entryPath, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.size ?? 0;
  return sumBy(fs.readdirSync(entryPath), (name) => calculateTotalSize(path.join(entryPath, name)));
}

/** Real files under `rootDirectory`. As on the phone, writes and chunk reads are synchronous. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  fs.mkdirSync(rootDirectory, { recursive: true });
  return {
    documentDirectoryUri: pathToFileURL(path.join(rootDirectory, 'documents/')).href,
    cacheDirectoryUri: pathToFileURL(path.join(rootDirectory, 'cache/')).href,
    readFile: async (uri) => viewAsBytes(await fs.promises.readFile(fileURLToPath(uri))),
    async writeFile(uri, ...parts) {
      const writer = await openWriter(uri);
      for (const part of parts) await writer.writeChunk(part);
      await writer.close();
    },
    openReader,
    openWriter,
    getFileSize: async (uri) =>
      fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null,
    moveFile,
    deleteFile: async (uri) => fs.rmSync(fileURLToPath(uri), { force: true }),
    deleteDirectory: (uri) => fs.promises.rm(fileURLToPath(uri), { force: true, recursive: true }),
    listDirectory: async (uri) =>
      fs.existsSync(fileURLToPath(uri)) ? fs.promises.readdir(fileURLToPath(uri)) : [],
    getDirectorySize: async (uri) => calculateTotalSize(fileURLToPath(uri)),
    async getFreeByteCount() {
      const { bavail: freeBlockCount, bsize: blockSize } = fs.statfsSync(rootDirectory);
      return freeBlockCount * blockSize;
    },
    // sharp and Chromium return their output in memory, so there are no such files.
    deleteNativeTemporaryFiles: () => Promise.resolve(),
  };
}
