import { createDirectoryAccess } from '../../dev/directoryAccess';
import type { FileSystem } from '../../src/services/fileSystem';
import type { FilePicker } from '../../src/services/pickers';

/** The directory that the user picks by default. It is outside the app's directories. */
export const PICKED_DIRECTORY_URI = 'file:///picked/';

export function createFakeFilePicker(fileSystem: FileSystem): jest.Mocked<FilePicker> {
  const { isDirectoryAccessible, listFiles, openReader, copyToDirectory } =
    createDirectoryAccess(fileSystem);
  return {
    pickFile: jest.fn().mockResolvedValue(null),
    pickFiles: jest.fn().mockResolvedValue([]),
    pickDirectory: jest.fn().mockResolvedValue({ uri: PICKED_DIRECTORY_URI, name: 'USB drive' }),
    isDirectoryAccessible: jest.fn(isDirectoryAccessible),
    listFiles: jest.fn(listFiles),
    openReader: jest.fn(openReader),
    copyToDirectory: jest.fn(copyToDirectory),
    copyToPickedDirectory: jest.fn(async (file) => {
      await copyToDirectory(file, PICKED_DIRECTORY_URI);
      return 'copied';
    }),
  };
}
