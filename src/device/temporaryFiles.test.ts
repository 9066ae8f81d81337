import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { deleteNativeTemporaryFiles } from './temporaryFiles';

/** `relativePath` starts at the app's container, the parent of its cache and document directories. */
function createFile(relativePath: string) {
  const file = new File(Paths.document.parentDirectory, relativePath);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

afterEach(() => jest.restoreAllMocks());

it.each(['cache/Camera/1.jpg', 'cache/Print/1.pdf', 'cache/PickedFiles/1'])(
  'deletes %s',
  (relativePath) => {
    const file = createFile(relativePath);

    deleteNativeTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);

it.each(['cache/work/1.jpg', 'cache/shared/1.pdf', 'document/records/job.1'])(
  'keeps %s',
  (relativePath) => {
    const file = createFile(relativePath);

    deleteNativeTemporaryFiles();

    expect(file.exists).toBe(true);
  },
);

it.each(['tmp/1.jpg', 'tmp/com.example.app-Inbox/certificate.pdf'])(
  'deletes %s on iOS',
  (relativePath) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const file = createFile(relativePath);

    deleteNativeTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);

it('deletes nothing outside the cache directory on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const file = createFile('tmp/1.jpg');

  deleteNativeTemporaryFiles();

  expect(file.exists).toBe(true);
});
