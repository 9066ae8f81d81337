import { Directory, File, Paths } from 'expo-file-system';
import {
  deleteAsync,
  getFreeDiskStorageAsync,
  getInfoAsync,
  readDirectoryAsync,
} from 'expo-file-system/legacy';

import { fileSystem } from './fileSystem';

const DIRECTORY_URI = `${fileSystem.documentDirectoryUri}records/`;
const FILE_URI = `${DIRECTORY_URI}job.1`;
const OTHER_FILE_URI = `${fileSystem.documentDirectoryUri}files/job/photo`;

jest.mock('expo-file-system/legacy', () => ({
  deleteAsync: jest.fn(),
  getFreeDiskStorageAsync: jest.fn(),
  getInfoAsync: jest.fn(),
  readDirectoryAsync: jest.fn(),
}));

// jest-expo runs the class API on an in-memory file system.
beforeEach(() => {
  jest.restoreAllMocks();
  Paths.document.create({ overwrite: true, intermediates: true });
  jest
    .mocked(readDirectoryAsync)
    .mockImplementation((uri) =>
      Promise.resolve(new Directory(uri).list().map(({ name }) => name)),
    );
});

describe('readFile and writeFile', () => {
  it('creates parent directories', async () => {
    await fileSystem.writeFile(OTHER_FILE_URI, Uint8Array.of(1, 2));

    await expect(fileSystem.readFile(OTHER_FILE_URI)).resolves.toEqual(Uint8Array.of(1, 2));
  });

  it('writes its parts in order', async () => {
    await fileSystem.writeFile(FILE_URI, Uint8Array.of(1), Uint8Array.of(2, 3));

    await expect(fileSystem.readFile(FILE_URI)).resolves.toEqual(Uint8Array.of(1, 2, 3));
  });

  it('replaces an existing file', async () => {
    await fileSystem.writeFile(FILE_URI, Uint8Array.of(1, 2));

    await fileSystem.writeFile(FILE_URI, Uint8Array.of(3));

    await expect(fileSystem.readFile(FILE_URI)).resolves.toEqual(Uint8Array.of(3));
  });

  it('rejects a read of an absent file', async () => {
    await expect(fileSystem.readFile(FILE_URI)).rejects.toThrow('does not exist');
  });
});

describe('openReader and openWriter', () => {
  it('reads chunks up to an empty one at the end of the file', async () => {
    await fileSystem.writeFile(FILE_URI, Uint8Array.of(1, 2, 3));
    const reader = await fileSystem.openReader(FILE_URI);

    const chunks = [
      await reader.readChunk(2),
      await reader.readChunk(2),
      await reader.readChunk(2),
    ];

    expect(chunks).toEqual([Uint8Array.of(1, 2), Uint8Array.of(3), Uint8Array.of()]);
  });

  it('replaces a longer file with the written chunks', async () => {
    await fileSystem.writeFile(FILE_URI, Uint8Array.of(9, 9, 9));

    const writer = await fileSystem.openWriter(FILE_URI);
    await writer.writeChunk(Uint8Array.of(1));
    await writer.writeChunk(Uint8Array.of(2));
    await writer.close();

    await expect(fileSystem.readFile(FILE_URI)).resolves.toEqual(Uint8Array.of(1, 2));
  });
});

describe('getFileSize', () => {
  it('returns the byte count', async () => {
    await fileSystem.writeFile(FILE_URI, Uint8Array.of(1, 2));

    await expect(fileSystem.getFileSize(FILE_URI)).resolves.toBe(2);
  });

  it('returns null for an absent file', async () => {
    await expect(fileSystem.getFileSize(FILE_URI)).resolves.toBeNull();
  });

  it('rejects when the lookup of a listed file fails', async () => {
    await fileSystem.writeFile(FILE_URI, Uint8Array.of(1));
    jest.spyOn(File.prototype, 'exists', 'get').mockReturnValue(false);
    jest.spyOn(File.prototype, 'info').mockReturnValue({ exists: false });

    await expect(fileSystem.getFileSize(FILE_URI)).rejects.toThrow('Cannot read the size');
  });
});

describe('moveFile', () => {
  it('creates the parent directories of the destination', async () => {
    await fileSystem.writeFile(FILE_URI, Uint8Array.of(1));

    await fileSystem.moveFile(FILE_URI, OTHER_FILE_URI);

    await expect(fileSystem.readFile(OTHER_FILE_URI)).resolves.toEqual(Uint8Array.of(1));
  });

  it('rejects when the destination exists', async () => {
    await fileSystem.writeFile(FILE_URI, Uint8Array.of(1));
    await fileSystem.writeFile(OTHER_FILE_URI, Uint8Array.of(2));

    await expect(fileSystem.moveFile(FILE_URI, OTHER_FILE_URI)).rejects.toThrow('already exists');
  });
});

describe('deleteFile and deleteDirectory', () => {
  it('deletes a file', async () => {
    await fileSystem.writeFile(FILE_URI, Uint8Array.of(1));

    await fileSystem.deleteFile(FILE_URI);

    await expect(fileSystem.getFileSize(FILE_URI)).resolves.toBeNull();
  });

  it('accepts an absent file', async () => {
    await expect(fileSystem.deleteFile(FILE_URI)).resolves.toBeUndefined();
  });

  it('deletes a directory idempotently', async () => {
    await fileSystem.deleteDirectory(DIRECTORY_URI);

    expect(deleteAsync).toHaveBeenCalledWith(DIRECTORY_URI, { idempotent: true });
  });
});

describe('listDirectory', () => {
  it('returns the names of the children', async () => {
    await fileSystem.writeFile(FILE_URI, Uint8Array.of(1));

    await expect(fileSystem.listDirectory(DIRECTORY_URI)).resolves.toEqual(['job.1']);
  });

  it('returns no names when the directory and its parent are absent', async () => {
    await expect(fileSystem.listDirectory(`${DIRECTORY_URI}child/`)).resolves.toEqual([]);
  });

  it('rejects when the directory is unreadable and `exists` is false', async () => {
    jest.spyOn(Directory.prototype, 'exists', 'get').mockReturnValueOnce(false);
    jest
      .mocked(readDirectoryAsync)
      .mockResolvedValueOnce(['records'])
      .mockRejectedValueOnce(new Error('I/O error'));

    await expect(fileSystem.listDirectory(DIRECTORY_URI)).rejects.toThrow('I/O error');
  });
});

describe('getDirectorySize', () => {
  it('returns the byte count', async () => {
    new Directory(DIRECTORY_URI).create();
    jest.mocked(getInfoAsync).mockResolvedValue({
      exists: true,
      uri: DIRECTORY_URI,
      isDirectory: true,
      size: 4096,
      modificationTime: 0,
    });

    await expect(fileSystem.getDirectorySize(DIRECTORY_URI)).resolves.toBe(4096);
  });

  it('returns 0 for an absent directory', async () => {
    await expect(fileSystem.getDirectorySize(DIRECTORY_URI)).resolves.toBe(0);
  });
});

it('reports space that was freed after iOS cached its value', async () => {
  jest.mocked(getFreeDiskStorageAsync).mockResolvedValue(10);
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(500);

  expect(await fileSystem.getFreeByteCount()).toBe(500);
});
