import type { Bytes } from '../domain/bytes';

export interface FileReader {
  /** Returns up to `maxByteCount` bytes, or an empty array at the end of the file. */
  readChunk: (maxByteCount: number) => Promise<Bytes>;
  close: () => Promise<void>;
}

export interface FileWriter {
  writeChunk: (bytes: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
}

/** Local files, addressed by `file://` URI. Calls that create a file also create its parent directories. */
export interface FileSystem {
  /** Ends with a slash. It changes between iOS updates, so only relative paths are stored. */
  documentDirectoryUri: string;
  /** Ends with a slash. The OS may empty it. */
  cacheDirectoryUri: string;
  /** Rejects when the file is absent. */
  readFile: (uri: string) => Promise<Bytes>;
  /** Replaces any existing file with `parts`, in order. Not atomic: a full disk may truncate it. */
  writeFile: (uri: string, ...parts: Bytes[]) => Promise<void>;
  openReader: (uri: string) => Promise<FileReader>;
  /** Creates or truncates the file. */
  openWriter: (uri: string) => Promise<FileWriter>;
  /** Resolves null when the file is absent. */
  getFileSize: (uri: string) => Promise<number | null>;
  /** Atomic. Rejects when `destinationUri` exists. */
  moveFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Does nothing when the file is absent. */
  deleteFile: (uri: string) => Promise<void>;
  /** Recursive. Does nothing when the directory is absent. */
  deleteDirectory: (uri: string) => Promise<void>;
  /** Resolves the names of the direct children, or an empty array when the directory is absent. */
  listDirectory: (uri: string) => Promise<string[]>;
  /** Recursive. Resolves 0 when the directory is absent. */
  getDirectorySize: (uri: string) => Promise<number>;
  /** An estimate: a write can still fail. */
  getFreeByteCount: () => Promise<number>;
  /** Deletes the plaintext that the camera, compressor, printer and pickers leave behind. */
  deleteNativeTemporaryFiles: () => Promise<void>;
}
