import type { FileSystem } from '../src/services/fileSystem';
import type { FilePicker, PickedFile } from '../src/services/pickers';

const CHUNK_BYTE_COUNT = 1_048_576;

type DirectoryAccess = Pick<
  FilePicker,
  'isDirectoryAccessible' | 'listFiles' | 'openReader' | 'copyToDirectory'
>;

async function copyFile(fileSystem: FileSystem, sourceUri: string, copyUri: string): Promise<void> {
  const reader = await fileSystem.openReader(sourceUri);
  const writer = await fileSystem.openWriter(copyUri);
  let chunk = await reader.readChunk(CHUNK_BYTE_COUNT);
  while (chunk.length > 0) {
    await writer.writeChunk(chunk);
    chunk = await reader.readChunk(CHUNK_BYTE_COUNT);
  }
  await Promise.all([reader.close(), writer.close()]);
}

/** The calls of `FilePicker` that show no picker, for directories that lie inside `fileSystem`. */
export function createDirectoryAccess(fileSystem: FileSystem): DirectoryAccess {
  async function describeFile(uri: string): Promise<PickedFile> {
    return { uri, byteCount: await fileSystem.getFileSize(uri), isCopy: false };
  }

  return {
    isDirectoryAccessible: () => Promise.resolve(true),
    async listFiles(directoryUri) {
      const names = await fileSystem.listDirectory(directoryUri);
      return Promise.all(names.map((name) => describeFile(directoryUri + name)));
    },
    openReader: (fileUri) => fileSystem.openReader(fileUri),
    async copyToDirectory({ uri, fileName }, directoryUri) {
      await copyFile(fileSystem, uri, directoryUri + fileName);
      return describeFile(directoryUri + fileName);
    },
  };
}
