import { noop } from 'es-toolkit';
import { InvalidBackupError } from '../../domain/backup/backupErrors';
import { type Bytes, concatBytes } from '../../domain/bytes';
import type { FileReader } from '../../services/fileSystem';
import { yieldToUi } from '../../services/yieldToUi';
import { MAX_ENTRY_BYTE_COUNT } from './backupFormat';
import type { TarEntry } from './writeTarFile';

const BLOCK_BYTE_COUNT = 512;
/** A file without a tar header in its first bytes is not searched further. */
const MAX_FIRST_HEADER_OFFSET = 4096;

/** The start and end offsets of the fields of a ustar header. */
const FIELDS = {
  name: [0, 100],
  size: [124, 136],
  checksum: [148, 156],
  magic: [257, 262],
} as const;
const SPACE_CHARACTER_CODE = 32;

/** A tar file that can be opened any number of times. */
export interface TarSource {
  byteCount: number;
  openReader: () => Promise<FileReader>;
}

function readField(block: Bytes, [start, end]: readonly [number, number]): string {
  return String.fromCharCode(...block.subarray(start, end)).replace(/\0[^]*/, '');
}

/** Returns null for any block other than an intact header of an entry of acceptable size. */
function parseHeader(block: Bytes): { name: string; size: number } | null {
  if (readField(block, FIELDS.magic) !== 'ustar') return null;
  const checksum = new Uint8Array(block)
    .fill(SPACE_CHARACTER_CODE, ...FIELDS.checksum)
    .reduce((total, byte) => total + byte, 0);
  if (checksum !== Number.parseInt(readField(block, FIELDS.checksum), 8)) return null;
  const size = Number.parseInt(readField(block, FIELDS.size), 8);
  const isSizeValid = size >= 0 && size <= MAX_ENTRY_BYTE_COUNT;
  return isSizeValid ? { name: readField(block, FIELDS.name), size } : null;
}

function throwReadError(cause: unknown): never {
  throw new InvalidBackupError('readFailed', 'Reading the tar file failed', cause);
}

/**
 * Reads the entries of a tar file in order, one in memory at a time. After a damaged header it
 * searches for the next intact one, which modern-tar's decoder cannot do.
 */
export class TarReader {
  readByteCount = 0;
  private hasFoundHeader = false;
  private peekedEntry: TarEntry | null = null;

  constructor(private readonly file: FileReader) {}

  /** Resolves the next complete entry without consuming it, or null at the end of the file. */
  async peekEntry(): Promise<TarEntry | null> {
    this.peekedEntry ??= await this.findEntry();
    return this.peekedEntry;
  }

  /** Consumes and yields entries for as long as their names satisfy `isExpectedName`. */
  async *readEntries(
    isExpectedName: (name: string) => boolean = () => true,
  ): AsyncGenerator<TarEntry> {
    let entry = await this.peekEntry();
    while (entry && isExpectedName(entry.name)) {
      this.peekedEntry = null;
      yield entry;
      entry = await this.peekEntry();
    }
  }

  private async findEntry(): Promise<TarEntry | null> {
    while (this.hasFoundHeader || this.readByteCount < MAX_FIRST_HEADER_OFFSET) {
      await yieldToUi();
      const block = await this.readBytes(BLOCK_BYTE_COUNT);
      if (block.length < BLOCK_BYTE_COUNT) return null;
      const header = parseHeader(block);
      if (!header) continue;
      this.hasFoundHeader = true;
      const { name, size } = header;
      const body = await this.readBytes(Math.ceil(size / BLOCK_BYTE_COUNT) * BLOCK_BYTE_COUNT);
      return body.length < size ? null : { name, bytes: body.subarray(0, size) };
    }
    return null;
  }

  /** Resolves fewer than `byteCount` bytes only at the end of the file. */
  private async readBytes(byteCount: number): Promise<Bytes> {
    const chunks: Bytes[] = [];
    const endOffset = this.readByteCount + byteCount;
    while (this.readByteCount < endOffset) {
      const chunk = await this.file.readChunk(endOffset - this.readByteCount).catch(throwReadError);
      this.readByteCount += chunk.length;
      if (chunk.length === byteCount) return chunk;
      if (chunk.length === 0) break;
      chunks.push(chunk);
    }
    return concatBytes(chunks);
  }
}

/** Opens `source`, and closes it when `task` settles. */
export async function runWithTarReader<Result>(
  source: TarSource,
  task: (tarReader: TarReader) => Promise<Result>,
): Promise<Result> {
  const file = await source.openReader().catch(throwReadError);
  try {
    return await task(new TarReader(file));
  } finally {
    // A failed close of a file that was only read loses nothing.
    await file.close().catch(noop);
  }
}
