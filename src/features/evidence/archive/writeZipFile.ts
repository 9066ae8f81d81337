import { Zip, type ZipInputFile } from 'fflate';

import { concatBytes } from '../../../domain/bytes';
import type { FileSystem } from '../../../services/fileSystem';
import type { PlaintextFile } from '../../../storage/encryptedFiles';
import { StorageFullError } from '../../../storage/storageErrors';
import { calculateCrc32 } from './crc32';

/** CRC-32 is computed in JavaScript, so a whole photo at once would block the UI. */
const SLICE_BYTE_COUNT = 256 * 1024;

/** Yields an uncompressed ZIP of `files`. Beyond 4 GiB or 65,535 files, fflate writes ZIP64. */
async function* generateZipChunks(files: AsyncIterable<PlaintextFile>): AsyncGenerator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  // fflate calls back synchronously, so a throw reaches the caller.
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  for await (const { path, bytes } of files) {
    // fflate's ZipPassThrough would use its own, slower CRC-32.
    const entry: ZipInputFile = { filename: path, size: bytes.length, crc: 0, compression: 0 };
    zip.add(entry);
    for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT) {
      const slice = bytes.subarray(offset, offset + SLICE_BYTE_COUNT);
      entry.crc = calculateCrc32(slice, entry.crc);
      entry.ondata?.(null, slice, false);
      yield* pendingChunks.splice(0);
    }
    entry.ondata?.(null, new Uint8Array(), true);
  }
  zip.end();
  yield concatBytes(pendingChunks);
}

/**
 * Streams `files` into a ZIP and resolves its confirmed size. A rejection of `onChunkWritten` stops
 * it. After a failure, the partial file is the caller's to delete.
 */
export async function writeZipFile(
  fileSystem: FileSystem,
  uri: string,
  files: AsyncIterable<PlaintextFile>,
  onChunkWritten: (totalByteCount: number) => Promise<void>,
): Promise<number> {
  let totalByteCount = 0;
  const writer = await fileSystem.openWriter(uri);
  try {
    for await (const chunk of generateZipChunks(files)) {
      await writer.writeChunk(chunk);
      totalByteCount += chunk.length;
      await onChunkWritten(totalByteCount);
    }
  } finally {
    await writer.close();
  }

  const fileByteCount = await fileSystem.getFileSize(uri);
  if (fileByteCount !== totalByteCount) {
    throw new StorageFullError(`Wrote ${fileByteCount ?? 0} of ${totalByteCount} bytes to ${uri}`);
  }
  return totalByteCount;
}
