import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { filePicker } from './filePicker';

jest.mock('react-native-quick-crypto', () => ({ randomUUID: () => 'random-id' }));

const pickedDirectory = new Directory('file:///external/');
const pickFileAsync = jest.fn();

function createFile(directory: Directory, name: string, text: string) {
  const file = new File(directory, name);
  file.write(text);
  return file;
}

function createAttachment(text: string) {
  const { uri } = createFile(Paths.cache, 'backup.tar', text);
  return { uri, fileName: 'backup.tar', mimeType: 'application/x-tar' };
}

beforeEach(() => {
  jest.restoreAllMocks();
  Paths.cache.create({ overwrite: true, intermediates: true });
  pickedDirectory.create({ overwrite: true, intermediates: true });
  jest.spyOn(File, 'pickFileAsync').mockImplementation(pickFileAsync);
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(pickedDirectory);
});

describe('pickFile', () => {
  it('returns null on cancel', async () => {
    pickFileAsync.mockResolvedValue({ canceled: true, result: null });

    await expect(filePicker.pickFile('application/pdf')).resolves.toBeNull();
  });

  it("returns the picker's own copy on iOS", async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    pickFileAsync.mockResolvedValue({ result: new File('file:///tmp/Inbox/a.pdf') });

    await expect(filePicker.pickFile('application/pdf')).resolves.toBe('file:///tmp/Inbox/a.pdf');
  });

  it('returns a copy in the cache directory on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    pickFileAsync.mockResolvedValue({ result: createFile(pickedDirectory, 'a.pdf', 'content') });

    const uri = await filePicker.pickFile('application/pdf');

    expect(uri).toBe('file:///mock/cache/PickedFiles/random-id');
    expect(new File(Paths.cache, 'PickedFiles/random-id').textSync()).toBe('content');
  });

  it('deletes a partial copy on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    pickFileAsync.mockResolvedValue({ result: createFile(pickedDirectory, 'a.pdf', 'content') });
    jest.spyOn(File.prototype, 'copy').mockImplementation((destination) => {
      destination.create();
      return Promise.reject(new Error('No space left on device'));
    });

    await expect(filePicker.pickFile('application/pdf')).rejects.toThrow('No space left');

    expect(new Directory(Paths.cache, 'PickedFiles').list()).toEqual([]);
  });
});

describe('copyToPickedDirectory', () => {
  it('copies the file into the directory', async () => {
    const result = await filePicker.copyToPickedDirectory(createAttachment('content'));

    expect(result).toBe('copied');
    expect(new File(pickedDirectory, 'backup.tar').textSync()).toBe('content');
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns "cancelled" on %s',
    async (code) => {
      jest
        .mocked(Directory.pickDirectoryAsync)
        .mockRejectedValue(Object.assign(new Error(), { code }));

      await expect(filePicker.copyToPickedDirectory(createAttachment('content'))).resolves.toBe(
        'cancelled',
      );
    },
  );

  it('rejects when the picker fails', async () => {
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(new Error('No activity found'));

    await expect(filePicker.copyToPickedDirectory(createAttachment('content'))).rejects.toThrow(
      'No activity found',
    );
  });

  it('keeps an existing file of the same name', async () => {
    const existingFile = createFile(pickedDirectory, 'backup.tar', 'old');

    await expect(filePicker.copyToPickedDirectory(createAttachment('new'))).rejects.toThrow(
      'already exists',
    );

    expect(existingFile.textSync()).toBe('old');
  });

  it('rejects a truncated copy, even beside an older file of the expected size', async () => {
    createFile(pickedDirectory, 'older.tar', 'content');
    jest.spyOn(File.prototype, 'copy').mockImplementation(() => {
      createFile(pickedDirectory, 'backup.tar', 'con');
      return Promise.resolve();
    });

    await expect(filePicker.copyToPickedDirectory(createAttachment('content'))).rejects.toThrow(
      'no new file of 7 bytes',
    );
  });
});

describe('copyToDirectory', () => {
  async function failCopyAfterCreating(name: string) {
    jest.spyOn(File.prototype, 'copy').mockImplementation(() => {
      createFile(pickedDirectory, name, 'con');
      return Promise.reject(new Error('No space left on device'));
    });
    await Promise.allSettled([
      filePicker.copyToDirectory(createAttachment('content'), pickedDirectory.uri),
    ]);
  }

  it('deletes its failed copy', async () => {
    await failCopyAfterCreating('backup.tar');

    expect(pickedDirectory.list()).toEqual([]);
  });

  it('keeps another file that the first listing lacked', async () => {
    await failCopyAfterCreating('taxes.pdf');

    expect(pickedDirectory.list()).toHaveLength(1);
  });
});

describe('listFiles', () => {
  it('omits subdirectories', async () => {
    createFile(pickedDirectory, 'part.tar', 'content');
    new Directory(pickedDirectory, 'Photos').create();

    expect(await filePicker.listFiles(pickedDirectory.uri)).toEqual([
      { uri: 'file:///external/part.tar', byteCount: 7, isCopy: false },
    ]);
  });

  it('reports no size for an iCloud placeholder', async () => {
    createFile(pickedDirectory, '.part.tar.icloud', 'plist');

    expect(await filePicker.listFiles(pickedDirectory.uri)).toMatchObject([{ byteCount: null }]);
  });
});

describe('pickFiles', () => {
  it.each([
    ['ios', true],
    ['android', false],
  ] as const)('on %s sets isCopy to %s', async (platform, isCopy) => {
    jest.replaceProperty(Platform, 'OS', platform);
    pickFileAsync.mockResolvedValue({ result: [createFile(pickedDirectory, 'a.tar', 'content')] });

    expect(await filePicker.pickFiles()).toMatchObject([{ isCopy }]);
  });
});

describe('isDirectoryAccessible', () => {
  it('is true for a directory that can be listed', async () => {
    expect(await filePicker.isDirectoryAccessible(pickedDirectory.uri)).toBe(true);
  });

  it('is false for a directory that exists but cannot be listed', async () => {
    jest.spyOn(Directory.prototype, 'list').mockImplementation(() => {
      throw new Error('Operation not permitted');
    });

    expect(await filePicker.isDirectoryAccessible(pickedDirectory.uri)).toBe(false);
  });
});
