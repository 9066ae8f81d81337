import { createTarDecoder, type ParsedTarEntry } from 'modern-tar';

import { type Bytes, concatBytes } from '../../domain/bytes';
import type { FileReader, FileSystem } from '../../services/fileSystem';
import { InvalidBackupError } from './backupErrors';
import { isEncryptedEntryName } from './backupFormat';

const CHUNK_BYTE_COUNT = 1_048_576;

/** The errors of modern-tar differ only by message. */
function throwDecodingError(error: unknown): never {
  if (error instanceof InvalidBackupError) throw error;
  const reason = String(error).includes('truncated') ? 'truncated' : 'altered';
  throw new InvalidBackupError(reason, 'Decoding the tar file failed', error);
}

/** Reads the entries of a backup's tar file in order. It holds one entry in memory at a time. */
export class TarReader {
  private readonly entries: ReadableStreamDefaultReader<ParsedTarEntry>;
  private isStopped = false;

  constructor(private readonly file: FileReader) {
    const chunks = new ReadableStream<Bytes>({ pull: (controller) => this.pullChunk(controller) });
    this.entries = chunks.pipeThrough(createTarDecoder({ strict: true })).getReader();
    // A failed decoder applies no backpressure, so it would buffer the rest of the file.
    this.entries.closed.catch(() => {
      this.isStopped = true;
    });
  }

  /** Reads the next entry, which must be a regular file named `expectedName`. */
  async readEntry(expectedName: string, maxByteCount: number): Promise<Bytes> {
    const { value: entry } = await this.entries.read().catch(throwDecodingError);
    if (!entry) throw new InvalidBackupError('missingEntry', `Entry ${expectedName} is absent`);
    const { name, type, size } = entry.header;
    if (name !== expectedName) {
      const reason = isEncryptedEntryName(name) ? 'missingEntry' : 'unexpectedEntry';
      throw new InvalidBackupError(reason, `Expected entry ${expectedName}, received ${name}`);
    }
    if (type !== 'file') {
      throw new InvalidBackupError('unexpectedEntry', `Entry ${name} is not a regular file`);
    }
    if (size > maxByteCount) {
      const message = `Entry ${name} has ${size} bytes, more than maxByteCount ${maxByteCount}`;
      throw new InvalidBackupError('excessiveSize', message);
    }
    return readBody(entry).catch(throwDecodingError);
  }

  /** Rejects unless the end-of-archive marker is next. */
  async assertEnd(): Promise<void> {
    const { value: entry } = await this.entries.read().catch(throwDecodingError);
    if (entry) {
      throw new InvalidBackupError('unexpectedEntry', `Entry ${entry.header.name} is not listed`);
    }
  }

  close(): Promise<void> {
    this.isStopped = true;
    return this.file.close();
  }

  private async pullChunk(controller: ReadableStreamDefaultController<Bytes>): Promise<void> {
    if (this.isStopped) return;
    const chunk = await this.file.readChunk(CHUNK_BYTE_COUNT).catch((error: unknown) => {
      throw new InvalidBackupError('readFailed', 'Reading the tar file failed', error);
    });
    if (chunk.length > 0) controller.enqueue(chunk);
    else controller.close();
  }
}

async function readBody({ body }: ParsedTarEntry): Promise<Bytes> {
  const chunks: Uint8Array[] = [];
  for await (const chunk of body) chunks.push(chunk);
  return concatBytes(chunks);
}

/** Opens the tar file at `uri`, and closes it when `task` settles. */
export async function runWithTarReader<Result>(
  fileSystem: FileSystem,
  uri: string,
  task: (tarReader: TarReader) => Promise<Result>,
): Promise<Result> {
  const tarReader = new TarReader(await fileSystem.openReader(uri));
  try {
    return await task(tarReader);
  } finally {
    await tarReader.close();
  }
}
