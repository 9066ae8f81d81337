import { File } from 'expo-file-system';
import { copyAsync, readAsStringAsync } from 'expo-file-system/legacy';
import { randomUUID } from 'react-native-quick-crypto';

import type { FileReader } from '../services/fileSystem';
import { codecs } from './codecs';
import { deleteIfPresent } from './deleteIfPresent';
import { fileSystem } from './fileSystem';
import { pickedFilesDirectory } from './temporaryFiles';

/** Android's provider for internal storage, SD cards and USB drives. Its URIs hold the path. */
const EXTERNAL_STORAGE_URI_PREFIX = 'content://com.android.externalstorage';

/** Each ranged read opens the file again, so small reads are served from one larger range. */
const RANGE_BYTE_COUNT = 1_048_576;

/** Whether `uri` belongs to any other Android provider, such as a cloud drive. */
export function isOpaqueUri(uri: string): boolean {
  return uri.startsWith('content://') && !uri.startsWith(EXTERNAL_STORAGE_URI_PREFIX);
}

/** Resolves the URI of a local copy that the caller must delete. */
export async function copyToCache(source: File): Promise<string> {
  pickedFilesDirectory.create({ intermediates: true, idempotent: true });
  const copy = new File(pickedFilesDirectory, randomUUID());
  try {
    await source.copy(copy);
    // That copy is empty when the provider streams its content. `copyAsync` reads any stream, but
    // leaves it open until garbage collection, so it is not the first choice.
    if (copy.size === 0) await copyAsync({ from: source.uri, to: copy.uri });
    return copy.uri;
  } catch (error) {
    deleteIfPresent(copy);
    throw error;
  }
}

function createRangeReader(uri: string): FileReader {
  let position = 0;
  let unreadBytes = new Uint8Array(0);
  return {
    async readChunk(maxByteCount) {
      if (unreadBytes.length === 0) {
        const options = { encoding: 'base64', position, length: RANGE_BYTE_COUNT } as const;
        unreadBytes = codecs.convertToBytes(await readAsStringAsync(uri, options), 'base64');
        position += unreadBytes.length;
      }
      const chunk = unreadBytes.subarray(0, maxByteCount);
      unreadBytes = unreadBytes.subarray(chunk.length);
      return chunk;
    },
    close: () => Promise.resolve(),
  };
}

async function openCachedCopy(uri: string): Promise<FileReader> {
  const copyUri = await copyToCache(new File(uri));
  const { readChunk, close } = await fileSystem.openReader(copyUri);
  return { readChunk, close: () => close().finally(() => fileSystem.deleteFile(copyUri)) };
}

/**
 * Never opens a content:// URI as a file handle, which garbage collection can close during a read.
 * `readAsStringAsync` accepts only the external storage provider, so other files are copied first.
 */
export async function openPickedFile(uri: string): Promise<FileReader> {
  if (uri.startsWith(EXTERNAL_STORAGE_URI_PREFIX)) return createRangeReader(uri);
  return isOpaqueUri(uri) ? openCachedCopy(uri) : fileSystem.openReader(uri);
}
