import { sum, uniq } from 'es-toolkit';

import { type Bytes, concatBytes } from '../../src/domain/bytes';
import type { FileReader, FileSystem, FileWriter } from '../../src/services/fileSystem';

const APP_CACHE_DIRECTORY_NAMES = ['work', 'shared'];

/** An in-memory file system. A directory exists while it contains a file. */
export class FakeFileSystem implements FileSystem {
  readonly documentDirectoryUri = 'file:///documents/';
  readonly cacheDirectoryUri = 'file:///cache/';
  /** File contents by URI. */
  files = new Map<string, Bytes>();
  freeByteCount = 10_000_000_000;

  listUris(uriPrefix: string): string[] {
    return [...this.files.keys()].filter((uri) => uri.startsWith(uriPrefix));
  }

  /** Flips a bit of the file at `path`, which is relative to the document directory. */
  async corruptFile(path: string): Promise<void> {
    const uri = this.documentDirectoryUri + path;
    const bytes = await this.readFile(uri);
    this.files.set(uri, bytes.with(-1, (bytes.at(-1) ?? 0) ^ 1));
  }

  readFile(uri: string): Promise<Bytes> {
    const bytes = this.files.get(uri);
    return bytes
      ? Promise.resolve(bytes.slice())
      : Promise.reject(new Error(`${uri} does not exist`));
  }

  writeFile(uri: string, ...parts: Bytes[]): Promise<void> {
    this.files.set(uri, concatBytes(parts));
    return Promise.resolve();
  }

  async openReader(uri: string): Promise<FileReader> {
    const bytes = await this.readFile(uri);
    let offset = 0;
    return {
      readChunk: (maxByteCount) => {
        const chunk = bytes.slice(offset, offset + maxByteCount);
        offset += chunk.length;
        return Promise.resolve(chunk);
      },
      close: () => Promise.resolve(),
    };
  }

  async openWriter(uri: string): Promise<FileWriter> {
    await this.writeFile(uri, new Uint8Array());
    return {
      writeChunk: async (chunk) =>
        this.writeFile(uri, concatBytes([await this.readFile(uri), chunk])),
      close: () => Promise.resolve(),
    };
  }

  getFileSize(uri: string): Promise<number | null> {
    return Promise.resolve(this.files.get(uri)?.length ?? null);
  }

  moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    const bytes = this.files.get(sourceUri);
    if (!bytes || this.files.has(destinationUri)) {
      return Promise.reject(new Error(`Cannot move ${sourceUri} to ${destinationUri}`));
    }
    this.files.set(destinationUri, bytes);
    this.files.delete(sourceUri);
    return Promise.resolve();
  }

  deleteFile(uri: string): Promise<void> {
    this.files.delete(uri);
    return Promise.resolve();
  }

  deleteDirectory(uri: string): Promise<void> {
    for (const fileUri of this.listUris(`${uri}/`)) this.files.delete(fileUri);
    return Promise.resolve();
  }

  listDirectory(uri: string): Promise<string[]> {
    const uriPrefix = uri.replace(/\/?$/, '/');
    const names = this.listUris(uriPrefix).map((fileUri) =>
      fileUri.slice(uriPrefix.length).replace(/\/.*/, ''),
    );
    return Promise.resolve(uniq(names));
  }

  getDirectorySize(uri: string): Promise<number> {
    const sizes = this.listUris(uri).map((fileUri) => this.files.get(fileUri)?.length ?? 0);
    return Promise.resolve(sum(sizes));
  }

  getFreeByteCount(): Promise<number> {
    return Promise.resolve(this.freeByteCount);
  }

  async deleteNativeTemporaryFiles(): Promise<void> {
    for (const name of await this.listDirectory(this.cacheDirectoryUri)) {
      if (!APP_CACHE_DIRECTORY_NAMES.includes(name)) {
        await this.deleteDirectory(this.cacheDirectoryUri + name);
      }
    }
  }
}
